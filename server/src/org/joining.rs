//! Joining with a code.

use super::{
    Membership, Role, admins, codes,
    teams::{self, TeamName},
};
use crate::{
    prelude::*,
    rate_limit::{Attempt, Limit},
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
    /// The team that a newcomer joins.
    team_id: Option<i16>,
}

/// What a code opens.
#[derive(Serialize, ToSchema)]
pub struct Invitation {
    id: Uuid,
    name: String,
    role: Role,
    teams: Vec<TeamName>,
}

/// Locks the organisation, so that of two people who use an admin code at once, one finds it spent.
async fn find(state: &AppState, transaction: &mut Transaction, code: &str) -> ApiResult<Invitation> {
    let org = sqlx::query!(
        r#"SELECT id AS "id!", name AS "name!", is_admin AS "is_admin!",
             teams AS "teams!: sqlx::types::Json<Vec<TeamName>>" FROM org_by_code($1, $2)"#,
        code,
        codes::admin_code_digest(state, code),
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "Code not recognised.").on("inviteCode"))?;
    Ok(Invitation { id: org.id, name: org.name, role: org.is_admin.into(), teams: org.teams.0 })
}

/// Looking up and joining share the limits, so that neither is a way around the other's.
async fn find_within_limits(
    state: &AppState,
    caller: Caller,
    address: &ClientAddress,
    code: &str,
) -> ApiResult<Invitation> {
    let mut attempt = Attempt::new(state);
    attempt.count(&GUESSES_BY_ACCOUNT, &caller.user_id.to_string()).await?;
    attempt.count_address(&GUESSES_FROM_ADDRESS, address).await?;
    let mut transaction = caller.begin(state).await?;
    let found = find(state, &mut transaction, code).await?;
    transaction.commit().await?;
    attempt.refund().await?;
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
    Ok(Json(find_within_limits(&state, caller, &address, &codes::normalised(&body.invite_code)).await?))
}

/// Joins the organisation of a code, or answers its call to rejoin; 404 if the code is unknown.
#[utoipa::path(post, path = "/org/join", security(("bearer" = [])), request_body = TypedCode,
    responses((status = 200, description = "Joined, now or earlier.", body = Invitation)))]
pub async fn join_org(
    state: State,
    caller: Caller,
    address: ClientAddress,
    Body(body): Body<TypedCode>,
) -> ApiResult<Json<Invitation>> {
    let code = codes::normalised(&body.invite_code);
    find_within_limits(&state, caller, &address, &code).await?;

    // Found again under a lock, since the code may have been replaced or the organisation ended.
    let mut transaction = caller.begin(&state).await?;
    let offer = find(&state, &mut transaction, &code).await?;
    if body.team_id.is_some_and(|id| offer.teams.iter().all(|team| team.id != id)) {
        return Err(teams::no_such_team());
    }
    let was_admin = Membership::find(&mut transaction).await?.is_some_and(|own| own.role == Role::Admin);
    Membership::add(&mut transaction, offer.id, offer.role, body.team_id).await?;
    if offer.role == Role::Admin && !was_admin {
        admins::end_code(&mut transaction).await?;
    }
    transaction.commit().await?;
    Ok(Json(if was_admin { Invitation { role: Role::Admin, ..offer } } else { offer }))
}
