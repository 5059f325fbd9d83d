//! What an organisation sees of its team. The rules are in the `own_team_weeks` SQL function.

use actix_web::web::Json;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::FromRow;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Membership;
use crate::{auth::Caller, database::Transaction, error::ApiResult, state::State};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamFigures {
    member_count: i32,
    contributors_this_week: i32,
    /// This week and up to 12 before it, oldest first.
    weeks: Vec<TeamWeek>,
}

#[derive(FromRow, Serialize, ToSchema)]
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
    /// Null until the week closes, below 10 contributors, and when one band holds all or all but one.
    #[schema(required)]
    #[sqlx(json(nullable))]
    band_pct: Option<BandPct>,
    /// How many contributors it takes for a new median. Null once the week has closed.
    #[schema(required)]
    next_median_at: Option<i32>,
}

/// Whole percentages that sum to 100.
#[derive(Deserialize, Serialize, ToSchema)]
struct BandPct {
    low: u8,
    watch: u8,
    elevated: u8,
    high: u8,
}

async fn figures(mut transaction: Transaction) -> ApiResult<Json<TeamFigures>> {
    let weeks: Vec<TeamWeek> = sqlx::query_as(
        "SELECT *, next_median_at IS NULL AS closed FROM own_team_weeks() ORDER BY week_start",
    )
    .fetch_all(&mut *transaction)
    .await?;
    let member_count =
        sqlx::query_scalar("SELECT members FROM own_head_count()").fetch_one(&mut *transaction).await?;
    // Before the answer goes out, so that no median is ever seen without being recorded as published.
    transaction.commit().await?;
    let contributors_this_week = weeks.last().map_or(0, |week| week.contributors);
    Ok(Json(TeamFigures { member_count, contributors_this_week, weeks }))
}

/// The team's figures; 403 unless the caller is an admin.
#[utoipa::path(get, path = "/org/team-weeks", security(("bearer" = [])),
    responses((status = 200, description = "The figures.", body = TeamFigures)))]
pub async fn team_weeks(state: State, caller: Caller) -> ApiResult<Json<TeamFigures>> {
    let mut transaction = caller.begin(&state).await?;
    Membership::require_admin(&mut transaction).await?;
    figures(transaction).await
}

/// The very figures that the admins see, for any member.
#[utoipa::path(get, path = "/org/published", security(("bearer" = [])),
    responses((status = 200, description = "The figures.", body = TeamFigures)))]
pub async fn published_figures(state: State, caller: Caller) -> ApiResult<Json<TeamFigures>> {
    let mut transaction = caller.begin(&state).await?;
    Membership::require(&mut transaction).await?;
    figures(transaction).await
}
