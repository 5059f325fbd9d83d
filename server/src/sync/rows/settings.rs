use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Row;
use crate::{
    http::{Fault, plain_text},
    sync::{
        keys::SettingsKey,
        values::{Clock, TimeOfDay},
    },
};

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Settings {
    #[garde(inner(length(chars, max = 64), custom(plain_text)))]
    #[schema(max_length = 64)]
    timezone: Option<String>,
    #[serde(default = "TimeOfDay::default_day_start")]
    day_start: TimeOfDay,
    morning_reminder: Option<TimeOfDay>,
    evening_reminder: Option<TimeOfDay>,
    #[serde(default)]
    health_linked: bool,
    #[serde(default)]
    onboarded: bool,
    /// Chooses which support lines are shown.
    #[garde(inner(custom(country_code)))]
    #[schema(pattern = "^[A-Z]{2}$")]
    country: Option<String>,
}

fn country_code(code: &str, _: &Clock) -> garde::Result {
    match code.as_bytes() {
        [b'A'..=b'Z', b'A'..=b'Z'] => Ok(()),
        _ => Err(garde::Error::new("must be two capital letters")),
    }
}

impl Row for Settings {
    type Key = SettingsKey;

    fn key(&self) -> Result<SettingsKey, Fault> {
        Ok(SettingsKey {})
    }
}
