//! `POST /sync`: one round trip to Postgres pushes a batch and pulls a page.

use std::collections::BTreeMap;

use actix_web::{
    HttpRequest,
    web::{Json, Payload},
};
use chrono::Utc;
use serde::Serialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{
    MAX_ACCOUNT_ROWS, MAX_PAGE_ROWS, MAX_REQUEST_BYTES, MAX_REQUEST_ROWS, PAGE_BYTES,
    batch::{Batch, Rejection},
    cursor::Cursor,
    request::SyncRequest,
    schema,
    table::Table,
    values::{Clock, Stamp},
};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult, ErrorCode},
    http::{parse, read_body},
    state::{AppState, State},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    /// Opaque.
    #[schema(value_type = String)]
    cursor: Cursor,
    /// Whether another page is waiting.
    more: bool,
    #[schema(schema_with = schema::changes)]
    changes: BTreeMap<Table, Vec<Box<RawValue>>>,
    rejected: Vec<Rejection>,
    /// The database has been restored to a state before the cursor. This page starts from the
    /// beginning, and the device should send all its rows again.
    reset: bool,
    server_time: Stamp,
}

#[derive(sqlx::FromRow)]
struct Outcome {
    /// Positions in the batch, from 1.
    without_tag: Vec<i32>,
    reset: bool,
    more: bool,
    reached: i64,
    head: i64,
    run: i64,
    tables: Vec<String>,
    bodies: Vec<String>,
}

/// Stores the rows sent, and returns the next page of rows changed since the cursor.
///
/// At most 2,000 rows and 8 MiB a request, and 500,000 rows an account.
#[utoipa::path(post, path = "/sync", security(("bearer" = [])), request_body = SyncRequest,
    responses((status = 200, description = "Every row that is not rejected is stored.", body = SyncResponse)))]
pub async fn sync(
    state: State,
    caller: Caller,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<Json<SyncResponse>> {
    let body = read_body(&request, payload, MAX_REQUEST_BYTES).await?;
    let SyncRequest { cursor, limit, changes } = parse(&body)?;
    let pushed = changes.unwrap_or_default();
    if pushed.has_too_many_rows() {
        let message = format!("A request may hold at most {MAX_REQUEST_ROWS} rows.");
        return Err(ApiError::new(ErrorCode::TooLarge, message).on("changes"));
    }
    let batch = Batch::read(pushed, caller.user_id, &Clock { now: Utc::now().into() });
    drop(body);

    let page_rows = limit.map_or(MAX_PAGE_ROWS, |limit| limit.get().min(MAX_PAGE_ROWS as u64) as i32);
    let outcome = exchange(&state, caller, cursor.unwrap_or_default(), page_rows, &batch).await?;
    Ok(Json(SyncResponse {
        cursor: Cursor { reached: outcome.reached, head: outcome.head, run: outcome.run },
        more: outcome.more,
        changes: by_table(outcome.tables, outcome.bodies)?,
        rejected: rejections(batch, &outcome.without_tag),
        reset: outcome.reset,
        server_time: Utc::now().into(),
    }))
}

async fn exchange(
    state: &AppState,
    caller: Caller,
    cursor: Cursor,
    page_rows: i32,
    batch: &Batch,
) -> sqlx::Result<Outcome> {
    let versions = || batch.entries.values().map(|entry| &entry.version);
    // `fetch_all` reads to the end of the answer, which comes after the commit.
    let mut outcomes = sqlx::query_as(
        "SELECT * FROM sync_entries($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)",
    )
    .bind(caller.user_id)
    .bind(caller.session_id)
    .bind(cursor.reached)
    .bind(cursor.head)
    .bind(cursor.run)
    .bind(page_rows)
    .bind(PAGE_BYTES)
    .bind(MAX_ACCOUNT_ROWS)
    .bind(batch.entries.keys().map(|(table, _)| table.name()).collect::<Vec<_>>())
    .bind(batch.entries.keys().map(|(_, key)| key.as_str()).collect::<Vec<_>>())
    .bind(versions().map(|version| version.stamp.time()).collect::<Vec<_>>())
    .bind(versions().map(|version| version.is_restamped()).collect::<Vec<_>>())
    .bind(versions().map(|version| version.deleted).collect::<Vec<_>>())
    .bind(versions().map(|version| version.fields.as_str()).collect::<Vec<_>>())
    .bind(versions().map(|version| version.tag.as_deref()).collect::<Vec<_>>())
    .fetch_all(&state.pool)
    .await?;
    outcomes.pop().ok_or(sqlx::Error::RowNotFound)
}

fn by_table(tables: Vec<String>, bodies: Vec<String>) -> ApiResult<BTreeMap<Table, Vec<Box<RawValue>>>> {
    let mut changes = BTreeMap::from(Table::ALL.map(|table| (table, Vec::new())));
    for (name, body) in tables.into_iter().zip(bodies) {
        // During an upgrade, a newer server may have stored rows of a table that this one lacks.
        let rows = Table::named(&name).and_then(|table| changes.get_mut(&table));
        let rows = rows.ok_or_else(|| ApiError::unavailable(format_args!("unknown table {name}")))?;
        rows.push(RawValue::from_string(body).map_err(ApiError::internal)?);
    }
    Ok(changes)
}

fn rejections(batch: Batch, without_tag: &[i32]) -> Vec<Rejection> {
    let mut rejected = batch.rejected;
    for (position, ((table, _), entry)) in (1..).zip(batch.entries) {
        if without_tag.binary_search(&position).is_ok() {
            rejected.extend(entry.indexes.into_iter().map(|index| Rejection {
                table: table.name().to_owned(),
                index,
                reason: "tagId: is not one of your tags".to_owned(),
            }));
        }
    }
    rejected.sort_by(|a, b| (&a.table, a.index).cmp(&(&b.table, b.index)));
    rejected
}
