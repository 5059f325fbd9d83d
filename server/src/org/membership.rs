//! The caller's own place in an organisation.

use chrono::{DateTime, NaiveDate, Utc};

use crate::prelude::*;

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

#[derive(Serialize, ToSchema)]
pub struct OrgName {
    pub id: Uuid,
    pub name: String,
}

pub struct Membership {
    pub org: OrgName,
    pub role: Role,
    pub paused: bool,
}

pub fn admins_only() -> ApiError {
    ApiError::new(ErrorCode::Forbidden, "Only an organisation's admins can do this.")
}

pub fn not_a_member() -> ApiError {
    ApiError::new(ErrorCode::Forbidden, "You are not in an organisation.")
}

impl Membership {
    pub async fn find(transaction: &mut Transaction) -> sqlx::Result<Option<Self>> {
        let row = sqlx::query!(
            "SELECT id, name, is_admin, paused FROM members JOIN orgs ON id = org_id
             WHERE user_id = current_user_id()"
        )
        .fetch_optional(&mut **transaction)
        .await?;
        Ok(row.map(|row| Self {
            org: OrgName { id: row.id, name: row.name },
            role: row.is_admin.into(),
            paused: row.paused,
        }))
    }

    /// Waits for any other change to the organisation, and reads the membership as that left it.
    pub async fn lock(transaction: &mut Transaction) -> sqlx::Result<Option<Self>> {
        sqlx::query!("SELECT FROM orgs WHERE id = own_org_id() FOR NO KEY UPDATE")
            .execute(&mut **transaction)
            .await?;
        Self::find(transaction).await
    }

    /// A transaction in which a member changes something in their organisation.
    pub async fn begin(state: &AppState, caller: Caller) -> ApiResult<(Transaction, Self)> {
        let mut transaction = caller.begin(state).await?;
        let own = Self::lock(&mut transaction).await?.ok_or_else(not_a_member)?;
        Ok((transaction, own))
    }

    /// The same for an admin, with the organisation's id.
    pub async fn begin_as_admin(state: &AppState, caller: Caller) -> ApiResult<(Transaction, Uuid)> {
        let mut transaction = caller.begin(state).await?;
        let own = Self::lock(&mut transaction).await?.filter(|own| own.role == Role::Admin);
        Ok((transaction, own.ok_or_else(admins_only)?.org.id))
    }

    /// For someone who is already a member, this counts as rejoining and can make them an admin. It keeps their team.
    pub async fn add(
        transaction: &mut Transaction,
        org_id: Uuid,
        role: Role,
        team_id: Option<i16>,
    ) -> ApiResult<()> {
        let added = sqlx::query!(
            "INSERT INTO members AS m (user_id, org_id, is_admin, team_id) VALUES (current_user_id(), $1, $2, $3)
             ON CONFLICT (user_id) DO UPDATE SET is_admin = m.is_admin OR $2, must_rejoin = false
             WHERE m.org_id = $1",
            org_id,
            role == Role::Admin,
            team_id,
        )
        .execute(&mut **transaction)
        .await?;
        if added.rows_affected() == 0 {
            let message = "You are already in an organisation. Leave it first.";
            return Err(ApiError::new(ErrorCode::AlreadyInOrg, message));
        }
        Ok(Self::forget_ended(transaction).await?)
    }

    /// The caller no longer needs to be told that an earlier membership has ended.
    pub async fn forget_ended(transaction: &mut Transaction) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE users SET org_ended = false, membership_lapsed = false
             WHERE id = current_user_id() AND (org_ended OR membership_lapsed)"
        )
        .execute(&mut **transaction)
        .await
        .map(drop)
    }
}

/// What a member's devices need to know whichever screen is open.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Standing {
    /// The member has paused contributing.
    paused: bool,
    /// The oldest week that takes a figure.
    first_open_week: NaiveDate,
    /// The open weeks for which the server holds a figure of this member.
    counted_weeks: Vec<NaiveDate>,
    /// The member is dropped unless they enter the new invite code by then.
    #[schema(required)]
    rejoin_by: Option<DateTime<Utc>>,
    /// The employer's own help for staff.
    #[schema(required)]
    support_contact: Option<String>,
}

impl Standing {
    pub async fn find(transaction: &mut Transaction) -> sqlx::Result<Option<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT paused, first_open_week(orgs) AS "first_open_week!", own_counted_weeks() AS "counted_weeks!",
                 CASE WHEN must_rejoin THEN rejoin_deadline END AS rejoin_by, support_contact
               FROM members JOIN orgs ON id = org_id WHERE user_id = current_user_id()"#
        )
        .fetch_optional(&mut **transaction)
        .await
    }
}
