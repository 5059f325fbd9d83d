//! Keeps a restored backup from bringing back sessions, codes and people who have left.

mod id_list;

use std::path::Path;

use sqlx::{Connection, PgConnection};

pub(crate) use id_list::IdList;

use crate::{database::Database, error::ApiResult, org, state::AppState};

/// Made in the same transaction as the restore, so that no kill can leave the one without the other.
/// It is no part of the schema, since a backup may be of any release.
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
    let mut stranded = Vec::new();
    if take_mark(&mut transaction).await? {
        let orgs = sqlx::query_scalar!("SELECT id FROM orgs").fetch_all(&mut *transaction).await?;
        let codes: Vec<_> = orgs.iter().map(|_| org::new_invite_code()).collect();
        let revoked = revoked_grants(data_dir)?.all()?;
        stranded = sqlx::query_scalar!(
            r#"SELECT undo_restored_access($1, $2, $3) AS "names!""#,
            &revoked,
            &orgs,
            &codes
        )
        .fetch_one(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    owner.close().await?;
    let advice =
        |name| format!("{name:?} has its earlier admins again, and they must appoint the present ones.");
    Ok(stranded.into_iter().map(advice).collect())
}

async fn take_mark(connection: &mut PgConnection) -> sqlx::Result<bool> {
    // Servers that start together take turns.
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext('finish restore'))")
        .execute(&mut *connection)
        .await?;
    let marked = sqlx::query_scalar!(r#"SELECT to_regclass('just_restored') IS NOT NULL AS "marked!""#)
        .fetch_one(&mut *connection)
        .await?;
    if marked {
        sqlx::raw_sql("DROP TABLE just_restored").execute(connection).await?;
    }
    Ok(marked)
}
