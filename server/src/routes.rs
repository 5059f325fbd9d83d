//! Every path of the API. One table makes both the router and the OpenAPI description.

use std::sync::OnceLock;

use actix_web::{HttpResponse, guard, http::header::ContentType, web};
use utoipa::{
    OpenApi,
    openapi::{
        Content, Ref, ResponseBuilder,
        security::{HttpAuthScheme, HttpBuilder, SecurityScheme},
    },
};

use crate::{
    account::{deletion, journals, listing, profile},
    auth::{password_change, reset, sign_in, sign_up},
    error::ErrorBody,
    org::{actions, admins, contribution, figures, joining, leaving, organisation, teams},
    push::subscription,
    status,
    sync::exchange,
};

macro_rules! api {
    ($($path:literal => $($method:ident $module:ident::$handler:ident),+;)+) => {
        #[derive(OpenApi)]
        #[openapi(info(title = "Burnout tracker API"), paths($($($module::$handler),+),+), components(schemas(ErrorBody)))]
        struct Api;

        pub(crate) fn add(config: &mut web::ServiceConfig) {
            // Some load balancers ask with HEAD.
            config.service(web::resource("/healthz").guard(guard::Head()).to(status::health));
            $(config.service(web::resource($path)$(.$method($module::$handler))+);)+
        }
    };
}

api! {
    "/sync" => post exchange::sync;
    "/users/{userId}/{rest:.*}" => get listing::list_records;

    "/auth/register" => post sign_up::register;
    "/auth/confirm" => post sign_up::confirm;
    "/auth/login" => post sign_in::login;
    "/auth/refresh" => post sign_in::refresh;
    "/auth/logout" => post sign_in::logout;
    "/auth/logout-all" => post sign_in::logout_all;
    "/auth/password" => post password_change::change_password;
    "/auth/verify" => post password_change::verify_password;
    "/auth/upgrade" => post password_change::upgrade_account;
    "/auth/reset/request" => post reset::request_reset;
    "/auth/reset" => post reset::reset_password;
    "/auth/deleted" => post deletion::list_deleted;

    "/account" => get profile::read_account, delete deletion::delete_account;
    "/account/keys" => get journals::read_keys, post journals::change_keys;
    "/account/journals/{id}" => delete journals::erase_journal;
    "/account/readable-rows" => get listing::list_readable_rows, delete journals::erase_readable_rows;
    "/account/push" => get subscription::push_status, put subscription::subscribe, delete subscription::unsubscribe;
    "/account/push/test" => post subscription::test_push;

    "/org" => post organisation::create_org, get organisation::read_org, patch organisation::change_org;
    "/org/invite-code" => post organisation::regenerate_invite_code;
    "/org/rejoin" => post organisation::ask_to_rejoin;
    "/org/admin-code" => post admins::make_admin_code, delete admins::cancel_admin_code;
    "/org/admins/{userId}" => delete admins::remove_admin;
    "/org/teams" => post teams::create_team;
    "/org/teams/{teamId}" => patch teams::rename_team, delete teams::retire_team;
    "/org/own-team" => put teams::move_to_team;
    "/org/actions/{actionId}" => put actions::record_action, delete actions::delete_action;
    "/org/lookup" => post joining::look_up_code;
    "/org/join" => post joining::join_org;
    "/org/leave" => post leaving::leave_org;
    "/org/ended" => delete leaving::forget_ended_org;
    "/org/contribution" => put contribution::contribute;
    "/org/paused" => put contribution::pause;
    "/org/team-weeks" => get figures::team_weeks;
    "/org/published" => get figures::published_figures;

    "/healthz" => get status::health;
    "/config" => get status::server_config;
    "/openapi.json" => get self::openapi;
}

pub fn description() -> String {
    let mut api = Api::openapi();
    api.info.license = None;
    let components = api.components.get_or_insert_default();
    let bearer = HttpBuilder::new().scheme(HttpAuthScheme::Bearer).bearer_format("JWT").build();
    components.add_security_scheme("bearer", SecurityScheme::Http(bearer));

    let failure = ResponseBuilder::new()
        .description("Any failure.")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in api.paths.paths.values_mut() {
        let operations = [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), failure.clone().into());
            // By default these are the names of Rust modules.
            operation.tags = None;
        }
    }
    api.to_pretty_json().expect("the description is plain data")
}

/// This description.
#[utoipa::path(get, path = "/openapi.json", responses((status = 200, description = "OpenAPI 3.1.", body = Object)))]
async fn openapi() -> HttpResponse {
    static DESCRIPTION: OnceLock<String> = OnceLock::new();
    HttpResponse::Ok().insert_header(ContentType::json()).body(DESCRIPTION.get_or_init(description).as_str())
}
