use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "resolution", rename_all = "lowercase")]
pub enum Resolution {
    Fine,
    Medium,
    Coarse,
    Thumbnail,
}

impl Resolution {
    pub(super) const FINEST_FIRST: [Self; 4] =
        [Self::Fine, Self::Medium, Self::Coarse, Self::Thumbnail];

    /// The finest resolution that keeps a trip of up to 140 days under 300 kB.
    pub fn for_day_count(day_count: usize) -> Self {
        match day_count {
            0..=10 => Self::Fine,
            11..=50 => Self::Medium,
            _ => Self::Coarse,
        }
    }

    pub fn get_line_point_budget(self) -> usize {
        match self {
            Self::Fine => 2500,
            Self::Medium => 600,
            Self::Coarse => 160,
            Self::Thumbnail => 48,
        }
    }

    pub fn get_profile_point_budget(self) -> usize {
        match self {
            Self::Fine => 300,
            Self::Medium => 100,
            Self::Coarse => 40,
            Self::Thumbnail => 2,
        }
    }
}

/// Altitude against distance along the day, as two arrays of equal length.
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub distances_m: Vec<i32>,
    pub altitudes_m: Vec<i32>,
}

#[derive(Default, Serialize, Deserialize, ToSchema)]
pub struct DayGeometry {
    /// Encoded polylines (precision 5), one per segment. Longitudes are within -180 to 180, so a
    /// client unwraps a line that crosses the antimeridian.
    pub lines: Vec<String>,
    pub profile: Profile,
}

impl DayGeometry {
    pub fn new(lines: Vec<String>, distances_m: Vec<i32>, altitudes_m: Vec<i32>) -> Self {
        let profile = Profile {
            distances_m,
            altitudes_m,
        };
        Self { lines, profile }
    }
}
