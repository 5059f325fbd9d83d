//! Creating an organisation, its details and its invite code.

use chrono::{DateTime, NaiveDate, Utc};

use super::{
    Membership, Role,
    admins::{self, Admin, AdminCode},
    codes,
    names::{self, NewName},
    teams::{self, TeamName},
};
use crate::prelude::*;

const REJOIN_DAYS: i32 = 14;

/// A field that is left out stays as it is.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrgChange {
    #[garde(inner(custom(names::name)))]
    #[schema(min_length = 1, max_length = 80)]
    name: Option<String>,
    /// Shown to members in Support. Empty removes it.
    #[garde(inner(custom(contact_or_blank)))]
    #[schema(max_length = 300)]
    support_contact: Option<String>,
}

fn contact_or_blank(text: &str, _: &()) -> garde::Result {
    if names::is_blank(text) { Ok(()) } else { names::one_line(text, "contact", 300) }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Org {
    id: Uuid,
    name: String,
    role: Role,
    /// The teams that can be joined.
    teams: Vec<TeamName>,
    /// The team that the caller has chosen.
    #[schema(required)]
    team_id: Option<i16>,
    /// The Monday on which the caller's move to it takes effect, while that lies ahead.
    #[schema(required)]
    moves_on: Option<NaiveDate>,
    /// This and the fields below are null, empty or false unless the caller is an admin.
    #[schema(required)]
    invite_code: Option<String>,
    /// Whether the organisation would end if the caller left it.
    last_admin: bool,
    other_admins: Vec<Admin>,
    #[schema(required)]
    admin_code: Option<AdminCode>,
    #[schema(required)]
    rejoining: Option<Rejoining>,
}

/// A call to rejoin whose deadline has not passed.
#[derive(Serialize, ToSchema)]
struct Rejoining {
    deadline: DateTime<Utc>,
    /// How many members would be dropped.
    waiting: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteCode {
    invite_code: String,
}

async fn answer_with_org(state: &AppState, mut transaction: Transaction) -> ApiResult<Json<Org>> {
    let org = sqlx::query!(
        "SELECT id, name, is_admin, invite_code, team_id, rejoin_deadline,
           CASE WHEN moves_in_week > week_of(team_clock()) THEN moves_in_week END AS moves_on,
           CASE WHEN is_admin AND rejoin_deadline IS NOT NULL THEN members_yet_to_rejoin() END AS waiting
         FROM members JOIN orgs ON id = org_id WHERE user_id = current_user_id()"
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "You are not in an organisation."))?;
    let teams = teams::current(&mut transaction).await?;
    let other_admins = admins::others(&mut transaction).await?;
    let admin_code = admins::live_code(state, &mut transaction).await?;
    transaction.commit().await?;
    Ok(Json(Org {
        id: org.id,
        name: org.name,
        role: org.is_admin.into(),
        team_id: org.team_id.filter(|&id| teams.iter().any(|team| team.id == id)),
        teams,
        moves_on: org.moves_on,
        invite_code: org.is_admin.then_some(org.invite_code),
        last_admin: org.is_admin && other_admins.is_empty(),
        other_admins,
        admin_code,
        rejoining: org
            .rejoin_deadline
            .zip(org.waiting)
            .map(|(deadline, waiting)| Rejoining { deadline, waiting }),
    }))
}

/// Creates an organisation, with the caller as its admin.
#[utoipa::path(post, path = "/org", security(("bearer" = [])), request_body = NewName,
    responses((status = 200, description = "Created.", body = Org)))]
pub async fn create_org(state: State, caller: Caller, Body(body): Body<NewName>) -> ApiResult<Json<Org>> {
    let id = Uuid::new_v4();
    let mut transaction = caller.begin(&state).await?;
    sqlx::query!(
        "INSERT INTO orgs (id, name, invite_code, created_by) VALUES ($1, $2, $3, current_user_id())",
        id,
        body.name.trim(),
        codes::new_invite_code(),
    )
    .execute(&mut *transaction)
    .await?;
    Membership::add(&mut transaction, id, Role::Admin, None).await?;
    answer_with_org(&state, transaction).await
}

/// The caller's organisation; 404 if they have none.
#[utoipa::path(get, path = "/org", security(("bearer" = [])),
    responses((status = 200, description = "The organisation.", body = Org)))]
pub async fn read_org(state: State, caller: Caller) -> ApiResult<Json<Org>> {
    answer_with_org(&state, caller.begin(&state).await?).await
}

/// Renames the organisation, or sets its support contact.
#[utoipa::path(patch, path = "/org", security(("bearer" = [])), request_body = OrgChange,
    responses((status = 204, description = "Changed.")))]
pub async fn change_org(
    state: State,
    caller: Caller,
    Body(body): Body<OrgChange>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    sqlx::query!(
        "UPDATE orgs SET name = coalesce($2, name), support_contact = nullif(coalesce($3, support_contact), '')
         WHERE id = $1",
        org_id,
        body.name.as_deref().map(str::trim),
        body.support_contact.as_deref().map(|text| if names::is_blank(text) { "" } else { text.trim() }),
    )
    .execute(&mut *transaction)
    .await?;
    commit(transaction).await
}

async fn answer_with_new_code(mut transaction: Transaction) -> ApiResult<Json<InviteCode>> {
    let invite_code = codes::new_invite_code();
    sqlx::query!("UPDATE orgs SET invite_code = $1 WHERE id = own_org_id()", invite_code)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(Json(InviteCode { invite_code }))
}

/// Replaces the invite code. The old one stops at once.
#[utoipa::path(post, path = "/org/invite-code", security(("bearer" = [])),
    responses((status = 200, description = "The new code.", body = InviteCode)))]
pub async fn regenerate_invite_code(state: State, caller: Caller) -> ApiResult<Json<InviteCode>> {
    answer_with_new_code(Membership::begin_as_admin(&state, caller).await?.0).await
}

/// Replaces the invite code, and drops each member but the admins who has not entered it in 14 days.
#[utoipa::path(post, path = "/org/rejoin", security(("bearer" = [])),
    responses((status = 200, description = "The new code.", body = InviteCode)))]
pub async fn ask_to_rejoin(state: State, caller: Caller) -> ApiResult<Json<InviteCode>> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    sqlx::query!("SELECT FROM ask_members_to_rejoin()").execute(&mut *transaction).await?;
    sqlx::query!(
        "UPDATE orgs SET rejoin_deadline = date_trunc('second', team_clock()) + make_interval(days => $2) WHERE id = $1",
        org_id,
        REJOIN_DAYS
    )
    .execute(&mut *transaction)
    .await?;
    answer_with_new_code(transaction).await
}
