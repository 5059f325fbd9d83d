//! Signing up, in and out.

mod caller;
mod email;
mod guessing;
pub mod invitation;
mod limits;
mod password;
mod password_change;
pub mod reset;
mod session;
mod sign_in;
mod sign_up;
mod tokens;
mod users;

use actix_web::web::{self, resource};
use utoipa::OpenApi;

pub(crate) use {caller::Caller, email::Email, password::PasswordHasher, tokens::TokenKeys};

#[derive(OpenApi)]
#[openapi(paths(
    sign_up::register,
    sign_up::confirm,
    sign_in::login,
    sign_in::refresh,
    sign_in::logout,
    sign_in::logout_all,
    password_change::verify_password,
    password_change::change_password,
    password_change::upgrade_account,
    reset::request_reset,
    reset::reset_password,
))]
pub(crate) struct Api;

pub(crate) fn routes(config: &mut web::ServiceConfig) {
    config
        .service(resource("/auth/register").post(sign_up::register))
        .service(resource("/auth/confirm").post(sign_up::confirm))
        .service(resource("/auth/login").post(sign_in::login))
        .service(resource("/auth/refresh").post(sign_in::refresh))
        .service(resource("/auth/logout").post(sign_in::logout))
        .service(resource("/auth/logout-all").post(sign_in::logout_all))
        .service(resource("/auth/password").post(password_change::change_password))
        .service(resource("/auth/verify").post(password_change::verify_password))
        .service(resource("/auth/upgrade").post(password_change::upgrade_account))
        .service(resource("/auth/reset/request").post(reset::request_reset))
        .service(resource("/auth/reset").post(reset::reset_password));
}
