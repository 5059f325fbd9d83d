//! A member's figure for a week. Only its secret, which the server does not keep, leads back to it.

use chrono::{Datelike, NaiveDate, Weekday};

use super::{Membership, closing::NO_TEAM};
use crate::{
    prelude::*,
    restore::commit_revoking,
    secret::{Sealer, ServerSecret, hashed_id},
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeekSecret {
    /// A Monday.
    #[garde(custom(monday))]
    week_start: NaiveDate,
    /// The same from each of the member's devices, and known to nobody else.
    #[garde(length(chars, min = 32, max = 128))]
    #[schema(min_length = 32, max_length = 128)]
    secret: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Contribution {
    /// A Monday.
    #[garde(custom(monday))]
    week_start: NaiveDate,
    #[garde(length(chars, min = 32, max = 128))]
    #[schema(min_length = 32, max_length = 128)]
    secret: String,
    /// The mean of the week's scores, rounded. Null withdraws it.
    #[serde(deserialize_with = "Option::deserialize")]
    #[garde(range(min = 0, max = 100))]
    #[schema(required, minimum = 0, maximum = 100)]
    value: Option<i16>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct Pause {
    #[garde(skip)]
    paused: bool,
    /// For the open weeks, so that their figures are withdrawn.
    #[serde(default)]
    #[garde(dive, length(max = 8))]
    secrets: Vec<WeekSecret>,
}

fn monday(date: &NaiveDate, _: &()) -> garde::Result {
    let is_monday = date.weekday() == Weekday::Mon && (1..=9999).contains(&date.year());
    if is_monday { Ok(()) } else { Err(garde::Error::new("must be a Monday")) }
}

/// Seals the team that is stored beside each figure.
pub fn team_sealer(secret: &ServerSecret) -> Sealer {
    secret.sealer("team of a figure")
}

/// The account is part of it, so that one member's secret is of no use to another.
fn figure_id(caller: Caller, week: NaiveDate, secret: &str) -> Uuid {
    hashed_id(&format!("{} {week} {secret}", caller.user_id))
}

/// A secret that leads to no figure is passed over: nothing may keep a person from leaving.
pub async fn withdraw(
    transaction: &mut Transaction,
    caller: Caller,
    secrets: &[WeekSecret],
) -> ApiResult<()> {
    for WeekSecret { week_start, secret } in secrets {
        let id = figure_id(caller, *week_start, secret);
        sqlx::query!("SELECT contribute($1, $2, NULL, NULL)", week_start, id)
            .fetch_one(&mut **transaction)
            .await?;
    }
    Ok(())
}

/// Sets, replaces or withdraws the caller's figure for an open week; 409 for a second secret in one week.
///
/// While the caller has yet to rejoin, a figure for a week that closes after the deadline is not kept.
#[utoipa::path(put, path = "/org/contribution", security(("bearer" = [])), request_body = Contribution,
    responses((status = 204, description = "Stored.")))]
pub async fn contribute(
    state: State,
    caller: Caller,
    Body(body): Body<Contribution>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, own) = Membership::begin(&state, caller).await?;
    if own.paused && body.value.is_some() {
        return Err(ApiError::new(ErrorCode::Forbidden, "You have paused contributing."));
    }
    let team =
        sqlx::query_scalar!("SELECT own_team_in($1)", body.week_start).fetch_one(&mut *transaction).await?;
    let outcome = sqlx::query_scalar!(
        r#"SELECT contribute($1, $2, $3, $4) AS "outcome!""#,
        body.week_start,
        figure_id(caller, body.week_start, &body.secret),
        body.value,
        team_sealer(&state.secret).seal(&team.unwrap_or(NO_TEAM).to_be_bytes()),
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    match outcome.as_str() {
        "stored" => no_content(),
        "not_open" => Err(ApiError::invalid("weekStart", "That week is not in progress.")),
        _ => Err(ApiError::new(
            ErrorCode::AlreadyContributed,
            "You have a figure for that week under another secret. It stands until the week closes.",
        )),
    }
}

/// Stops or resumes the caller's contributions. They stay a member.
#[utoipa::path(put, path = "/org/paused", security(("bearer" = [])), request_body = Pause,
    responses((status = 204, description = "Set.")))]
pub async fn pause(state: State, caller: Caller, Body(body): Body<Pause>) -> ApiResult<HttpResponse> {
    let (mut transaction, _) = Membership::begin(&state, caller).await?;
    if body.paused {
        withdraw(&mut transaction, caller, &body.secrets).await?;
    }
    sqlx::query!("UPDATE members SET paused = $1 WHERE user_id = current_user_id()", body.paused)
        .execute(&mut *transaction)
        .await?;
    commit_revoking(&state, transaction).await
}
