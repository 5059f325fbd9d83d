//! The `users` table.

use sqlx::PgPool;

use super::Email;
use crate::{account::deletion, prelude::*};

pub struct User {
    pub id: Uuid,
    pub password_hash: String,
    /// The hash is of the password itself, as 0.1.0 sent it, and not of a secret derived from it.
    pub password_as_typed: bool,
}

pub async fn stored_with_email(pool: &PgPool, email: &Email) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        r#"SELECT id AS "id!", password_hash AS "password_hash!", password_as_typed AS "password_as_typed!"
           FROM user_by_email($1)"#,
        email.as_str(),
    )
    .fetch_optional(pool)
    .await
}

/// Like `stored_with_email`, but a deleted account that a restore has brought back under a running
/// server is deleted again instead of being found.
pub async fn find(state: &AppState, email: &Email) -> ApiResult<Option<User>> {
    match stored_with_email(&state.pool, email).await? {
        Some(user) if state.deleted.contains(user.id) => {
            deletion::delete_again(state, user.id).await.map(|()| None)
        }
        found => Ok(found),
    }
}

/// Has a transaction of its own, so that no connection is held while hashing.
pub async fn signed_in(state: &AppState, caller: Caller) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id, password_hash, password_as_typed FROM users WHERE id = $1",
        caller.user_id
    )
    .fetch_optional(&mut *caller.begin(state).await?)
    .await?
    .ok_or_else(ApiError::account_deleted)
}

/// False if the address is taken. The transaction must be acting as the new user.
pub async fn create(transaction: &mut Transaction, user: &User, email: &Email) -> sqlx::Result<bool> {
    let created = sqlx::query!(
        "INSERT INTO users (id, email, password_hash, password_as_typed) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        user.id,
        email.as_str(),
        user.password_hash,
        user.password_as_typed,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(created.rows_affected() == 1)
}

/// Gives the user the hash in `new`, unless theirs is no longer `old_hash`: then nothing changes, and
/// this is false. Whoever knew the old password, or holds a reset link, loses access: only
/// `keep_session` stays.
pub async fn replace_password(
    transaction: &mut Transaction,
    old_hash: &str,
    new: &User,
    keep_session: Option<Uuid>,
) -> sqlx::Result<bool> {
    // First, since it waits for any sign-in with the old password, whose session is then seen below.
    let replaced = sqlx::query!(
        "UPDATE users SET password_hash = $3, password_as_typed = $4 WHERE id = $1 AND password_hash = $2",
        new.id,
        old_hash,
        new.password_hash,
        new.password_as_typed,
    )
    .execute(&mut **transaction)
    .await?;
    if replaced.rows_affected() == 0 {
        return Ok(false);
    }
    sqlx::query!(
        "WITH links AS (DELETE FROM password_resets WHERE user_id = $1)
         DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        new.id,
        keep_session,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(true)
}
