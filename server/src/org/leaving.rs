//! Leaving, which deleting an account also does.

use super::{
    Membership, Role, admins,
    contribution::{self, WeekSecret},
};
use crate::{prelude::*, restore::commit_revoking};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Departure {
    /// For the open weeks. Without them the person stops counting, and their nameless figures stay
    /// in the median until those weeks close.
    #[serde(default)]
    #[garde(dive, length(max = 8))]
    secrets: Vec<WeekSecret>,
    /// The last admin must say that they mean the organisation to end.
    #[serde(default)]
    #[garde(skip)]
    end_organisation: bool,
}

pub async fn depart(transaction: &mut Transaction, caller: Caller, departure: &Departure) -> ApiResult<()> {
    let Some(own) = Membership::lock(transaction).await? else { return Ok(()) };
    if own.role == Role::Admin && !departure.end_organisation && admins::others(transaction).await?.is_empty()
    {
        let message =
            format!("You are the last admin of {}, so it would end. Confirm to go ahead.", own.org.name);
        return Err(ApiError::new(ErrorCode::LastAdmin, message));
    }
    contribution::withdraw(transaction, caller, &departure.secrets).await?;
    sqlx::query!("DELETE FROM members WHERE user_id = current_user_id()").execute(&mut **transaction).await?;
    Ok(())
}

/// Leaves the organisation, which ends if the caller was its last admin; 409 unless they confirm that.
#[utoipa::path(post, path = "/org/leave", security(("bearer" = [])), request_body = Option<Departure>,
    responses((status = 204, description = "Left, now or earlier.")))]
pub async fn leave_org(state: State, caller: Caller, Body(body): Body<Departure>) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    depart(&mut transaction, caller, &body).await?;
    commit_revoking(&state, transaction).await
}

/// Records that the caller has been told that their organisation ended, or their membership lapsed.
#[utoipa::path(delete, path = "/org/ended", security(("bearer" = [])),
    responses((status = 204, description = "Recorded, now or earlier.")))]
pub async fn forget_ended_org(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let mut transaction = caller.begin(&state).await?;
    Membership::forget_ended(&mut transaction).await?;
    commit(transaction).await
}
