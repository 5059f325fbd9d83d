//! Deleting an account, and deleting it again when a restored backup has brought it back.

use actix_web::web;
use uuid::Uuid;

use crate::{
    database::{Transaction, begin_as},
    error::{ApiError, ApiResult},
    state::AppState,
};

const IDS_PER_QUERY: usize = 5_000;

/// Every personal table hangs from `users` by cascading keys.
pub async fn delete(state: &AppState, mut transaction: Transaction, user_id: Uuid) -> ApiResult<()> {
    sqlx::query("DELETE FROM users WHERE id = $1").bind(user_id).execute(&mut *transaction).await?;
    sqlx::query("INSERT INTO deletion_marks VALUES (deletion_mark($1)) ON CONFLICT DO NOTHING")
        .bind(user_id)
        .execute(&mut *transaction)
        .await?;
    // Listed before the commit, so that no crash can leave a deletion that a restore would undo.
    let list = state.deleted.clone();
    web::block(move || list.add(user_id))
        .await
        .map_err(ApiError::internal)?
        .map_err(ApiError::unavailable)?;
    Ok(transaction.commit().await?)
}

pub async fn delete_again(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    delete(state, begin_as(&state.pool, user_id).await?, user_id).await
}

/// Deletes every listed account that the database holds.
pub async fn delete_restored(state: &AppState) -> anyhow::Result<()> {
    for ids in state.deleted.all()?.chunks(IDS_PER_QUERY) {
        let restored: Vec<Uuid> =
            sqlx::query_scalar("SELECT existing_users($1)").bind(ids).fetch_all(&state.pool).await?;
        for &user_id in &restored {
            delete_again(state, user_id).await?;
        }
        if !restored.is_empty() {
            tracing::warn!(accounts = restored.len(), "deleted accounts again after a restore");
        }
    }
    Ok(())
}
