//! The rule for passwords, and Argon2id kept off the threads that serve requests.

use std::{sync::Arc, time::Duration};

use actix_web::web;
use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use garde::Validate;
use serde::Deserialize;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    http::separate_wait,
    secret::random_secret,
};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(30);

/// 12 to 256 characters of any kind.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = String, format = Password, min_length = 12, max_length = 256)]
pub struct NewPassword(#[garde(custom(allowed_length))] pub String);

fn allowed_length(password: &str, _: &()) -> garde::Result {
    match password.chars().count() {
        ..12 => Err(garde::Error::new("Use at least 12 characters.")),
        12..=256 => Ok(()),
        _ => Err(garde::Error::new("Use at most 256 characters.")),
    }
}

/// Lets only a few hashes run at once, so that a rush of sign-ins leaves cores and memory for sync.
#[derive(Clone)]
pub struct PasswordHasher {
    turns: Arc<Semaphore>,
    /// Checked when an address has no account, so that the answer takes as long as for one that has.
    decoy: String,
}

pub struct HashingTurn {
    permit: OwnedSemaphorePermit,
    decoy: String,
}

impl PasswordHasher {
    pub fn new(at_once: usize) -> ApiResult<Self> {
        Ok(Self { turns: Arc::new(Semaphore::new(at_once)), decoy: hash(&random_secret())? })
    }

    pub async fn turn(&self) -> ApiResult<HashingTurn> {
        match separate_wait(QUEUE_TIMEOUT, self.turns.clone().acquire_owned()).await {
            Ok(Ok(permit)) => Ok(HashingTurn { permit, decoy: self.decoy.clone() }),
            _ => Err(ApiError::unavailable("too many passwords are waiting to be hashed")),
        }
    }

    pub async fn hash(&self, password: &NewPassword) -> ApiResult<String> {
        let password = password.0.clone();
        self.turn().await?.run(move || hash(&password)).await?
    }
}

impl HashingTurn {
    pub async fn verify(self, password: &str, stored: Option<&str>) -> ApiResult<bool> {
        let password = normalised(password);
        let stored = PasswordHash::new(stored.unwrap_or(&self.decoy)).map_err(ApiError::internal)?;
        self.run(move || Argon2::default().verify_password(&password, &stored).is_ok()).await
    }

    /// The work holds the permit, so a client that hangs up does not free it early.
    async fn run<T: Send + 'static>(self, work: impl FnOnce() -> T + Send + 'static) -> ApiResult<T> {
        web::block(move || {
            let _permit = self.permit;
            work()
        })
        .await
        .map_err(ApiError::internal)
    }
}

/// The library's defaults are Argon2id with 19 MiB, two passes and one lane.
fn hash(password: &str) -> ApiResult<String> {
    Ok(Argon2::default().hash_password(&normalised(password)).map_err(ApiError::internal)?.to_string())
}

/// Keyboards differ in how they spell "é".
fn normalised(password: &str) -> Vec<u8> {
    password.nfc().collect::<String>().into_bytes()
}
