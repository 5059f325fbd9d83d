//! Creating an organisation, and its codes.

use actix_web::web::Json;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Membership, Role, codes};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult, ErrorCode},
    http::Body,
    state::State,
    timestamp::Stamp,
};

const MAX_NAME_CHARS: usize = 80;
const ADMIN_CODE_DAYS: i32 = 7;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewOrg {
    #[garde(custom(org_name))]
    #[schema(min_length = 1, max_length = 80)]
    name: String,
}

fn org_name(name: &str, _: &()) -> garde::Result {
    let name = name.trim();
    let problem = match name.chars().count() {
        0 => "Give the organisation a name.".to_owned(),
        length if length > MAX_NAME_CHARS => {
            format!("The name can have at most {MAX_NAME_CHARS} characters.")
        }
        _ if name.contains(char::is_control) => "The name must be one line of text.".to_owned(),
        _ => return Ok(()),
    };
    Err(garde::Error::new(problem))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Org {
    id: Uuid,
    name: String,
    role: Role,
    /// Null unless the caller is an admin.
    #[schema(required)]
    invite_code: Option<String>,
    /// Whether the organisation would end if the caller left it.
    last_admin: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteCode {
    invite_code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminCode {
    /// Given to `/org/join` in place of an invite code.
    admin_code: String,
    expires_at: Stamp,
}

/// Creates an organisation, with the caller as its admin.
#[utoipa::path(post, path = "/org", security(("bearer" = [])), request_body = NewOrg,
    responses((status = 200, description = "Created.", body = Org)))]
pub async fn create_org(state: State, caller: Caller, Body(body): Body<NewOrg>) -> ApiResult<Json<Org>> {
    let (id, name, invite_code) = (Uuid::new_v4(), body.name.trim().to_owned(), codes::new_invite_code());
    let mut transaction = caller.begin(&state).await?;
    sqlx::query(
        "INSERT INTO orgs (id, name, invite_code, created_by) VALUES ($1, $2, $3, current_user_id())",
    )
    .bind(id)
    .bind(&name)
    .bind(&invite_code)
    .execute(&mut *transaction)
    .await?;
    Membership::add(&mut transaction, id, Role::Admin).await?;
    transaction.commit().await?;
    Ok(Json(Org { id, name, role: Role::Admin, invite_code: Some(invite_code), last_admin: true }))
}

/// The caller's organisation; 404 if they have none.
#[utoipa::path(get, path = "/org", security(("bearer" = [])),
    responses((status = 200, description = "The organisation.", body = Org)))]
pub async fn read_org(state: State, caller: Caller) -> ApiResult<Json<Org>> {
    let mut transaction = caller.begin(&state).await?;
    let (id, name, is_admin, invite_code, last_admin): (_, _, bool, _, _) = sqlx::query_as(
        "SELECT id, name, is_admin, CASE WHEN is_admin THEN invite_code END,
           CASE WHEN is_admin THEN (own_head_count()).admins = 1 ELSE false END
         FROM orgs, (SELECT org_id, is_admin FROM members WHERE user_id = current_user_id()) own
         WHERE id = org_id",
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "You are not in an organisation."))?;
    transaction.commit().await?;
    Ok(Json(Org { id, name, role: is_admin.into(), invite_code, last_admin }))
}

/// Replaces the invite code. The old one stops at once.
#[utoipa::path(post, path = "/org/invite-code", security(("bearer" = [])),
    responses((status = 200, description = "The new code.", body = InviteCode)))]
pub async fn regenerate_invite_code(state: State, caller: Caller) -> ApiResult<Json<InviteCode>> {
    let mut transaction = caller.begin(&state).await?;
    let Membership { org, .. } = Membership::require_admin(&mut transaction).await?;
    let invite_code = codes::new_invite_code();
    sqlx::query("UPDATE orgs SET invite_code = $2 WHERE id = $1")
        .bind(org.id)
        .bind(&invite_code)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(Json(InviteCode { invite_code }))
}

/// Makes a code with which one person can become an admin. It replaces any earlier one.
#[utoipa::path(post, path = "/org/admin-code", security(("bearer" = [])),
    responses((status = 200, description = "The code, which is shown only here.", body = AdminCode)))]
pub async fn make_admin_code(state: State, caller: Caller) -> ApiResult<Json<AdminCode>> {
    let mut transaction = caller.begin(&state).await?;
    let Membership { org, .. } = Membership::require_admin(&mut transaction).await?;
    let admin_code = codes::new_admin_code();
    let expires_at: DateTime<Utc> = sqlx::query_scalar(
        "UPDATE orgs SET admin_code_digest = $2, admin_code_expires_at = team_clock() + make_interval(days => $3)
         WHERE id = $1 RETURNING admin_code_expires_at",
    )
    .bind(org.id)
    .bind(codes::admin_code_digest(&state, &admin_code))
    .bind(ADMIN_CODE_DAYS)
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(AdminCode { admin_code, expires_at: expires_at.into() }))
}
