//! Deleting an account, and deleting it again when a restored backup has brought it back.

use crate::{
    org::leaving::{Departure, depart},
    prelude::*,
    restore::commit_revoking,
};

const IDS_PER_QUERY: usize = 5_000;

/// Deletes the account and everything in it, in one transaction. It leaves as `/org/leave` does.
#[utoipa::path(delete, path = "/account", security(("bearer" = [])), request_body = Option<Departure>,
    responses((status = 204, description = "Deleted.")))]
pub async fn delete_account(
    state: State,
    caller: Caller,
    Body(body): Body<Departure>,
) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    depart(&mut transaction, caller, &body).await?;
    delete(&state, &mut transaction, caller.user_id).await?;
    commit_revoking(&state, transaction).await
}

/// Every personal table cascades from `users`.
async fn delete(state: &AppState, transaction: &mut Transaction, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(&mut **transaction).await?;
    sqlx::query!("INSERT INTO deletion_marks VALUES (deletion_mark($1)) ON CONFLICT DO NOTHING", user_id)
        .execute(&mut **transaction)
        .await?;
    // Listed before the commit, so that no crash can leave a deletion that a restore would undo.
    state.deleted.add(vec![user_id]).await
}

pub async fn delete_again(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_as(&state.pool, user_id).await?;
    delete(state, &mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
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
