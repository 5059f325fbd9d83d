//! Keeps a restored backup from bringing back sessions, codes and people who have left.

mod id_list;

use std::path::Path;

use sqlx::Connection;

use crate::{database::Database, org::codes::new_invite_code, prelude::*};

pub(crate) use id_list::IdList;

/// This empty table marks a restore that `finish` has yet to follow up. The launcher makes it in the
/// restore's own transaction. It is no part of the schema, since a backup may be of any release.
const MARK: &str = "CREATE TABLE IF NOT EXISTS just_restored ()";

pub(crate) fn revoked_grants(data_dir: &Path) -> anyhow::Result<IdList> {
    IdList::open(data_dir, "revoked")
}

/// Copies the grants that have ended (see migration 0009) out of the database.
pub(crate) async fn list_revoked(state: &AppState) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let ids =
        sqlx::query_scalar!("DELETE FROM revoked_grants RETURNING id").fetch_all(&mut *transaction).await?;
    state.revoked.add(ids).await?;
    Ok(transaction.commit().await?)
}

/// Commits a change that takes something from a member, so that no restore undoes it, and answers 204.
pub(crate) async fn commit_revoking(state: &AppState, transaction: Transaction) -> ApiResult<HttpResponse> {
    transaction.commit().await?;
    // The change stands either way. A failure has been logged, and the hourly job tries again.
    drop(list_revoked(state).await);
    no_content()
}

/// For a restore that was made with Postgres's own tools.
pub async fn mark(database: &Database) -> anyhow::Result<()> {
    let mut owner = database.connect_as_owner().await?;
    sqlx::raw_sql(MARK).execute(&mut owner).await?;
    Ok(owner.close().await?)
}

/// Does nothing unless the database is marked as just restored. Returns what the operator should know.
pub async fn finish(database: &Database, data_dir: &Path) -> anyhow::Result<Vec<String>> {
    let mut owner = database.connect_as_owner().await?;
    let mut transaction = owner.begin().await?;
    // Servers that start together take turns.
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext('finish restore'))")
        .execute(&mut *transaction)
        .await?;
    let marked = sqlx::query_scalar!("SELECT to_regclass('just_restored') IS NOT NULL");
    let mut left_without_admins = Vec::new();
    if marked.fetch_one(&mut *transaction).await? == Some(true) {
        sqlx::raw_sql("DROP TABLE just_restored").execute(&mut *transaction).await?;
        let orgs = sqlx::query_scalar!("SELECT id FROM orgs").fetch_all(&mut *transaction).await?;
        let codes: Vec<_> = orgs.iter().map(|_| new_invite_code()).collect();
        let revoked = revoked_grants(data_dir)?.all()?;
        let undo = sqlx::query_scalar!("SELECT undo_restored_access($1, $2, $3)", &revoked, &orgs, &codes);
        left_without_admins = undo.fetch_one(&mut *transaction).await?.unwrap_or_default();
    }
    transaction.commit().await?;
    owner.close().await?;
    let advice =
        |name| format!("{name:?} has its earlier admins again, and they must appoint the present ones.");
    Ok(left_without_admins.into_iter().map(advice).collect())
}
