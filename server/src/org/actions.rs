//! What an employer did and when, to be marked on the charts.

use chrono::{Datelike, NaiveDate};

use super::{Membership, names, teams};
use crate::prelude::*;

const MAX_ACTIONS: i64 = 2_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Action {
    id: Uuid,
    /// Null for the whole organisation.
    #[schema(required)]
    team_id: Option<i16>,
    date: NaiveDate,
    text: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAction {
    #[garde(skip)]
    team_id: Option<i16>,
    /// When it took effect, or will.
    #[garde(custom(this_century))]
    date: NaiveDate,
    #[garde(custom(|text, _| names::one_line(text, "action", 120)))]
    #[schema(min_length = 1, max_length = 120)]
    text: String,
}

fn this_century(date: &NaiveDate, _: &()) -> garde::Result {
    if (2000..2100).contains(&date.year()) { Ok(()) } else { Err(garde::Error::new("Check the year.")) }
}

/// Oldest first.
pub async fn all(transaction: &mut Transaction) -> sqlx::Result<Vec<Action>> {
    sqlx::query_as!(
        Action,
        "SELECT id, team_id, date, text FROM org_actions WHERE org_id = own_org_id() ORDER BY date, text"
    )
    .fetch_all(&mut **transaction)
    .await
}

/// Records or corrects an action. The caller makes its id, so a repeated request adds nothing.
#[utoipa::path(put, path = "/org/actions/{actionId}", security(("bearer" = [])), request_body = NewAction,
    params(("actionId" = Uuid, Path)), responses((status = 204, description = "Recorded.")))]
pub async fn record_action(
    state: State,
    caller: Caller,
    id: Path<Uuid>,
    Body(body): Body<NewAction>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    let others = sqlx::query_scalar!(
        r#"INSERT INTO org_actions SELECT $1, $2, $3, $4, $5
           WHERE $3::smallint IS NULL OR EXISTS (SELECT FROM teams WHERE org_id = $1 AND id = $3)
           ON CONFLICT (org_id, id) DO UPDATE SET team_id = $3, date = $4, text = $5
           RETURNING (SELECT count(*) FROM org_actions WHERE org_id = $1 AND id <> $2) AS "others!""#,
        org_id,
        *id,
        body.team_id,
        body.date,
        body.text.trim(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(teams::no_such_team)?;
    if others >= MAX_ACTIONS {
        let message =
            format!("An organisation can record at most {MAX_ACTIONS} actions. Delete an old one first.");
        return Err(ApiError::new(ErrorCode::TooLarge, message));
    }
    commit(transaction).await
}

/// Deletes an action.
#[utoipa::path(delete, path = "/org/actions/{actionId}", security(("bearer" = [])),
    params(("actionId" = Uuid, Path)), responses((status = 204, description = "Deleted, now or earlier.")))]
pub async fn delete_action(state: State, caller: Caller, id: Path<Uuid>) -> ApiResult<HttpResponse> {
    let (mut transaction, org_id) = Membership::begin_as_admin(&state, caller).await?;
    sqlx::query!("DELETE FROM org_actions WHERE org_id = $1 AND id = $2", org_id, *id)
        .execute(&mut *transaction)
        .await?;
    commit(transaction).await
}
