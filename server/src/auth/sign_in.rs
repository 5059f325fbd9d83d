//! Signing in, staying in and signing out.

use actix_web::HttpRequest;

use super::{
    Email,
    guessing::{Guesser, check_password},
    session::{self, SessionOptions, Tokens},
    tokens::RefreshClaims,
    users::{self, User},
};
use crate::prelude::*;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct LoginRequest {
    email: Email,
    #[schema(format = Password)]
    password: String,
    /// Put the refresh token in an HttpOnly cookie instead of the body.
    cookie: Option<bool>,
    /// A random secret. Every refresh of this session must then repeat it.
    key: Option<String>,
    /// This device's last one for the account, even if its session has ended. When absent, the cookie is
    /// used. It keeps other people's wrong guesses from holding this sign-in up.
    refresh_token: Option<String>,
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

fn refresh_claims(
    state: &AppState,
    request: &HttpRequest,
    in_body: &Option<String>,
) -> Option<RefreshClaims> {
    match in_body {
        Some(token) => state.tokens.refresh.verify(token),
        None => state.tokens.refresh.verify(request.cookie(&session::cookie_name(state))?.value()),
    }
}

pub fn refused() -> ApiError {
    ApiError::new(ErrorCode::InvalidCredentials, "That email and password do not match.")
}

/// Starts a session, if there is a user and the password is theirs.
pub async fn sign_in_as(
    state: &AppState,
    guesser: Guesser<'_>,
    user: Option<&User>,
    password: &str,
    options: &SessionOptions,
) -> ApiResult<HttpResponse> {
    let right = check_password(state, guesser, password, user).await?;
    let user = user.filter(|_| right).ok_or_else(refused)?;

    // The password may have been changed, or the account deleted, while the hash was computed.
    let mut transaction = begin_as(&state.pool, user.id).await?;
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
        user.id,
        user.password_hash
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(refused)?;
    session::start(state, transaction, user.id, options).await
}

/// Signs in.
#[utoipa::path(post, path = "/auth/login", request_body = LoginRequest,
    responses((status = 200, description = "Signed in.", body = Tokens)))]
pub async fn login(
    state: State,
    request: HttpRequest,
    address: ClientAddress,
    Body(body): Body<LoginRequest>,
) -> ApiResult<HttpResponse> {
    let user = users::find(&state, &body.email).await?;
    // Only this machine's owner is told, which saves them a step.
    if user.is_none() && state.mailer.is_none() && address.is_local {
        return Err(ApiError::new(ErrorCode::UnknownAccount, "This address has no account yet.").on("email"));
    }
    let options = SessionOptions { address, cookie: body.cookie, key: body.key };
    let sign_in = |guesser| sign_in_as(&state, guesser, user.as_ref(), &body.password, &options);
    let answer = sign_in(Guesser::Anyone { address, email: &body.email }).await;
    let earlier_user = refresh_claims(&state, &request, &body.refresh_token).map(|claims| claims.sub);
    match (&answer, &user) {
        (Err(error), Some(user)) if error.code == ErrorCode::RateLimited && earlier_user == Some(user.id) => {
            sign_in(Guesser::Trusted(user.id)).await
        }
        _ => answer,
    }
}

/// Exchanges a refresh token for new tokens.
#[utoipa::path(post, path = "/auth/refresh", request_body = RefreshRequest,
    responses((status = 200, description = "The next tokens.", body = Tokens)))]
pub async fn refresh(
    state: State,
    request: HttpRequest,
    address: ClientAddress,
    Body(body): Body<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    let presented = refresh_claims(&state, &request, &body.refresh_token)
        .filter(|claims| claims.key_digest == session::key_digest(body.key.as_deref()))
        .ok_or_else(ApiError::session_ended)?;
    let next = session::rotate(&state, presented, address).await?;
    session::respond(&state, &next, body.refresh_token.is_none())
}

/// Ends this session.
#[utoipa::path(post, path = "/auth/logout", request_body = RefreshRequest,
    responses((status = 204, description = "Signed out, now or earlier.")))]
pub async fn logout(
    state: State,
    request: HttpRequest,
    Body(body): Body<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    if let Some(claims) = refresh_claims(&state, &request, &body.refresh_token) {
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
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", caller.user_id)
        .execute(&mut *transaction)
        .await?;
    commit(transaction).await
}
