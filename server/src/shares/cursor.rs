use std::fmt;

/// What a viewer has received: a revision of the share, and some of the latest day's points.
#[derive(Clone, Copy)]
pub struct Cursor {
    pub revision: i32,
    pub highest_sequence: i32,
    pub point_count: i32,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let mut numbers = text.split('.').map(|number| number.parse().ok());
        Some(Self {
            revision: numbers.next()??,
            highest_sequence: numbers.next()??,
            point_count: numbers.next()??,
        })
    }

    /// Whether appending `new_point_count` points brings a viewer from here to `current`. It does
    /// not if a late batch filled a gap, or if more points arrived than a poll carries.
    pub fn can_advance_to(self, current: Self, new_point_count: usize) -> bool {
        let missing_count = i64::from(current.point_count) - i64::from(self.point_count);
        self.revision == current.revision && usize::try_from(missing_count) == Ok(new_point_count)
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{}.{}.{}",
            self.revision, self.highest_sequence, self.point_count
        )
    }
}
