//! An organisation's teams, and a member's choice among them. Nobody is told who is in one.

use super::{
    Membership,
    names::{self, NewName},
};
use crate::prelude::*;

/// Retired ones included, since their figures are kept.
const MAX_TEAMS: i16 = 1_000;

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct TeamName {
    /// From 1 in each organisation.
    pub id: i16,
    name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct Move {
    /// Null for no team.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    team_id: Option<i16>,
}

pub fn no_such_team() -> ApiError {
    ApiError::new(ErrorCode::NotFound, "That team has been retired, or does not exist.").on("teamId")
}

/// The teams that have not been retired.
pub async fn current(transaction: &mut Transaction) -> sqlx::Result<Vec<TeamName>> {
    sqlx::query_as!(
        TeamName,
        "SELECT id, name FROM teams WHERE org_id = own_org_id() AND last_week IS NULL ORDER BY lower(name)"
    )
    .fetch_all(&mut **transaction)
    .await
}

async fn require_current(transaction: &mut Transaction, id: i16) -> ApiResult<()> {
    if current(transaction).await?.iter().any(|team| team.id == id) { Ok(()) } else { Err(no_such_team()) }
}

async fn require_free(transaction: &mut Transaction, name: &str, renamed: Option<i16>) -> ApiResult<()> {
    let (wanted, teams) = (names::folded(name), current(transaction).await?);
    if teams.iter().any(|team| Some(team.id) != renamed && names::folded(&team.name) == wanted) {
        return Err(ApiError::invalid("name", "There is already a team of that name."));
    }
    Ok(())
}

/// Adds a team.
#[utoipa::path(post, path = "/org/teams", security(("bearer" = [])), request_body = NewName,
    responses((status = 200, description = "Added.", body = TeamName)))]
pub async fn create_team(
    state: State,
    caller: Caller,
    Body(body): Body<NewName>,
) -> ApiResult<Json<TeamName>> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    require_free(&mut transaction, &body.name, None).await?;
    let team = sqlx::query_as!(
        TeamName,
        "INSERT INTO teams (org_id, id, name) SELECT $1, coalesce(max(id), 0) + 1, $2 FROM teams WHERE org_id = $1
         RETURNING id, name",
        org_id,
        body.name.trim(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    if team.id > MAX_TEAMS {
        let message = format!("An organisation can have at most {MAX_TEAMS} teams, retired ones included.");
        return Err(ApiError::new(ErrorCode::TooLarge, message));
    }
    transaction.commit().await?;
    Ok(Json(team))
}

/// Renames a team, in its past weeks too.
#[utoipa::path(patch, path = "/org/teams/{teamId}", security(("bearer" = [])), request_body = NewName,
    params(("teamId" = i16, Path)), responses((status = 204, description = "Renamed.")))]
pub async fn rename_team(
    state: State,
    caller: Caller,
    id: Path<i16>,
    Body(body): Body<NewName>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    require_current(&mut transaction, *id).await?;
    require_free(&mut transaction, &body.name, Some(*id)).await?;
    sqlx::query!("UPDATE teams SET name = $3 WHERE org_id = $1 AND id = $2", org_id, *id, body.name.trim())
        .execute(&mut *transaction)
        .await?;
    commit(transaction).await
}

/// Retires a team. This week is its last, after which its members are in none. Its figures stay.
#[utoipa::path(delete, path = "/org/teams/{teamId}", security(("bearer" = [])),
    params(("teamId" = i16, Path)), responses((status = 204, description = "Retired, now or earlier.")))]
pub async fn retire_team(state: State, caller: Caller, id: Path<i16>) -> ApiResult<HttpResponse> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    sqlx::query!(
        "UPDATE teams SET last_week = week_of(team_clock()) WHERE org_id = $1 AND id = $2 AND last_week IS NULL",
        org_id,
        *id,
    )
    .execute(&mut *transaction)
    .await?;
    commit(transaction).await
}

/// Moves the caller to a team, from next week.
#[utoipa::path(put, path = "/org/own-team", security(("bearer" = [])), request_body = Move,
    responses((status = 204, description = "Chosen.")))]
pub async fn move_to_team(state: State, caller: Caller, Body(body): Body<Move>) -> ApiResult<HttpResponse> {
    let (mut transaction, _) = Membership::begin(&state, caller).await?;
    if let Some(id) = body.team_id {
        require_current(&mut transaction, id).await?;
    }
    sqlx::query!(
        "UPDATE members SET team_id = $1, earlier_team_id = present,
           moves_in_week = CASE WHEN present IS DISTINCT FROM $1 THEN this_week + 7 END
         FROM week_of(team_clock()) this_week, own_team_in(this_week) present
         WHERE user_id = current_user_id() AND team_id IS DISTINCT FROM $1",
        body.team_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit(transaction).await
}
