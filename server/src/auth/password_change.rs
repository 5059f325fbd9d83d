use actix_web::HttpResponse;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{Caller, password::NewPassword, sign_in::check_password, users};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress},
    state::State,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[garde(skip)]
    #[schema(format = Password)]
    current_password: String,
    #[garde(dive)]
    new_password: NewPassword,
}

/// Changes the password and ends the account's other sessions.
#[utoipa::path(post, path = "/auth/password", security(("bearer" = [])), request_body = ChangePasswordRequest,
    responses((status = 204, description = "Changed.")))]
pub async fn change_password(
    state: State,
    caller: Caller,
    address: ClientAddress,
    Body(body): Body<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    // Two transactions, so that no connection is held while hashing.
    let mut transaction = caller.begin(&state).await?;
    let (email, stored): (String, String) =
        sqlx::query_as("SELECT email, password_hash FROM users WHERE id = $1")
            .bind(caller.user_id)
            .fetch_optional(&mut *transaction)
            .await?
            .ok_or_else(ApiError::account_deleted)?;
    transaction.commit().await?;
    if !check_password(&state, &address, &email, body.current_password, Some(stored)).await? {
        return Err(ApiError::new(ErrorCode::WrongPassword, "That is not your current password.")
            .on("currentPassword"));
    }
    let password_hash = state.passwords.hash(body.new_password).await?;

    let mut transaction = caller.begin(&state).await?;
    users::replace_password(&mut transaction, caller.user_id, &password_hash, Some(caller.session_id))
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
