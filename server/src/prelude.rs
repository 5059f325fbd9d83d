//! What nearly every handler needs.

pub(crate) use actix_web::{
    HttpResponse,
    web::{Json, Path, Query},
};
pub(crate) use garde::Validate;
pub(crate) use serde::{Deserialize, Serialize};
pub(crate) use utoipa::{IntoParams, ToSchema};
pub(crate) use uuid::Uuid;

pub(crate) use crate::{
    auth::Caller,
    database::{Transaction, begin_as},
    error::{ApiError, ApiResult, ErrorCode},
    http::{Body, ClientAddress, commit, no_content},
    state::{AppState, State},
};
