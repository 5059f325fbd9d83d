//! Random secrets, and everything derived from the server's own.

use hmac::{Hmac, KeyInit, Mac};
use sha2::{Digest, Sha256};

#[derive(Clone)]
pub struct ServerSecret(Hmac<Sha256>);

impl ServerSecret {
    pub fn new(secret: &str) -> Self {
        Self(Hmac::new_from_slice(secret.as_bytes()).expect("HMAC takes a key of any length"))
    }

    /// A digest that cannot be reversed by guessing without the server's secret. The purpose keeps
    /// one use from standing in for another.
    pub fn digest(&self, purpose: &str, subject: &str) -> Vec<u8> {
        let mac = self.0.clone().chain_update(purpose).chain_update([0]).chain_update(subject);
        mac.finalize().into_bytes().to_vec()
    }
}

pub fn random_number() -> u64 {
    getrandom::u64().expect("the system has a source of randomness")
}

/// 192 random bits, in hexadecimal.
pub fn random_secret() -> String {
    (0..3).map(|_| format!("{:016x}", random_number())).collect()
}

/// How a random secret is stored. It is too long to guess, so a fast hash is enough.
pub fn stored_form(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}
