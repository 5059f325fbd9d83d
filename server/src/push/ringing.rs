//! Rings the reminders whose time has come. Each is taken off its list before it is sent, so it
//! rings once however many servers run.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    RingTimes,
    address::PushAddress,
    sender::{Message, Outcome, Ring},
};
use crate::{database::begin_as, state::AppState};

/// How many are sent at the same time.
const BATCH: i64 = 64;

/// The subscription that a message was for. Its browser may since have replaced it.
pub(super) struct Recipient {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub sealed_address: Vec<u8>,
}

pub async fn ring_due(state: &AppState) -> anyhow::Result<()> {
    while ring_batch(state).await? == BATCH as usize {}
    Ok(())
}

async fn ring_batch(state: &AppState) -> anyhow::Result<usize> {
    let due = take_due(state).await?;
    let taken = due.len();
    let mut sending = Vec::new();
    for (recipient, message) in due.into_iter().filter(|(_, message)| message.time_left().is_some()) {
        match PushAddress::open(&state.secret, recipient.sealed_address.clone()) {
            Some(address) => sending.push((recipient, message.at, state.push.send(address, message))),
            None => recipient.forget(state).await?,
        }
    }
    for (recipient, at, outcome) in sending {
        match outcome.await? {
            Outcome::Gone => recipient.forget(state).await?,
            Outcome::Paused(pause) => recipient.ring_again(state, at, Utc::now() + pause).await?,
            Outcome::Sent | Outcome::Failed => {}
        }
    }
    Ok(taken)
}

/// After an outage several of a subscription's times have passed, and only the latest is returned.
async fn take_due(state: &AppState) -> sqlx::Result<Vec<(Recipient, Message)>> {
    let now = Utc::now();
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("SELECT set_config('app.ringing', 'on', true)").fetch_one(&mut *transaction).await?;
    let rows = sqlx::query!(
        r#"SELECT user_id, session_id, address, times, next_at AS "next_at!" FROM push_subscriptions
           WHERE next_at <= $1 AND (retry_at IS NULL OR retry_at <= $1)
           ORDER BY next_at LIMIT $2 FOR UPDATE SKIP LOCKED"#,
        now,
        BATCH,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let mut due = Vec::new();
    for row in rows {
        let mut times = RingTimes::open(&state.secret, row.times);
        let at = times.take_due(now).unwrap_or(row.next_at);
        sqlx::query!(
            "UPDATE push_subscriptions SET times = $3, next_at = $4, retry_at = NULL
             WHERE user_id = $1 AND session_id = $2",
            row.user_id,
            row.session_id,
            times.sealed(&state.secret),
            times.first(),
        )
        .execute(&mut *transaction)
        .await?;
        let ring = if times.first().is_some() { Ring::Due } else { Ring::Last };
        let recipient =
            Recipient { user_id: row.user_id, session_id: row.session_id, sealed_address: row.address };
        due.push((recipient, Message { ring, at }));
    }
    transaction.commit().await?;
    Ok(due)
}

impl Recipient {
    pub async fn forget(&self, state: &AppState) -> sqlx::Result<()> {
        let mut transaction = begin_as(&state.pool, self.user_id).await?;
        sqlx::query!(
            "DELETE FROM push_subscriptions WHERE user_id = $1 AND session_id = $2 AND address = $3",
            self.user_id,
            self.session_id,
            self.sealed_address,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await
    }

    async fn ring_again(
        &self,
        state: &AppState,
        at: DateTime<Utc>,
        after: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        let mut transaction = begin_as(&state.pool, self.user_id).await?;
        sqlx::query!(
            "UPDATE push_subscriptions SET next_at = $3, retry_at = LEAST($4, next_at)
             WHERE user_id = $1 AND session_id = $2",
            self.user_id,
            self.session_id,
            at,
            after,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await
    }
}
