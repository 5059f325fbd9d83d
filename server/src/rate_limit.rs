//! Limits on guessing, counted in Postgres so that all servers share them, and a limit on each
//! account's requests, counted in memory so that it costs no round trip.

use std::{
    collections::HashMap,
    sync::{Mutex, PoisonError},
    time::{Duration, Instant},
};

use actix_web::ResponseError;

use crate::prelude::*;

/// At most `max` uses by one subject, in a window that starts with the first of them.
pub struct Limit {
    pub name: &'static str,
    pub max: i32,
    pub minutes: i32,
}

pub struct Tally {
    /// This try included.
    pub used: i32,
    /// The 429, if that is past the limit.
    pub refusal: Option<ApiError>,
}

/// One try at something limited. It is counted first and refunded if it proves right, so that many
/// guesses sent at once cannot all slip under a limit.
pub struct Attempt<'a> {
    state: &'a AppState,
    counted: Vec<Vec<u8>>,
}

impl<'a> Attempt<'a> {
    pub fn new(state: &'a AppState) -> Self {
        Self { state, counted: Vec::new() }
    }

    /// Fails with a 429 once the subject has used up the limit. A refused try costs its other limits nothing.
    pub async fn count(&mut self, limit: &Limit, subject: &str) -> ApiResult<()> {
        let Some(refusal) = self.tally(limit, subject).await?.refusal else { return Ok(()) };
        self.refund().await?;
        Err(refusal)
    }

    /// Like `count`, but the caller decides whether to refuse.
    pub async fn tally(&mut self, limit: &Limit, subject: &str) -> ApiResult<Tally> {
        let digest = self.state.secret.digest(limit.name, subject);
        let count = sqlx::query!(
            r#"INSERT INTO rate_limits AS r VALUES ($1, 1, now() + make_interval(mins => $2))
             ON CONFLICT (digest) DO UPDATE SET
               used = CASE WHEN r.expires_at <= now() THEN 1 ELSE least(r.used, $3) + 1 END,
               expires_at = CASE WHEN r.expires_at <= now() THEN excluded.expires_at ELSE r.expires_at END
             RETURNING used, ceil(extract(epoch FROM expires_at - now()))::integer AS "seconds_left!""#,
            &digest,
            limit.minutes,
            limit.max
        )
        .fetch_one(&self.state.pool)
        .await?;
        let refusal = (count.used > limit.max)
            .then(|| ApiError::rate_limited(count.seconds_left.unsigned_abs().into()));
        if refusal.is_none() {
            self.counted.push(digest);
        }
        Ok(Tally { used: count.used, refusal })
    }

    /// Counts against everyone at one network address.
    pub async fn count_address(&mut self, limit: &Limit, address: &ClientAddress) -> ApiResult<()> {
        if address.is_operator { Ok(()) } else { self.count(limit, &address.to_string()).await }
    }

    /// Passes an outcome on, and gives the try back if it was the server that failed.
    pub async fn refund_on_server_error<T>(&mut self, outcome: ApiResult<T>) -> ApiResult<T> {
        if outcome.as_ref().is_err_and(|error| error.status_code().is_server_error()) {
            self.refund().await?;
        }
        outcome
    }

    /// Gives the try back, since it was no wrong guess.
    pub async fn refund(&mut self) -> ApiResult<()> {
        // One row at a time, so that two attempts cannot hold each other's locks.
        for digest in std::mem::take(&mut self.counted) {
            sqlx::query!("UPDATE rate_limits SET used = used - 1 WHERE digest = $1 AND used > 0", digest)
                .execute(&self.state.pool)
                .await?;
        }
        Ok(())
    }
}

pub const REQUEST_WINDOW: Duration = Duration::from_secs(60);
pub const REQUESTS_PER_WINDOW: u32 = 12_000;

pub struct RequestCounter(Mutex<(Instant, HashMap<Uuid, u32>)>);

impl Default for RequestCounter {
    fn default() -> Self {
        Self(Mutex::new((Instant::now(), HashMap::new())))
    }
}

impl RequestCounter {
    pub fn count(&self, user_id: Uuid, now: Instant) -> ApiResult<()> {
        let (started, counts) = &mut *self.0.lock().unwrap_or_else(PoisonError::into_inner);
        if now.duration_since(*started) >= REQUEST_WINDOW {
            *started = now;
            counts.clear();
        }
        let count = counts.entry(user_id).or_default();
        *count += 1;
        if *count > REQUESTS_PER_WINDOW {
            let left = *started + REQUEST_WINDOW - now;
            return Err(ApiError::rate_limited(left.as_secs() + 1));
        }
        Ok(())
    }
}
