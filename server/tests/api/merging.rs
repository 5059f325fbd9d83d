use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::{
    TestServer,
    rows::{self, DATE, ID, LATER, STAMP, reflection, tombstone},
};

fn time(stamp: &Value) -> DateTime<Utc> {
    stamp.as_str().unwrap().parse().unwrap()
}

#[test]
fn every_table_comes_back_as_it_was_sent() {
    let server = TestServer::start();
    let person = server.register();
    let sent = rows::one_of_each();
    assert_eq!(person.push(sent.clone())["changes"], sent);
    for (table, rows) in sent.as_object().unwrap() {
        assert_eq!(json!(person.rows(table)), *rows);
    }
}

#[test]
fn the_later_stamp_wins_and_the_loser_is_sent_the_winner() {
    let server = TestServer::start();
    let person = server.register();
    let newer = rows::row("checkins", json!({ "energy": 1, "updatedAt": LATER }));
    let first = person.push(json!({ "checkins": [newer] }));
    let second = person.sync(&first["cursor"], json!({ "checkins": [rows::row("checkins", json!({}))] }));
    assert_eq!(second["changes"]["checkins"], json!([newer]));
    assert_eq!(person.rows("checkins"), [newer]);
}

#[test]
fn any_two_versions_merge_the_same_in_either_order_and_in_one_batch() {
    let server = TestServer::start();
    let person = server.register();
    let version = |which: usize, date: &str| match which {
        0 => reflection(date, "imported", "1970-01-01T00:00:00.001Z"),
        1 => reflection(date, "Zebra", STAMP),
        2 => reflection(date, "apple", STAMP),
        3 => reflection(date, "émue", STAMP),
        4 => tombstone(date, STAMP),
        _ => reflection(date, "again", "2026-03-04T07:00:00.001Z"),
    };
    let mut cursor = Value::Null;
    for (index, (a, b)) in (0..6).flat_map(|a| (0..6).map(move |b| (a, b))).enumerate() {
        let (apart, together) = (rows::day(index * 2), rows::day(index * 2 + 1));
        person.push(json!({ "reflections": [version(a, &apart)] }));
        let batch = [version(b, &apart), version(a, &together), version(b, &together)];
        let answer = person.sync(&cursor, json!({ "reflections": batch }));
        let winners = [version(a.max(b), &apart), version(a.max(b), &together)];
        assert_eq!(answer["changes"]["reflections"], json!(winners), "{a} then {b}");
        cursor = answer["cursor"].clone();
    }
}

#[test]
fn a_tombstone_erases_the_content_and_is_not_listed() {
    let server = TestServer::start();
    let person = server.register();
    let live = rows::one_of_each();
    person.push(live.clone());
    let dead = json!({ "deleted": true, "updatedAt": LATER, "mergedInto": person.id });
    let tables = live.as_object().unwrap();
    let answer = person
        .push(tables.iter().map(|(table, _)| (table, json!([rows::row(table, dead.clone())]))).collect());

    let changes = &answer["changes"];
    assert_eq!(changes["reflections"], json!([tombstone(DATE, LATER)]));
    assert_eq!(
        changes["checkins"],
        json!([rows::with(&tombstone(DATE, LATER), json!({ "kind": "morning" }))])
    );
    assert_eq!(changes["tags"], json!([rows::with(&dead, json!({ "id": ID }))]));
    assert_eq!(changes["settings"], json!([{ "deleted": true, "updatedAt": LATER }]));
    assert!(tables.keys().all(|table| person.rows(table).is_empty()));
    assert!(server.database.tables_holding("Late meeting").is_empty());
}

#[test]
fn a_deleted_tag_stays_deleted_and_can_still_take_a_log() {
    let server = TestServer::start();
    let person = server.register();
    person.push(json!({ "tags": [{ "id": ID, "deleted": true, "updatedAt": LATER }] }));
    person.push(rows::one_of_each());
    assert_eq!((person.rows("tags").len(), person.rows("taglogs").len()), (0, 1));
}

#[test]
fn a_clock_years_ahead_wins_now_but_not_for_ever() {
    let server = TestServer::start();
    let person = server.register();
    let push = |text, stamp: DateTime<Utc>| {
        let answer = person.push(json!({ "reflections": [reflection(DATE, text, &stamp.to_rfc3339())] }));
        answer["changes"]["reflections"][0].clone()
    };
    let a_little_ahead = push("tolerated", Utc::now() + TimeDelta::minutes(30));
    let far_ahead = push("corrected", Utc::now() + TimeDelta::days(3650));
    assert_eq!(far_ahead["text"], "corrected");
    assert_eq!(
        time(&far_ahead["updatedAt"]) - time(&a_little_ahead["updatedAt"]),
        TimeDelta::milliseconds(1)
    );
    assert_eq!(push("next", time(&far_ahead["updatedAt"]) + TimeDelta::milliseconds(1))["text"], "next");
}

#[test]
fn what_a_row_leaves_out_is_filled_in_the_same_way_each_time() {
    let server = TestServer::start();
    let person = server.register();
    let sparse = json!({
        "checkins": [{ "localDate": DATE, "kind": "evening", "day": 2, "updatedAt": "2026-03-04T08:00:00.0009+01:00" }],
        "healthdays": [{ "localDate": DATE, "updatedAt": STAMP }],
        "insights": [{ "createdAt": "2026-03-04T23:30:00-05:00", "pattern": "", "suggestion": "", "state": "new",
            "updatedAt": STAMP }],
        "settings": [{ "updatedAt": STAMP }],
    });
    let stored = person.push(sparse.clone())["changes"].clone();
    assert_eq!(person.push(sparse)["changes"], stored);

    let checkin = &stored["checkins"][0];
    assert!(checkin["id"].is_string() && checkin.get("recovery") == Some(&Value::Null));
    assert_eq!([&checkin["createdAt"], &checkin["updatedAt"]], [STAMP; 2]);
    assert_eq!(stored["healthdays"][0]["hrvMethod"], "rmssd");
    assert_eq!(stored["insights"][0]["localDate"], "2026-03-05");
    assert_eq!(stored["settings"][0]["dayStart"], "04:00");
}

#[test]
fn the_score_values_for_team_figures_follow_the_winning_rows() {
    let server = TestServer::start();
    let person = server.register();
    let values_after = |row: Value| {
        person.push(json!({ "scores": [row] }));
        json!(server.database.query("SELECT local_date, value FROM scores"))
    };
    let expected = json!([{ "local_date": DATE, "value": 70 }]);
    values_after(rows::row("scores", json!({ "value": 10 })));
    assert_eq!(values_after(rows::row("scores", json!({ "value": 70, "updatedAt": LATER }))), expected);
    assert_eq!(values_after(rows::row("scores", json!({ "value": 20 }))), expected);
    assert_eq!(values_after(tombstone(DATE, STAMP)), expected);
    assert_eq!(values_after(tombstone(DATE, LATER)), json!([]));
}
