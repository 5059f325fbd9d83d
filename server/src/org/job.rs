//! The weekly job. It asks what is due instead of waiting for a set time, so it catches up after
//! any downtime.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    closing::{self, NO_TEAM, Published, Sent},
    contribution::team_sealer,
};
use crate::secret::{Sealer, ServerSecret};

/// Bounds a transaction's memory, and how long a member's request can wait on its locks.
const ORGS_PER_TRANSACTION: i32 = 500;

/// Some of an organisation's figures for the week.
struct FigureList {
    org_id: Uuid,
    week_start: NaiveDate,
    has_teams: bool,
    figures: Vec<i16>,
    sealed_teams: Vec<Vec<u8>>,
    /// The whole organisation's, and the same in each of its lists.
    teams_of_uncounted: Vec<i16>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct ClosedWeek {
    org_id: Uuid,
    week_start: NaiveDate,
    #[serde(flatten)]
    published: Published,
}

/// A team that cannot be read, as after a change of the server's secret, counts as none.
fn close(lists: &mut [FigureList], sealer: &Sealer, random: &mut impl FnMut() -> u64) -> ClosedWeek {
    let mut by_team = BTreeMap::<i16, Sent>::new();
    for list in &mut *lists {
        for (&figure, sealed) in list.figures.iter().zip(&mut list.sealed_teams) {
            let team = sealer.open(sealed).and_then(|team| team.try_into().ok()).map(i16::from_be_bytes);
            by_team.entry(team.unwrap_or(NO_TEAM)).or_default().figures.push(figure);
        }
    }
    let FigureList { org_id, week_start, has_teams, ref teams_of_uncounted, .. } = lists[0];
    teams_of_uncounted.iter().for_each(|&team| by_team.entry(team).or_default().uncounted += 1);
    ClosedWeek { org_id, week_start, published: closing::publish(by_team, has_teams, random) }
}

/// Closes the oldest due week of some organisations, and returns how many.
async fn close_some(pool: &PgPool, sealer: &Sealer) -> sqlx::Result<usize> {
    let mut transaction = pool.begin().await?;
    let mut lists = sqlx::query_as!(
        FigureList,
        r#"SELECT org_id AS "org_id!", week_start AS "week_start!", has_teams AS "has_teams!",
             figures AS "figures!", sealed_teams AS "sealed_teams!", teams_of_uncounted AS "teams_of_uncounted!"
           FROM take_due_weeks($1)"#,
        ORGS_PER_TRANSACTION
    )
    .fetch_all(&mut *transaction)
    .await?;
    lists.sort_by_key(|list| list.org_id);
    let weeks: Vec<_> = lists
        .chunk_by_mut(|a, b| a.org_id == b.org_id)
        .map(|lists| close(lists, sealer, &mut rand::random))
        .collect();
    let json = serde_json::to_string(&weeks).expect("figures can be written as JSON");
    sqlx::query!("SELECT FROM store_closed_weeks($1::text::json)", json).execute(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(weeks.len())
}

/// Drops the members who did not rejoin in time, and closes every week that is due, oldest first.
/// Returns how many weeks that made.
pub async fn close_weeks(pool: &PgPool, secret: &ServerSecret) -> sqlx::Result<usize> {
    sqlx::query!("SELECT FROM drop_lapsed_members()").execute(pool).await?;
    let sealer = team_sealer(secret);
    let mut total = 0;
    loop {
        match close_some(pool, &sealer).await? {
            0 => return Ok(total),
            closed => total += closed,
        }
    }
}
