//! Deleting an account, and deleting it again when a restored backup has brought it back.

use actix_web::web::Json;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    database::{Transaction, begin_as},
    error::ApiResult,
    http::Body,
    state::{AppState, State},
};

const IDS_PER_QUERY: usize = 5_000;

/// Every personal table hangs from `users` by cascading keys.
pub async fn delete(state: &AppState, mut transaction: Transaction, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(&mut *transaction).await?;
    sqlx::query!("INSERT INTO deletion_marks VALUES (deletion_mark($1)) ON CONFLICT DO NOTHING", user_id)
        .execute(&mut *transaction)
        .await?;
    // Listed before the commit, so that no crash can leave a deletion that a restore would undo.
    state.deleted.add(vec![user_id]).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_again(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    delete(state, begin_as(&state.pool, user_id).await?, user_id).await
}

/// Deletes every listed account that the database holds.
pub async fn delete_restored(state: &AppState) -> anyhow::Result<()> {
    for ids in state.deleted.all()?.chunks(IDS_PER_QUERY) {
        let restored =
            sqlx::query_scalar!(r#"SELECT existing_users($1) AS "id!""#, ids).fetch_all(&state.pool).await?;
        for &user_id in &restored {
            delete_again(state, user_id).await?;
        }
        if !restored.is_empty() {
            tracing::warn!(accounts = restored.len(), "deleted accounts again after a restore");
        }
    }
    Ok(())
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletedRequest {
    #[garde(length(max = 50))]
    #[schema(max_items = 50)]
    user_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct Deleted {
    /// An account that is merely missing, as after a restore, is not among them.
    deleted: Vec<Uuid>,
}

/// Which of these accounts have been deleted, for a device that holds their journals but no session.
#[utoipa::path(post, path = "/auth/deleted", request_body = DeletedRequest,
    responses((status = 200, description = "The answer.", body = Deleted)))]
pub async fn list_deleted(state: State, Body(body): Body<DeletedRequest>) -> ApiResult<Json<Deleted>> {
    let marked = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM unnest($1::uuid[]) id JOIN deletion_marks ON digest = deletion_mark(id)"#,
        &body.user_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let deleted = body.user_ids.into_iter().filter(|id| marked.contains(id) || state.deleted.contains(*id));
    Ok(Json(Deleted { deleted: deleted.collect() }))
}
