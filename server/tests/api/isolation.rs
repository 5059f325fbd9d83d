use actix_web::rt::System;
use burnout_server::database::{Database, begin_as};
use serde_json::json;
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::support::{
    TestDatabase, TestServer,
    records::{JOURNAL, days},
};

#[test]
fn anyone_elses_rows_are_forbidden_whether_or_not_they_exist() {
    let server = TestServer::start();
    let (person, other) = (server.register(), server.register());
    for table in ["records", "scores", "records/settings"] {
        for id in [&other.id, JOURNAL, "me"] {
            assert_eq!(person.get(&format!("/users/{id}/{table}")).failure(), (403, "forbidden"));
        }
    }
    assert_eq!(person.get(&format!("/users/{}/users", person.id)).failure(), (404, "not_found"));
    assert_eq!(server.client().get(&format!("/users/{}/scores", person.id)).status, 401);
}

#[test]
fn another_persons_journal_cannot_be_read_overwritten_or_erased() {
    let server = TestServer::start();
    let (owner, other) = (server.register(), server.register());
    let cursor =
        &owner.post("/sync", json!({ "journal": JOURNAL, "records": days(0..2, "mine") })).ok()["cursor"];
    let before = owner.records();

    let pulled =
        other.post("/sync", json!({ "journal": JOURNAL, "cursor": cursor, "userId": owner.id })).ok();
    assert_eq!(pulled["records"], json!([]));
    other
        .post("/sync", json!({ "journal": JOURNAL, "records": days(0..2, "theirs"), "userId": owner.id }))
        .ok();
    other.delete(&format!("/account/journals/{JOURNAL}")).ok();
    assert_eq!(owner.records(), before);
}

#[test]
fn every_table_with_a_person_in_it_has_row_security_and_is_keyed_by_them_first() {
    let server = TestServer::start();
    let unguarded = server.database.query(
        "SELECT relname FROM pg_class c JOIN pg_attribute ON attrelid = c.oid AND attname = 'user_id'
         WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT (
           relrowsecurity AND EXISTS (SELECT FROM pg_index WHERE indrelid = c.oid AND indisprimary AND indkey[0] = attnum)
         )",
    );
    assert_eq!(json!(unguarded), json!([]));
}

#[test]
fn a_query_without_its_filter_sees_one_person_when_a_plain_owner_connects() {
    forget_the_filter(TestDatabase::owner_url);
}

#[test]
fn a_query_without_its_filter_sees_one_person_when_a_superuser_connects() {
    forget_the_filter(TestDatabase::superuser_url);
}

#[test]
fn nobodys_rows_are_opened_on_a_connection_that_has_lost_its_role() {
    let server = TestServer::start();
    System::new().block_on(async {
        let unguarded = sqlx::PgPool::connect(&server.database.owner_url()).await.unwrap();
        let refusal = begin_as(&unguarded, Uuid::nil()).await.unwrap_err();
        assert!(refusal.to_string().contains("row-level security is off"));
    });
}

/// Runs careless queries on a pool made as the server makes its own.
fn forget_the_filter(url_of: fn(&TestDatabase) -> String) {
    let database = TestDatabase::create();
    let url = url_of(&database);
    let server = TestServer::start_on(database, &[("DATABASE_URL", &url)]);
    let (person, other) = (server.register(), server.register());
    for someone in [&person, &other] {
        someone.push(days(0..1, "x"));
        someone.post("/account/keys", json!({ "keys": "wrapped" })).ok();
        server.run(&["reset-link", &someone.email]);
    }
    let tables = server.database.tables_holding(&other.id);
    let [id, other_id] = [&person.id, &other.id].map(|id| id.parse::<Uuid>().unwrap());

    System::new().block_on(async {
        let pool = Database::prepare(&url).await.unwrap().pool(1);
        for table in &tables {
            let everything =
                || sqlx::query_scalar::<_, String>(AssertSqlSafe(format!("SELECT t::text FROM {table} t")));
            let mut transaction = begin_as(&pool, id).await.unwrap();
            let seen = everything().fetch_all(&mut *transaction).await.unwrap();
            assert!(!seen.is_empty() && seen.iter().all(|row| row.contains(&person.id)), "{table}");
            transaction.commit().await.unwrap();
            // The same connection, once the request is over.
            assert!(everything().fetch_all(&pool).await.unwrap().is_empty(), "{table}");
        }

        let mut transaction = begin_as(&pool, id).await.unwrap();
        let planted = sqlx::query("INSERT INTO journals VALUES ($1, gen_random_uuid())").bind(other_id);
        assert!(
            planted.execute(&mut *transaction).await.unwrap_err().to_string().contains("row-level security")
        );
        transaction.rollback().await.unwrap();

        let mut transaction = begin_as(&pool, id).await.unwrap();
        sqlx::raw_sql("UPDATE records SET version = 9; DELETE FROM users")
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    });
    assert_eq!(other.records()[0]["version"], 1);
    assert!(server.database.tables_holding(&person.id).is_empty());
}
