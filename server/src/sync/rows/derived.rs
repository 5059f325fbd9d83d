//! What a device works out: health summaries, scores and insights.

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Defaults, Row};
use crate::{
    http::{Fault, plain_text},
    sync::{
        keys::DateKey,
        values::{Clock, LocalDate, Stamp},
    },
};

#[derive(Default, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum HrvMethod {
    #[default]
    Rmssd,
    Sdnn,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct HealthDay {
    #[garde(dive)]
    local_date: LocalDate,
    #[garde(range(min = 0, max = 1440))]
    #[schema(minimum = 0, maximum = 1440)]
    sleep_minutes: Option<i32>,
    #[garde(range(min = 0, max = 1_000_000))]
    #[schema(minimum = 0, maximum = 1000000)]
    steps: Option<i32>,
    #[garde(range(min = 0, max = 1440))]
    #[schema(minimum = 0, maximum = 1440)]
    exercise_minutes: Option<i32>,
    #[garde(range(min = 0.0, max = 1000.0))]
    #[schema(minimum = 0, maximum = 1000)]
    hrv_ms: Option<f64>,
    /// `rmssd` when absent.
    #[schema(nullable = false)]
    hrv_method: Option<HrvMethod>,
}

impl Row for HealthDay {
    type Key = DateKey;

    fn key(&self) -> Result<DateKey, Fault> {
        Ok(DateKey { local_date: self.local_date })
    }

    fn complete(&mut self, _: &Defaults) -> Result<(), Fault> {
        self.hrv_method.get_or_insert_default();
        Ok(())
    }
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Band {
    Low,
    Watch,
    Elevated,
    High,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Trend {
    Rising,
    Steady,
    Falling,
    Unknown,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[garde(context(Clock))]
struct Factor {
    #[garde(length(chars, min = 1, max = 40), custom(plain_text))]
    #[schema(min_length = 1, max_length = 40)]
    key: String,
    #[garde(range(min = -100, max = 100))]
    #[schema(minimum = -100, maximum = 100)]
    points: i32,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Score {
    #[garde(dive)]
    local_date: LocalDate,
    #[garde(range(min = 0, max = 100))]
    #[schema(minimum = 0, maximum = 100)]
    value: i32,
    band: Band,
    trend: Trend,
    #[garde(length(max = 20), dive)]
    #[schema(max_items = 20)]
    factors: Vec<Factor>,
}

impl Row for Score {
    type Key = DateKey;

    fn key(&self) -> Result<DateKey, Fault> {
        Ok(DateKey { local_date: self.local_date })
    }
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum InsightState {
    New,
    Tried,
    Dismissed,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Evidence {
    Early,
    Confirmed,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Insight {
    #[schema(nullable = false)]
    id: Option<Uuid>,
    /// When absent, the UTC date of `createdAt`.
    #[garde(dive)]
    #[schema(nullable = false)]
    local_date: Option<LocalDate>,
    #[schema(nullable = false)]
    created_at: Option<Stamp>,
    #[garde(length(chars, max = 500), custom(plain_text))]
    #[schema(max_length = 500)]
    pattern: String,
    #[garde(length(chars, max = 500), custom(plain_text))]
    #[schema(max_length = 500)]
    suggestion: String,
    state: InsightState,
    /// Which pattern this is, so that a dismissed one is not repeated.
    #[garde(inner(length(chars, max = 100), custom(plain_text)))]
    #[schema(max_length = 100)]
    topic: Option<String>,
    #[garde(inner(length(chars, max = 100), custom(plain_text)))]
    #[schema(max_length = 100)]
    suggestion_id: Option<String>,
    evidence: Option<Evidence>,
    #[garde(dive)]
    dismissed_on: Option<LocalDate>,
}

impl Row for Insight {
    type Key = DateKey;

    fn key(&self) -> Result<DateKey, Fault> {
        let date = self.local_date.or(self.created_at.map(Stamp::utc_date));
        Ok(DateKey {
            local_date: date.ok_or_else(|| Fault::new("localDate", "is required without createdAt"))?,
        })
    }

    fn complete(&mut self, defaults: &Defaults) -> Result<(), Fault> {
        self.local_date = Some(self.key()?.local_date);
        self.id.get_or_insert_with(|| defaults.id());
        self.created_at.get_or_insert(defaults.created_at);
        Ok(())
    }
}
