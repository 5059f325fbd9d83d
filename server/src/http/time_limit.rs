//! Ends a request that Postgres leaves waiting. Postgres's own `statement_timeout` cannot do that
//! when the database has frozen, or the network to it has gone quiet.

use std::{cell::Cell, pin::pin, time::Duration};

use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use tokio::time::{Instant, error::Elapsed, timeout, timeout_at};

use crate::error::ApiError;

/// Under the ten seconds for which the app waits.
pub const TIME_LIMIT: Duration = Duration::from_secs(8);

tokio::task_local! {
    /// None during a `separate_wait`.
    static DEADLINE: Cell<Option<Instant>>;
}

fn from_now() -> Instant {
    Instant::now() + TIME_LIMIT
}

/// Dropping the handler rolls its transaction back.
pub async fn limit_time<B: MessageBody>(
    request: ServiceRequest,
    next: Next<B>,
) -> Result<ServiceResponse<B>, Error> {
    let limited = async {
        let mut handler = pin!(next.call(request));
        loop {
            let deadline = DEADLINE.with(Cell::get).unwrap_or_else(from_now);
            if let Ok(answer) = timeout_at(deadline, &mut handler).await {
                return answer;
            }
            if DEADLINE.with(Cell::get) == Some(deadline) {
                return Err(ApiError::unavailable("the database did not answer in time").into());
            }
        }
    };
    DEADLINE.scope(Cell::new(Some(from_now())), limited).await
}

/// Waits for something other than Postgres, such as a slow upload, under a limit of its own. The
/// request's time starts again afterwards.
pub async fn separate_wait<T>(limit: Duration, work: impl Future<Output = T>) -> Result<T, Elapsed> {
    // A background task has no deadline to move.
    let move_deadline = |to| DEADLINE.try_with(|deadline| deadline.set(to)).unwrap_or_default();
    move_deadline(None);
    let outcome = timeout(limit, work).await;
    move_deadline(Some(from_now()));
    outcome
}
