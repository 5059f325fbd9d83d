//! What a load balancer or an app can ask without signing in.

use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub struct Health {
    status: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServerConfig {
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
pub async fn health(state: State) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT 1 AS one").fetch_one(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}

/// What this server offers.
#[utoipa::path(get, path = "/config", responses((status = 200, description = "Its settings.", body = ServerConfig)))]
pub async fn server_config(state: State, address: ClientAddress) -> ApiResult<Json<ServerConfig>> {
    let upgrades_due =
        sqlx::query_scalar!(r#"SELECT upgrades_due() AS "due!""#).fetch_one(&state.pool).await?;
    Ok(Json(ServerConfig {
        mail: state.mailer.is_some(),
        invitation_needed: state.needs_invitation(address),
        notice: state.notice.clone(),
        upgrades_due,
        version: env!("CARGO_PKG_VERSION"),
    }))
}
