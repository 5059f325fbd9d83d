use serde_json::json;

use super::{Team, WEEK, join, leave, send};
use crate::support::{PASSWORD, Person};

/// Copies every table aside. The function that it returns puts them back, and tells the server so.
fn back_up(team: &Team) -> impl Fn() -> String {
    let database = &team.server.database;
    let for_each_table = |statement: &str| {
        let statements: Vec<_> =
            database.tables().iter().map(|table| statement.replace("{table}", table)).collect();
        database.execute(&format!("SET session_replication_role = replica; {}", statements.join("; ")));
    };
    database.execute("CREATE SCHEMA backup");
    for_each_table("CREATE TABLE backup.{table} AS TABLE {table}");
    move || {
        for_each_table(
            "DELETE FROM {table}; INSERT INTO {table} OVERRIDING SYSTEM VALUE TABLE backup.{table}",
        );
        team.server.run(&["after-restore"])
    }
}

fn second_admin(team: &Team) -> Person {
    let person = team.server.register();
    join(&person, &team.admin_code()).ok();
    person
}

#[test]
fn no_session_link_or_code_outlasts_a_restore() {
    let team = Team::found();
    let (server, admin_code) = (&team.server, team.admin_code());
    let (reset_link, invitation) =
        (server.run(&["reset-link", &team.admin.email]), server.run(&["invitation-link"]));
    back_up(&team)();

    assert_eq!(team.admin.get("/account").failure(), (401, "session_ended"));
    assert_eq!(server.client().refresh(&team.admin.refresh_token).failure(), (401, "session_ended"));
    let reset = json!({ "token": reset_link.split_once("#token=").unwrap().1, "password": PASSWORD });
    assert_eq!(server.client().post("/auth/reset", reset).failure(), (400, "invalid_code"));
    assert_ne!(server.run(&["invitation-link"]), invitation);
    let newcomer = server.register();
    assert_eq!([&team.code, &admin_code].map(|code| join(&newcomer, code).status), [404; 2]);
    join(&newcomer, server.sign_in(&team.admin).get("/org").ok()["inviteCode"].as_str().unwrap()).ok();
}

#[test]
fn whoever_has_left_paused_or_stopped_being_an_admin_does_so_again() {
    let mut team = Team::found();
    let (people, demoted) = (team.contributors(&[10, 20, 30, 40]), second_admin(&team));
    // What was over before the backup must not count against the present membership.
    leave(&people[2]);
    join(&people[2], &team.code).ok();
    super::contribute(&people[2], WEEK, 30);

    let restore = back_up(&team);
    leave(&people[0]);
    send(&people[1], "PUT", "/org/paused", json!({ "paused": true })).ok();
    team.admin.delete(&format!("/org/admins/{}", demoted.id)).ok();
    assert_eq!(restore(), "");
    drop(restore);

    let account = |person| team.server.sign_in(person).get("/account").ok();
    assert_eq!(account(&people[0])["org"], json!(null));
    assert_eq!(account(&people[1])["membership"]["paused"], true);
    assert_eq!(account(&demoted)["role"], "member");
    team.admin = team.server.sign_in(&team.admin);
    assert_eq!((&team.dashboard()["memberCount"], team.seen(WEEK).0), (&json!(5), 0));

    // No figure from the backup is left, and whoever stayed can send theirs again.
    super::contribute(&team.server.sign_in(&people[3]), WEEK, 41);
    let figures = team.server.database.query("SELECT unnest(figures) AS figure FROM figure_lists");
    assert_eq!((figures, team.seen(WEEK).0), (vec![json!({ "figure": 41 })], 1));
}

#[test]
fn a_deleted_accounts_figure_does_not_come_back() {
    let team = Team::found();
    let people = team.contributors(&[10, 20]);
    let restore = back_up(&team);
    super::delete_account(&people[0]);
    restore();
    assert!(team.server.database.query("SELECT unnest(figures) FROM figure_lists").is_empty());
}

#[test]
fn an_organisation_that_was_handed_over_survives_and_one_that_ended_stays_ended() {
    let team = Team::found();
    let (member, other_admin) = (team.member(), team.server.register());
    other_admin.post("/org", json!({ "name": "Ward 8" })).ok();

    let restore = back_up(&team);
    join(&member, &team.admin_code()).ok();
    leave(&team.admin);
    leave(&other_admin);
    assert!(restore().contains("Ward 7"));

    assert_eq!(team.server.database.query("SELECT name FROM orgs"), [json!({ "name": "Ward 7" })]);
    assert_eq!(team.server.sign_in(&team.admin).get("/account").ok()["membership"]["paused"], true);
}
