//! What an organisation sees of its people. `closing` decides that for a closed week, and the
//! `own_team_weeks` SQL function for a week in progress.

use chrono::{DateTime, NaiveDate, Utc};

use super::{
    actions::{self, Action},
    closing::{BandPct, Group, TeamGroup},
    membership::{admins_only, not_a_member},
};
use crate::{database::StoredJson, prelude::*};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamFigures {
    member_count: i32,
    contributors_this_week: i32,
    /// Oldest first, this week last.
    weeks: Vec<TeamWeek>,
    /// Retired ones too.
    teams: Vec<Team>,
    actions: Vec<Action>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamWeek {
    org_id: Uuid,
    /// A Monday.
    week_start: NaiveDate,
    /// A closed week never changes.
    closed: bool,
    contributors: i32,
    /// Null below 5 contributors.
    #[schema(required)]
    median_score: Option<i16>,
    /// Null until the week closes, and below 10 contributors.
    #[schema(required, value_type = Option<BandPct>)]
    band_pct: Option<StoredJson>,
    /// 5 more than the contributors behind the median: a new one comes by then. Null once the week has closed.
    #[schema(required)]
    next_median_at: Option<i32>,
    /// When the median of a week in progress was worked out.
    #[schema(required)]
    median_taken_at: Option<DateTime<Utc>>,
    /// In a closed week, the teams that have figures of their own.
    #[schema(value_type = Vec<TeamGroup>)]
    teams: StoredJson,
    /// The other teams and the members of none, together. Null if they hold nobody.
    #[schema(required, value_type = Option<Group>)]
    pool: Option<StoredJson>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Team {
    id: i16,
    name: String,
    first_week: NaiveDate,
    /// Null until the team is retired.
    #[schema(required)]
    last_week: Option<NaiveDate>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Span {
    /// Every week since the organisation began, and not only this one and the 12 before it.
    all: Option<bool>,
}

async fn figures(state: State, caller: Caller, span: &Span, as_admin: bool) -> ApiResult<Json<TeamFigures>> {
    let mut transaction = caller.begin(&state).await?;
    let org = sqlx::query!(
        "SELECT id, member_count FROM members JOIN orgs ON id = org_id
         WHERE user_id = current_user_id() AND (is_admin OR NOT $1)",
        as_admin
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(if as_admin { admins_only } else { not_a_member })?;
    let mut weeks = sqlx::query_as!(
        TeamWeek,
        r#"SELECT $1::uuid AS "org_id!", week_start AS "week_start!", closed AS "closed!",
             contributors AS "contributors!", median_score, band_pct AS "band_pct: StoredJson", next_median_at,
             median_taken_at, teams AS "teams!: StoredJson", pool AS "pool: StoredJson"
           FROM own_team_weeks(CASE WHEN $2 THEN date '-infinity' END)"#,
        org.id,
        span.all,
    )
    .fetch_all(&mut *transaction)
    .await?;
    weeks.sort_by_key(|week| week.week_start);
    let teams = sqlx::query_as!(
        Team,
        "SELECT id, name, first_week, last_week FROM teams WHERE org_id = $1 ORDER BY id",
        org.id
    )
    .fetch_all(&mut *transaction)
    .await?;
    let actions = actions::all(&mut transaction).await?;
    // Before the answer goes out, so that no median is ever seen without being recorded as published.
    transaction.commit().await?;
    let contributors_this_week = weeks.last().map_or(0, |week| week.contributors);
    Ok(Json(TeamFigures { member_count: org.member_count, contributors_this_week, weeks, teams, actions }))
}

/// The organisation's figures; 403 unless the caller is an admin.
#[utoipa::path(get, path = "/org/team-weeks", security(("bearer" = [])), params(Span),
    responses((status = 200, description = "The figures.", body = TeamFigures)))]
pub async fn team_weeks(state: State, caller: Caller, span: Query<Span>) -> ApiResult<Json<TeamFigures>> {
    figures(state, caller, &span, true).await
}

/// The very figures that the admins see, for any member.
#[utoipa::path(get, path = "/org/published", security(("bearer" = [])), params(Span),
    responses((status = 200, description = "The figures.", body = TeamFigures)))]
pub async fn published_figures(
    state: State,
    caller: Caller,
    span: Query<Span>,
) -> ApiResult<Json<TeamFigures>> {
    figures(state, caller, &span, false).await
}
