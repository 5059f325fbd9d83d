//! A member's weekly figure.

use serde_json::{Value, json};

use super::{Team, WEEK, contribute, delete_account, departure, join, leave, offer, secret_for, send};
use crate::support::{Person, side_by_side};

const OTHER_SECRET: &str = "a secret from another journal key";

fn stored_figures(team: &Team) -> Value {
    let sql = "SELECT ARRAY(SELECT unnest(figures) FROM figure_lists ORDER BY 1) AS figures";
    team.server.database.query(sql)[0]["figures"].clone()
}

fn counted_weeks(person: &Person) -> Value {
    person.get("/account").ok()["membership"]["countedWeeks"].clone()
}

#[test]
fn one_secret_replaces_and_withdraws_a_figure_and_a_second_is_refused() {
    let team = Team::found();
    let person = team.contributors(&[10]).remove(0);
    contribute(&person, WEEK, 20);
    for value in [json!(30), Value::Null] {
        assert_eq!(offer(&person, WEEK, OTHER_SECRET, value).failure(), (409, "already_contributed"));
    }
    assert_eq!((stored_figures(&team), counted_weeks(&person)), (json!([20]), json!([WEEK])));

    contribute(&person, WEEK, Value::Null);
    contribute(&person, WEEK, Value::Null);
    assert_eq!((stored_figures(&team), counted_weeks(&person)), (json!([]), json!([])));
    let stored =
        side_by_side(6, |index| offer(&person, WEEK, &format!("{OTHER_SECRET}{index}"), 50).status == 204);
    assert_eq!(stored.iter().filter(|&&stored| stored).count(), 1);
    assert_eq!((stored_figures(&team), team.seen(WEEK)), (json!([50]), (1, None)));
}

#[test]
fn a_figure_is_a_whole_number_to_100_for_a_week_that_is_open_somewhere() {
    let team = Team::found();
    let person = team.member();
    for value in [json!(-1), json!(101), json!(40.5), json!("40")] {
        assert_eq!(offer(&person, WEEK, OTHER_SECRET, value).field(), "value");
    }
    let no_value = json!({ "weekStart": WEEK, "secret": OTHER_SECRET });
    assert_eq!(send(&person, "PUT", "/org/contribution", no_value).field(), "value");
    for secret in ["x".repeat(31), "x".repeat(129)] {
        assert_eq!(offer(&person, WEEK, &secret, 40).field(), "secret");
    }
    for week in ["2026-03-03", "2026-02-23", "2026-03-09", "-9999-01-01", "soon"] {
        assert_eq!(offer(&person, week, OTHER_SECRET, 40).field(), "weekStart", "{week}");
    }
    assert_eq!(offer(&team.server.register(), WEEK, OTHER_SECRET, 40).failure(), (403, "forbidden"));

    team.set_clock("2026-03-08 10:00Z");
    contribute(&person, "2026-03-09", 40);
    assert_eq!(team.dashboard()["contributorsThisWeek"], 0);
}

#[test]
fn leaving_pausing_and_deleting_the_account_withdraw_the_figure() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40]);
    let pause = |paused: bool| {
        send(&people[2], "PUT", "/org/paused", json!({ "paused": paused, "secrets": departure()["secrets"] }))
            .ok()
    };
    leave(&people[0]);
    leave(&people[0]);
    delete_account(&people[1]);
    pause(true);
    assert_eq!(offer(&people[2], WEEK, &secret_for(WEEK), 30).failure(), (403, "forbidden"));
    assert_eq!((stored_figures(&team), team.seen(WEEK)), (json!([40]), (1, None)));
    assert_eq!(team.server.database.query("SELECT unnest(notes) FROM note_lists").len(), 1);
    assert_eq!(team.dashboard()["memberCount"], 3);
    assert_eq!(people[0].get("/org/published").failure(), (403, "forbidden"));

    pause(false);
    contribute(&people[2], WEEK, 30);
    assert_eq!(team.seen(WEEK), (2, None));
}

