//! Making an account: at once without mail, and after a mailed code with it.

use actix_web::HttpResponse;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Email, limits,
    password::NewPassword,
    session::{self, Tokens},
    users,
};
use crate::{
    database::begin_as,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress},
    mail::Mail,
    rate_limit::Attempt,
    secret::random_number,
    state::{AppState, State},
};

const CODE_MINUTES: i32 = 30;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RegisterRequest {
    email: Email,
    #[garde(dive)]
    password: NewPassword,
    /// Put the refresh token in an HttpOnly cookie instead of the body.
    cookie: Option<bool>,
    /// A random secret. Every refresh of this session must then repeat it.
    key: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct ConfirmRequest {
    email: Email,
    #[garde(dive)]
    password: NewPassword,
    /// The six digits from the message. Spaces and dashes are ignored.
    code: String,
    cookie: Option<bool>,
    /// A random secret. Every refresh of this session must then repeat it.
    key: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConfirmationRequired {
    confirmation_required: bool,
}

/// Makes an account or, on a server with mail, sends a code.
#[utoipa::path(post, path = "/auth/register", request_body = RegisterRequest, responses(
    (status = 200, description = "Made and signed in.", body = Tokens),
    (status = 202, description = "A message is on its way, whether or not the address has an account.",
        body = ConfirmationRequired)))]
pub async fn register(
    state: State,
    address: ClientAddress,
    Body(body): Body<RegisterRequest>,
) -> ApiResult<HttpResponse> {
    let mut attempt = Attempt::new(&state);
    attempt.count_address(&limits::SIGN_UPS_AND_RESETS_FROM_ADDRESS, &address).await?;
    let taken = users::find(&state, &body.email).await?.is_some();
    let Some(mailer) = &state.mailer else {
        return if taken { Err(users::email_taken()) } else { create_account(&state, body, None).await };
    };

    attempt.count(&limits::MAIL_TO_EMAIL, body.email.as_str()).await?;
    // A code is stored either way, so that both answers take as long. The password is not kept:
    // it comes again with the code, so nobody can plant one on an address that is not theirs.
    let code = format!("{:06}", random_number() % 1_000_000);
    sqlx::query(
        "INSERT INTO signup_codes VALUES ($1, now() + make_interval(mins => $2))
         ON CONFLICT (digest) DO UPDATE SET expires_at = excluded.expires_at",
    )
    .bind(code_digest(&state, &body.email, &code))
    .bind(CODE_MINUTES)
    .execute(&state.pool)
    .await?;
    let mail = match taken {
        true => Mail::AlreadyRegistered { site_url: state.site.url() },
        false => Mail::SignUpCode { code, minutes: CODE_MINUTES },
    };
    if let Err(error) = mailer.send(&body.email, mail).await {
        attempt.forgive().await?;
        return Err(error);
    }
    Ok(HttpResponse::Accepted().json(ConfirmationRequired { confirmation_required: true }))
}

/// Makes the account, given the mailed code.
#[utoipa::path(post, path = "/auth/confirm", request_body = ConfirmRequest,
    responses((status = 200, description = "Made and signed in.", body = Tokens)))]
pub async fn confirm(
    state: State,
    address: ClientAddress,
    Body(ConfirmRequest { email, password, code, cookie, key }): Body<ConfirmRequest>,
) -> ApiResult<HttpResponse> {
    let mut attempt = Attempt::new(&state);
    attempt.count_address(&limits::GUESSES_FROM_ADDRESS, &address).await?;
    attempt.count(&limits::CODES_FOR_EMAIL, email.as_str()).await?;
    attempt.count(&limits::CODES_FOR_EMAIL_DAILY, email.as_str()).await?;
    let digest = code_digest(&state, &email, &code.replace(|c: char| c.is_whitespace() || c == '-', ""));
    let known = sqlx::query("SELECT FROM signup_codes WHERE digest = $1 AND expires_at > now()")
        .bind(&digest)
        .fetch_optional(&state.pool)
        .await?;
    if known.is_none() || users::find(&state, &email).await?.is_some() {
        return Err(ApiError::new(ErrorCode::InvalidCode, "That code is wrong or has expired.").on("code"));
    }
    attempt.forgive().await?;
    create_account(&state, RegisterRequest { email, password, cookie, key }, Some(digest)).await
}

fn code_digest(state: &AppState, email: &Email, code: &str) -> Vec<u8> {
    state.secret.digest("sign-up code", &format!("{} {code}", email.as_str()))
}

async fn create_account(
    state: &AppState,
    body: RegisterRequest,
    code: Option<Vec<u8>>,
) -> ApiResult<HttpResponse> {
    let password_hash = state.passwords.hash(body.password).await?;
    let user_id = Uuid::new_v4();
    let mut transaction = begin_as(&state.pool, user_id).await?;
    users::create(&mut transaction, user_id, &body.email, &password_hash).await?;
    if let Some(digest) = code {
        sqlx::query("DELETE FROM signup_codes WHERE digest = $1")
            .bind(digest)
            .execute(&mut *transaction)
            .await?;
    }
    let claims = session::start(&mut transaction, user_id, body.key.as_deref()).await?;
    transaction.commit().await?;
    session::respond(state, &claims, body.cookie == Some(true))
}
