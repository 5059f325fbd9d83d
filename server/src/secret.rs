//! Random secrets, and everything derived from the server's own.

use hmac::{Hmac, KeyInit, Mac};
use ring::aead::{AES_256_GCM, Aad, LessSafeKey, NONCE_LEN, Nonce, UnboundKey};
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
        let (nonce, mut sealed) = (random_bytes::<NONCE_LEN>(), plain.to_vec());
        self.0
            .seal_in_place_append_tag(Nonce::assume_unique_for_key(nonce), Aad::empty(), &mut sealed)
            .expect("the text is short");
        [&nonce[..], &sealed].concat()
    }

    /// Opens in place. None for anything that this key did not seal.
    pub fn open<'a>(&self, sealed: &'a mut [u8]) -> Option<&'a [u8]> {
        let (nonce, rest) = sealed.split_first_chunk_mut()?;
        self.0
            .open_in_place(Nonce::assume_unique_for_key(*nonce), Aad::empty(), rest)
            .ok()
            .map(|plain| &*plain)
    }
}

fn random_bytes<const COUNT: usize>() -> [u8; COUNT] {
    let mut bytes = [0; COUNT];
    getrandom::fill(&mut bytes).expect("the system has a source of randomness");
    bytes
}

/// As `random_number`, for a great many: it asks the system for 512 at a time.
pub fn random_numbers() -> impl FnMut() -> u64 {
    let mut drawn = Vec::new();
    move || {
        if drawn.is_empty() {
            drawn.extend(random_bytes::<4096>().as_chunks().0.iter().map(|&bytes| u64::from_ne_bytes(bytes)));
        }
        drawn.pop().expect("it was just filled")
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

pub fn hex(bytes: &[u8]) -> String {
    bytes.iter().map(|byte| format!("{byte:02x}")).collect()
}
