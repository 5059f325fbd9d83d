use std::{
    thread::sleep,
    time::{Duration, Instant},
};

use serde_json::{Value, json};

use super::{Team, WEEK, join, leave, score};
use crate::support::side_by_side;

const CLOSING: &str = "2026-03-09 16:00Z";

#[test]
fn each_figure_is_a_rounded_mean_of_monday_to_sunday_and_the_median_is_rounded_again() {
    let team = Team::found();
    let people = team.contributors(&[0, 0, 40, 44, 100, 100]);
    // 40.5 rounds to 41, and the median of 41 and 44 to 43. Rounding to even would give 42.
    score(&people[2], "2026-03-08", 41);
    score(&people[2], "2026-03-01", 100);
    score(&people[2], "2026-03-09", 100);
    team.member();
    team.close_weeks_at(CLOSING);
    assert_eq!(team.seen(WEEK), (6, Some(43)));
    assert_eq!(team.dashboard()["memberCount"], 8);
}

#[test]
fn shares_need_ten_contributors_and_two_people_outside_the_largest_band() {
    let team = Team::found();
    let people: Vec<_> = (0..12).map(|_| team.member()).collect();
    let shares = |low, watch, elevated, high| json!({ "low": low, "watch": watch, "elevated": elevated, "high": high });
    let weeks: [(&str, &[u8], Value); 7] = [
        (WEEK, &[0, 29, 30, 35, 40, 49, 50, 60, 69, 70], shares(20, 40, 30, 10)),
        ("2026-03-09", &[0, 29, 30, 35, 40, 49, 50, 60, 69], Value::Null),
        ("2026-03-16", &[40; 12], Value::Null),
        ("2026-03-23", &[40, 40, 40, 40, 40, 40, 40, 40, 40, 80], Value::Null),
        ("2026-03-30", &[40, 40, 40, 40, 40, 40, 40, 40, 10, 80], shares(10, 80, 0, 10)),
        ("2026-04-06", &[0, 0, 0, 0, 40, 40, 40, 40, 60, 60, 60, 60], shares(34, 33, 33, 0)),
        ("2026-04-13", &[0, 40, 40, 60, 60, 60, 80, 80, 80, 80, 80], shares(9, 18, 27, 46)),
    ];
    for (start, values, _) in &weeks {
        people.iter().zip(*values).for_each(|(person, &value)| score(person, start, value));
    }
    team.close_weeks_at("2026-04-22 12:00Z");
    for (start, _, expected) in &weeks {
        assert_eq!(&team.week(start)["bandPct"], expected, "{start}");
    }
    assert_eq!(team.server.database.query("SELECT FROM team_weeks WHERE band_pct IS NULL").len(), 3);
}

#[test]
fn a_closed_week_never_changes() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    team.close_weeks_at(CLOSING);
    let closed = team.week(WEEK);

    score(&people[0], WEEK, 100);
    leave(&people[1]);
    people[2].delete("/account").ok();
    team.contributors(&[100]);
    team.close_weeks_at("2026-03-17 12:00Z");
    assert_eq!(team.week(WEEK), closed);
}

#[test]
fn a_week_closed_late_counts_only_those_who_had_joined_in_time() {
    let mut team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    for person in &people[..4] {
        score(person, "2026-03-10", 60);
    }
    let late = team.contributors(&[100]).remove(0);
    score(&late, "2026-03-10", 60);
    leave(&late);
    team.set_clock(CLOSING);
    join(&late, &team.code).ok();

    team.server.stop();
    team.set_clock("2026-03-25 12:00Z");
    team.server.restart();
    team.admin = team.server.sign_in(&team.admin);
    let deadline = Instant::now() + Duration::from_secs(30);
    while team.week("2026-03-16")["closed"] == false {
        assert!(Instant::now() < deadline, "the server did not catch up by itself");
        sleep(Duration::from_millis(50));
    }
    assert_eq!(team.seen(WEEK), (5, Some(30)));
    assert_eq!(team.seen("2026-03-09"), (5, Some(60)));
    assert_eq!(team.seen("2026-03-16"), (0, None));
}

#[test]
fn jobs_that_run_at_once_close_each_week_once_and_thirteen_weeks_are_listed() {
    let mut team = Team::found();
    team.contributors(&[10, 20, 30, 40]);
    team.server.stop();
    team.set_clock("2027-03-03 12:00Z");
    let printed = side_by_side(3, |_| team.server.run(&["close-weeks"]));
    let closed = printed.iter().map(|line| line.split_whitespace().last().unwrap().parse::<u32>().unwrap());
    assert_eq!(closed.sum::<u32>(), 52);
    let stored = team.server.database.query("SELECT median_score FROM team_weeks WHERE contributors = 4");
    assert_eq!(json!(stored), json!([{ "median_score": null }]));

    team.server.restart();
    let weeks = team.server.sign_in(&team.admin).get("/org/team-weeks").ok()["weeks"].clone();
    assert_eq!(weeks.as_array().unwrap().len(), 13);
    assert_eq!(
        (&weeks[0]["weekStart"], &weeks[12]["weekStart"]),
        (&json!("2026-12-07"), &json!("2027-03-01"))
    );
}
