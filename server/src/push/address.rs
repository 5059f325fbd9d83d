use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use p256::PublicKey;
use web_push_native::Auth;

use crate::{prelude::*, secret::ServerSecret};

const SEALED_AS: &str = "push address";

/// What a browser's `PushSubscription.toJSON()` gives.
#[derive(Deserialize, Serialize, Validate, ToSchema)]
pub struct PushAddress {
    #[garde(length(max = 2048))]
    pub endpoint: String,
    #[garde(custom(readable))]
    pub keys: PushKeys,
}

/// Both in base64url.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct PushKeys {
    p256dh: String,
    auth: String,
}

fn readable(keys: &PushKeys, _: &()) -> garde::Result {
    keys.decoded().map(drop).ok_or_else(|| garde::Error::new("must be a P-256 public key and 16 bytes"))
}

impl PushKeys {
    pub fn decoded(&self) -> Option<(PublicKey, Auth)> {
        let bytes = |text: &str| BASE64_URL_SAFE_NO_PAD.decode(text.trim_end_matches('=')).ok();
        Some((PublicKey::from_sec1_bytes(&bytes(&self.p256dh)?).ok()?, bytes(&self.auth)?.try_into().ok()?))
    }
}

impl PushAddress {
    pub fn sealed(&self, secret: &ServerSecret) -> Vec<u8> {
        secret.sealer(SEALED_AS).seal(&serde_json::to_vec(self).expect("an address is plain data"))
    }

    /// None if the server's secret has changed since.
    pub fn open(secret: &ServerSecret, mut sealed: Vec<u8>) -> Option<Self> {
        serde_json::from_slice(secret.sealer(SEALED_AS).open(&mut sealed)?).ok()
    }
}
