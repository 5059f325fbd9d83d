//! What the server does by itself.

use std::time::Duration;

use actix_web::rt;
use sqlx::PgPool;

use crate::{account::deletion, org, push, restore, state::AppState};

const HOUR: Duration = Duration::from_secs(60 * 60);

/// Closing weeks can take a while, so it has a connection of its own.
pub async fn start(state: &AppState, for_weeks: PgPool) -> anyhow::Result<()> {
    // Before the first request, which must not find an account that a restore has brought back.
    clean_up(state).await?;
    let (hourly, ringing, weekly) =
        (state.clone(), state.clone(), AppState { pool: for_weeks, ..state.clone() });
    rt::spawn(async move {
        rt::time::sleep(HOUR).await;
        repeat("cleaning up", HOUR, hourly, clean_up).await
    });
    rt::spawn(repeat("ringing reminders", Duration::from_secs(3), ringing, push::ringing::ring_due));
    rt::spawn(repeat("closing team weeks", Duration::from_secs(60), weekly, close_weeks));
    Ok(())
}

async fn repeat(
    job: &str,
    pause: Duration,
    state: AppState,
    work: impl AsyncFn(&AppState) -> anyhow::Result<()>,
) {
    loop {
        if let Err(cause) = work(&state).await {
            tracing::warn!(%cause, "{job} failed");
        }
        rt::time::sleep(pause).await;
    }
}

/// Also finishes a deletion that was listed but whose commit was cut off.
async fn clean_up(state: &AppState) -> anyhow::Result<()> {
    deletion::delete_restored(state).await?;
    restore::list_revoked(state).await?;
    sqlx::query!("DELETE FROM rate_limits WHERE expires_at < now()").execute(&state.pool).await?;
    sqlx::query!("DELETE FROM signup_codes WHERE expires_at < now()").execute(&state.pool).await?;
    Ok(())
}

async fn close_weeks(state: &AppState) -> anyhow::Result<()> {
    let closed = org::job::close_weeks(&state.pool, &state.secret).await?;
    if closed > 0 {
        tracing::info!(closed, "closed team weeks");
    }
    Ok(())
}
