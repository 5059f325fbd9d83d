//! A session is one device's sign-in. Its refresh token changes on every use.

use actix_web::cookie::{Cookie, SameSite, time};

use super::tokens::{AccessClaims, RefreshClaims};
use crate::{
    prelude::*,
    secret::{random_secret, sha256},
};

/// A session that is not refreshed for this long ends.
const IDLE_DAYS: i32 = 365;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    user_id: Uuid,
    /// Good for 15 minutes.
    access_token: String,
    /// Left out when it travels in the cookie.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    refresh_token: Option<String>,
}

/// An offline browser cannot clear its HttpOnly cookie to sign out. So a refresh also needs a key, which
/// the browser can forget. Its digest is inside the signed token, wherever that is sent.
pub fn key_digest(key: Option<&str>) -> Option<String> {
    key.map(|key| hex::encode(sha256(key)))
}

/// Stands for the network address at which a session was last used.
fn place(state: &AppState, user_id: Uuid, address: ClientAddress) -> Vec<u8> {
    state.secret.digest("place", &format!("{user_id} {address}"))
}

/// Whether one of the account's sessions was last used from this network address.
pub async fn exists_at(state: &AppState, user_id: Uuid, address: ClientAddress) -> ApiResult<bool> {
    let place = place(state, user_id, address);
    let found = sqlx::query!("SELECT id FROM sessions WHERE user_id = $1 AND place = $2", user_id, place);
    Ok(found.fetch_optional(&mut *begin_as(&state.pool, user_id).await?).await?.is_some())
}

/// Where a device signs in from, and what it asks for.
pub struct SessionOptions {
    pub address: ClientAddress,
    pub cookie: Option<bool>,
    pub key: Option<String>,
}

/// Adds a session to the transaction, commits, and gives the answer that signs the device in.
pub async fn start(
    state: &AppState,
    mut transaction: Transaction,
    user_id: Uuid,
    options: &SessionOptions,
) -> ApiResult<HttpResponse> {
    let claims = RefreshClaims {
        sub: user_id,
        sid: Uuid::new_v4(),
        generation: 0,
        secret: random_secret(),
        key_digest: key_digest(options.key.as_deref()),
    };
    sqlx::query!(
        "WITH idle AS (DELETE FROM sessions WHERE user_id = $1 AND refreshed_at < now() - make_interval(days => $4))
         INSERT INTO sessions (user_id, id, secret_hash, place) VALUES ($1, $2, $3, $5)",
        user_id, claims.sid, sha256(&claims.secret), IDLE_DAYS, place(state, user_id, options.address),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    respond(state, &claims, options.cookie == Some(true))
}

/// Exchanges a token for the one after it.
///
/// The token just before the current one is still good, for as long as the current one is unused:
/// its holder never got the answer, and gets the same again. A token ahead of the database means a
/// restored backup. Anything older is a copy in other hands, and ends the session.
pub async fn rotate(
    state: &AppState,
    presented: RefreshClaims,
    address: ClientAddress,
) -> ApiResult<RefreshClaims> {
    if state.deleted.contains(presented.sub) {
        return Err(ApiError::account_deleted());
    }
    let next = RefreshClaims { generation: presented.generation + 1, ..presented };
    let mut transaction = Caller { user_id: next.sub, session_id: next.sid }.begin(state).await?;
    let rotated = sqlx::query!(
        "UPDATE sessions SET generation = $4, refreshed_at = now(), place = $6
         WHERE user_id = $1 AND id = $2 AND secret_hash = $3 AND generation <= $4
           AND refreshed_at >= now() - make_interval(days => $5)",
        next.sub,
        next.sid,
        sha256(&next.secret),
        next.generation,
        IDLE_DAYS,
        place(state, next.sub, address),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    if rotated.rows_affected() == 0 {
        end(state, &next).await?;
        return Err(ApiError::session_ended());
    }
    Ok(next)
}

pub async fn end(state: &AppState, claims: &RefreshClaims) -> ApiResult<()> {
    let mut transaction = begin_as(&state.pool, claims.sub).await?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1 AND id = $2", claims.sub, claims.sid)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}

pub fn respond(state: &AppState, claims: &RefreshClaims, in_cookie: bool) -> ApiResult<HttpResponse> {
    let access_token = state.tokens.access.sign(&AccessClaims::starting_now(claims.sub, claims.sid))?;
    let mut refresh_token = Some(state.tokens.refresh.sign(claims)?);
    let mut response = HttpResponse::Ok();
    if let Some(token) = refresh_token.take_if(|_| in_cookie) {
        response.cookie(cookie(state, token));
    }
    Ok(response.json(Tokens { user_id: claims.sub, access_token, refresh_token }))
}

/// Browsers share cookies between ports, so two stores on one host, such as the demo and the real
/// one, would sign each other out if they used one name.
pub fn cookie_name(state: &AppState) -> String {
    format!("refresh_{}", hex::encode(&state.secret.digest("cookie", "name")[..3]))
}

pub fn cookie(state: &AppState, token: String) -> Cookie<'static> {
    Cookie::build(cookie_name(state), token)
        .path("/auth")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(state.site.is_https())
        .max_age(time::Duration::days(IDLE_DAYS.into()))
        .finish()
}
