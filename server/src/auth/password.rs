//! The rule for passwords, and Argon2id kept off the threads that serve requests.

use std::{
    sync::{Arc, Mutex, PoisonError},
    time::Duration,
};

use actix_web::web;
use argon2::{
    Algorithm, Argon2, Block, Params, Version,
    password_hash::{
        self,
        phc::{Output, ParamsString, PasswordHash, Salt},
    },
};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use unicode_normalization::UnicodeNormalization;

use crate::{http::separate_wait, prelude::*};

/// Under the ten seconds for which the app waits.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(8);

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
    /// Argon2's working memory, used again and again. An allocator keeps freed buffers of this size,
    /// so one for each hash would add up to gigabytes.
    spare_memory: Arc<Mutex<Vec<Vec<Block>>>>,
}

pub struct HashingTurn {
    _permit: OwnedSemaphorePermit,
    hasher: PasswordHasher,
}

impl PasswordHasher {
    pub fn new(at_once: usize) -> Self {
        Self { turns: Arc::new(Semaphore::new(at_once)), spare_memory: Arc::default() }
    }

    pub async fn turn(&self) -> ApiResult<HashingTurn> {
        match separate_wait(QUEUE_TIMEOUT, self.turns.clone().acquire_owned()).await {
            Ok(Ok(permit)) => Ok(HashingTurn { _permit: permit, hasher: self.clone() }),
            _ => Err(ApiError::busy()),
        }
    }

    pub async fn hash(&self, password: &NewPassword) -> ApiResult<String> {
        Ok(self.turn().await?.hash(&password.0, Params::DEFAULT, Salt::generate()).await?.to_string())
    }
}

impl HashingTurn {
    /// With no `stored` hash this is false, and takes as long.
    pub async fn verify(self, password: &str, stored: Option<&str>) -> ApiResult<bool> {
        let Some(stored) = stored else {
            return self.hash(password, Params::DEFAULT, Salt::generate()).await.map(|_| false);
        };
        let stored = PasswordHash::new(stored).map_err(ApiError::internal)?;
        let params = Params::try_from(&stored).map_err(ApiError::internal)?;
        let salt = stored.salt.ok_or_else(|| ApiError::internal("a password hash has no salt"))?;
        // `Output` compares in constant time.
        Ok(self.hash(password, params, salt).await?.hash == stored.hash)
    }

    /// The work holds the turn, so a client that hangs up does not free it early.
    async fn hash(self, password: &str, params: Params, salt: Salt) -> ApiResult<PasswordHash> {
        let password = normalised(password);
        let work = move || {
            let turn = self;
            let spare = || turn.hasher.spare_memory.lock().unwrap_or_else(PoisonError::into_inner);
            let mut memory = spare().pop().unwrap_or_default();
            memory.resize(params.block_count(), Block::default());
            let hash = argon2id(&password, params, salt, &mut memory);
            spare().push(memory);
            hash
        };
        web::block(work).await.map_err(ApiError::internal)?.map_err(ApiError::internal)
    }
}

/// The library's default parameters are 19 MiB, two passes and one lane.
fn argon2id(
    password: &[u8],
    params: Params,
    salt: Salt,
    memory: &mut [Block],
) -> password_hash::Result<PasswordHash> {
    let (algorithm, version) = (Algorithm::Argon2id, Version::V0x13);
    let described = ParamsString::try_from(&params)?;
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    Argon2::new(algorithm, version, params).hash_password_into_with_memory(
        password,
        &salt,
        &mut output,
        memory,
    )?;
    Ok(PasswordHash {
        algorithm: algorithm.ident(),
        version: Some(version.into()),
        params: described,
        salt: Some(salt),
        hash: Some(Output::new(&output)?),
    })
}

/// Keyboards differ in how they spell "é".
fn normalised(password: &str) -> Vec<u8> {
    password.nfc().collect::<String>().into_bytes()
}
