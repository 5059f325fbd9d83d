//! One's own rows, a page at a time: sealed records, and what 0.1.0 stored unencrypted.

use crate::{
    database::StoredJson,
    prelude::*,
    sync::{JournalId, PAGE_BYTES, PAGE_RECORDS, StoredRecord},
};

const PAGE_READABLE_ROWS: i64 = 5_000;

/// Where a listing carries on: after an item of a group, written `group/item`.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Paging {
    /// The `next` of the page before.
    #[param(nullable = false)]
    after: Option<String>,
}

impl Paging {
    fn after<Group: std::str::FromStr + Default>(&self) -> ApiResult<(Group, &str)> {
        let Some(after) = self.after.as_deref().filter(|after| !after.is_empty()) else {
            return Ok(Default::default());
        };
        after
            .split_once('/')
            .filter(|_| after.bytes().all(|byte| byte.is_ascii_graphic()))
            .and_then(|(group, item)| Some((group.parse().ok()?, item)))
            .ok_or_else(|| ApiError::invalid("after", "That is not the end of a page."))
    }
}

#[derive(Serialize, ToSchema)]
pub struct Page<Row> {
    rows: Vec<Row>,
    /// Null on the last page.
    #[schema(required)]
    next: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Filter {
    /// When absent, every journal of the account.
    #[param(value_type = Option<String>, nullable = false)]
    journal: Option<JournalId>,
}

#[derive(Serialize, ToSchema)]
pub struct ListedRecord {
    journal: JournalId,
    #[serde(flatten)]
    record: StoredRecord,
}

#[derive(Serialize, ToSchema)]
pub struct ReadableRow {
    table: String,
    /// As 0.1.0's API sent it. It may be a tombstone.
    #[schema(value_type = HashMap<String, Value>)]
    row: StoredJson,
}

/// Lists one's records by journal and key, a page at a time.
///
/// Any path under anyone else's id is refused with 403, whether or not it exists and whatever the caller's role.
#[utoipa::path(get, path = "/users/{userId}/records", security(("bearer" = [])),
    params(("userId" = Uuid, Path), Filter, Paging),
    responses((status = 200, description = "A page of records.", body = Page<ListedRecord>)))]
pub async fn list_records(
    state: State,
    caller: Caller,
    path: Path<(String, String)>,
    filter: Query<Filter>,
    paging: Query<Paging>,
) -> ApiResult<Json<Page<ListedRecord>>> {
    let (user_id, rest) = path.into_inner();
    if user_id.parse::<Uuid>() != Ok(caller.user_id) {
        return Err(ApiError::new(ErrorCode::Forbidden, "You can only read your own entries."));
    }
    if rest != "records" {
        return Err(ApiError::not_found());
    }
    let (first, last) = filter.journal.map_or((Uuid::nil(), Uuid::max()), |only| (only.0, only.0));
    let (after_journal, after_key) = paging.after::<Uuid>()?.max((first, ""));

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
    .fetch_all(&mut *caller.begin(&state).await?)
    .await?;

    let next =
        found.last().and_then(|row| row.more.map(|_| format!("{}/{}", row.journal_id.simple(), row.key)));
    let rows = found.into_iter().map(|row| ListedRecord {
        journal: JournalId(row.journal_id),
        record: StoredRecord::new(row.key, row.version, &row.sealed),
    });
    Ok(Json(Page { rows: rows.collect(), next }))
}

/// Lists the rows that 0.1.0 stored, apart from scores, a page at a time.
#[utoipa::path(get, path = "/account/readable-rows", security(("bearer" = [])), params(Paging),
    responses((status = 200, description = "A page of rows.", body = Page<ReadableRow>)))]
pub async fn list_readable_rows(
    state: State,
    caller: Caller,
    paging: Query<Paging>,
) -> ApiResult<Json<Page<ReadableRow>>> {
    let (after_table, after_key) = paging.after::<String>()?;
    let found = sqlx::query!(
        r#"SELECT table_name, key, body::json AS "json!: StoredJson", more FROM (
             SELECT *, sum(octet_length(body)) OVER listed - octet_length(body) AS bytes_before,
               lead(true) OVER listed AS more
             FROM readable_rows WHERE user_id = $1 AND (table_name, key) > ($2, $3) AND table_name <> 'scores'
             WINDOW listed AS (ORDER BY table_name, key) ORDER BY table_name, key LIMIT $4
           ) page WHERE bytes_before < $5 ORDER BY table_name, key"#,
        caller.user_id,
        after_table,
        after_key,
        PAGE_READABLE_ROWS,
        i64::from(PAGE_BYTES),
    )
    .fetch_all(&mut *caller.begin(&state).await?)
    .await?;

    let next = found.last().and_then(|row| row.more.map(|_| format!("{}/{}", row.table_name, row.key)));
    let rows = found.into_iter().map(|row| ReadableRow { table: row.table_name, row: row.json });
    Ok(Json(Page { rows: rows.collect(), next }))
}
