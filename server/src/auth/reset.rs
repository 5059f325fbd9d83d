//! A forgotten password: a one-time link, mailed or printed by the operator.

use actix_web::rt;
use anyhow::Context;
use sqlx::PgPool;

use super::{
    Email,
    guessing::{Guesser, check_password},
    limits,
    password::NewPassword,
    users::{self, User},
};
use crate::{
    account::wrapped_keys::{self, WrappedKeys},
    config::Site,
    mail::Mail,
    prelude::*,
    rate_limit::Attempt,
    secret::{random_secret, sha256},
};

const LINK_MINUTES: i32 = 60;

#[derive(Deserialize, Validate, ToSchema)]
pub(crate) struct ResetLinkRequest {
    #[garde(skip)]
    email: Email,
}

#[derive(Deserialize, Validate, ToSchema)]
pub(crate) struct ResetRequest {
    /// The `token` in the link's fragment.
    #[garde(skip)]
    token: String,
    #[garde(dive)]
    password: NewPassword,
    #[garde(dive)]
    keys: Option<WrappedKeys>,
}

/// The token sits in the fragment, which browsers send to no server or log. The address goes with it,
/// since the app derives the new password's secrets from both.
async fn make_link(pool: &PgPool, site: &Site, user_id: Uuid, email: &Email) -> sqlx::Result<String> {
    let secret = random_secret();
    let mut transaction = begin_as(pool, user_id).await?;
    sqlx::query!(
        "WITH expired AS (DELETE FROM password_resets WHERE user_id = $1 AND expires_at < now())
         INSERT INTO password_resets VALUES ($1, $2, now() + make_interval(mins => $3))",
        user_id,
        sha256(&secret),
        LINK_MINUTES
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    let email: String = url::form_urlencoded::byte_serialize(email.as_str().as_bytes()).collect();
    Ok(format!("{}/app/reset-password#token={}{secret}&email={email}", site.url(), user_id.simple()))
}

fn read_token(token: &str) -> Option<(Uuid, Vec<u8>)> {
    let (user_id, secret) = token.trim().split('&').next()?.split_at_checked(uuid::fmt::Simple::LENGTH)?;
    Some((user_id.parse().ok()?, sha256(secret)))
}

pub async fn link_for_operator(pool: &PgPool, site: &Site, email: &str) -> anyhow::Result<String> {
    let address = Email::try_from(email.to_owned()).map_err(anyhow::Error::msg)?;
    let user =
        users::stored_with_email(pool, &address).await?.with_context(|| format!("{email} has no account"))?;
    Ok(make_link(pool, site, user.id, &address).await?)
}

/// Mails a link for choosing a new password, if the server has mail and the address an account.
#[utoipa::path(post, path = "/auth/reset/request", request_body = ResetLinkRequest,
    responses((status = 202, description = "The same whether or not the address has an account.")))]
pub(crate) async fn request_reset(
    state: State,
    Body(ResetLinkRequest { email }): Body<ResetLinkRequest>,
) -> ApiResult<HttpResponse> {
    if let Some(mailer) = state.mailer.clone() {
        let tally = Attempt::new(&state).tally(&limits::RESET_MAIL, email.as_str()).await?;
        if let Some(refusal) = tally.refusal {
            let message = "Several links have been asked for in the last hour. Look for one in your inbox.";
            return Err(refusal.saying(message));
        }
        // In the background, or the answer's timing would show whether there is an account.
        // Making an `ApiError` logs the failure.
        rt::spawn(async move {
            let Some(user) = users::find(&state, &email).await? else { return Ok(()) };
            let link = make_link(&state.pool, &state.site, user.id, &email).await?;
            mailer.send(&email, Mail::ResetLink { link, minutes: LINK_MINUTES }).await
        });
    }
    Ok(HttpResponse::Accepted().finish())
}

/// Sets a new password and ends every session. It erases no record and no wrapped key. With `keys`, it
/// can be repeated.
#[utoipa::path(post, path = "/auth/reset", request_body = ResetRequest,
    responses((status = 204, description = "Changed, now or by an earlier copy of this request.")))]
pub(crate) async fn reset_password(state: State, Body(body): Body<ResetRequest>) -> ApiResult<HttpResponse> {
    let refused =
        || ApiError::new(ErrorCode::InvalidCode, "This link has expired or has been used.").on("token");
    let (user_id, secret_hash) = read_token(&body.token).ok_or_else(refused)?;
    let keys = body.keys.as_ref();
    let read = async || -> ApiResult<_> {
        sqlx::query!(
            r#"SELECT password_hash, EXISTS (
                 SELECT FROM password_resets WHERE user_id = $1 AND secret_hash = $2 AND expires_at > now()
               ) AS "link_works!" FROM users WHERE id = $1"#,
            user_id,
            secret_hash,
        )
        .fetch_optional(&mut *begin_as(&state.pool, user_id).await?)
        .await?
        .ok_or_else(refused)
    };
    let with_hash = |password_hash| User { id: user_id, password_hash, password_as_typed: false };

    let found = read().await?;
    if found.link_works {
        let new = with_hash(state.passwords.hash(&body.password).await?);
        let mut transaction = begin_as(&state.pool, user_id).await?;
        // Any new password ends every link, so an unchanged hash means that this one is still unused.
        if users::replace_password(&mut transaction, &found.password_hash, &new, None).await? {
            wrapped_keys::change(&mut transaction, user_id, keys, &[]).await?;
            return commit(transaction).await;
        }
    }

    let user = with_hash(read().await?.password_hash);
    let is_repeat = wrapped_keys::are_stored(&state.pool, user_id, keys).await?
        && check_password(&state, Guesser::Trusted(user_id), &body.password.0, Some(&user)).await?;
    if is_repeat { no_content() } else { Err(refused()) }
}
