//! What handlers share.

use std::sync::Arc;

use ipnet::IpNet;
use sqlx::PgPool;

use crate::{
    account::DeletedAccounts,
    auth::{PasswordHasher, TokenKeys},
    config::Site,
    mail::Mailer,
    rate_limit::RequestCounter,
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
    pub deleted: DeletedAccounts,
    pub requests: Arc<RequestCounter>,
    pub trusted_proxies: Vec<IpNet>,
    pub notice: Option<String>,
}
