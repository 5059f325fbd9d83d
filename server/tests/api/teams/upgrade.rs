//! An organisation as 0.1.0 left it.

use serde_json::json;

use super::{FOUNDED, Team, WEEK, contribute, set_clock};
use crate::support::{TestDatabase, TestServer};

/// The last migration that has the `scores` table.
const BEFORE_FIGURES: i64 = 7;

fn database_before_figures() -> TestDatabase {
    let database = TestDatabase::create();
    database.migrate_up_to(BEFORE_FIGURES);
    set_clock(&database, FOUNDED);
    database
}

#[test]
fn closed_weeks_stay_and_an_open_week_keeps_its_contributors_who_never_count_twice() {
    // Only for accounts that can sign in.
    let source = TestServer::start();
    let people: Vec<_> = (0..6).map(|_| source.register()).collect();
    let users = json!(source.database.query("SELECT * FROM users ORDER BY created_at"));

    let database = database_before_figures();
    database.execute(&format!(
        r#"INSERT INTO users SELECT * FROM json_populate_recordset(NULL::users, '{users}');
           INSERT INTO orgs (id, name, invite_code) VALUES (gen_random_uuid(), 'Ward 7', 'AAAA2222');
           INSERT INTO members SELECT users.id, orgs.id, users.id = '{admin}' FROM users, orgs;
           INSERT INTO team_weeks SELECT id, '2026-02-23', 12, 44, '{{"low": 8, "watch": 50, "elevated": 34, "high": 8}}' FROM orgs;
           INSERT INTO scores SELECT id, date '{WEEK}' + day, 10 * rank + day
           FROM (SELECT id, row_number() OVER (ORDER BY created_at) AS rank FROM users) ranked, unnest(ARRAY[-1, 0, 1]) day"#,
        admin = people[0].id,
    ));

    let server = TestServer::start_on(database, &[]);
    let mut people: Vec<_> = people.iter().map(|person| server.sign_in(person)).collect();
    let team = Team { admin: people.remove(0), code: "AAAA2222".into(), server };
    assert_eq!(team.seen("2026-02-23"), (12, Some(44)));
    assert_eq!(
        team.week("2026-02-23")["bandPct"],
        json!({ "low": 8, "watch": 50, "elevated": 34, "high": 8 })
    );
    // 11, 21, 31, 41, 51 and 61: each is a mean that ends in a half.
    assert_eq!(team.seen(WEEK), (6, Some(36)));
    assert_eq!(team.dashboard()["memberCount"], 6);

    contribute(&team.admin, WEEK, 90);
    contribute(&team.admin, WEEK, 100);
    people[0].post("/org/leave", json!({})).ok();
    team.close_weeks_at("2026-03-09 16:00Z");
    assert_eq!(team.seen(WEEK), (5, Some(51)));
}

#[test]
fn a_large_week_is_split_into_lists_in_which_everyone_can_be_found() {
    let database = database_before_figures();
    database.execute(&format!(
        "INSERT INTO users (id, email, password_hash) SELECT gen_random_uuid(), n, '' FROM generate_series(1, 700) n;
         INSERT INTO orgs (id, name, invite_code) VALUES (gen_random_uuid(), 'Ward 7', 'AAAA2222');
         INSERT INTO members SELECT users.id, orgs.id, email = '1' FROM users, orgs;
         INSERT INTO scores SELECT id, '{WEEK}', email::integer % 100 FROM users"
    ));
    let server = TestServer::start_on(database, &[]);
    assert_eq!(server.database.query("SELECT FROM figure_lists").len(), 3);
    server.database.execute("DELETE FROM users WHERE email <> '1'");
    let left = server.database.query(
        "SELECT contributors, ARRAY(SELECT unnest(figures) FROM figure_lists) AS figures,
           (SELECT sum(cardinality(notes)) FROM note_lists) AS notes FROM open_weeks",
    );
    assert_eq!(left, [json!({ "contributors": 1, "figures": [1], "notes": 1 })]);
}
