use std::{
    thread::sleep,
    time::{Duration, Instant},
};

use serde_json::{Value, json};

use super::{Team, WEEK, contribute, delete_account, join, leave, offer, secret_for};
use crate::support::side_by_side;

const CLOSING: &str = "2026-03-09 16:00Z";

#[test]
fn the_median_rounds_halves_up_and_closing_erases_figures_and_notes() {
    let team = Team::found();
    // Rounding 42.5 to even would give 42.
    team.contributors(&[0, 0, 41, 44, 100, 100]);
    team.member();
    assert_eq!(team.seen(WEEK), (6, Some(43)));
    team.close_weeks_at(CLOSING);
    assert_eq!(team.seen(WEEK), (6, Some(43)));
    assert_eq!(team.dashboard()["memberCount"], 8);
    for table in ["open_weeks", "note_lists", "figure_lists"] {
        assert!(team.server.database.query(&format!("SELECT FROM {table}")).is_empty(), "{table}");
    }
}

#[test]
fn shares_need_ten_contributors_and_nothing_else_and_vary_for_a_team_that_does_not() {
    let team = Team::found();
    let people = team.contributors(&[40; 9]);
    team.close_weeks_at(CLOSING);
    assert_eq!(team.week(WEEK)["bandPct"], Value::Null);

    let tenth = team.member();
    let mondays =
        (1..=10).map(|weeks| WEEK.parse::<chrono::NaiveDate>().unwrap() + chrono::Days::new(7 * weeks));
    let mut shares: Vec<Value> = mondays
        .map(|monday| {
            people.iter().chain([&tenth]).for_each(|person| contribute(person, &monday.to_string(), 40));
            team.close_weeks_at(&format!("{} 16:00Z", monday + chrono::Days::new(7)));
            team.week(&monday.to_string())["bandPct"].clone()
        })
        .collect();
    let total = |shares: &Value| {
        shares.as_object().unwrap().values().map(|share| share.as_u64().unwrap()).sum::<u64>()
    };
    assert!(shares.iter().all(|shares| total(shares) == 100));
    assert!(shares.iter().map(|shares| shares["watch"].as_u64().unwrap()).sum::<u64>() > 600);
    shares.dedup();
    assert!(shares.len() > 1);
}

#[test]
fn a_closed_week_never_changes() {
    let team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50, 50, 60, 70, 80, 90]);
    team.close_weeks_at(CLOSING);
    let closed = team.week(WEEK);

    assert_eq!(offer(&people[0], WEEK, &secret_for(WEEK), 100).field(), "weekStart");
    leave(&people[1]);
    delete_account(&people[2]);
    team.close_weeks_at("2026-03-17 12:00Z");
    assert_eq!(team.week(WEEK), closed);
}

#[test]
fn a_week_closed_late_counts_only_those_who_had_joined_in_time() {
    let mut team = Team::found();
    let people = team.contributors(&[10, 20, 30, 40, 50]);
    let late = team.server.register();
    team.set_clock(CLOSING);
    join(&late, &team.code).ok();
    assert_eq!(offer(&late, WEEK, &secret_for(WEEK), 100).status, 400);
    people[..4].iter().chain([&late]).for_each(|person| contribute(person, "2026-03-09", 60));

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
fn jobs_that_run_at_once_close_each_week_once_and_thirteen_weeks_are_listed_by_default() {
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
    let admin = team.server.sign_in(&team.admin);
    assert_eq!(admin.get("/org/team-weeks?all=true").ok()["weeks"].as_array().unwrap().len(), 53);
    let weeks = admin.get("/org/team-weeks").ok()["weeks"].clone();
    assert_eq!(weeks.as_array().unwrap().len(), 13);
    assert_eq!(
        (&weeks[0]["weekStart"], &weeks[12]["weekStart"]),
        (&json!("2026-12-07"), &json!("2027-03-01"))
    );
}
