//! What all requests and responses have in common.

mod body;
mod client_address;
mod time_limit;

use std::time::Instant;

use actix_web::{
    Error, HttpResponse,
    body::{BoxBody, MessageBody},
    dev::{ServiceRequest, ServiceResponse},
    http::{
        StatusCode,
        header::{self, HeaderValue},
    },
    middleware::Next,
};

pub use body::{Body, parse, read_body};
pub use client_address::{ClientAddress, client_ip};
pub use time_limit::{TIME_LIMIT, limit_time, separate_wait};

use crate::{
    database::Transaction,
    error::{ApiError, ApiResult, ErrorCode},
};

pub fn no_content() -> ApiResult<HttpResponse> {
    Ok(HttpResponse::NoContent().finish())
}

/// Commits, and answers 204.
pub async fn commit(transaction: Transaction) -> ApiResult<HttpResponse> {
    transaction.commit().await?;
    no_content()
}

/// Gives the framework's own refusals our error shape, keeps answers out of caches, and logs.
pub async fn finish_response(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<BoxBody>, Error> {
    let started = Instant::now();
    let mut response = next.call(request).await?.map_into_boxed_body();
    let status = response.status();
    let ours = response.response().error().is_some_and(|error| error.as_error::<ApiError>().is_some());
    if status.as_u16() >= 400 && !ours {
        let mut shaped = match status {
            StatusCode::NOT_FOUND => ApiError::not_found(),
            _ if status.is_server_error() => ApiError::internal(status),
            _ => ApiError::new(ErrorCode::InvalidRequest, "This address does not take such a request."),
        }
        .response_with_status(status);
        if let Some(methods) = response.headers().get(header::ALLOW) {
            shaped.headers_mut().insert(header::ALLOW, methods.clone());
        }
        response = response.into_response(shaped);
    }

    let headers = response.headers_mut();
    headers.insert(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    if !headers.contains_key(header::CACHE_CONTROL) {
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-store"));
    }
    // The route's pattern, since its path can hold an account id.
    tracing::debug!(
        method = %response.request().method(),
        route = response.request().match_pattern(),
        status = status.as_u16(),
        ms = started.elapsed().as_secs_f64() * 1e3,
        "request"
    );
    Ok(response)
}
