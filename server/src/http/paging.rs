use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Where a listing carries on: after an item of a group, written `group/item`.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Paging {
    /// The `next` of the page before.
    #[param(nullable = false)]
    after: Option<String>,
}

impl Paging {
    pub fn after<Group: std::str::FromStr + Default>(&self) -> ApiResult<(Group, &str)> {
        let Some(after) = self.after.as_deref().filter(|after| !after.is_empty()) else {
            return Ok(Default::default());
        };
        after
            .split_once('/')
            .filter(|_| after.bytes().all(|byte| byte.is_ascii_graphic()))
            .and_then(|(group, item)| Some((group.parse().ok()?, item)))
            .ok_or_else(|| {
                ApiError::new(ErrorCode::InvalidRequest, "That is not the end of a page.").on("after")
            })
    }
}
