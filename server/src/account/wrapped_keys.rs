//! Journal keys, wrapped on a device. The server keeps them and cannot open them.

use serde_json::value::RawValue;
use sqlx::PgPool;

use crate::{prelude::*, secret::hashed_id};

const MAX_BYTES: usize = 8 * 1024;
/// Ten for each journal that an account may have.
const MAX_ITEMS: i64 = 200;

/// Any JSON value of up to 8 KiB. It is added to those already stored, unless it is one of them.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(value_type = Value)]
pub struct WrappedKeys(#[garde(custom(small_enough))] Box<RawValue>);

fn small_enough(keys: &RawValue, _: &()) -> garde::Result {
    if keys.get().len() > MAX_BYTES { Err(garde::Error::new("must be at most 8 KiB")) } else { Ok(()) }
}

impl WrappedKeys {
    fn id(&self) -> Uuid {
        hashed_id(self.0.get())
    }
}

/// Each wrapping is random, so keys that are already stored mark the repeat of a request whose
/// answer was lost.
pub async fn are_stored(pool: &PgPool, user_id: Uuid, keys: Option<&WrappedKeys>) -> sqlx::Result<bool> {
    let Some(keys) = keys else { return Ok(false) };
    is_stored(&mut begin_as(pool, user_id).await?, user_id, keys).await
}

async fn is_stored(transaction: &mut Transaction, user_id: Uuid, keys: &WrappedKeys) -> sqlx::Result<bool> {
    let found =
        sqlx::query!("SELECT id FROM wrapped_keys WHERE user_id = $1 AND id = $2", user_id, keys.id())
            .fetch_optional(&mut **transaction)
            .await?;
    Ok(found.is_some())
}

/// Erases first, so that `add` is always stored afterwards.
pub async fn change(
    transaction: &mut Transaction,
    user_id: Uuid,
    add: Option<&WrappedKeys>,
    erase: &[Uuid],
) -> ApiResult<()> {
    let erased =
        sqlx::query!("DELETE FROM wrapped_keys WHERE user_id = $1 AND id = ANY ($2)", user_id, erase);
    let erased = erased.execute(&mut **transaction).await?.rows_affected();
    let Some(keys) = add else { return Ok(()) };
    // A new item carries over parts of those that it replaces. If another device has replaced one of
    // them first, storing it would bring back a password or recovery key that was just erased.
    if erased < erase.len() as u64 && !is_stored(transaction, user_id, keys).await? {
        let message = "Your keys were just changed on another device. Try again.";
        return Err(ApiError::new(ErrorCode::KeysChanged, message));
    }
    let others = sqlx::query_scalar!(
        r#"WITH added AS (INSERT INTO wrapped_keys (user_id, id, keys) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING)
           SELECT count(*) AS "count!" FROM wrapped_keys WHERE user_id = $1 AND id <> $2"#,
        user_id,
        keys.id(),
        keys.0.get(),
    )
    .fetch_one(&mut **transaction)
    .await?;
    if others >= MAX_ITEMS {
        let message = "This account holds as many keys as it can.";
        return Err(ApiError::new(ErrorCode::TooLarge, message).on("keys"));
    }
    Ok(())
}
