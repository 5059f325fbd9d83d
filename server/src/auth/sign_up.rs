//! Making an account: at once without mail, and after a mailed code with it.

use super::{
    Email,
    guessing::Guesser,
    invitation,
    limits::{self, EmailLimits},
    password::NewPassword,
    session::{self, SessionOptions, Tokens},
    sign_in::sign_in_as,
    users::{self, User},
};
use crate::{
    account::wrapped_keys::{self, WrappedKeys},
    mail::Mail,
    prelude::*,
    rate_limit::Attempt,
};

const CODE_MINUTES: i32 = 30;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RegisterRequest {
    email: Email,
    #[garde(dive)]
    password: NewPassword,
    #[garde(dive)]
    keys: Option<WrappedKeys>,
    /// The operator's link, or what follows its `=`. Needed when `/config` says so.
    invitation: Option<String>,
    /// Needed by `/auth/confirm`: the six digits from the message. Spaces and dashes are ignored.
    code: Option<String>,
    /// Put the refresh token in an HttpOnly cookie instead of the body.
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
    invitation::require(&state, address, body.invitation.as_deref()).await?;
    let mut attempt = Attempt::new(&state);
    let taken = users::find(&state, &body.email).await?.is_some();
    let Some(mailer) = &state.mailer else {
        let email_taken = ApiError::new(ErrorCode::EmailTaken, "This address already has an account.");
        let mut created = None;
        if !taken {
            attempt.count_address(&limits::SIGN_UPS_FROM_ADDRESS, &address).await?;
            created = attempt.refund_on_server_error(create_account(&state, address, &body).await).await?;
        }
        return or_repeat(&state, address, body, created, email_taken.on("email")).await;
    };

    count(&mut attempt, &limits::SIGN_UP_MAIL, address, &body.email).await?;
    attempt.count_address(&limits::SIGN_UPS_FROM_ADDRESS, &address).await?;
    // A code is stored either way, so that both answers take as long. The password is not kept:
    // it comes again with the code, so nobody can plant one on an address that is not theirs.
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO signup_codes VALUES ($1, now() + make_interval(mins => $2))
         ON CONFLICT (digest) DO UPDATE SET expires_at = excluded.expires_at",
        code_digest(&state, &body.email, &code),
        CODE_MINUTES
    )
    .execute(&state.pool)
    .await?;
    let mail = match taken {
        true => Mail::AlreadyRegistered { site_url: state.site.url() },
        false => Mail::SignUpCode { code, minutes: CODE_MINUTES },
    };
    attempt.refund_on_server_error(mailer.send(&body.email, mail).await).await?;
    Ok(HttpResponse::Accepted().json(ConfirmationRequired { confirmation_required: true }))
}

/// Makes the account, given the mailed code.
#[utoipa::path(post, path = "/auth/confirm", request_body = RegisterRequest,
    responses((status = 200, description = "Made and signed in.", body = Tokens)))]
pub async fn confirm(
    state: State,
    address: ClientAddress,
    Body(body): Body<RegisterRequest>,
) -> ApiResult<HttpResponse> {
    let code =
        body.code.as_ref().ok_or_else(|| ApiError::invalid("code", "Enter the code from the message."))?;
    let mut attempt = Attempt::new(&state);
    count(&mut attempt, &limits::CODE_GUESSES, address, &body.email).await?;
    let digest = code_digest(&state, &body.email, &code.replace(|c: char| c.is_whitespace() || c == '-', ""));
    let known =
        sqlx::query!("SELECT digest FROM signup_codes WHERE digest = $1 AND expires_at > now()", digest)
            .fetch_optional(&state.pool)
            .await?;
    let refusal = ApiError::new(ErrorCode::InvalidCode, "That code is wrong or has expired.").on("code");
    let mut created = None;
    if known.is_some() && users::find(&state, &body.email).await?.is_none() {
        attempt.refund().await?;
        created = create_account(&state, address, &body).await?;
        sqlx::query!("DELETE FROM signup_codes WHERE digest = $1", digest).execute(&state.pool).await?;
    }
    or_repeat(&state, address, body, created, refusal).await
}

async fn count(
    attempt: &mut Attempt<'_>,
    limits: &EmailLimits,
    address: ClientAddress,
    email: &Email,
) -> ApiResult<()> {
    let (from_one_place, from_anywhere) = limits;
    for limit in from_one_place {
        attempt.count(limit, &format!("{address} {}", email.as_str())).await?;
    }
    attempt.count(from_anywhere, email.as_str()).await
}

fn code_digest(state: &AppState, email: &Email, code: &str) -> Vec<u8> {
    state.secret.digest("sign-up code", &format!("{} {code}", email.as_str()))
}

/// None if the address has been taken meanwhile.
async fn create_account(
    state: &AppState,
    address: ClientAddress,
    body: &RegisterRequest,
) -> ApiResult<Option<HttpResponse>> {
    let user = User {
        id: Uuid::new_v4(),
        password_hash: state.passwords.hash(&body.password).await?,
        // An app that sends no keys is still 0.1.0.
        password_as_typed: body.keys.is_none(),
    };
    let mut transaction = begin_as(&state.pool, user.id).await?;
    if !users::create(&mut transaction, &user, &body.email).await? {
        return Ok(None);
    }
    wrapped_keys::change(&mut transaction, user.id, body.keys.as_ref(), &[]).await?;
    let options = SessionOptions { address, cookie: body.cookie, key: body.key.clone() };
    session::start(state, transaction, user.id, &options).await.map(Some)
}

/// When no account was made, signs in if an earlier copy of this very request made it.
async fn or_repeat(
    state: &AppState,
    address: ClientAddress,
    body: RegisterRequest,
    created: Option<HttpResponse>,
    refusal: ApiError,
) -> ApiResult<HttpResponse> {
    if let Some(answer) = created {
        return Ok(answer);
    }
    let user = users::find(state, &body.email).await?;
    let user_id = user.as_ref().map(|user| user.id).unwrap_or_default();
    if !wrapped_keys::are_stored(&state.pool, user_id, body.keys.as_ref()).await? {
        return Err(refusal);
    }
    let options = SessionOptions { address, cookie: body.cookie, key: body.key };
    let guesser = Guesser::Anyone { address, email: &body.email };
    let answer = sign_in_as(state, guesser, user.as_ref(), &body.password.0, &options).await;
    answer.map_err(|error| if error.code == ErrorCode::InvalidCredentials { refusal } else { error })
}
