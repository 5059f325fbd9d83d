//! The live rows of each table, without `updatedAt`, and their limits. Text is counted in code points.

mod derived;
mod entered;
mod settings;

use garde::Validate;
use serde::{Serialize, de::DeserializeOwned};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

pub use derived::{HealthDay, Insight, Score};
pub use entered::{CheckIn, Goal, Reflection, Tag, TagLog};
pub use settings::Settings;

use super::{
    keys::Key,
    values::{Clock, Stamp},
};
use crate::http::Fault;

pub trait Row: DeserializeOwned + Serialize + Validate<Context = Clock> + ToSchema {
    type Key: Key;

    fn key(&self) -> Result<Self::Key, Fault>;

    /// Applies the rules that span fields, and fills in what a request may leave out.
    fn complete(&mut self, _: &Defaults) -> Result<(), Fault> {
        Ok(())
    }

    /// The tag that must already be this person's.
    fn tag(&self) -> Option<Uuid> {
        None
    }
}

/// Values for missing fields. They follow from the row, so sending it twice stores the same.
pub struct Defaults<'a> {
    pub user_id: Uuid,
    pub table: &'a str,
    pub key: &'a str,
    pub created_at: Stamp,
}

impl Defaults<'_> {
    fn id(&self) -> Uuid {
        let digest = Sha256::new().chain_update(self.user_id).chain_update(self.table).chain_update(self.key);
        let mut bytes = [0; 16];
        bytes.copy_from_slice(&digest.finalize()[..16]);
        uuid::Builder::from_random_bytes(bytes).into_uuid()
    }
}
