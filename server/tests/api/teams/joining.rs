use serde_json::{Value, json};

use super::{Team, WEEK, join};
use crate::support::side_by_side;

#[test]
fn a_code_names_its_organisation_before_anyone_joins_and_is_read_however_it_is_typed() {
    let team = Team::found();
    assert_eq!(team.code.len(), 8);
    assert!(
        team.code.chars().all(|c| c.is_ascii_alphanumeric() && !"01ILOW".contains(c) && !c.is_lowercase())
    );
    let person = team.server.register();
    let (front, back) = team.code.split_at(4);
    for typed in [team.code.to_lowercase(), format!(" {front} {back}\n"), format!("{front}\u{2013}{back}")] {
        let found = person.post("/org/lookup", json!({ "inviteCode": typed })).ok();
        assert_eq!((&found["name"], &found["role"]), (&json!("Ward 7"), &json!("member")));
    }
    assert_eq!(person.get("/account").ok()["org"], Value::Null);
    assert_eq!(person.get("/org").failure(), (404, "not_found"));

    let joined = join(&person, &format!("{front}-{back}")).ok();
    let account = person.get("/account").ok();
    assert_eq!(account["org"], json!({ "id": joined["id"], "name": "Ward 7" }));
    assert_eq!(account["role"], "member");
    assert_eq!(person.get("/org").ok()["inviteCode"], Value::Null);
    assert_eq!(team.admin.get("/account").ok()["role"], "admin");
}

#[test]
fn a_regenerated_code_stops_the_old_one_and_keeps_the_members() {
    let team = Team::found();
    team.member();
    let code = team.admin.post("/org/invite-code", json!({})).ok()["inviteCode"].clone();
    assert_eq!(team.admin.get("/org").ok()["inviteCode"], code);

    let person = team.server.register();
    let refused = join(&person, &team.code);
    assert_eq!(refused.failure(), (404, "not_found"));
    assert_eq!(refused.body["error"]["message"], "Code not recognised.");
    join(&person, code.as_str().unwrap()).ok();
    assert_eq!(team.dashboard()["memberCount"], 3);
}

#[test]
fn wrong_codes_run_out_across_both_routes_and_right_ones_cost_nothing() {
    let team = Team::found();
    let (guesser, other) = (team.server.register(), team.server.register());
    for _ in 0..12 {
        guesser.post("/org/lookup", json!({ "inviteCode": team.code })).ok();
    }
    let statuses = side_by_side(16, |index| {
        let route = ["/org/lookup", "/org/join"][index % 2];
        let guess = ["", "WRONG", "\0", "AAAA2222"][index / 4];
        guesser.post(route, json!({ "inviteCode": guess })).status
    });
    assert_eq!(statuses.iter().filter(|&&status| status == 404).count(), 10, "{statuses:?}");
    assert_eq!(join(&guesser, &team.code).failure(), (429, "rate_limited"));
    join(&other, &team.code).ok();
}

#[test]
fn a_person_is_in_one_organisation_at_a_time() {
    let team = Team::found();
    let founder = team.server.register();
    founder.post("/org", json!({ "name": "Ward 8" })).ok();
    assert_eq!(join(&founder, &team.code).failure(), (409, "already_in_org"));
    assert_eq!(founder.post("/org", json!({ "name": "Ward 9" })).failure(), (409, "already_in_org"));
    assert_eq!(team.server.database.query("SELECT FROM orgs").len(), 2);
    assert_eq!(join(&team.admin, &team.code).ok()["role"], "admin");
}

#[test]
fn a_name_is_one_trimmed_line_of_up_to_80_characters() {
    let team = Team::found();
    let person = team.server.register();
    for name in [
        json!("  "),
        json!("\u{200b}"),
        json!("\u{3164}\u{feff}"),
        json!("é".repeat(81)),
        json!("two\nlines"),
        json!("\0"),
        json!(7),
        Value::Null,
    ] {
        let refused = person.post("/org", json!({ "name": name }));
        assert_eq!((refused.failure(), refused.field()), ((400, "invalid_request"), &json!("name")));
    }
    let name = "🌿".repeat(80);
    assert_eq!(person.post("/org", json!({ "name": format!(" {name} ") })).ok()["name"], name);
}

#[test]
fn a_call_to_rejoin_drops_whoever_has_not_entered_the_new_code_in_14_days() {
    let team = Team::found();
    let [stayer, leaver] = [team.member(), team.member()];
    let code = team.admin.post("/org/rejoin", json!({})).ok()["inviteCode"].as_str().unwrap().to_owned();
    assert_eq!(leaver.get("/account").ok()["membership"]["rejoinBy"], "2026-03-18T12:00:00Z");
    assert_eq!(leaver.get("/org").ok()["inviteCode"], Value::Null);
    assert_eq!(join(&leaver, &team.code).status, 404);
    join(&stayer, &code).ok();
    join(&team.server.register(), &code).ok();
    assert_eq!(stayer.get("/account").ok()["membership"]["rejoinBy"], Value::Null);
    assert_eq!(team.admin.get("/org").ok()["rejoining"]["waiting"], 1);

    team.close_weeks_at("2026-03-18 11:59Z");
    assert_eq!(team.dashboard()["memberCount"], 4);
    team.close_weeks_at("2026-03-18 12:00Z");
    assert_eq!(team.dashboard()["memberCount"], 3);
    assert_eq!(team.admin.get("/org").ok()["rejoining"], Value::Null);
    let account = leaver.get("/account").ok();
    assert_eq!((&account["org"], &account["membershipLapsed"]), (&Value::Null, &json!(true)));
    join(&leaver, &code).ok();
    assert_eq!(leaver.get("/account").ok()["membershipLapsed"], false);
}

#[test]
fn an_organisation_made_on_a_monday_morning_has_no_week_from_before_it() {
    let team = Team::found();
    team.set_clock("2026-03-02 09:00Z");
    let founder = team.server.register();
    founder.post("/org", json!({ "name": "Ward 8" })).ok();
    let weeks = founder.get("/org/team-weeks").ok()["weeks"].clone();
    assert_eq!((weeks.as_array().unwrap().len(), &weeks[0]["weekStart"]), (1, &json!(WEEK)));
}
