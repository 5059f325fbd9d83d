//! Who can ask for what.

use actix_web::rt::System;
use burnout_server::database::{Database, begin_as};
use serde_json::json;
use sqlx::AssertSqlSafe;

use super::{Team, WEEK, contribute, send};
use crate::support::{TestDatabase, TestServer};

#[test]
fn members_see_what_admins_see_and_can_change_nothing() {
    let team = Team::found();
    let members = team.contributors(&[10, 20, 30, 40, 50]);
    assert_eq!(members[0].get("/org/published").ok(), team.dashboard());
    for person in [&members[0], &team.server.register()] {
        assert_eq!(person.get("/org/team-weeks").failure(), (403, "forbidden"));
        let body = json!({ "name": "Sales", "date": WEEK, "text": "No meetings" });
        let (admin, action) =
            (format!("/org/admins/{}", team.admin.id), format!("/org/actions/{}", team.admin.id));
        for (method, path) in [
            ("PATCH", "/org"),
            ("POST", "/org/invite-code"),
            ("POST", "/org/rejoin"),
            ("POST", "/org/admin-code"),
            ("DELETE", "/org/admin-code"),
            ("DELETE", &admin),
            ("POST", "/org/teams"),
            ("PATCH", "/org/teams/1"),
            ("DELETE", "/org/teams/1"),
            ("PUT", &action),
            ("DELETE", &action),
        ] {
            assert_eq!(
                send(person, method, path, body.clone()).failure(),
                (403, "forbidden"),
                "{method} {path}"
            );
        }
    }
    assert_eq!(team.server.client().get("/org/team-weeks").status, 401);
}

#[test]
fn one_organisation_never_counts_anothers_people() {
    let team = Team::found();
    team.contributors(&[10, 20, 30, 40, 50]);
    let other = team.server.register();
    other.post("/org", json!({ "name": "Ward 8" })).ok();
    contribute(&other, WEEK, 100);
    team.close_weeks_at("2026-03-11 12:00Z");
    assert_eq!(team.seen(WEEK), (5, Some(30)));
    let theirs = other.get("/org/team-weeks").ok();
    assert_eq!((&theirs["memberCount"], &theirs["weeks"][0]["contributors"]), (&json!(1), &json!(1)));
}

#[test]
fn an_admins_request_reaches_only_aggregates_when_a_plain_owner_connects() {
    reaches_only_aggregates(TestDatabase::owner_url);
}

#[test]
fn an_admins_request_reaches_only_aggregates_when_a_superuser_connects() {
    reaches_only_aggregates(TestDatabase::superuser_url);
}

/// Runs what a careless handler might, on a pool made as the server makes its own.
fn reaches_only_aggregates(url_of: fn(&TestDatabase) -> String) {
    let database = TestDatabase::create();
    let url = url_of(&database);
    let team = Team::found_on(TestServer::start_on(database, &[("DATABASE_URL", &url)]));
    team.server.register().post("/org", json!({ "name": "Ward 8" })).ok();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    team.close_weeks_at("2026-03-11 12:00Z");
    people.iter().for_each(|person| contribute(person, "2026-03-09", 60));
    assert_eq!((team.seen(WEEK), team.seen("2026-03-09")), ((5, Some(30)), (5, Some(60))));

    System::new().block_on(async {
        let pool = Database::prepare(&url).await.unwrap().pool(1);
        let mut transaction = begin_as(&pool, team.admin.id.parse().unwrap()).await.unwrap();
        for (statement, rows) in [
            ("SELECT FROM own_team_weeks(NULL)", 2),
            ("SELECT FROM members", 1),
            ("SELECT FROM orgs", 1),
            ("SELECT FROM figure_lists", 0),
            ("SELECT FROM note_lists", 0),
            ("SELECT FROM take_due_weeks(10)", 0),
            ("UPDATE team_weeks SET contributors = 99", 0),
            ("DELETE FROM open_weeks", 0),
        ] {
            let done = sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut *transaction).await.unwrap();
            assert_eq!(done.rows_affected(), rows, "{statement}");
        }
    });
}
