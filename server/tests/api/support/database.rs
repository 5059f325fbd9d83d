use actix_web::rt::System;
use serde_json::Value;
use sqlx::{AssertSqlSafe, Connection, PgConnection, Row};
use uuid::Uuid;

/// A new database that belongs to a new plain role, as on a hosted Postgres. Both go when it drops.
pub struct TestDatabase {
    pub name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("test_{}", Uuid::new_v4().simple());
        execute(&url_with(""), &format!("CREATE ROLE {name} LOGIN PASSWORD '{name}'"));
        execute(&url_with(""), &format!("CREATE DATABASE {name} OWNER {name}"));
        execute(&url_with(""), &format!("ALTER DATABASE {name} SET synchronous_commit = off"));
        Self { name }
    }

    pub fn owner_url(&self) -> String {
        url_with(&format!("dbname={0}&user={0}&password={0}", self.name))
    }

    pub fn superuser_url(&self) -> String {
        url_with(&format!("dbname={}", self.name))
    }

    /// Gives it the schema of an earlier release.
    pub fn migrate_up_to(&self, version: i64) {
        System::new().block_on(async {
            let mut connection = PgConnection::connect(&self.owner_url()).await.unwrap();
            sqlx::migrate!().run_to(version, &mut connection).await.unwrap();
        });
    }

    /// Runs statements as the superuser.
    pub fn execute(&self, sql: &str) {
        execute(&self.superuser_url(), sql);
    }

    /// A query's rows as JSON objects, as the superuser sees them.
    pub fn query(&self, sql: &str) -> Vec<Value> {
        let rows = execute(&self.superuser_url(), &format!("SELECT to_jsonb(q) FROM ({sql}) q"));
        rows.iter().map(|row| row.get(0)).collect()
    }

    /// Every table, from the catalogue, so that one added later is included.
    pub fn tables(&self) -> Vec<String> {
        self.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
            .iter()
            .map(|row| row["tablename"].as_str().unwrap().to_owned())
            .collect()
    }

    /// The tables in which any column of any row holds this text.
    pub fn tables_holding(&self, text: &str) -> Vec<String> {
        let queries = self.tables().into_iter().map(|table| {
            format!("SELECT '{table}' AS name FROM {table} t WHERE strpos(t::text, '{text}') > 0")
        });
        let found = self.query(&(queries.collect::<Vec<_>>().join(" UNION ") + " ORDER BY 1"));
        found.iter().map(|row| row["name"].as_str().unwrap().to_owned()).collect()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute(&url_with(""), &format!("DROP DATABASE {} WITH (FORCE)", self.name));
        execute(&url_with(""), &format!("DROP ROLE {}", self.name));
    }
}

fn url_with(parameters: &str) -> String {
    let url = std::env::var("TEST_DATABASE_URL").expect("TEST_DATABASE_URL is set; `npm test` does that");
    format!("{url}{}{parameters}", if url.contains('?') { '&' } else { '?' })
}

fn execute(url: &str, sql: &str) -> Vec<sqlx::postgres::PgRow> {
    System::new().block_on(async {
        let mut connection = PgConnection::connect(url).await.unwrap();
        let rows = sqlx::raw_sql(AssertSqlSafe(sql)).fetch_all(&mut connection).await.unwrap();
        connection.close().await.unwrap();
        rows
    })
}
