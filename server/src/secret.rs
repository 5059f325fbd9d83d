//! Random secrets, and everything derived from the server's own.

use hmac::{Hmac, KeyInit, Mac};
use ring::aead::{AES_256_GCM, Aad, LessSafeKey, NONCE_LEN, Nonce, UnboundKey};
use sha2::{Digest, Sha256};
use uuid::Uuid;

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

    pub fn sealer(&self, purpose: &str) -> Sealer {
        let key = UnboundKey::new(&AES_256_GCM, &self.digest("sealing key", purpose));
        Sealer(LessSafeKey::new(key.expect("a digest is as long as a key")))
    }
}

/// For what the server must read again, and a dump must not show.
pub struct Sealer(LessSafeKey);

impl Sealer {
    /// A random nonce, the ciphertext and its tag.
    pub fn seal(&self, plain: &[u8]) -> Vec<u8> {
        let (nonce, mut sealed) = (rand::random::<[u8; NONCE_LEN]>(), plain.to_vec());
        self.0
            .seal_in_place_append_tag(Nonce::assume_unique_for_key(nonce), Aad::empty(), &mut sealed)
            .expect("the text is short");
        [&nonce[..], &sealed].concat()
    }

    /// Opens in place. None for anything that this key did not seal.
    pub fn open<'a>(&self, sealed: &'a mut [u8]) -> Option<&'a [u8]> {
        let (nonce, rest) = sealed.split_first_chunk_mut()?;
        Some(self.0.open_in_place(Nonce::assume_unique_for_key(*nonce), Aad::empty(), rest).ok()?)
    }
}

/// 192 random bits, in hexadecimal.
pub fn random_secret() -> String {
    hex::encode(rand::random::<[u8; 24]>())
}

/// How a random secret is stored. It is too long to guess, so a fast hash is enough.
pub fn sha256(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}

pub fn hashed_id(text: &str) -> Uuid {
    Uuid::from_slice(&sha256(text)[..16]).expect("a UUID has 16 bytes")
}
