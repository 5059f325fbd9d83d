//! Reading and deleting one's own account.

mod deletion;
mod journals;
mod readable_rows;
pub mod wrapped_keys;

use actix_web::{
    HttpResponse,
    web::{self, Json},
};
use serde::Serialize;
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

pub use deletion::{delete_again, delete_restored};

use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    http::Body,
    org::{self, Departure, Membership, OrgName, Role, Standing},
    state::State,
    timestamp::Stamp,
};

#[derive(OpenApi)]
#[openapi(paths(
    read_account,
    delete_account,
    deletion::list_deleted,
    journals::read_keys,
    journals::change_keys,
    journals::erase_journal,
    readable_rows::list_readable_rows,
    readable_rows::erase_readable_rows,
))]
pub struct Api;

pub fn routes(config: &mut web::ServiceConfig) {
    config
        .service(web::resource("/account").get(read_account).delete(delete_account))
        .service(web::resource("/auth/deleted").post(deletion::list_deleted))
        .service(web::resource("/account/keys").get(journals::read_keys).post(journals::change_keys))
        .service(web::resource("/account/journals/{id}").delete(journals::erase_journal))
        .service(
            web::resource("/account/readable-rows")
                .get(readable_rows::list_readable_rows)
                .delete(readable_rows::erase_readable_rows),
        );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Account {
    user_id: Uuid,
    email: String,
    created_at: Stamp,
    role: Role,
    #[schema(required)]
    org: Option<OrgName>,
    /// The person's organisation has ended, and they have yet to be told. `DELETE /org/ended` clears it.
    org_ended: bool,
    /// The same, for a person who was dropped because they did not rejoin.
    membership_lapsed: bool,
    /// Null outside an organisation.
    #[schema(required)]
    membership: Option<Standing>,
}

/// The signed-in person.
#[utoipa::path(get, path = "/account", security(("bearer" = [])),
    responses((status = 200, description = "The account.", body = Account)))]
async fn read_account(state: State, caller: Caller) -> ApiResult<Json<Account>> {
    let mut transaction = caller.begin(&state).await?;
    let user = sqlx::query!(
        "SELECT email, created_at, org_ended, membership_lapsed FROM users WHERE id = $1",
        caller.user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::account_deleted)?;
    let own = Membership::find(&mut transaction).await?;
    let membership = if own.is_some() { Standing::find(&mut transaction).await? } else { None };
    transaction.commit().await?;
    let (role, org) = own.map_or((Role::Member, None), |own| (own.role, Some(own.org)));
    Ok(Json(Account {
        user_id: caller.user_id,
        email: user.email,
        created_at: user.created_at.into(),
        role,
        org,
        org_ended: user.org_ended,
        membership_lapsed: user.membership_lapsed,
        membership,
    }))
}

/// Deletes the account and everything in it, in one transaction. It leaves as `/org/leave` does.
#[utoipa::path(delete, path = "/account", security(("bearer" = [])), request_body = Option<Departure>,
    responses((status = 204, description = "Deleted.")))]
async fn delete_account(
    state: State,
    caller: Caller,
    Body(body): Body<Departure>,
) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    org::depart(&mut transaction, caller, &body).await?;
    deletion::delete(&state, transaction, caller.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
