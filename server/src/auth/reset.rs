//! A forgotten password: a one-time link, mailed or printed by the operator.

use actix_web::{HttpResponse, rt};
use anyhow::Context;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Email, limits, password::NewPassword, users};
use crate::{
    config::Site,
    database::begin_as,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress},
    mail::Mail,
    rate_limit::Attempt,
    secret::{random_secret, stored_form},
    state::State,
};

const LINK_MINUTES: i32 = 60;

#[derive(Deserialize, Validate, ToSchema)]
pub(super) struct ResetLinkRequest {
    #[garde(skip)]
    email: Email,
}

#[derive(Deserialize, Validate, ToSchema)]
pub(super) struct ResetRequest {
    /// What follows `#token=` in the link.
    #[garde(skip)]
    token: String,
    #[garde(dive)]
    password: NewPassword,
}

/// The token sits in the fragment, which browsers send to no server or log.
async fn make_link(pool: &PgPool, site: &Site, user_id: Uuid) -> sqlx::Result<String> {
    let secret = random_secret();
    let mut transaction = begin_as(pool, user_id).await?;
    sqlx::query(
        "WITH expired AS (DELETE FROM password_resets WHERE user_id = $1 AND expires_at < now())
         INSERT INTO password_resets VALUES ($1, $2, now() + make_interval(mins => $3))",
    )
    .bind(user_id)
    .bind(stored_form(&secret))
    .bind(LINK_MINUTES)
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(format!("{}/app/reset-password#token={}{secret}", site.url(), user_id.simple()))
}

fn read_token(token: &str) -> Option<(Uuid, Vec<u8>)> {
    let (user_id, secret) = token.trim().split_at_checked(uuid::fmt::Simple::LENGTH)?;
    Some((user_id.parse().ok()?, stored_form(secret)))
}

pub async fn link_for_operator(pool: &PgPool, site: &Site, email: &str) -> anyhow::Result<String> {
    let address = Email::try_from(email.to_owned()).map_err(anyhow::Error::msg)?;
    let user =
        users::stored_with_email(pool, &address).await?.with_context(|| format!("{email} has no account"))?;
    Ok(make_link(pool, site, user.id).await?)
}

/// Mails a link for choosing a new password, if the server has mail and the address an account.
#[utoipa::path(post, path = "/auth/reset/request", request_body = ResetLinkRequest,
    responses((status = 202, description = "The same whether or not the address has an account.")))]
pub(super) async fn request_reset(
    state: State,
    address: ClientAddress,
    Body(ResetLinkRequest { email }): Body<ResetLinkRequest>,
) -> ApiResult<HttpResponse> {
    if let Some(mailer) = state.mailer.clone() {
        let mut attempt = Attempt::new(&state);
        attempt.count_address(&limits::SIGN_UPS_AND_RESETS_FROM_ADDRESS, &address).await?;
        attempt.count(&limits::MAIL_TO_EMAIL, email.as_str()).await?;
        // After the answer, whose timing would otherwise tell. A failure is logged as its error is made.
        rt::spawn(async move {
            let Some(user) = users::find(&state, &email).await? else { return Ok(()) };
            let link = make_link(&state.pool, &state.site, user.id).await?;
            mailer.send(&email, Mail::ResetLink { link, minutes: LINK_MINUTES }).await
        });
    }
    Ok(HttpResponse::Accepted().finish())
}

/// Sets a new password and ends every session.
#[utoipa::path(post, path = "/auth/reset", request_body = ResetRequest,
    responses((status = 204, description = "Changed.")))]
pub(super) async fn reset_password(state: State, Body(body): Body<ResetRequest>) -> ApiResult<HttpResponse> {
    let refused =
        || ApiError::new(ErrorCode::InvalidCode, "This link has expired or has been used.").on("token");
    let (user_id, secret_hash) = read_token(&body.token).ok_or_else(refused)?;
    // Checked before the costly hash, and again under a lock so that the link works only once.
    let open = async || -> ApiResult<_> {
        let mut transaction = begin_as(&state.pool, user_id).await?;
        sqlx::query(
            "SELECT FROM password_resets WHERE user_id = $1 AND secret_hash = $2 AND expires_at > now() FOR UPDATE",
        )
        .bind(user_id)
        .bind(&secret_hash)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(refused)?;
        Ok(transaction)
    };
    open().await?.rollback().await?;
    let password_hash = state.passwords.hash(body.password).await?;

    let mut transaction = open().await?;
    users::replace_password(&mut transaction, user_id, &password_hash, None).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
