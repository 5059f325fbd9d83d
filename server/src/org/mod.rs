//! Organisations, and the team figures that they may see. Handlers read only the caller's own
//! membership: everything about other people comes from SQL functions that return aggregates.

mod codes;
mod figures;
pub mod job;
mod joining;
mod membership;
mod organisation;

use actix_web::web::{self, resource};
use utoipa::OpenApi;

pub(crate) use membership::{Membership, OrgName, Role};

#[derive(OpenApi)]
#[openapi(paths(
    organisation::create_org,
    organisation::read_org,
    organisation::regenerate_invite_code,
    organisation::make_admin_code,
    joining::look_up_code,
    joining::join_org,
    joining::leave_org,
    joining::forget_ended_org,
    figures::team_weeks,
    figures::published_figures,
))]
pub(crate) struct Api;

pub(crate) fn routes(config: &mut web::ServiceConfig) {
    config
        .service(resource("/org").post(organisation::create_org).get(organisation::read_org))
        .service(resource("/org/invite-code").post(organisation::regenerate_invite_code))
        .service(resource("/org/admin-code").post(organisation::make_admin_code))
        .service(resource("/org/lookup").post(joining::look_up_code))
        .service(resource("/org/join").post(joining::join_org))
        .service(resource("/org/leave").post(joining::leave_org))
        .service(resource("/org/ended").delete(joining::forget_ended_org))
        .service(resource("/org/team-weeks").get(figures::team_weeks))
        .service(resource("/org/published").get(figures::published_figures));
}
