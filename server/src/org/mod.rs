//! Organisations, and the team figures that they may see. Handlers read only the caller's own
//! membership: everything about other members comes from SQL functions that return aggregates.

mod actions;
mod admins;
mod closing;
mod codes;
mod contribution;
mod figures;
pub mod job;
mod joining;
mod leaving;
mod membership;
mod names;
mod organisation;
mod teams;

use actix_web::{
    HttpResponse,
    web::{self, resource},
};
use utoipa::OpenApi;

use crate::{database::Transaction, error::ApiResult, restore, state::AppState};

pub(crate) use codes::new_invite_code;
pub(crate) use leaving::{Departure, depart};
pub(crate) use membership::{Membership, OrgName, Role, Standing};

#[derive(OpenApi)]
#[openapi(paths(
    organisation::create_org,
    organisation::read_org,
    organisation::change_org,
    organisation::regenerate_invite_code,
    organisation::ask_to_rejoin,
    admins::make_admin_code,
    admins::cancel_admin_code,
    admins::remove_admin,
    teams::create_team,
    teams::rename_team,
    teams::retire_team,
    teams::move_to_team,
    actions::record_action,
    actions::delete_action,
    joining::look_up_code,
    joining::join_org,
    leaving::leave_org,
    leaving::forget_ended_org,
    contribution::contribute,
    contribution::pause,
    figures::team_weeks,
    figures::published_figures,
))]
pub(crate) struct Api;

pub(crate) fn routes(config: &mut web::ServiceConfig) {
    use {actions::*, admins::*, organisation::*, teams::*};
    config
        .service(resource("/org").post(create_org).get(read_org).patch(change_org))
        .service(resource("/org/invite-code").post(regenerate_invite_code))
        .service(resource("/org/rejoin").post(ask_to_rejoin))
        .service(resource("/org/admin-code").post(make_admin_code).delete(cancel_admin_code))
        .service(resource("/org/admins/{userId}").delete(remove_admin))
        .service(resource("/org/teams").post(create_team))
        .service(resource("/org/teams/{teamId}").patch(rename_team).delete(retire_team))
        .service(resource("/org/own-team").put(move_to_team))
        .service(resource("/org/actions/{actionId}").put(record_action).delete(delete_action))
        .service(resource("/org/lookup").post(joining::look_up_code))
        .service(resource("/org/join").post(joining::join_org))
        .service(resource("/org/leave").post(leaving::leave_org))
        .service(resource("/org/ended").delete(leaving::forget_ended_org))
        .service(resource("/org/contribution").put(contribution::contribute))
        .service(resource("/org/paused").put(contribution::pause))
        .service(resource("/org/team-weeks").get(figures::team_weeks))
        .service(resource("/org/published").get(figures::published_figures));
}

/// Commits, and answers 204.
async fn done(transaction: Transaction) -> ApiResult<HttpResponse> {
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// The same, for a change that takes something from a member and that no restore may undo.
async fn done_for_good(state: &AppState, transaction: Transaction) -> ApiResult<HttpResponse> {
    let answer = done(transaction).await?;
    // The change stands either way. A failure has been logged, and housekeeping tries again.
    drop(restore::list_revoked(state).await);
    Ok(answer)
}
