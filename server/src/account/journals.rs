//! An account's journals, the wrapped keys that open them, and erasing what they replace.

use super::wrapped_keys::{self, WrappedKeys};
use crate::{database::StoredJson, prelude::*, sync::JournalId, timestamp::Stamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountKeys {
    /// Oldest first.
    keys: Vec<StoredKeys>,
    journals: Vec<JournalSummary>,
    /// Whether the server still holds rows that 0.1.0 stored.
    readable_rows: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoredKeys {
    id: Uuid,
    #[schema(value_type = Value)]
    keys: StoredJson,
    created_at: Stamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JournalSummary {
    id: JournalId,
    records: i64,
    /// Of its `day/` records. Null if it has none.
    #[schema(required, format = Date)]
    first_date: Option<String>,
    #[schema(required, format = Date)]
    last_date: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangeKeysRequest {
    #[garde(dive)]
    keys: Option<WrappedKeys>,
    /// The ids of stored keys to erase. Unknown ones are ignored.
    #[garde(skip)]
    erase_keys: Option<Vec<Uuid>>,
}

impl ChangeKeysRequest {
    async fn apply(&self, mut transaction: Transaction, caller: Caller) -> ApiResult<HttpResponse> {
        let erase = self.erase_keys.as_deref().unwrap_or_default();
        wrapped_keys::change(&mut transaction, caller.user_id, self.keys.as_ref(), erase).await?;
        commit(transaction).await
    }
}

/// The wrapped keys, and what there is for them to open.
#[utoipa::path(get, path = "/account/keys", security(("bearer" = [])),
    responses((status = 200, description = "Keys and journals.", body = AccountKeys)))]
pub async fn read_keys(state: State, caller: Caller) -> ApiResult<Json<AccountKeys>> {
    let user_id = caller.user_id;
    let mut transaction = caller.begin(&state).await?;
    let keys = sqlx::query_as!(
        StoredKeys,
        r#"SELECT id, keys::json AS "keys!: StoredJson", created_at FROM wrapped_keys WHERE user_id = $1 ORDER BY position"#,
        user_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    let journals = sqlx::query_as!(
        JournalSummary,
        r#"SELECT j.id, count(key) AS "records!",
             substr(min(key) FILTER (WHERE key LIKE 'day/____-__-__'), 5) AS first_date,
             substr(max(key) FILTER (WHERE key LIKE 'day/____-__-__'), 5) AS last_date
           FROM journals j LEFT JOIN records r ON r.user_id = $1 AND r.journal_id = j.id
           WHERE j.user_id = $1 GROUP BY j.id ORDER BY j.id"#,
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let readable_rows = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM readable_rows WHERE user_id = $1) AS "any!""#,
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(Json(AccountKeys { keys, journals, readable_rows }))
}

/// Adds wrapped keys and erases others, in one transaction.
#[utoipa::path(post, path = "/account/keys", security(("bearer" = [])), request_body = ChangeKeysRequest,
    responses((status = 204, description = "Changed.")))]
pub async fn change_keys(
    state: State,
    caller: Caller,
    Body(body): Body<ChangeKeysRequest>,
) -> ApiResult<HttpResponse> {
    body.apply(caller.begin(&state).await?, caller).await
}

/// Erases a journal's records, and changes keys in the same transaction.
#[utoipa::path(delete, path = "/account/journals/{id}", security(("bearer" = [])),
    params(("id" = String, Path)), request_body = Option<ChangeKeysRequest>,
    responses((status = 204, description = "Erased, now or earlier.")))]
pub async fn erase_journal(
    state: State,
    caller: Caller,
    journal: Path<JournalId>,
    Body(body): Body<ChangeKeysRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    sqlx::query!("DELETE FROM journals WHERE user_id = $1 AND id = $2", caller.user_id, journal.0)
        .execute(&mut *transaction)
        .await?;
    body.apply(transaction, caller).await
}

/// Erases every row that 0.1.0 stored.
#[utoipa::path(delete, path = "/account/readable-rows", security(("bearer" = [])),
    responses((status = 204, description = "Erased, now or earlier.")))]
pub async fn erase_readable_rows(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    sqlx::query!("DELETE FROM readable_rows WHERE user_id = $1", caller.user_id)
        .execute(&mut *transaction)
        .await?;
    commit(transaction).await
}
