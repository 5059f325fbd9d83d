//! Joining with a code, and leaving.

use actix_web::{HttpResponse, web::Json};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Membership, Role, codes};
use crate::{
    auth::Caller,
    database::Transaction,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress},
    rate_limit::{Attempt, Limit},
    state::{AppState, State},
};

const GUESSES_BY_ACCOUNT: Limit = Limit { name: "invite/account", max: 10, minutes: 15 };
/// Room for a whole office to mistype on the day that the code goes round.
const GUESSES_FROM_ADDRESS: Limit = Limit { name: "invite/address", max: 1_000, minutes: 60 };

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct TypedCode {
    /// An invite code or an admin code, in any case, with any spaces and dashes.
    invite_code: String,
}

/// What a code opens.
#[derive(Serialize, ToSchema)]
pub struct Invitation {
    id: Uuid,
    name: String,
    role: Role,
}

impl From<Membership> for Invitation {
    fn from(Membership { org, role }: Membership) -> Self {
        Self { id: org.id, name: org.name, role }
    }
}

fn not_recognised() -> ApiError {
    ApiError::new(ErrorCode::NotFound, "Code not recognised.").on("inviteCode")
}

async fn find(state: &AppState, transaction: &mut Transaction, code: &str) -> ApiResult<Membership> {
    sqlx::query_as("SELECT * FROM org_by_code($1, $2)")
        .bind(code)
        .bind(codes::admin_code_digest(state, code))
        .fetch_optional(&mut **transaction)
        .await?
        .ok_or_else(not_recognised)
}

/// Looking up and joining share the limits, so that neither is a way around the other's.
async fn find_within_limits(
    state: &AppState,
    caller: Caller,
    address: &ClientAddress,
    code: &str,
) -> ApiResult<Membership> {
    let mut attempt = Attempt::new(state);
    attempt.count(&GUESSES_BY_ACCOUNT, &caller.user_id.to_string()).await?;
    attempt.count_address(&GUESSES_FROM_ADDRESS, address).await?;
    let mut transaction = caller.begin(state).await?;
    let found = find(state, &mut transaction, code).await?;
    transaction.commit().await?;
    attempt.forgive().await?;
    Ok(found)
}

/// Names the organisation of a code, without joining it; 404 if the code is unknown.
#[utoipa::path(post, path = "/org/lookup", security(("bearer" = [])), request_body = TypedCode,
    responses((status = 200, description = "What joining would give.", body = Invitation)))]
pub async fn look_up_code(
    state: State,
    caller: Caller,
    address: ClientAddress,
    Body(body): Body<TypedCode>,
) -> ApiResult<Json<Invitation>> {
    Ok(Json(find_within_limits(&state, caller, &address, &codes::tidy(&body.invite_code)).await?.into()))
}

/// Joins the organisation of a code; 404 if the code is unknown.
#[utoipa::path(post, path = "/org/join", security(("bearer" = [])), request_body = TypedCode,
    responses((status = 200, description = "Joined, now or earlier.", body = Invitation)))]
pub async fn join_org(
    state: State,
    caller: Caller,
    address: ClientAddress,
    Body(body): Body<TypedCode>,
) -> ApiResult<Json<Invitation>> {
    let code = codes::tidy(&body.invite_code);
    find_within_limits(&state, caller, &address, &code).await?;

    // Found again under a lock, since the code may have been replaced or the organisation ended.
    let mut transaction = caller.begin(&state).await?;
    let offer = find(&state, &mut transaction, &code).await?;
    let was_admin = Membership::find(&mut transaction).await?.is_some_and(|own| own.role == Role::Admin);
    Membership::add(&mut transaction, offer.org.id, offer.role).await?;
    if offer.role == Role::Admin && !was_admin {
        spend_admin_code(&state, &mut transaction, &code).await?;
    }
    let joined = Membership::require(&mut transaction).await?;
    transaction.commit().await?;
    Ok(Json(joined.into()))
}

/// Of two people who use the code at once, only one finds it still there.
async fn spend_admin_code(state: &AppState, transaction: &mut Transaction, code: &str) -> ApiResult<()> {
    // The digest is part of a unique key, and changing that would wait for the other's lock.
    let spent = sqlx::query(
        "UPDATE orgs SET admin_code_expires_at = NULL
         WHERE admin_code_digest = $1 AND admin_code_expires_at IS NOT NULL",
    )
    .bind(codes::admin_code_digest(state, code))
    .execute(&mut **transaction)
    .await?;
    if spent.rows_affected() == 0 { Err(not_recognised()) } else { Ok(()) }
}

/// Leaves the organisation, which ends if the caller was its last admin.
#[utoipa::path(post, path = "/org/leave", security(("bearer" = [])),
    responses((status = 204, description = "Left, now or earlier.")))]
pub async fn leave_org(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    sqlx::query("DELETE FROM members WHERE user_id = current_user_id()").execute(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Records that the caller has been told that their organisation ended.
#[utoipa::path(delete, path = "/org/ended", security(("bearer" = [])),
    responses((status = 204, description = "Recorded, now or earlier.")))]
pub async fn forget_ended_org(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    Membership::forget_ended(&mut transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
