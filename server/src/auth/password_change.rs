//! What a person can do who knows their password: confirm it, or replace it.

use super::{
    Email,
    guessing::{Guesser, check_password},
    password::NewPassword,
    session::{self, SessionOptions, Tokens},
    sign_in::{refused, sign_in_as},
    users::{self, User},
};
use crate::{
    account::wrapped_keys::{self, WrappedKeys},
    prelude::*,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct VerifyRequest {
    #[garde(skip)]
    #[schema(format = Password)]
    password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ChangePasswordRequest {
    #[schema(format = Password)]
    current_password: String,
    #[garde(dive)]
    new_password: NewPassword,
    #[garde(dive)]
    keys: Option<WrappedKeys>,
    /// The ids of stored keys to erase, such as those wrapped under the current password.
    erase_keys: Option<Vec<Uuid>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpgradeRequest {
    email: Email,
    /// As typed.
    #[schema(format = Password)]
    old_password: String,
    #[garde(dive)]
    password: NewPassword,
    #[garde(dive)]
    keys: WrappedKeys,
    /// Put the refresh token in an HttpOnly cookie instead of the body.
    cookie: Option<bool>,
    /// A random secret. Every refresh of this session must then repeat it.
    key: Option<String>,
}

fn wrong_password(field: &str) -> ApiError {
    ApiError::new(ErrorCode::WrongPassword, "That is not your current password.").on(field)
}

/// Checks the signed-in person's password, and changes nothing.
#[utoipa::path(post, path = "/auth/verify", security(("bearer" = [])), request_body = VerifyRequest,
    responses((status = 204, description = "It is right.")))]
pub async fn verify_password(
    state: State,
    caller: Caller,
    Body(body): Body<VerifyRequest>,
) -> ApiResult<HttpResponse> {
    let user = users::signed_in(&state, caller).await?;
    match check_password(&state, Guesser::Trusted(caller.session_id), &body.password, Some(&user)).await? {
        true => no_content(),
        false => Err(wrong_password("password")),
    }
}

/// Changes the password and ends the account's other sessions. With `keys`, it can be repeated.
#[utoipa::path(post, path = "/auth/password", security(("bearer" = [])), request_body = ChangePasswordRequest,
    responses((status = 204, description = "Changed, now or by an earlier copy of this request.")))]
pub async fn change_password(
    state: State,
    caller: Caller,
    Body(body): Body<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let (guesser, keys) = (Guesser::Trusted(caller.session_id), body.keys.as_ref());
    let user = users::signed_in(&state, caller).await?;
    if check_password(&state, guesser, &body.current_password, Some(&user)).await? {
        let new = User {
            id: user.id,
            password_hash: state.passwords.hash(&body.new_password).await?,
            // An app that sends no keys is still 0.1.0.
            password_as_typed: user.password_as_typed && keys.is_none(),
        };
        let mut transaction = caller.begin(&state).await?;
        if users::replace_password(&mut transaction, &user.password_hash, &new, Some(caller.session_id))
            .await?
        {
            let erase = body.erase_keys.as_deref().unwrap_or_default();
            wrapped_keys::change(&mut transaction, user.id, keys, erase).await?;
            return commit(transaction).await;
        }
    }

    let user = users::signed_in(&state, caller).await?;
    let is_repeat = wrapped_keys::are_stored(&state.pool, user.id, keys).await?
        && check_password(&state, guesser, &body.new_password.0, Some(&user)).await?;
    if is_repeat { no_content() } else { Err(wrong_password("currentPassword")) }
}

/// Replaces a password that 0.1.0 sent as typed, ends the account's sessions and starts a new one.
#[utoipa::path(post, path = "/auth/upgrade", request_body = UpgradeRequest,
    responses((status = 200, description = "Signed in. A repeat of the request signs in too.", body = Tokens)))]
pub async fn upgrade_account(
    state: State,
    address: ClientAddress,
    Body(body): Body<UpgradeRequest>,
) -> ApiResult<HttpResponse> {
    let options = SessionOptions { address, cookie: body.cookie, key: body.key };
    let guesser = Guesser::Anyone { address, email: &body.email };
    let mut user = users::find(&state, &body.email).await?;
    if let Some(old) = user.as_ref().filter(|user| user.password_as_typed) {
        if !check_password(&state, guesser, &body.old_password, Some(old)).await? {
            return Err(refused());
        }
        let password_hash = state.passwords.hash(&body.password).await?;
        let new = User { id: old.id, password_hash, password_as_typed: false };
        let mut transaction = begin_as(&state.pool, old.id).await?;
        if users::replace_password(&mut transaction, &old.password_hash, &new, None).await? {
            wrapped_keys::change(&mut transaction, old.id, Some(&body.keys), &[]).await?;
            return session::start(&state, transaction, old.id, &options).await;
        }
        drop(transaction);
        user = users::find(&state, &body.email).await?;
    }

    // Anything but a repeat is refused as a wrong password is, and takes as long.
    let user_id = user.as_ref().map(|user| user.id).unwrap_or_default();
    let is_repeat = wrapped_keys::are_stored(&state.pool, user_id, Some(&body.keys)).await?;
    sign_in_as(&state, guesser, user.as_ref().filter(|_| is_repeat), &body.password.0, &options).await
}
