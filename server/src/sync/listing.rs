//! `GET /users/{userId}/records`: one's own records, as they are stored.

use actix_web::web::{Json, Path, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{JournalId, PAGE_BYTES, PAGE_RECORDS, record::StoredRecord};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult, ErrorCode},
    http::Paging,
    state::State,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Filter {
    /// When absent, every journal of the account.
    #[param(value_type = Option<String>, nullable = false)]
    journal: Option<JournalId>,
}

#[derive(Serialize, ToSchema)]
struct ListedRecord {
    journal: JournalId,
    #[serde(flatten)]
    record: StoredRecord,
}

#[derive(Serialize, ToSchema)]
pub struct RecordPage {
    rows: Vec<ListedRecord>,
    /// Null on the last page.
    #[schema(required)]
    next: Option<String>,
}

/// Lists one's records by journal and key, a page at a time.
///
/// Any path under anyone else's id is refused with 403, whether or not it exists and whatever the caller's role.
#[utoipa::path(get, path = "/users/{userId}/records", security(("bearer" = [])),
    params(("userId" = Uuid, Path), Filter, Paging),
    responses((status = 200, description = "A page of records.", body = RecordPage)))]
pub async fn list_records(
    state: State,
    caller: Caller,
    path: Path<(String, String)>,
    filter: Query<Filter>,
    paging: Query<Paging>,
) -> ApiResult<Json<RecordPage>> {
    let (user_id, rest) = path.into_inner();
    if user_id.parse::<Uuid>() != Ok(caller.user_id) {
        return Err(ApiError::new(ErrorCode::Forbidden, "You can only read your own entries."));
    }
    if rest != "records" {
        return Err(ApiError::not_found());
    }
    let (first, last) = filter.journal.map_or((Uuid::nil(), Uuid::max()), |only| (only.0, only.0));
    let (after_journal, after_key) = paging.after::<Uuid>()?.max((first, ""));

    let mut transaction = caller.begin(&state).await?;
    let found = sqlx::query!(
        r#"SELECT journal_id, key, version, sealed, more FROM (
             SELECT *, sum(octet_length(sealed)) OVER listed - octet_length(sealed) AS bytes_before,
               lead(true) OVER listed AS more
             FROM records WHERE user_id = $1 AND (journal_id, key) > ($2, $3) AND journal_id <= $4
             WINDOW listed AS (ORDER BY journal_id, key) ORDER BY journal_id, key LIMIT $5
           ) page WHERE bytes_before < $6 ORDER BY journal_id, key"#,
        caller.user_id,
        after_journal,
        after_key,
        last,
        i64::from(PAGE_RECORDS),
        i64::from(PAGE_BYTES),
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let next =
        found.last().and_then(|row| row.more.map(|_| format!("{}/{}", row.journal_id.simple(), row.key)));
    let rows = found.into_iter().map(|row| ListedRecord {
        journal: JournalId(row.journal_id),
        record: StoredRecord::new(row.key, row.version, &row.sealed),
    });
    Ok(Json(RecordPage { rows: rows.collect(), next }))
}
