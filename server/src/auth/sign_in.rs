//! Signing in, staying in and signing out.

use actix_web::{HttpRequest, HttpResponse};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    Caller, Email, limits,
    session::{self, Tokens},
    tokens::RefreshClaims,
    users,
};
use crate::{
    database::begin_as,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress},
    rate_limit::Attempt,
    state::{AppState, State},
};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct LoginRequest {
    email: Email,
    #[schema(format = Password)]
    password: String,
    /// Put the refresh token in an HttpOnly cookie instead of the body.
    cookie: Option<bool>,
    /// A random secret. Every refresh of this session must then repeat it.
    key: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RefreshRequest {
    /// When absent, the cookie is used.
    refresh_token: Option<String>,
    /// The key given at sign-in, if any. Logout does not need it.
    key: Option<String>,
}

impl RefreshRequest {
    fn claims(&self, state: &AppState, request: &HttpRequest) -> Option<RefreshClaims> {
        match &self.refresh_token {
            Some(token) => state.tokens.refresh.verify(token),
            None => state.tokens.refresh.verify(request.cookie(&session::cookie_name(state))?.value()),
        }
    }
}

/// Whether `password` matches the `stored` hash, within the limits on guessing.
pub async fn check_password(
    state: &AppState,
    address: &ClientAddress,
    email: &str,
    password: String,
    stored: Option<String>,
) -> ApiResult<bool> {
    // Guesses count against the password itself, so someone who has just reset theirs starts afresh.
    let target = stored.as_deref().unwrap_or(email);
    // Counting inside the turn keeps a queue of right passwords from looking like a run of guesses.
    let turn = state.passwords.turn().await?;
    let mut attempt = Attempt::new(state);
    attempt.count_address(&limits::GUESSES_FROM_ADDRESS, address).await?;
    attempt.count(&limits::PASSWORDS_FROM_ONE_PLACE, &format!("{address} {target}")).await?;
    attempt.count(&limits::PASSWORDS_FOR_ACCOUNT, target).await?;
    let right = turn.verify(password, stored).await?;
    if right {
        attempt.forgive().await?;
    }
    Ok(right)
}

/// Signs in.
#[utoipa::path(post, path = "/auth/login", request_body = LoginRequest,
    responses((status = 200, description = "Signed in.", body = Tokens)))]
pub async fn login(
    state: State,
    address: ClientAddress,
    Body(body): Body<LoginRequest>,
) -> ApiResult<HttpResponse> {
    let refused = || ApiError::new(ErrorCode::InvalidCredentials, "That email and password do not match.");
    let user = users::find(&state, &body.email).await?;
    if user.is_none() && state.mailer.is_none() {
        Attempt::new(&state).count_address(&limits::GUESSES_FROM_ADDRESS, &address).await?;
        return Err(ApiError::new(ErrorCode::UnknownAccount, "This address has no account yet.").on("email"));
    }
    let stored = user.as_ref().map(|user| user.password_hash.clone());
    let right = check_password(&state, &address, body.email.as_str(), body.password, stored).await?;
    let user = user.filter(|_| right).ok_or_else(refused)?;

    // The password may have been changed, or the account deleted, while the hash was computed.
    let mut transaction = begin_as(&state.pool, user.id).await?;
    sqlx::query("SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE")
        .bind(user.id)
        .bind(&user.password_hash)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(refused)?;
    let claims = session::start(&mut transaction, user.id, body.key.as_deref()).await?;
    transaction.commit().await?;
    session::respond(&state, &claims, body.cookie == Some(true))
}

/// Exchanges a refresh token for new tokens.
#[utoipa::path(post, path = "/auth/refresh", request_body = RefreshRequest,
    responses((status = 200, description = "The next tokens.", body = Tokens)))]
pub async fn refresh(
    state: State,
    request: HttpRequest,
    Body(body): Body<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    let presented = body
        .claims(&state, &request)
        .filter(|claims| claims.key_digest == session::key_digest(body.key.as_deref()))
        .ok_or_else(ApiError::session_ended)?;
    session::respond(&state, &session::rotate(&state, presented).await?, body.refresh_token.is_none())
}

/// Ends this session.
#[utoipa::path(post, path = "/auth/logout", request_body = RefreshRequest,
    responses((status = 204, description = "Signed out, now or earlier.")))]
pub async fn logout(
    state: State,
    request: HttpRequest,
    Body(body): Body<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    if let Some(claims) = body.claims(&state, &request) {
        session::end(&state, &claims).await?;
    }
    let mut response = HttpResponse::NoContent();
    if body.refresh_token.is_none() {
        let mut cookie = session::cookie(&state, String::new());
        cookie.make_removal();
        response.cookie(cookie);
    }
    Ok(response.finish())
}

/// Ends every session of the account, this one included.
#[utoipa::path(post, path = "/auth/logout-all", security(("bearer" = [])),
    responses((status = 204, description = "Signed out everywhere.")))]
pub async fn logout_all(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    sqlx::query("DELETE FROM sessions WHERE user_id = $1")
        .bind(caller.user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
