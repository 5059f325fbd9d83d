use std::{
    future::{Ready, ready},
    time::Instant,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};

use super::tokens::AccessClaims;
use crate::prelude::*;

/// The holder of a good access token. Whether their session still stands is checked by Postgres,
/// in the same step that opens their rows: `begin`, or a function that calls `enter_session`.
#[derive(Clone, Copy)]
pub struct Caller {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

impl Caller {
    /// A transaction that sees this person's rows and nobody else's.
    pub async fn begin(&self, state: &AppState) -> ApiResult<Transaction> {
        let mut transaction = state.pool.begin().await?;
        sqlx::query!("SELECT enter_session($1, $2)", self.user_id, self.session_id)
            .execute(&mut *transaction)
            .await?;
        Ok(transaction)
    }

    fn identify(request: &HttpRequest) -> ApiResult<Self> {
        let state = request.app_data::<State>().expect("the app has its state");
        let expired =
            || ApiError::new(ErrorCode::TokenExpired, "The access token is missing, wrong or expired.");
        let claims: AccessClaims =
            bearer_token(request).and_then(|token| state.tokens.access.verify(token)).ok_or_else(expired)?;
        if state.deleted.contains(claims.sub) {
            return Err(ApiError::account_deleted());
        }
        if claims.has_expired() {
            return Err(expired());
        }
        state.requests.count(claims.sub, Instant::now())?;
        Ok(Self { user_id: claims.sub, session_id: claims.sid })
    }
}

fn bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request.headers().get(header::AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token.trim())
}

impl FromRequest for Caller {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::identify(request))
    }
}
