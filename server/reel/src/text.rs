//! Text layout: font fallback, wrapping, shrinking and truncation.

use std::sync::Arc;

use fontique::Blob;
use parley::{
    Alignment, AlignmentOptions, FontContext, FontFamily, FontFeatures, FontWeight, Layout,
    LayoutContext, LineHeight, OverflowWrap, StyleProperty,
};
use unicode_segmentation::UnicodeSegmentation;

const FONT_FILES: [&[u8]; 2] = [
    include_bytes!("../fonts/AtkinsonHyperlegibleNext_600SemiBold.ttf"),
    include_bytes!("../fonts/AtkinsonHyperlegibleNext_800ExtraBold.ttf"),
];
/// All but the first come from the system, which also supplies fonts for other scripts.
const FONT_FAMILIES: &str = "Atkinson Hyperlegible Next, Noto Sans, Noto Sans Arabic, \
    Noto Sans Devanagari, Noto Sans Thai, Noto Sans CJK JP, Noto Color Emoji";
/// More than any text box holds. It bounds the layout time for any input.
const MAX_CHARACTER_COUNT: usize = 400;
const SHRINK_FACTOR: f64 = 0.92;

#[derive(Clone, Copy)]
pub struct TextStyle {
    size: f64,
    weight: FontWeight,
    /// In ems.
    letter_spacing: f64,
    has_tabular_digits: bool,
}

impl TextStyle {
    pub const fn heading(size: f64) -> Self {
        Self {
            size,
            weight: FontWeight::EXTRA_BOLD,
            letter_spacing: 0.0,
            has_tabular_digits: false,
        }
    }

    pub const fn body(size: f64) -> Self {
        Self {
            weight: FontWeight::SEMI_BOLD,
            ..Self::heading(size)
        }
    }

    pub const fn number(size: f64) -> Self {
        Self {
            letter_spacing: -0.02,
            has_tabular_digits: true,
            ..Self::heading(size)
        }
    }

    pub const fn label(size: f64) -> Self {
        Self {
            letter_spacing: 0.06,
            ..Self::body(size)
        }
    }
}

/// The space for a user's text. The text shrinks as far as `min_size`, and is then truncated.
#[derive(Clone, Copy)]
pub struct TextBox {
    pub width: f64,
    pub height: f64,
    pub max_line_count: usize,
    pub min_size: f64,
    pub alignment: Alignment,
}

impl TextBox {
    pub const fn single_line(width: f64, min_size: f64) -> Self {
        Self {
            width,
            height: f64::INFINITY,
            max_line_count: 1,
            min_size,
            alignment: Alignment::Left,
        }
    }
}

pub struct Text {
    pub layout: Layout<()>,
}

impl Text {
    pub fn get_width(&self) -> f64 {
        self.layout.width().into()
    }

    pub fn get_height(&self) -> f64 {
        self.layout.height().into()
    }

    /// Returns the distance from the top to the first baseline.
    pub fn get_baseline(&self) -> f64 {
        self.layout.first_baseline().unwrap_or_default().into()
    }

    fn fits_in(&self, text_box: TextBox) -> bool {
        self.layout.len() <= text_box.max_line_count
            && self.get_height() <= text_box.height
            && self.get_width() <= text_box.width
    }
}

pub struct Typesetter {
    font_context: FontContext,
    layout_context: LayoutContext<()>,
}

impl Typesetter {
    pub fn new() -> Self {
        let mut font_context = FontContext::new();
        for font_file in FONT_FILES {
            font_context
                .collection
                .register_fonts(Blob::new(Arc::new(font_file)), None);
        }
        Self {
            font_context,
            layout_context: LayoutContext::new(),
        }
    }

    /// Lays out the renderer's own text on one line.
    pub fn layout_line(&mut self, content: &str, style: TextStyle) -> Text {
        self.layout_text(content, style, None, OverflowWrap::Normal)
    }

    /// Lays out a user's text so that it fits `text_box`.
    pub fn fit_text(&mut self, content: &str, mut style: TextStyle, text_box: TextBox) -> Text {
        let content = normalize_text(content);
        while style.size > text_box.min_size {
            let text = self.layout_text(&content, style, Some(text_box), OverflowWrap::Normal);
            if text.fits_in(text_box) {
                return text;
            }
            style.size = (style.size * SHRINK_FACTOR).max(text_box.min_size);
        }

        let mut layout = |content: &str| {
            self.layout_text(content, style, Some(text_box), OverflowWrap::Anywhere)
        };
        let text = layout(&content);
        if text.fits_in(text_box) {
            return text;
        }
        let truncate = |end: usize| format!("{}…", content[..end].trim_end());
        let ends: Vec<usize> = content
            .grapheme_indices(true)
            .map(|(offset, _)| offset)
            .collect();
        let fitting_count = ends.partition_point(|&end| layout(&truncate(end)).fits_in(text_box));
        layout(&truncate(
            ends[..fitting_count].last().copied().unwrap_or(0),
        ))
    }

    fn layout_text(
        &mut self,
        content: &str,
        style: TextStyle,
        text_box: Option<TextBox>,
        wrap: OverflowWrap,
    ) -> Text {
        let mut builder =
            self.layout_context
                .ranged_builder(&mut self.font_context, content, 1.0, false);
        builder.push_default(StyleProperty::FontFamily(FontFamily::Source(
            FONT_FAMILIES.into(),
        )));
        builder.push_default(StyleProperty::FontSize(style.size as f32));
        builder.push_default(StyleProperty::FontWeight(style.weight));
        builder.push_default(StyleProperty::LetterSpacing(
            (style.letter_spacing * style.size) as f32,
        ));
        builder.push_default(StyleProperty::LineHeight(LineHeight::FontSizeRelative(
            1.12,
        )));
        builder.push_default(StyleProperty::OverflowWrap(wrap));
        if style.has_tabular_digits {
            builder.push_default(StyleProperty::FontFeatures(FontFeatures::Source(
                "\"tnum\"".into(),
            )));
        }
        let mut layout = builder.build(content);
        if let Some(text_box) = text_box {
            layout.set_alignment(text_box.alignment, AlignmentOptions::default());
        }
        layout.break_all_lines(text_box.map(|text_box| text_box.width as f32));
        Text { layout }
    }
}

/// Replaces each run of whitespace and control characters with one space.
fn normalize_text(content: &str) -> String {
    let prefix: String = content.chars().take(MAX_CHARACTER_COUNT).collect();
    let words = prefix.split(|character: char| character.is_whitespace() || character.is_control());
    words
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_breaks_and_control_characters_become_spaces() {
        assert_eq!(normalize_text(" <b>Up\r\n&\0down</b> "), "<b>Up & down</b>");
    }

    #[test]
    fn counting_digits_keep_their_width() {
        let mut typesetter = Typesetter::new();
        let [narrow, wide] = ["111", "808"].map(|digits| {
            typesetter
                .layout_line(digits, TextStyle::number(100.0))
                .get_width()
        });
        assert!((narrow - wide).abs() < 0.5, "{narrow} and {wide}");
    }

    #[test]
    fn long_text_is_truncated_near_the_end_of_the_box() {
        let text_box = TextBox::single_line(500.0, 30.0);
        let text = Typesetter::new().fit_text(&"W".repeat(5000), TextStyle::body(40.0), text_box);
        assert_eq!(text.layout.len(), 1);
        assert!((450.0..=500.0).contains(&text.get_width()));
    }
}
