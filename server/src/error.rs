//! The one shape in which every request fails.

use std::{borrow::Cow, fmt};

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidCode,
    InvalidCredentials,
    UnknownAccount,
    TokenExpired,
    SessionEnded,
    AccountDeleted,
    Forbidden,
    InvitationNeeded,
    WrongPassword,
    NotFound,
    EmailTaken,
    AlreadyInOrg,
    AlreadyContributed,
    LastAdmin,
    KeysChanged,
    UpgradeNeeded,
    TooLarge,
    RateLimited,
    Internal,
    Unavailable,
    Busy,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ApiError {
    pub code: ErrorCode,
    /// A sentence for a person.
    #[schema(value_type = String)]
    message: Cow<'static, str>,
    /// The field of the request that is at fault.
    #[schema(required)]
    pub field: Option<String>,
    #[serde(skip)]
    retry_after_seconds: Option<u64>,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody<'a> {
    error: &'a ApiError,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<Cow<'static, str>>) -> Self {
        Self { code, message: message.into(), field: None, retry_after_seconds: None }
    }

    pub fn on(self, field: impl Into<String>) -> Self {
        Self { field: Some(field.into()), ..self }
    }

    pub fn saying(self, message: &'static str) -> Self {
        Self { message: message.into(), ..self }
    }

    pub fn invalid(field: &str, message: &'static str) -> Self {
        Self::new(ErrorCode::InvalidRequest, message).on(field)
    }

    pub fn not_found() -> Self {
        Self::new(ErrorCode::NotFound, "There is nothing at this address.")
    }

    pub fn session_ended() -> Self {
        Self::new(ErrorCode::SessionEnded, "You have been signed out. Please sign in again.")
    }

    pub fn account_deleted() -> Self {
        Self::new(ErrorCode::AccountDeleted, "This account has been deleted.")
    }

    pub fn rate_limited(seconds: u64) -> Self {
        let wait = match seconds.div_ceil(60) {
            0 | 1 => "a minute".to_owned(),
            minutes @ 2..=90 => format!("{minutes} minutes"),
            minutes => format!("{} hours", minutes.div_ceil(60)),
        };
        let error =
            Self::new(ErrorCode::RateLimited, format!("Too many attempts. Please try again in {wait}."));
        Self { retry_after_seconds: Some(seconds.max(1)), ..error }
    }

    /// Too many passwords are waiting to be hashed. The app retries this by itself.
    pub fn busy() -> Self {
        let error =
            Self::new(ErrorCode::Busy, "A lot of people are signing in. Please try again in a minute.");
        Self { retry_after_seconds: Some(1), ..error }
    }

    /// The cause goes to the log and never to the client.
    pub fn unavailable(cause: impl fmt::Display) -> Self {
        tracing::warn!(%cause, "unavailable");
        Self::new(ErrorCode::Unavailable, "The server is unavailable just now. Please try again shortly.")
    }

    pub fn internal(cause: impl fmt::Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::Internal, "Something went wrong on the server.")
    }

    pub fn response_with_status(&self, status: StatusCode) -> HttpResponse {
        let mut response = HttpResponse::build(status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        if status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(ErrorBody { error: self })
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&self.message)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        use ErrorCode::*;
        match self.code {
            InvalidRequest | InvalidCode | UpgradeNeeded => StatusCode::BAD_REQUEST,
            InvalidCredentials | UnknownAccount | TokenExpired | SessionEnded | AccountDeleted => {
                StatusCode::UNAUTHORIZED
            }
            Forbidden | InvitationNeeded | WrongPassword => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            EmailTaken | AlreadyInOrg | AlreadyContributed | LastAdmin | KeysChanged => StatusCode::CONFLICT,
            TooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Unavailable | Busy => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    fn error_response(&self) -> HttpResponse {
        self.response_with_status(self.status_code())
    }
}

/// SQLSTATE prefixes that mean "not now": connection, read-only replica, login, missing database,
/// deadlock, resources, time limit, shutdown, disk, and tables or functions that a restore has yet to make.
const TRANSIENT_STATES: [&str; 11] =
    ["08", "25006", "28", "3D", "40", "53", "55", "57", "58", "42P01", "42883"];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        use sqlx::Error::*;
        match &error {
            Database(cause) => match cause.code().as_deref().unwrap_or_default() {
                "BA001" => Self::session_ended(),
                "BA002" => Self::account_deleted(),
                state if TRANSIENT_STATES.iter().any(|prefix| state.starts_with(prefix)) => {
                    Self::unavailable(error)
                }
                _ => Self::internal(error),
            },
            Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => Self::unavailable(error),
            _ => Self::internal(error),
        }
    }
}
