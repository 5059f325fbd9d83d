//! What the rows of each table merge on. A tombstone holds these fields and no others.

use garde::Validate;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::ToSchema;
use uuid::Uuid;

use super::values::{CheckInKind, Clock, LocalDate};

pub trait Key: DeserializeOwned + Serialize + Validate<Context = Clock> + ToSchema {
    /// The key as stored. Rows are listed in the order of this text.
    fn text(&self) -> String;
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
pub struct DateKey {
    #[garde(dive)]
    pub local_date: LocalDate,
}

impl Key for DateKey {
    fn text(&self) -> String {
        self.local_date.to_string()
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct CheckInKey {
    #[garde(dive)]
    pub local_date: LocalDate,
    pub kind: CheckInKind,
}

impl Key for CheckInKey {
    fn text(&self) -> String {
        let half = if self.kind == CheckInKind::Morning { "am" } else { "pm" };
        format!("{}.{half}", self.local_date)
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct TagKey {
    pub id: Uuid,
    /// The tag of the same name that took over this one's logs.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub merged_into: Option<Uuid>,
}

impl Key for TagKey {
    fn text(&self) -> String {
        self.id.to_string()
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct TagLogKey {
    pub tag_id: Uuid,
    #[garde(dive)]
    pub local_date: LocalDate,
}

impl Key for TagLogKey {
    fn text(&self) -> String {
        format!("{}.{}", self.tag_id, self.local_date)
    }
}

/// A person has one row of settings.
#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[garde(context(Clock))]
pub struct SettingsKey {}

impl Key for SettingsKey {
    fn text(&self) -> String {
        "settings".into()
    }
}
