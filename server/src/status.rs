//! What a load balancer or an app can ask without signing in.

use actix_web::web::{self, Json};
use serde::Serialize;
use utoipa::{OpenApi, ToSchema};

use crate::{error::ApiResult, state::State};

#[derive(OpenApi)]
#[openapi(paths(health, server_config))]
pub struct Api;

pub fn routes(config: &mut web::ServiceConfig) {
    config
        .service(web::resource("/healthz").get(health).head(health))
        .service(web::resource("/config").get(server_config));
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServerConfig {
    /// Whether the server sends mail: sign-up is then confirmed by a code.
    mail: bool,
    /// Whether sign-up needs the operator's invitation link.
    invitation_needed: bool,
    /// A line from the operator, which the app shows above every screen.
    #[schema(required)]
    notice: Option<String>,
    /// Whether some account has yet to replace the password that it had in 0.1.0.
    upgrades_due: bool,
    version: &'static str,
}

/// Whether the server can reach its database.
#[utoipa::path(get, path = "/healthz", responses((status = 200, description = "It can.", body = Health)))]
async fn health(state: State) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT 1 AS one").fetch_one(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}

/// What this server offers.
#[utoipa::path(get, path = "/config", responses((status = 200, description = "Its settings.", body = ServerConfig)))]
async fn server_config(state: State) -> ApiResult<Json<ServerConfig>> {
    let upgrades_due =
        sqlx::query_scalar!(r#"SELECT upgrades_due() AS "due!""#).fetch_one(&state.pool).await?;
    Ok(Json(ServerConfig {
        mail: state.mailer.is_some(),
        invitation_needed: state.needs_invitation(),
        notice: state.notice.clone(),
        upgrades_due,
        version: env!("CARGO_PKG_VERSION"),
    }))
}
