//! Hands one encrypted message to a push service (RFC 8030, 8291 and 8292).

use std::{sync::Arc, time::Duration};

use actix_web::rt::task::{JoinHandle, spawn_blocking};
use anyhow::Context;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use p256::{SecretKey, elliptic_curve::sec1::ToSec1Point, pkcs8::EncodePrivateKey};
use serde::Serialize;
use serde_json::json;
use ureq::{
    Agent,
    http::{Request, header},
    tls::{Certificate, RootCerts, TlsConfig},
};
use url::Url;
use web_push_native::WebPushBuilder;

use super::{PushServices, address::PushAddress};
use crate::{config::Site, secret::ServerSecret};

const TIMEOUT: Duration = Duration::from_secs(5);
const SHORTEST_PAUSE: TimeDelta = TimeDelta::minutes(1);

#[derive(Clone, Copy, PartialEq, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Ring {
    Due,
    /// No time follows this one, until a device sends more.
    Last,
    Test,
}

#[derive(Clone, Copy)]
pub struct Message {
    pub ring: Ring,
    pub at: DateTime<Utc>,
}

impl Message {
    /// How much longer it is worth showing. A browser that was off for days gets no pile of
    /// reminders, but does hear that they have stopped.
    pub fn time_left(&self) -> Option<Duration> {
        let life = if self.ring == Ring::Last { TimeDelta::weeks(3) } else { TimeDelta::minutes(30) };
        (self.at + life - Utc::now()).to_std().ok()
    }
}

pub enum Outcome {
    Sent,
    /// The subscription will never work again.
    Gone,
    /// It was not taken, and may be sent again after this long.
    Paused(TimeDelta),
    /// It is not sent again, since it may have arrived.
    Failed,
}

pub struct Sender {
    pub services: PushServices,
    /// The VAPID key to which browsers tie their subscriptions, in base64url.
    pub public_key: String,
    signing_key: EncodingKey,
    contact: String,
    agent: Agent,
}

impl Sender {
    /// The key comes from the server's secret, so that all of its servers have the same one.
    pub fn new(services: PushServices, secret: &ServerSecret, site: &Site) -> anyhow::Result<Self> {
        let key = SecretKey::from_slice(&secret.digest("push", "vapid"))?;
        let roots = rustls_native_certs::load_native_certs().certs;
        let roots: Vec<_> = roots.iter().map(|root| Certificate::from_der(root).to_owned()).collect();
        #[allow(
            deprecated,
            reason = "Postgres and mail use this provider, and a second would slow the first build"
        )]
        let tls = TlsConfig::builder()
            .root_certs(RootCerts::new_with_certs(&roots))
            .unversioned_rustls_crypto_provider(Arc::new(rustls::crypto::ring::default_provider()));
        let agent = Agent::config_builder()
            .tls_config(tls.build())
            .max_redirects(0)
            .http_status_as_error(false)
            .timeout_global(Some(TIMEOUT));
        Ok(Self {
            services,
            public_key: BASE64_URL_SAFE_NO_PAD.encode(key.public_key().to_sec1_point(false)),
            signing_key: EncodingKey::from_ec_der(key.to_pkcs8_der()?.as_bytes()),
            // Apple refuses a contact on localhost.
            contact: format!("https://{}", site.domain().unwrap_or("example.com")),
            agent: agent.build().into(),
        })
    }

    /// Starts at once, on a thread of its own.
    pub fn send(self: &Arc<Self>, address: PushAddress, message: Message) -> JoinHandle<Outcome> {
        let sender = self.clone();
        spawn_blocking(move || {
            // Checked again, since the operator may have changed the list.
            let Some(url) = sender.services.allowed(&address.endpoint) else { return Outcome::Gone };
            sender.post(&url, &address, message).unwrap_or_else(|cause| {
                // The address's path is a secret.
                tracing::warn!(service = url.host_str(), %cause, "a reminder was not sent");
                Outcome::Failed
            })
        })
    }

    fn post(&self, url: &Url, address: &PushAddress, message: Message) -> anyhow::Result<Outcome> {
        let response = self.agent.run(self.request(url, address, message)?)?;
        Ok(match response.status().as_u16() {
            200..300 => Outcome::Sent,
            404 | 410 => Outcome::Gone,
            429 | 503 => {
                let asked = response.headers().get(header::RETRY_AFTER);
                let seconds = asked.and_then(|value| value.to_str().ok()?.parse::<u32>().ok());
                Outcome::Paused(TimeDelta::seconds(seconds.unwrap_or(0).into()).max(SHORTEST_PAUSE))
            }
            status => anyhow::bail!("the push service answered {status}"),
        })
    }

    fn request(
        &self,
        url: &Url,
        address: &PushAddress,
        message: Message,
    ) -> anyhow::Result<Request<Vec<u8>>> {
        let (public_key, auth) = address.keys.decoded().context("the browser's keys are not valid")?;
        let text = json!({ "ring": message.ring, "at": message.at.timestamp_millis() }).to_string();
        let mut request = WebPushBuilder::new(url.as_str().parse()?, public_key, auth)
            .with_valid_duration(message.time_left().unwrap_or_default())
            .build(text)?;
        let headers = request.headers_mut();
        headers.insert(header::AUTHORIZATION, self.authorization(url)?.parse()?);
        // A dozing phone holds back anything less.
        headers.insert("urgency", "high".parse()?);
        Ok(request)
    }

    /// The claims stay the same for an hour, since Apple asks for no more new tokens than that.
    fn authorization(&self, url: &Url) -> anyhow::Result<String> {
        let expiry = Utc::now().duration_trunc(TimeDelta::hours(1))? + TimeDelta::hours(12);
        let claims = json!({ "aud": url.origin().ascii_serialization(), "exp": expiry.timestamp(), "sub": self.contact });
        let token = jsonwebtoken::encode(&Header::new(Algorithm::ES256), &claims, &self.signing_key)?;
        Ok(format!("vapid t={token}, k={}", self.public_key))
    }
}
