//! The caller's own place in an organisation.

use serde::Serialize;
use sqlx::FromRow;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    database::Transaction,
    error::{ApiError, ApiResult, ErrorCode},
};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Role {
    Member,
    Admin,
}

impl From<bool> for Role {
    fn from(is_admin: bool) -> Self {
        if is_admin { Self::Admin } else { Self::Member }
    }
}

#[derive(FromRow, Serialize, ToSchema)]
pub struct OrgName {
    pub id: Uuid,
    pub name: String,
}

#[derive(FromRow)]
pub struct Membership {
    #[sqlx(flatten)]
    pub org: OrgName,
    #[sqlx(rename = "is_admin", try_from = "bool")]
    pub role: Role,
}

impl Membership {
    pub async fn find(transaction: &mut Transaction) -> sqlx::Result<Option<Self>> {
        sqlx::query_as(
            "SELECT id, name, is_admin FROM members JOIN orgs ON id = org_id WHERE user_id = current_user_id()",
        )
        .fetch_optional(&mut **transaction)
        .await
    }

    pub async fn require(transaction: &mut Transaction) -> ApiResult<Self> {
        let outside = || ApiError::new(ErrorCode::Forbidden, "You are not in an organisation.");
        Self::find(transaction).await?.ok_or_else(outside)
    }

    pub async fn require_admin(transaction: &mut Transaction) -> ApiResult<Self> {
        let refused = || ApiError::new(ErrorCode::Forbidden, "Only an organisation's admins can do this.");
        Self::find(transaction).await?.filter(|own| own.role == Role::Admin).ok_or_else(refused)
    }

    /// Joining again changes nothing, except that it can make a member an admin.
    pub async fn add(transaction: &mut Transaction, org_id: Uuid, role: Role) -> ApiResult<()> {
        let added = sqlx::query(
            "INSERT INTO members AS m (user_id, org_id, is_admin) VALUES (current_user_id(), $1, $2)
             ON CONFLICT (user_id) DO UPDATE SET is_admin = m.is_admin OR $2 WHERE m.org_id = $1",
        )
        .bind(org_id)
        .bind(role == Role::Admin)
        .execute(&mut **transaction)
        .await?;
        if added.rows_affected() == 0 {
            let message = "You are already in an organisation. Leave it first.";
            return Err(ApiError::new(ErrorCode::AlreadyInOrg, message));
        }
        Ok(Self::forget_ended(transaction).await?)
    }

    /// The caller no longer needs to be told that an earlier organisation has ended.
    pub async fn forget_ended(transaction: &mut Transaction) -> sqlx::Result<()> {
        sqlx::query("UPDATE users SET org_ended = false WHERE id = current_user_id() AND org_ended")
            .execute(&mut **transaction)
            .await
            .map(drop)
    }
}
