//! Adding and removing admins. They can see each other, and no other member.

use super::{Membership, codes};
use crate::{prelude::*, restore::commit_revoking, secret::Sealer, timestamp::Stamp};

const ADMIN_CODE_DAYS: i32 = 7;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Admin {
    user_id: Uuid,
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminCode {
    /// Given to `/org/join` in place of an invite code. Null for one that 0.1.0 made, which kept no copy.
    #[schema(required)]
    admin_code: Option<String>,
    expires_at: Stamp,
}

fn sealer(state: &AppState) -> Sealer {
    state.secret.sealer("admin code")
}

/// The other admins. A member gets none.
pub async fn others(transaction: &mut Transaction) -> sqlx::Result<Vec<Admin>> {
    sqlx::query_as!(Admin, r#"SELECT user_id AS "user_id!", email AS "email!" FROM fellow_admins()"#)
        .fetch_all(&mut **transaction)
        .await
}

/// The code that still works, if any. A member gets none.
pub async fn live_code(state: &AppState, transaction: &mut Transaction) -> sqlx::Result<Option<AdminCode>> {
    let live = sqlx::query!(
        r#"SELECT admin_code_sealed AS sealed, admin_code_expires_at AS "expires_at!" FROM orgs
           WHERE id = administered_org_id() AND admin_code_expires_at > team_clock()"#
    )
    .fetch_optional(&mut **transaction)
    .await?;
    Ok(live.map(|live| AdminCode {
        admin_code: live.sealed.and_then(|mut sealed| {
            sealer(state).open(&mut sealed).map(|code| String::from_utf8_lossy(code).into_owned())
        }),
        expires_at: live.expires_at.into(),
    }))
}

pub async fn end_code(transaction: &mut Transaction) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE orgs SET admin_code_expires_at = NULL, admin_code_sealed = NULL WHERE id = own_org_id()"
    )
    .execute(&mut **transaction)
    .await
    .map(drop)
}

/// Makes a code with which one person can become an admin. It replaces any earlier one.
#[utoipa::path(post, path = "/org/admin-code", security(("bearer" = [])),
    responses((status = 200, description = "The code.", body = AdminCode)))]
pub async fn make_admin_code(state: State, caller: Caller) -> ApiResult<Json<AdminCode>> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    let code = codes::new_admin_code();
    let expires_at = sqlx::query_scalar!(
        r#"UPDATE orgs SET admin_code_digest = $2, admin_code_sealed = $3,
             admin_code_expires_at = team_clock() + make_interval(days => $4)
           WHERE id = $1 RETURNING admin_code_expires_at AS "expires_at!""#,
        org_id,
        codes::admin_code_digest(&state, &code),
        sealer(&state).seal(code.as_bytes()),
        ADMIN_CODE_DAYS,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(AdminCode { admin_code: Some(code), expires_at: expires_at.into() }))
}

/// Stops the admin code.
#[utoipa::path(delete, path = "/org/admin-code", security(("bearer" = [])),
    responses((status = 204, description = "Stopped, now or earlier.")))]
pub async fn cancel_admin_code(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let (mut transaction, _) = Membership::begin_as_admin(&state, caller).await?;
    end_code(&mut transaction).await?;
    commit(transaction).await
}

/// Makes an admin an ordinary member. With their own id the caller steps down; 409 if they are the last.
#[utoipa::path(delete, path = "/org/admins/{userId}", security(("bearer" = [])),
    params(("userId" = Uuid, Path)), responses((status = 204, description = "They are not an admin.")))]
pub async fn remove_admin(state: State, caller: Caller, user_id: Path<Uuid>) -> ApiResult<HttpResponse> {
    let (mut transaction, _) = Membership::begin_as_admin(&state, caller).await?;
    let steps_down = *user_id == caller.user_id;
    if steps_down && others(&mut transaction).await?.is_empty() {
        return Err(ApiError::new(ErrorCode::LastAdmin, "You are the last admin. Add another one first."));
    }
    let demoted =
        sqlx::query_scalar!("SELECT demote_admin($1)", *user_id).fetch_one(&mut *transaction).await?;
    // They have seen the code, and could make themselves an admin again.
    if demoted == Some(true) && !steps_down {
        end_code(&mut transaction).await?;
    }
    commit_revoking(&state, transaction).await
}