#[test]
fn a_leaver_without_their_secret_stops_counting_and_cannot_come_back_with_a_second_figure() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    people[0].post("/org/leave", json!({})).ok();
    assert_eq!(team.seen(WEEK), (4, None));
    join(&people[0], &team.code).ok();
    assert_eq!(counted_weeks(&people[0]), json!([]));
    assert_eq!(offer(&people[0], WEEK, OTHER_SECRET, 100).status, 409);
    contribute(&people[0], WEEK, 10);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    people[1].delete("/account").ok();
    assert!(team.server.database.tables_holding(&people[1].id).is_empty());
    team.close_weeks_at("2026-03-09 16:00Z");
    assert_eq!(team.seen(WEEK), (4, None));
}

#[test]
fn a_member_who_is_dropped_leaves_no_figure_and_one_who_rejoins_in_time_counts() {
    const LAST_WEEK: &str = "2026-03-16";
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50, 100]);
    let code = team.admin.post("/org/rejoin", json!({})).ok()["inviteCode"].as_str().unwrap().to_owned();
    team.close_weeks_at("2026-03-17 12:00Z");
    assert_eq!(team.seen(WEEK), (6, Some(35)));

    people.iter().for_each(|person| contribute(person, LAST_WEEK, 100));
    assert_eq!((stored_figures(&team), counted_weeks(&people[0])), (json!([]), json!([])));
    for (person, value) in people.iter().zip([10, 20, 30, 40, 50]) {
        join(person, &code).ok();
        contribute(person, LAST_WEEK, value);
    }
    team.close_weeks_at("2026-03-23 16:00Z");
    assert_eq!(people[5].get("/account").ok()["membershipLapsed"], true);
    assert_eq!(team.seen(LAST_WEEK), (5, Some(30)));
}

#[test]
fn nothing_stored_ties_a_figure_to_its_sender() {
    let team = Team::found();
    team.admin.post("/org/teams", json!({ "name": "Alone" })).ok();
    let alone = team.server.register();
    alone.post("/org/join", json!({ "inviteCode": team.code, "teamId": 1 })).ok();
    contribute(&alone, WEEK, 100);
    let sent: Vec<u8> = (0..14).collect();
    team.contributors(&sent);

    // One row, so no row's place or transaction id tells its figures apart.
    let [list] = &team.server.database.query("SELECT * FROM figure_lists")[..] else { panic!("not one row") };
    let texts = |column: &str| -> Vec<&str> {
        list[column].as_array().unwrap().iter().map(|text| text.as_str().unwrap()).collect()
    };
    assert!(texts("ids").is_sorted());
    let in_stored_order: Vec<_> =
        list["figures"].as_array().unwrap().iter().filter(|&figure| figure != 100).collect();
    assert_ne!(json!(in_stored_order), json!(sent));
    for text in texts("ids").into_iter().chain(texts("teams").into_iter().map(|sealed| &sealed[2..])) {
        assert_eq!(team.server.database.tables_holding(text), ["figure_lists"]);
    }
    let teams: std::collections::HashSet<_> = texts("teams").into_iter().collect();
    assert_eq!(teams.len(), 15);
    assert!(team.server.database.tables_holding(&secret_for(WEEK)).is_empty());
}

#[test]
fn a_full_list_splits_and_every_figure_can_still_be_found() {
    let team = Team::found();
    let people = team.contributors(&[100; 6]);
    let for_each = |numbers: &str, figure: &str| {
        team.server.database.execute(&format!(
            "SELECT set_figure(id, '{WEEK}', md5(n::text)::uuid, ({figure})::smallint, '') FROM orgs, generate_series({numbers}) n"
        ));
    };
    for_each("1, 1000", "n % 100");
    let sizes =
        team.server.database.query("SELECT cardinality(ids) BETWEEN 128 AND 256 AS fits FROM figure_lists");
    assert!(sizes.len() > 3 && sizes.iter().all(|list| list["fits"] == true));
    for_each("3, 1000", "NULL");
    for person in &people {
        assert_eq!(offer(person, WEEK, OTHER_SECRET, 0).status, 409);
        contribute(person, WEEK, 99);
    }
    assert_eq!((stored_figures(&team), team.seen(WEEK).0), (json!([1, 2, 99, 99, 99, 99, 99, 99]), 6));
}
