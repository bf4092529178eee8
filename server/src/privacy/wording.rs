//! Keeps the names of hidden places out of the published text.

use std::collections::BTreeSet;

use super::zone::is_hidden;
use super::{PrivacyRules, ZoneKind};
use crate::days::Day;

pub struct TextFilter {
    /// In lower case.
    hidden_names: BTreeSet<String>,
    camp_day_numbers: Vec<i64>,
}

impl TextFilter {
    pub fn new(rules: &PrivacyRules) -> Self {
        let mut camp_zones = rules.zones.all.clone();
        camp_zones.retain(|zone| zone.kind == ZoneKind::Camp);
        let mut hidden_names = BTreeSet::new();
        let mut camp_day_numbers = Vec::new();
        for (day, outline) in rules.days.iter().zip(&rules.outlines) {
            let (starts, ends) = (outline.list_starts(), outline.list_ends());
            for (name, positions) in [(&day.start_place, &starts), (&day.end_place, &ends)] {
                // A day without points may have been spent in any zone.
                let is_unlocated = positions.is_empty() && !rules.zones.all.is_empty();
                if is_unlocated || positions.iter().any(|&at| rules.zones.contains(at)) {
                    hidden_names.extend(name.iter().map(|name| name.trim().to_lowercase()));
                }
            }
            let is_unlocated = ends.is_empty() && !camp_zones.is_empty();
            if is_unlocated || ends.iter().any(|&end| is_hidden(&camp_zones, end)) {
                camp_day_numbers.push(day.index);
            }
        }
        hidden_names.remove("");
        Self {
            hidden_names,
            camp_day_numbers,
        }
    }

    /// Returns `text` unless it holds a hidden place's name.
    pub fn filter_text(&self, text: Option<&str>) -> Option<String> {
        let lower_case_text = text?.to_lowercase();
        let names_hidden_place =
            (self.hidden_names.iter()).any(|name| lower_case_text.contains(name));
        text.filter(|_| !names_hidden_place).map(str::to_owned)
    }

    /// The note of a day that ends at the current camp may describe it in any words.
    pub fn filter_note(&self, day: &Day) -> Option<String> {
        self.filter_text(day.note.as_deref())
            .filter(|_| !self.camp_day_numbers.contains(&day.index))
    }
}
