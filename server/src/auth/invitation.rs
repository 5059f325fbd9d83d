//! Without mail, nothing proves that an address is someone's own. So anyone on another machine
//! needs a link from the operator to make an account.

use sqlx::PgPool;

use crate::{
    config::Site,
    prelude::*,
    secret::{ServerSecret, sha256},
};

async fn current(pool: &PgPool, secret: &ServerSecret) -> sqlx::Result<String> {
    let seed = sqlx::query_scalar!("SELECT seed FROM invitation").fetch_one(pool).await?;
    Ok(hex::encode(&secret.digest("invitation", &seed.to_string())[..16]))
}

/// With `replace`, every earlier link stops working.
pub async fn link(
    pool: &PgPool,
    site: &Site,
    secret: &ServerSecret,
    replace: bool,
) -> anyhow::Result<String> {
    if replace {
        sqlx::query!("UPDATE invitation SET seed = gen_random_uuid()").execute(pool).await?;
    }
    Ok(format!("{}/#invitation={}", site.url(), current(pool, secret).await?))
}

/// Takes the whole link, or only its last part.
pub(super) async fn require(state: &AppState, address: ClientAddress, given: Option<&str>) -> ApiResult<()> {
    if !state.needs_invitation(address) {
        return Ok(());
    }
    let refused = |message| Err(ApiError::new(ErrorCode::InvitationNeeded, message).on("invitation"));
    let token = given.and_then(|link| link.trim().rsplit('=').next()).unwrap_or_default();
    if token.is_empty() {
        return refused("A new account needs an invitation link. Ask whoever runs this server.");
    }
    // Digests are compared, so that the time taken tells nothing.
    if sha256(token) != sha256(&current(&state.pool, &state.secret).await?) {
        return refused("That invitation link no longer works. Ask whoever runs this server for a new one.");
    }
    Ok(())
}
