//! Most syncs save one record from a device that is up to date. Those that are waiting at the same
//! moment go to Postgres together, and share one round trip and one commit. A lone one goes at once.

use std::sync::Arc;

use actix_web::rt;
use sqlx::PgPool;
use tokio::sync::{Semaphore, mpsc, oneshot};
use uuid::Uuid;

use super::{MAX_ACCOUNT_BYTES, cursor::Cursor, request::Batch};
use crate::{auth::Caller, http::TIME_LIMIT};

/// For each worker thread. While one call waits for the disk, the other can use the processor.
const CALLS_AT_ONCE: usize = 2;
const MAX_WAITING: usize = 1_024;
const MAX_TOGETHER: usize = 64;
const MAX_RECORD_BYTES: usize = 32 * 1024;

struct Save {
    caller: Caller,
    journal: Uuid,
    head: i64,
    run: i64,
    key: String,
    base: Option<i64>,
    sealed: Vec<u8>,
    stored: oneshot::Sender<bool>,
}

pub struct SaveQueue(mpsc::Sender<Save>);

impl SaveQueue {
    pub fn start(pool: PgPool) -> Self {
        let (sender, mut waiting) = mpsc::channel::<Save>(MAX_WAITING);
        rt::spawn(async move {
            let turns = Arc::new(Semaphore::new(CALLS_AT_ONCE));
            while let Ok(turn) = turns.clone().acquire_owned().await {
                let (mut saves, pool) = (Vec::new(), pool.clone());
                if waiting.recv_many(&mut saves, MAX_TOGETHER).await == 0 {
                    return;
                }
                saves.retain(|save| !save.stored.is_closed());
                rt::spawn(async move {
                    // After a failure each request tries again by itself, and reports its own error.
                    let outcome = rt::time::timeout(TIME_LIMIT, store(&pool, &saves)).await;
                    let stored = outcome.ok().and_then(Result::ok).unwrap_or_default();
                    for (save, stored) in saves.into_iter().zip(stored) {
                        let _ = save.stored.send(stored);
                    }
                    drop(turn);
                });
            }
        });
        Self(sender)
    }

    /// True once the batch is committed, as the version after the cursor's head. False if it needs a full sync.
    pub async fn save(&self, caller: Caller, journal: Uuid, cursor: &Cursor, batch: &Batch) -> bool {
        let ([key], &[base], [sealed]) = (&batch.keys[..], &batch.bases[..], &batch.sealed[..]) else {
            return false;
        };
        if cursor.reached != Some(cursor.head)
            || cursor.before_key.is_some()
            || sealed.len() > MAX_RECORD_BYTES
        {
            return false;
        }
        let (stored, answer) = oneshot::channel();
        let Cursor { head, run, .. } = *cursor;
        let save =
            Save { caller, journal, head, run, key: key.clone(), base, sealed: sealed.clone(), stored };
        self.0.try_send(save).is_ok() && answer.await == Ok(true)
    }
}

async fn store(pool: &PgPool, saves: &[Save]) -> sqlx::Result<Vec<bool>> {
    fn column<'a, T>(saves: &'a [Save], field: fn(&'a Save) -> T) -> Vec<T> {
        saves.iter().map(field).collect()
    }
    // `fetch_all` reads to the end of the answer, which comes after the commit.
    let rows = sqlx::query_scalar!(
        r#"SELECT save_records($1, $2, $3, $4, $5, $6, $7, $8, $9) AS "stored!""#,
        &column(saves, |save| save.caller.user_id),
        &column(saves, |save| save.caller.session_id),
        &column(saves, |save| save.journal),
        &column(saves, |save| save.head),
        &column(saves, |save| save.run),
        &column(saves, |save| save.key.as_str()) as &[&str],
        &column(saves, |save| save.base) as &[Option<i64>],
        &column(saves, |save| save.sealed.as_slice()) as &[&[u8]],
        MAX_ACCOUNT_BYTES,
    );
    Ok(rows.fetch_all(pool).await?.concat())
}
