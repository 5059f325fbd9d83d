//! Named teams, and the actions recorded for them.

use serde_json::{Value, json};

use super::{Team, WEEK, contribute, send};
use crate::support::Person;

const NEXT_WEEK: &str = "2026-03-09";

/// Adds a team with a member for each figure.
fn department(org: &Team, name: &str, figures: &[u8]) -> Vec<Person> {
    let id = org.admin.post("/org/teams", json!({ "name": name })).ok()["id"].clone();
    let member = |&figure| {
        let person = org.server.register();
        person.post("/org/join", json!({ "inviteCode": org.code, "teamId": id })).ok();
        contribute(&person, WEEK, figure);
        person
    };
    figures.iter().map(member).collect()
}

/// Each team's id, contributors and median, and the pool's.
fn groups(org: &Team, week: &str) -> Value {
    let week = org.week(week);
    let teams = week["teams"].as_array().unwrap().iter();
    let teams: Vec<_> =
        teams.map(|team| json!([team["id"], team["contributors"], team["medianScore"]])).collect();
    json!({ "teams": teams, "pool": [week["pool"]["contributors"], week["pool"]["medianScore"]] })
}

#[test]
fn small_teams_are_pooled_and_a_small_pool_takes_in_the_smallest_other_team() {
    let org = Team::found();
    let teams = [
        department(&org, "Sales", &[70; 10]),
        department(&org, "Stores", &[20; 5]),
        department(&org, "Legal", &[90; 3]),
    ];
    assert_eq!(groups(&org, WEEK), json!({ "teams": [], "pool": [null, null] }));
    org.close_weeks_at("2026-03-09 16:00Z");
    assert_eq!(groups(&org, WEEK), json!({ "teams": [[1, 10, 70]], "pool": [8, 20] }));
    assert!(org.week(WEEK)["teams"][0]["bandPct"].is_object());
    assert_eq!(org.week(WEEK)["pool"]["bandPct"], Value::Null);

    // With two members of no team, the pool is large enough by itself.
    for person in teams.iter().flatten().chain([&org.admin, &org.member()]) {
        contribute(person, NEXT_WEEK, 40);
    }
    org.close_weeks_at("2026-03-16 16:00Z");
    assert_eq!(groups(&org, NEXT_WEEK), json!({ "teams": [[1, 10, 40], [2, 5, 40]], "pool": [5, 40] }));
    assert_eq!(teams[2][0].get("/org/published").ok(), org.dashboard());
}

#[test]
fn a_team_that_is_everyone_gets_no_second_draw_of_noise() {
    let org = Team::found();
    department(&org, "Sales", &[10, 10, 10, 40, 40, 40, 60, 60, 60, 80, 80]);
    org.close_weeks_at("2026-03-09 16:00Z");
    assert_eq!(org.week(WEEK)["teams"][0]["bandPct"], org.week(WEEK)["bandPct"]);
}

#[test]
fn a_move_or_a_retirement_takes_effect_the_next_week() {
    let org = Team::found();
    let teams = [
        department(&org, "Sales", &[70; 6]),
        department(&org, "Stores", &[20; 5]),
        department(&org, "Post", &[30; 5]),
    ];
    let mover = &teams[0][0];
    contribute(mover, WEEK, Value::Null);
    for team_id in [3, 2] {
        send(mover, "PUT", "/org/own-team", json!({ "teamId": team_id })).ok();
    }
    contribute(mover, WEEK, 70);
    let own = mover.get("/org").ok();
    assert_eq!((&own["teamId"], &own["movesOn"]), (&json!(2), &json!(NEXT_WEEK)));
    org.admin.delete("/org/teams/3").ok();
    assert_eq!(send(mover, "PUT", "/org/own-team", json!({ "teamId": 3 })).failure(), (404, "not_found"));
    assert_eq!(teams[2][0].get("/org").ok()["teamId"], Value::Null);

    org.close_weeks_at("2026-03-09 16:00Z");
    teams.iter().flatten().for_each(|person| contribute(person, NEXT_WEEK, 40));
    org.close_weeks_at("2026-03-16 16:00Z");
    assert_eq!(
        groups(&org, WEEK),
        json!({ "teams": [[1, 6, 70], [2, 5, 20], [3, 5, 30]], "pool": [null, null] })
    );
    assert_eq!(groups(&org, NEXT_WEEK), json!({ "teams": [[1, 5, 40], [2, 6, 40]], "pool": [5, 40] }));
    assert_eq!(
        org.dashboard()["teams"][2],
        json!({ "id": 3, "name": "Post", "firstWeek": WEEK, "lastWeek": WEEK })
    );
}

#[test]
fn teams_have_distinct_names_and_a_code_shows_them_before_joining() {
    let org = Team::found();
    let add = |name| org.admin.post("/org/teams", json!({ "name": name }));
    let rename =
        |id: u8, name| send(&org.admin, "PATCH", &format!("/org/teams/{id}"), json!({ "name": name }));
    add("Sales").ok();
    add("Legal").ok();
    assert_eq!(add(" sa\u{200b}les").field(), "name");
    assert_eq!(rename(2, "SALES").field(), "name");
    rename(1, "SALES").ok();

    let person = org.server.register();
    let teams = person.post("/org/lookup", json!({ "inviteCode": org.code })).ok()["teams"].clone();
    assert_eq!(teams, json!([{ "id": 2, "name": "Legal" }, { "id": 1, "name": "SALES" }]));
    assert_eq!(person.post("/org/join", json!({ "inviteCode": org.code, "teamId": 3 })).field(), "teamId");
    assert_eq!(person.get("/account").ok()["org"], Value::Null);
}

#[test]
fn an_action_is_recorded_once_corrected_seen_by_members_and_deleted() {
    let org = Team::found();
    let member = department(&org, "Sales", &[70]).remove(0);
    let id = "00000000-0000-4000-8000-000000000001";
    let path = format!("/org/actions/{id}");
    let record = |team: Value, text| {
        send(&org.admin, "PUT", &path, json!({ "teamId": team, "date": WEEK, "text": text }))
    };
    record(Value::Null, "No meetings").ok();
    record(json!(1), "No meetings on Fridays").ok();
    assert_eq!(record(json!(2), "Free lunch").field(), "teamId");
    assert_eq!(record(json!(1), " ").field(), "text");
    let expected = json!([{ "id": id, "teamId": 1, "date": WEEK, "text": "No meetings on Fridays" }]);
    assert_eq!(member.get("/org/published").ok()["actions"], expected);
    org.admin.delete(&path).ok();
    assert_eq!(org.dashboard()["actions"], json!([]));
}
