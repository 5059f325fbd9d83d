//! The weekly job. It asks what is due instead of waiting for a set time, so it catches up after
//! any downtime.

use std::time::Duration;

use actix_web::rt;
use sqlx::PgPool;

const CHECK_INTERVAL: Duration = Duration::from_secs(60);
/// Bounds a transaction's memory, and how long an admin's request can wait on its locks.
const ORGS_PER_TRANSACTION: i32 = 5_000;

/// Closes every week that is due, oldest first, and returns how many team weeks that made.
pub async fn close_weeks(pool: &PgPool) -> sqlx::Result<i64> {
    let mut total = 0;
    loop {
        let closed: i32 = sqlx::query_scalar("SELECT close_due_week($1)")
            .bind(ORGS_PER_TRANSACTION)
            .fetch_one(pool)
            .await?;
        if closed == 0 {
            return Ok(total);
        }
        total += i64::from(closed);
    }
}

pub(crate) async fn run_on_schedule(pool: PgPool) {
    loop {
        match close_weeks(&pool).await {
            Ok(0) => {}
            Ok(closed) => tracing::info!(closed, "closed team weeks"),
            Err(cause) => tracing::warn!(%cause, "could not close team weeks"),
        }
        rt::time::sleep(CHECK_INTERVAL).await;
    }
}
