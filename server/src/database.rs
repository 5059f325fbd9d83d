//! Connections to Postgres, always under a role that row-level security binds.

use std::time::Duration;

use anyhow::Context;
use sqlx::{
    Connection, PgConnection, PgPool, Postgres,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use uuid::Uuid;

pub type Transaction = sqlx::Transaction<'static, Postgres>;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that has rested this long may have outlived its Postgres, so it is tried first.
/// Busy ones are spared the round trip.
const PING_AFTER: Duration = Duration::from_millis(100);

/// Superusers and a table's owner skip row-level security, so requests run as this built-in role,
/// which is neither. A database's owner can take it without any right to create roles.
const REQUEST_ROLE: &str = "pg_database_owner";

/// Run at every start, since a dump is often restored without its grants. The lock is for servers
/// that start together.
const GRANT_TO_REQUEST_ROLE: &str = "
    SELECT pg_advisory_xact_lock(hashtext('grant to request role'));
    GRANT USAGE ON SCHEMA public TO pg_database_owner;
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO pg_database_owner;
    REVOKE ALL ON _sqlx_migrations FROM pg_database_owner;
    SET ROLE pg_database_owner";

#[derive(Clone)]
pub struct Database {
    options: PgConnectOptions,
}

impl Database {
    /// Runs the migrations. Several servers may do so at once: they take turns under a lock.
    pub async fn prepare(url: &str) -> anyhow::Result<Self> {
        let options: PgConnectOptions = url.parse().context("DATABASE_URL is not valid")?;
        let mut connection = PgConnection::connect_with(&options).await.context("cannot reach Postgres")?;
        sqlx::migrate!().run(&mut connection).await.context("cannot bring the database up to date")?;
        sqlx::raw_sql(GRANT_TO_REQUEST_ROLE)
            .execute(&mut connection)
            .await
            .context("the role in DATABASE_URL must own the database")?;
        connection.close().await?;
        Ok(Self { options: options.options([("role", REQUEST_ROLE)]) })
    }

    /// Postgres then gives up on a statement whose request has, and frees its connection and locks.
    pub fn with_statement_limit(self, limit: Duration) -> Self {
        Self { options: self.options.options([("statement_timeout", limit.as_millis())]) }
    }

    pub fn pool(&self, connections: u32) -> PgPool {
        PgPoolOptions::new()
            .max_connections(connections)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .test_before_acquire(false)
            .before_acquire(|connection, metadata| {
                Box::pin(async move { Ok(metadata.idle_for < PING_AFTER || connection.ping().await.is_ok()) })
            })
            .connect_lazy_with(self.options.clone())
    }
}

/// A transaction that sees this person's rows, for work that has no session: signing in, say.
/// Requests with a bearer token use `Caller::begin`.
pub async fn begin_as(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Transaction> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("SELECT act_as($1)", user_id).fetch_one(&mut *transaction).await?;
    Ok(transaction)
}
