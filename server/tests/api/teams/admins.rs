use serde_json::{Value, json};

use super::{Team, WEEK, join, leave};
use crate::support::{Person, side_by_side};

fn is_last_admin(person: &Person) -> bool {
    person.get("/org").ok()["lastAdmin"].as_bool().unwrap()
}

fn is_told_of_ending(person: &Person) -> bool {
    person.get("/account").ok()["orgEnded"].as_bool().unwrap()
}

#[test]
fn an_admin_code_works_for_one_person_even_when_several_try_at_once() {
    let team = Team::found();
    let code = team.admin_code();
    assert!(is_last_admin(&team.admin));
    // The admin trying it out must not use it up.
    join(&team.admin, &code).ok();

    let people = [team.member(), team.member(), team.server.register(), team.server.register()];
    let statuses = side_by_side(4, |index| join(&people[index], &code).status);
    let admins = people.iter().filter(|person| person.get("/org/team-weeks").status == 200);
    assert_eq!(admins.count(), 1);
    assert_eq!(statuses.iter().filter(|&&status| status == 404).count(), 3, "{statuses:?}");
    assert!(!is_last_admin(&team.admin));
}

#[test]
fn an_admin_code_ends_when_replaced_after_a_week_or_when_an_admin_leaves() {
    let team = Team::found();
    let person = team.member();
    let (replaced, expiring) = (team.admin_code(), team.admin_code());
    assert_eq!(join(&person, &replaced).status, 404);
    assert!(team.server.database.tables_holding(&expiring).is_empty());
    team.set_clock("2026-03-11 12:00Z");
    assert_eq!(join(&person, &expiring).status, 404);

    assert_eq!(join(&person, &team.admin_code()).ok()["role"], "admin");
    let kept = team.admin_code();
    leave(&team.admin);
    assert_eq!(join(&team.admin, &kept).status, 404);
    assert!(is_last_admin(&person));
}

#[test]
fn the_organisation_ends_when_its_last_admin_leaves() {
    ends_when(leave);
}

#[test]
fn the_organisation_ends_when_its_last_admin_deletes_their_account() {
    ends_when(|admin| drop(admin.delete("/account").ok()));
}

fn ends_when(go: fn(&Person)) {
    let team = Team::found();
    let members = team.contributors(&[10, 20, 30, 40, 50]);
    team.set_clock("2026-03-09 16:00Z");
    assert_eq!(team.seen(WEEK), (5, Some(30)));
    team.server.run(&["close-weeks"]);
    let second = team.server.register();
    let org_id = join(&second, &team.admin_code()).ok()["id"].clone();

    go(&team.admin);
    assert!(!team.server.database.tables_holding(org_id.as_str().unwrap()).is_empty());
    assert!(!is_told_of_ending(&members[0]));
    go(&second);
    assert!(members.iter().all(is_told_of_ending));
    assert!(team.server.database.tables_holding(org_id.as_str().unwrap()).is_empty());
    assert_eq!(members[0].get("/account").ok()["org"], Value::Null);
    assert_eq!(members[0].rows("scores").len(), 1);
    assert_eq!(join(&members[0], &team.code).status, 404);
}

#[test]
fn only_those_left_behind_are_told_of_the_ending_until_they_have_read_it_or_moved_on() {
    let team = Team::found();
    let [reader, mover, leaver] = [team.member(), team.member(), team.member()];
    leave(&leaver);
    leave(&team.admin);
    assert_eq!([&reader, &mover, &leaver, &team.admin].map(is_told_of_ending), [true, true, false, false]);

    reader.delete("/org/ended").ok();
    assert_eq!([&reader, &mover].map(is_told_of_ending), [false, true]);
    mover.post("/org", json!({ "name": "Ward 8" })).ok();
    assert!(!is_told_of_ending(&mover));
}

#[test]
fn two_admins_who_leave_at_once_leave_no_organisation_behind() {
    let team = Team::found();
    let second = team.server.register();
    leave(&team.admin);
    for _ in 0..10 {
        team.admin.post("/org", json!({ "name": "Ward 7" })).ok();
        join(&second, &team.admin_code()).ok();
        side_by_side(2, |index| leave([&team.admin, &second][index]));
    }
    assert!(team.server.database.query("SELECT FROM orgs").is_empty());
}
