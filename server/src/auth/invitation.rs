//! Without mail, nothing proves that an address is someone's own. So a server that others can reach
//! makes accounts only for people to whom the operator has given a link.

use sqlx::PgPool;

use crate::{
    config::Site,
    error::{ApiError, ApiResult, ErrorCode},
    secret::{ServerSecret, hex, stored_form},
    state::AppState,
};

async fn current(pool: &PgPool, secret: &ServerSecret) -> sqlx::Result<String> {
    let seed = sqlx::query_scalar!("SELECT seed FROM invitation").fetch_one(pool).await?;
    Ok(hex(&secret.digest("invitation", &seed.to_string())[..16]))
}

/// With `replace`, every earlier link stops working.
pub async fn link(pool: &PgPool, site: &Site, token_secret: &str, replace: bool) -> anyhow::Result<String> {
    if replace {
        sqlx::query!("UPDATE invitation SET seed = gen_random_uuid()").execute(pool).await?;
    }
    Ok(format!("{}/#invitation={}", site.url(), current(pool, &ServerSecret::new(token_secret)).await?))
}

/// Takes the whole link, or only its last part.
pub(super) async fn require(state: &AppState, given: Option<&str>) -> ApiResult<()> {
    if !state.needs_invitation() {
        return Ok(());
    }
    let refused = |message| Err(ApiError::new(ErrorCode::InvitationNeeded, message).on("invitation"));
    let token = given.and_then(|link| link.trim().rsplit('=').next()).unwrap_or_default();
    if token.is_empty() {
        return refused("A new account needs an invitation link. Ask whoever runs this server.");
    }
    // Digests are compared, so that the time taken tells nothing.
    if stored_form(token) != stored_form(&current(&state.pool, &state.secret).await?) {
        return refused("That invitation link no longer works. Ask whoever runs this server for a new one.");
    }
    Ok(())
}
