//! `GET /users/{userId}/{table}`: one's own live rows.

use actix_web::{
    HttpResponse,
    http::header::ContentType,
    web::{Path, Query},
};
use serde::Deserialize;
use sqlx::Row;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{MAX_PAGE_ROWS, schema::RowPage, table::Table};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult, ErrorCode},
    state::State,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Paging {
    /// The `next` of the page before.
    #[param(nullable = false)]
    after: Option<String>,
}

/// Lists one table's live rows in key order, 2,000 at a time.
///
/// Anyone else's id is refused with 403, whether or not it exists and whatever the caller's role.
#[utoipa::path(get, path = "/users/{userId}/{table}", security(("bearer" = [])),
    params(("userId" = Uuid, Path), ("table" = Table, Path), Paging),
    responses((status = 200, description = "A page of rows.", body = RowPage)))]
pub async fn list_rows(
    state: State,
    caller: Caller,
    path: Path<(String, String)>,
    paging: Query<Paging>,
) -> ApiResult<HttpResponse> {
    let (user_id, table) = path.into_inner();
    if user_id.parse::<Uuid>() != Ok(caller.user_id) {
        return Err(ApiError::new(ErrorCode::Forbidden, "You can only read your own entries."));
    }
    let table = Table::named(&table).ok_or_else(ApiError::not_found)?;
    let after = paging.after.as_deref().unwrap_or_default();
    if !after.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Err(ApiError::new(ErrorCode::InvalidRequest, "That is not the end of a page.").on("after"));
    }

    let page = sqlx::query("SELECT bodies, next_key FROM list_entries($1, $2, $3, $4, $5)")
        .bind(caller.user_id)
        .bind(caller.session_id)
        .bind(table.name())
        .bind(after)
        .bind(MAX_PAGE_ROWS)
        .fetch_one(&state.pool)
        .await?;
    // The rows are stored as JSON, so they go out without being parsed.
    let bodies: &str = page.try_get("bodies")?;
    let next = serde_json::Value::from(page.try_get::<Option<&str>, _>("next_key")?).to_string();
    let json = [r#"{"rows":["#, bodies, r#"],"next":"#, &next, "}"].concat();
    Ok(HttpResponse::Ok().insert_header(ContentType::json()).body(json))
}
