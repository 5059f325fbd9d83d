//! Removes what should no longer be in the database.

use std::time::Duration;

use actix_web::rt;

use crate::{account, restore, state::AppState};

const INTERVAL: Duration = Duration::from_secs(60 * 60);

/// Also finishes a deletion that was listed but whose commit was cut off.
pub async fn run(state: &AppState) -> anyhow::Result<()> {
    account::delete_restored(state).await?;
    restore::list_revoked(state).await?;
    sqlx::query!("DELETE FROM rate_limits WHERE expires_at < now()").execute(&state.pool).await?;
    sqlx::query!("DELETE FROM signup_codes WHERE expires_at < now()").execute(&state.pool).await?;
    Ok(())
}

pub async fn run_on_schedule(state: AppState) {
    loop {
        rt::time::sleep(INTERVAL).await;
        if let Err(cause) = run(&state).await {
            tracing::warn!(%cause, "housekeeping failed");
        }
    }
}
