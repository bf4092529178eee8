//! Search that ignores case, accents and punctuation, so that `gr20` finds "GR 20".

use super::types::RouteMetadata;

fn normalize_text(text: &str) -> String {
    let mut ascii = deunicode::deunicode(text).to_ascii_lowercase();
    ascii.retain(|character| character.is_ascii_alphanumeric());
    ascii
}

/// Starts with the name, so it also serves as the sort key.
pub fn build_search_text(metadata: &RouteMetadata) -> String {
    let fields = [
        Some(&metadata.name),
        metadata.network.as_ref(),
        metadata.start_place.as_ref(),
        metadata.end_place.as_ref(),
    ];
    let words = fields
        .into_iter()
        .flatten()
        .map(|text| normalize_text(text));
    words.collect::<Vec<_>>().join(" ")
}

/// Returns one `LIKE` pattern per word. Normalisation removes the wildcards from the words.
pub fn build_search_patterns(search: &str) -> Vec<String> {
    search
        .split_whitespace()
        .map(|word| format!("%{}%", normalize_text(word)))
        .collect()
}
