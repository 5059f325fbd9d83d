//! What a person enters.

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Defaults, Row};
use crate::{
    http::{Fault, plain_text},
    sync::{
        keys::{CheckInKey, DateKey, TagKey, TagLogKey},
        values::{CheckInKind, Clock, LocalDate, Rating, Stamp},
    },
};

/// It needs at least one rating of its own kind, and may have none of the other's.
#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct CheckIn {
    #[schema(nullable = false)]
    id: Option<Uuid>,
    #[garde(dive)]
    local_date: LocalDate,
    kind: CheckInKind,
    #[garde(dive)]
    energy: Option<Rating>,
    #[garde(dive)]
    mood: Option<Rating>,
    #[garde(dive)]
    sleep: Option<Rating>,
    #[garde(dive)]
    day: Option<Rating>,
    #[garde(dive)]
    recovery: Option<Rating>,
    #[schema(nullable = false)]
    created_at: Option<Stamp>,
}

impl Row for CheckIn {
    type Key = CheckInKey;

    fn key(&self) -> Result<CheckInKey, Fault> {
        Ok(CheckInKey { local_date: self.local_date, kind: self.kind })
    }

    fn complete(&mut self, defaults: &Defaults) -> Result<(), Fault> {
        let morning = [("energy", &self.energy), ("mood", &self.mood), ("sleep", &self.sleep)];
        let evening = [("day", &self.day), ("recovery", &self.recovery)];
        let (own, other) = match self.kind {
            CheckInKind::Morning => (&morning[..], &evening[..]),
            CheckInKind::Evening => (&evening[..], &morning[..]),
        };
        if let Some((name, _)) = other.iter().find(|(_, rating)| rating.is_some()) {
            return Err(Fault::new(name, "belongs to the other kind of check-in"));
        }
        if own.iter().all(|(_, rating)| rating.is_none()) {
            return Err(Fault::new(own[0].0, "a check-in needs at least one rating"));
        }
        self.id.get_or_insert_with(|| defaults.id());
        self.created_at.get_or_insert(defaults.created_at);
        Ok(())
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Goal {
    #[schema(nullable = false)]
    id: Option<Uuid>,
    #[garde(dive)]
    local_date: LocalDate,
    #[garde(length(chars, max = 120), custom(plain_text))]
    #[schema(max_length = 120)]
    text: String,
    #[serde(default)]
    done: bool,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Reflection {
    #[schema(nullable = false)]
    id: Option<Uuid>,
    #[garde(dive)]
    local_date: LocalDate,
    #[garde(length(chars, max = 1000), custom(plain_text))]
    #[schema(max_length = 1000)]
    text: String,
}

/// A row with an `id`, of which a day has one.
macro_rules! one_a_day {
    ($row:ty) => {
        impl Row for $row {
            type Key = DateKey;

            fn key(&self) -> Result<DateKey, Fault> {
                Ok(DateKey { local_date: self.local_date })
            }

            fn complete(&mut self, defaults: &Defaults) -> Result<(), Fault> {
                self.id.get_or_insert_with(|| defaults.id());
                Ok(())
            }
        }
    };
}

one_a_day!(Goal);
one_a_day!(Reflection);

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum TagKind {
    Booster,
    Drainer,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct Tag {
    id: Uuid,
    #[garde(length(chars, min = 1, max = 40), custom(plain_text), custom(not_blank))]
    #[schema(min_length = 1, max_length = 40)]
    name: String,
    kind: TagKind,
    #[serde(default)]
    archived: bool,
}

fn not_blank(name: &str, _: &Clock) -> garde::Result {
    if name.trim().is_empty() { Err(garde::Error::new("must not be blank")) } else { Ok(()) }
}

impl Row for Tag {
    type Key = TagKey;

    fn key(&self) -> Result<TagKey, Fault> {
        Ok(TagKey { id: self.id, merged_into: None })
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Clock))]
#[garde(allow_unvalidated)]
pub struct TagLog {
    #[schema(nullable = false)]
    id: Option<Uuid>,
    /// One of this person's tags, sent earlier or in the same request. A deleted one counts.
    tag_id: Uuid,
    #[garde(dive)]
    local_date: LocalDate,
}

impl Row for TagLog {
    type Key = TagLogKey;

    fn key(&self) -> Result<TagLogKey, Fault> {
        Ok(TagLogKey { tag_id: self.tag_id, local_date: self.local_date })
    }

    fn complete(&mut self, defaults: &Defaults) -> Result<(), Fault> {
        self.id.get_or_insert_with(|| defaults.id());
        Ok(())
    }

    fn tag(&self) -> Option<Uuid> {
        Some(self.tag_id)
    }
}
