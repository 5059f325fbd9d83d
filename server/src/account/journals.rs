//! An account's journals, and the wrapped keys that open them.

use actix_web::{
    HttpResponse,
    web::{Json, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::wrapped_keys::{self, WrappedKeys};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    http::Body,
    state::State,
    sync::JournalId,
    timestamp::Stamp,
};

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
    keys: Box<RawValue>,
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
    async fn apply(
        &self,
        state: &State,
        caller: Caller,
        erase_journal: Option<JournalId>,
    ) -> ApiResult<HttpResponse> {
        let mut transaction = caller.begin(state).await?;
        if let Some(JournalId(id)) = erase_journal {
            sqlx::query!("DELETE FROM journals WHERE user_id = $1 AND id = $2", caller.user_id, id)
                .execute(&mut *transaction)
                .await?;
        }
        let erase = self.erase_keys.as_deref().unwrap_or_default();
        wrapped_keys::change(&mut transaction, caller.user_id, self.keys.as_ref(), erase).await?;
        transaction.commit().await?;
        Ok(HttpResponse::NoContent().finish())
    }
}

/// The wrapped keys, and what there is for them to open.
#[utoipa::path(get, path = "/account/keys", security(("bearer" = [])),
    responses((status = 200, description = "Keys and journals.", body = AccountKeys)))]
pub async fn read_keys(state: State, caller: Caller) -> ApiResult<Json<AccountKeys>> {
    let user_id = caller.user_id;
    let mut transaction = caller.begin(&state).await?;
    let keys = sqlx::query!(
        "SELECT id, keys, created_at FROM wrapped_keys WHERE user_id = $1 ORDER BY position",
        user_id
    )
    .fetch_all(&mut *transaction)
    .await?
    .into_iter()
    .map(|row| {
        let keys = RawValue::from_string(row.keys).map_err(ApiError::internal)?;
        Ok(StoredKeys { id: row.id, keys, created_at: row.created_at.into() })
    })
    .collect::<ApiResult<_>>()?;
    let journals = sqlx::query!(
        r#"SELECT j.id, count(key) AS "records!",
             substr(min(key) FILTER (WHERE key LIKE 'day/____-__-__'), 5) AS first_date,
             substr(max(key) FILTER (WHERE key LIKE 'day/____-__-__'), 5) AS last_date
           FROM journals j LEFT JOIN records r ON r.user_id = $1 AND r.journal_id = j.id
           WHERE j.user_id = $1 GROUP BY j.id ORDER BY j.id"#,
        user_id,
    )
    .map(|row| JournalSummary {
        id: JournalId(row.id),
        records: row.records,
        first_date: row.first_date,
        last_date: row.last_date,
    })
    .fetch_all(&mut *transaction)
    .await?;
    let readable_rows = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM readable_rows WHERE user_id = $1) AS "any!""#,
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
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
    body.apply(&state, caller, None).await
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
    body.apply(&state, caller, Some(*journal)).await
}
