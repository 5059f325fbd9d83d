//! `POST /sync`: one round trip to Postgres pushes a batch and pulls a page. A plain save takes a
//! shorter way, through `save_queue`.

use actix_web::{
    HttpRequest,
    web::{Data, Payload},
};
use chrono::Utc;

use super::{
    MAX_ACCOUNT_BYTES, MAX_JOURNALS, MAX_REQUEST_BYTES, MAX_REQUEST_RECORDS, PAGE_BYTES, PAGE_RECORDS,
    SaveQueue,
    cursor::Cursor,
    record::StoredRecord,
    request::{Batch, Rejection, RejectionCode, SyncRequest},
};
use crate::{
    http::{parse, read_body},
    prelude::*,
    push::RingTimes,
    timestamp::Stamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    /// Opaque.
    cursor: String,
    /// Whether another page is waiting.
    more: bool,
    /// The present version of the keys in `conflicts`, and then the records changed since the cursor.
    records: Vec<StoredRecord>,
    /// Keys that were not stored, since their `base` is not the present version.
    conflicts: Vec<String>,
    rejected: Vec<Rejection>,
    /// The journal never reached the cursor, as after a restore. Nothing was stored, this page starts
    /// from the beginning, and the device should send again whatever the server lacks.
    reset: bool,
    server_time: Stamp,
    /// Present only while one of the account's browsers is subscribed to reminders.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    ring_times: Option<RingTimes>,
}

/// Stores the records sent, and returns the next page of records changed since the cursor.
///
/// At most 1,000 records and 8 MiB a request, and 20 journals and 512 MiB an account.
#[utoipa::path(post, path = "/sync", security(("bearer" = [])), request_body = SyncRequest,
    responses((status = 200, description = "Stored, but for `conflicts` and `rejected`.", body = SyncResponse)))]
pub async fn sync(
    state: State,
    queue: Data<SaveQueue>,
    caller: Caller,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<Json<SyncResponse>> {
    let body = read_body(&request, payload, MAX_REQUEST_BYTES).await?;
    let SyncRequest { journal, cursor, limit, records, ring_times, changes } = parse(&body)?;
    if changes.is_some() {
        let message = "Update the app to sync. Your entries are safe on this device.";
        return Err(ApiError::new(ErrorCode::UpgradeNeeded, message));
    }
    let records = records.unwrap_or_default();
    if records.is_too_long() {
        let message = format!("A request may hold at most {MAX_REQUEST_RECORDS} records.");
        return Err(ApiError::new(ErrorCode::TooLarge, message).on("records"));
    }
    let batch = Batch::read(records);
    drop(body);
    let cursor = cursor.as_deref().map(Cursor::read).unwrap_or_default();
    let journal = journal.unwrap_or_default().0;
    if ring_times.is_none() && queue.save(caller, journal, &cursor, &batch).await {
        let head = cursor.head + 1;
        return Ok(Json(SyncResponse {
            cursor: Cursor { reached: Some(head), head, ..cursor }.to_string(),
            more: false,
            records: vec![StoredRecord::new(batch.keys[0].clone(), head, &batch.sealed[0])],
            conflicts: Vec::new(),
            rejected: batch.rejected,
            reset: false,
            server_time: Utc::now().into(),
            ring_times: None,
        }));
    }

    let ring_times = ring_times.map(RingTimes::still_to_come);
    // `fetch_all` reads to the end of the answer, which comes after the commit.
    let mut outcomes = sqlx::query!(
        r#"SELECT reset AS "reset!", conflicts AS "conflicts!", no_room AS "no_room!", new_head AS "head!",
             new_run AS "run!", (page).more AS "more!", (page).reached, (page).before_key,
             (page).keys AS "keys!", (page).versions AS "versions!", (page).contents AS "contents!",
             exchange_ring_times($1, $15, $16) AS ring_times
           FROM sync_records($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)"#,
        caller.user_id,
        caller.session_id,
        journal,
        cursor.reached,
        cursor.before_key,
        cursor.head,
        cursor.run,
        &batch.keys,
        &batch.bases as &[Option<i64>],
        &batch.sealed,
        limit.map_or(PAGE_RECORDS, |limit| limit.get().min(PAGE_RECORDS as u64) as i32),
        PAGE_BYTES,
        MAX_JOURNALS,
        MAX_ACCOUNT_BYTES,
        ring_times.as_ref().map(|times| times.sealed(&state.secret)),
        ring_times.as_ref().and_then(RingTimes::first),
    )
    .fetch_all(&state.pool)
    .await?;
    let outcome = outcomes.pop().ok_or(sqlx::Error::RowNotFound)?;

    let mut rejected = batch.rejected;
    rejected.extend(outcome.no_room.iter().map(|&position| Rejection {
        index: batch.indexes[position as usize - 1],
        code: RejectionCode::AccountFull,
        reason: "This account holds as much as it can.".into(),
    }));
    rejected.sort_by_key(|rejection| rejection.index);
    let records = outcome.keys.into_iter().zip(outcome.versions).zip(outcome.contents);
    let cursor = Cursor {
        reached: outcome.reached,
        before_key: outcome.before_key,
        head: outcome.head,
        run: outcome.run,
    };
    Ok(Json(SyncResponse {
        cursor: cursor.to_string(),
        more: outcome.more,
        records: records.map(|((key, version), sealed)| StoredRecord::new(key, version, &sealed)).collect(),
        conflicts: outcome.conflicts,
        rejected,
        reset: outcome.reset,
        server_time: Utc::now().into(),
        ring_times: outcome.ring_times.map(|sealed| RingTimes::open(&state.secret, sealed)),
    }))
}
