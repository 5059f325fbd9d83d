//! An admin who reads the dashboard after every move that anyone makes.

use serde_json::{Value, json};

use super::{Team, WEEK, contribute, delete_account, join, leave};
use crate::support::side_by_side;

#[test]
fn counts_move_but_no_new_median_appears_until_five_people_have_added_or_changed_a_figure() {
    let team = Team::found();
    let first = team.contributors(&[10, 20, 30, 40]);
    assert_eq!(team.seen(WEEK), (4, None));
    contribute(&team.admin, WEEK, 50);
    let published = team.week(WEEK);
    assert_eq!(
        (&published["medianScore"], &published["medianTakenAt"]),
        (&json!(30), &json!("2026-03-04T12:00:00Z"))
    );

    team.set_clock("2026-03-06 12:00Z");
    let still_with = |contributors: u8| {
        let mut expected = published.clone();
        expected["contributors"] = contributors.into();
        assert_eq!(team.week(WEEK), expected);
    };
    // However often one person comes, goes and changes, they are one person.
    let newcomer = team.server.register();
    for value in 90..96 {
        join(&newcomer, &team.code).ok();
        contribute(&newcomer, WEEK, value);
        contribute(&newcomer, WEEK, 0);
        still_with(6);
        leave(&newcomer);
    }
    delete_account(&newcomer);
    first.iter().for_each(|person| contribute(person, WEEK, 70));
    contribute(&team.admin, WEEK, 50);
    still_with(5);

    contribute(&team.admin, WEEK, 51);
    let week = team.week(WEEK);
    assert_eq!((&week["medianScore"], &week["medianTakenAt"]), (&json!(70), &json!("2026-03-06T12:00:00Z")));
    assert_eq!((&week["bandPct"], &week["teams"]), (&Value::Null, &json!([])));
}

#[test]
fn a_dip_below_five_withholds_the_median_and_buys_no_fresh_one() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    leave(&people[0]);
    assert_eq!((team.seen(WEEK), &team.week(WEEK)["medianTakenAt"]), ((4, None), &Value::Null));
    team.contributors(&[100]);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    contribute(&people[1], WEEK, Value::Null);
    assert_eq!(team.seen(WEEK), (4, None));
    contribute(&people[1], WEEK, 100);
    assert_eq!(team.seen(WEEK), (5, Some(30)));
}

#[test]
fn readers_racing_with_newcomers_all_see_one_median() {
    let team = Team::found();
    team.contributors(&[10, 20, 30, 40]);
    let late = [team.member(), team.member(), team.member(), team.member()];
    let mut medians = side_by_side(4, |index| {
        contribute(&late[index], WEEK, 100);
        late[index].get("/org/published").ok()["weeks"][0]["medianScore"].as_u64().unwrap()
    });
    medians.dedup();
    assert_eq!(medians.len(), 1, "{medians:?}");
}

#[test]
fn the_week_before_stays_in_progress_until_monday_at_16_utc() {
    let team = Team::found();
    team.contributors(&[10, 20, 30, 40, 50]);
    assert_eq!(team.seen(WEEK), (5, Some(30)));
    team.close_weeks_at("2026-03-08 23:59:59Z");
    assert_eq!(team.dashboard()["weeks"].as_array().unwrap().len(), 1);

    team.close_weeks_at("2026-03-09 15:59:59Z");
    team.contributors(&[100]);
    assert_eq!(team.seen(WEEK), (6, Some(30)));
    assert_eq!(team.week(WEEK)["closed"], false);
    assert_eq!(team.dashboard()["contributorsThisWeek"], 0);
    assert_eq!(team.dashboard()["weeks"][1]["weekStart"], "2026-03-09");

    team.close_weeks_at("2026-03-09 16:00Z");
    assert_eq!(team.seen(WEEK), (6, Some(35)));
    assert_eq!(team.week(WEEK)["closed"], true);
}
