//! An admin who reads the dashboard after every move that anyone makes.

use serde_json::{Value, json};

use super::{LATEST, Team, WEEK, join, leave, score};
use crate::support::{rows, side_by_side};

#[test]
fn counts_move_but_no_new_median_appears_until_five_more_have_contributed() {
    let team = Team::found();
    let first = team.contributors(&[10, 20, 30, 40]);
    assert_eq!(team.seen(WEEK), (4, None));
    score(&team.admin, WEEK, 50);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    let mut answers = vec![team.dashboard()];
    let mut after = |change: &dyn Fn()| {
        change();
        answers.push(team.dashboard());
    };
    let newcomer = team.server.register();
    after(&|| drop(join(&newcomer, &team.code).ok()));
    after(&|| score(&newcomer, WEEK, 90));
    after(&|| score(&newcomer, WEEK, 0));
    after(&|| score(&first[0], "2026-03-03", 100));
    after(&|| score(&team.admin, WEEK, 0));
    after(&|| leave(&newcomer));
    after(&|| drop(join(&newcomer, &team.code).ok()));
    after(&|| drop(newcomer.delete("/account").ok()));
    for _ in 0..4 {
        after(&|| drop(team.contributors(&[100])));
    }

    let counts: Vec<_> = answers.iter().map(|answer| answer["contributorsThisWeek"].clone()).collect();
    assert_eq!(json!(counts), json!([5, 5, 6, 6, 6, 6, 5, 6, 5, 6, 7, 8, 9]));
    let without_counts = |answer: &Value| {
        let week = rows::with(&answer["weeks"][0], json!({ "contributors": 0 }));
        rows::with(answer, json!({ "memberCount": 0, "contributorsThisWeek": 0, "weeks": [week] }))
    };
    assert!(answers.iter().all(|answer| without_counts(answer) == without_counts(&answers[0])));

    // 0, 20, 30, 40, 55 and five of 100.
    team.contributors(&[100]);
    assert_eq!(team.seen(WEEK), (10, Some(78)));
    assert_eq!(team.week(WEEK)["bandPct"], Value::Null);
    assert_eq!(team.week(WEEK)["nextMedianAt"], 15);
}

#[test]
fn a_dip_below_five_withholds_the_median_and_buys_no_fresh_one() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    leave(&people[0]);
    assert_eq!(team.seen(WEEK), (4, None));
    team.contributors(&[100]);
    assert_eq!(team.seen(WEEK), (5, Some(30)));

    people[1].push(json!({ "scores": [rows::tombstone(WEEK, LATEST)] }));
    assert_eq!(team.seen(WEEK), (4, None));
    score(&people[1], WEEK, 100);
    assert_eq!(team.seen(WEEK), (5, Some(30)));
}

#[test]
fn five_who_leave_and_come_back_are_not_five_more() {
    let team = Team::found();
    let people = team.contributors(&[10, 10, 10, 10, 10, 20, 20, 20, 20, 20]);
    assert_eq!(team.seen(WEEK), (10, Some(15)));
    people[..5].iter().for_each(leave);
    assert_eq!(team.seen(WEEK), (5, Some(15)));
    for person in &people[..5] {
        score(person, WEEK, 90);
        join(person, &team.code).ok();
    }
    assert_eq!(team.seen(WEEK), (10, Some(15)));
}

#[test]
fn readers_racing_with_newcomers_all_see_one_median() {
    let team = Team::found();
    team.contributors(&[10, 20, 30, 40]);
    let late = [team.member(), team.member(), team.member(), team.member()];
    let mut medians = side_by_side(4, |index| {
        score(&late[index], WEEK, 100);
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
