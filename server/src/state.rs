//! What handlers share.

use std::sync::Arc;

use ipnet::IpNet;
use sqlx::PgPool;

use crate::{
    auth::{PasswordHasher, TokenKeys},
    config::Site,
    http::ClientAddress,
    mail::Mailer,
    push::Sender,
    rate_limit::RequestCounter,
    restore::IdList,
    secret::ServerSecret,
};

pub type State = actix_web::web::Data<AppState>;

/// Each worker thread has a copy, with a pool of its own so that no query waits on another thread.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub site: Site,
    pub secret: ServerSecret,
    pub tokens: TokenKeys,
    pub passwords: PasswordHasher,
    pub mailer: Option<Mailer>,
    pub push: Arc<Sender>,
    /// The ids of deleted accounts.
    pub deleted: IdList,
    /// The ids of memberships, admin roles and contributing that have ended.
    pub revoked: IdList,
    pub requests: Arc<RequestCounter>,
    pub trusted_proxies: Vec<IpNet>,
    pub notice: Option<String>,
}

impl AppState {
    pub fn needs_invitation(&self, address: ClientAddress) -> bool {
        self.mailer.is_none() && !address.is_local
    }
}
