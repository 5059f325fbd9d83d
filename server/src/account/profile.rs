//! `GET /account`.

use crate::{
    org::membership::{Membership, OrgName, Role, Standing},
    prelude::*,
    timestamp::Stamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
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
pub async fn read_account(state: State, caller: Caller) -> ApiResult<Json<Account>> {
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
