//! What 0.1.0 stored unencrypted. A device reads it, seals it, and then has it erased.

use actix_web::{
    HttpResponse,
    web::{Json, Query},
};
use serde::Serialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    http::Paging,
    state::State,
    sync::PAGE_BYTES,
};

const PAGE_ROWS: i64 = 5_000;

#[derive(Serialize, ToSchema)]
struct ReadableRow {
    table: String,
    /// As 0.1.0's API sent it. It may be a tombstone.
    #[schema(value_type = HashMap<String, Value>)]
    row: Box<RawValue>,
}

#[derive(Serialize, ToSchema)]
pub struct ReadableRowPage {
    rows: Vec<ReadableRow>,
    /// Null on the last page.
    #[schema(required)]
    next: Option<String>,
}

/// Lists the rows that 0.1.0 stored, apart from scores, a page at a time.
#[utoipa::path(get, path = "/account/readable-rows", security(("bearer" = [])), params(Paging),
    responses((status = 200, description = "A page of rows.", body = ReadableRowPage)))]
pub async fn list_readable_rows(
    state: State,
    caller: Caller,
    paging: Query<Paging>,
) -> ApiResult<Json<ReadableRowPage>> {
    let (after_table, after_key) = paging.after::<String>()?;
    let mut transaction = caller.begin(&state).await?;
    let found = sqlx::query!(
        r#"SELECT table_name, key, body, more FROM (
             SELECT *, sum(octet_length(body)) OVER listed - octet_length(body) AS bytes_before,
               lead(true) OVER listed AS more
             FROM readable_rows WHERE user_id = $1 AND (table_name, key) > ($2, $3) AND table_name <> 'scores'
             WINDOW listed AS (ORDER BY table_name, key) ORDER BY table_name, key LIMIT $4
           ) page WHERE bytes_before < $5 ORDER BY table_name, key"#,
        caller.user_id,
        after_table,
        after_key,
        PAGE_ROWS,
        i64::from(PAGE_BYTES),
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let next = found.last().and_then(|row| row.more.map(|_| format!("{}/{}", row.table_name, row.key)));
    let rows = found
        .into_iter()
        .map(|row| Ok(ReadableRow { table: row.table_name, row: RawValue::from_string(row.body)? }))
        .collect::<serde_json::Result<_>>()
        .map_err(ApiError::internal)?;
    Ok(Json(ReadableRowPage { rows, next }))
}

/// Erases every row that 0.1.0 stored.
#[utoipa::path(delete, path = "/account/readable-rows", security(("bearer" = [])),
    responses((status = 204, description = "Erased, now or earlier.")))]
pub async fn erase_readable_rows(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    sqlx::query!("DELETE FROM readable_rows WHERE user_id = $1", caller.user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
