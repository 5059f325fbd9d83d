//! Connections to Postgres, always under a role that row-level security binds.

use std::time::Duration;

use anyhow::{Context, ensure};
use sqlx::{
    AssertSqlSafe, Connection, Executor, PgConnection, PgPool, Postgres, Row,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use uuid::Uuid;

pub type Transaction = sqlx::Transaction<'static, Postgres>;
/// JSON that goes from Postgres into an answer without being parsed.
pub type StoredJson = sqlx::types::Json<Box<serde_json::value::RawValue>>;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection idle for this long is pinged before use, in case Postgres has restarted. Busy ones
/// skip that round trip.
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
    statement_limit: Duration,
}

impl Database {
    /// Runs the migrations. Several servers may do so at once: they take turns under a lock.
    pub async fn prepare(url: &str) -> anyhow::Result<Self> {
        let options: PgConnectOptions = url.parse().context("DATABASE_URL is not valid")?;
        // PgBouncer refuses a connection that names this setting.
        let database = Self { options: options.extra_float_digits(None), statement_limit: Duration::ZERO };
        let mut connection = database.connect_as_owner().await?;
        database.require_own_session(&mut connection).await?;
        sqlx::migrate!().run(&mut connection).await.context("cannot bring the database up to date")?;
        sqlx::raw_sql(GRANT_TO_REQUEST_ROLE)
            .execute(&mut connection)
            .await
            .context("the role in DATABASE_URL must own the database")?;
        connection.close().await?;
        Ok(database)
    }

    /// Row-level security does not bind this one, so no request may use it.
    pub(crate) async fn connect_as_owner(&self) -> anyhow::Result<PgConnection> {
        PgConnection::connect_with(&self.options).await.context("cannot reach Postgres")
    }

    /// A pooler that lends one session to several clients would lose the role and the time limit.
    /// `act_as` refuses each request in that case; this says why before there is any.
    async fn require_own_session(&self, connection: &mut PgConnection) -> anyhow::Result<()> {
        let session_of = async |connection: &mut PgConnection| {
            sqlx::raw_sql("SELECT pg_backend_pid()").fetch_one(connection).await?.try_get::<i32, _>(0)
        };
        let mut other = self.connect_as_owner().await?;
        let [first, others, again] =
            [session_of(connection).await?, session_of(&mut other).await?, session_of(connection).await?];
        ensure!(
            first == again && first != others,
            "DATABASE_URL leads to a pooler that shares connections, which would turn row-level security off; \
             connect directly, or set its pool mode to session"
        );
        Ok(other.close().await?)
    }

    /// Postgres then gives up on a statement whose request has, and frees its connection and locks.
    pub fn with_statement_limit(self, statement_limit: Duration) -> Self {
        Self { statement_limit, ..self }
    }

    pub fn pool(&self, connections: u32) -> PgPool {
        let limit = self.statement_limit.as_millis();
        PgPoolOptions::new()
            .max_connections(connections)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            // As statements, since a pooler can drop start-up options without a word.
            .after_connect(move |connection, _| {
                let settings = format!("SET ROLE {REQUEST_ROLE}; SET statement_timeout = {limit}");
                Box::pin(async move { connection.execute(AssertSqlSafe(settings)).await.map(drop) })
            })
            .test_before_acquire(false)
            .before_acquire(|connection, metadata| {
                Box::pin(async move { Ok(metadata.idle_for < PING_AFTER || connection.ping().await.is_ok()) })
            })
            .connect_lazy_with(self.options.clone())
    }
}

/// A transaction that sees this person's rows, for work that has no session: signing in, say.
/// Requests with a bearer token use `Caller::begin`. One that only reads needs no commit.
pub async fn begin_as(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Transaction> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("SELECT act_as($1)", user_id).fetch_one(&mut *transaction).await?;
    Ok(transaction)
}
