//! The `users` table.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::Email;
use crate::{
    account,
    database::Transaction,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

#[derive(sqlx::FromRow)]
pub struct User {
    pub id: Uuid,
    pub password_hash: String,
}

pub async fn stored_with_email(pool: &PgPool, email: &Email) -> sqlx::Result<Option<User>> {
    sqlx::query_as("SELECT id, password_hash FROM user_by_email($1)")
        .bind(email.as_str())
        .fetch_optional(pool)
        .await
}

/// Like `stored_with_email`, but a deleted account that a restore has brought back under a running
/// server is deleted again instead of being found.
pub async fn find(state: &AppState, email: &Email) -> ApiResult<Option<User>> {
    match stored_with_email(&state.pool, email).await? {
        Some(user) if state.deleted.contains(user.id) => {
            account::delete_again(state, user.id).await.map(|()| None)
        }
        found => Ok(found),
    }
}

/// The transaction must be acting as `id`.
pub async fn create(
    transaction: &mut Transaction,
    id: Uuid,
    email: &Email,
    password_hash: &str,
) -> ApiResult<()> {
    let created = sqlx::query(
        "WITH created AS (INSERT INTO users (id, email, password_hash) VALUES ($1, $2, $3) RETURNING id)
         INSERT INTO journals (user_id) SELECT id FROM created",
    )
    .bind(id)
    .bind(email.as_str())
    .bind(password_hash)
    .execute(&mut **transaction)
    .await;
    match created {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => Err(email_taken()),
        other => Ok(other.map(drop)?),
    }
}

pub fn email_taken() -> ApiError {
    ApiError::new(ErrorCode::EmailTaken, "This address already has an account.").on("email")
}

/// Whoever knew the old password, or holds a reset link, loses access: only `keep_session` stays.
pub async fn replace_password(
    connection: &mut PgConnection,
    id: Uuid,
    password_hash: &str,
    keep_session: Option<Uuid>,
) -> sqlx::Result<()> {
    // First, since it waits for any sign-in with the old password, whose session is then seen below.
    sqlx::query("UPDATE users SET password_hash = $2 WHERE id = $1")
        .bind(id)
        .bind(password_hash)
        .execute(&mut *connection)
        .await?;
    sqlx::query(
        "WITH links AS (DELETE FROM password_resets WHERE user_id = $1)
         DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
    )
    .bind(id)
    .bind(keep_session)
    .execute(connection)
    .await
    .map(drop)
}
