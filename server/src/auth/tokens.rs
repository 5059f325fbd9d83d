//! Access and refresh tokens. Both are JWTs, under different keys.

use chrono::{TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::de::DeserializeOwned;

use crate::{prelude::*, secret::ServerSecret};

const ACCESS_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub struct AccessClaims {
    pub sub: Uuid,
    pub sid: Uuid,
    iat: i64,
    exp: i64,
}

impl AccessClaims {
    pub fn starting_now(user_id: Uuid, session_id: Uuid) -> Self {
        let now = Utc::now();
        Self { sub: user_id, sid: session_id, iat: now.timestamp(), exp: (now + ACCESS_LIFETIME).timestamp() }
    }

    pub fn has_expired(&self) -> bool {
        self.exp <= Utc::now().timestamp()
    }
}

/// Being signed, a refresh token proves its generation even when it is not the current one.
#[derive(Serialize, Deserialize)]
pub struct RefreshClaims {
    pub sub: Uuid,
    pub sid: Uuid,
    pub generation: i64,
    pub secret: String,
    /// The digest of the key that must come with this token, if the sign-in named one.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub key_digest: Option<String>,
}

#[derive(Clone)]
pub struct TokenKeys {
    pub access: TokenKey,
    pub refresh: TokenKey,
}

impl TokenKeys {
    pub fn new(secret: &ServerSecret) -> anyhow::Result<Self> {
        Ok(Self {
            access: TokenKey::new(&secret.digest("token", "access"))?,
            refresh: TokenKey::new(&secret.digest("token", "refresh"))?,
        })
    }
}

#[derive(Clone)]
pub struct TokenKey {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl TokenKey {
    fn new(key: &[u8]) -> anyhow::Result<Self> {
        // Expiry is judged by the caller: an expired token must still learn that its account is deleted.
        let validation = Validation {
            validate_exp: false,
            required_spec_claims: Default::default(),
            ..Default::default()
        };
        Ok(Self {
            encoding: EncodingKey::from_secret(key)?,
            decoding: DecodingKey::from_secret(key)?,
            validation,
        })
    }

    pub fn sign(&self, claims: &impl Serialize) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::default(), claims, &self.encoding).map_err(ApiError::internal)
    }

    pub fn verify<T: DeserializeOwned>(&self, token: &str) -> Option<T> {
        jsonwebtoken::decode(token, &self.decoding, &self.validation).ok().map(|data| data.claims)
    }
}
