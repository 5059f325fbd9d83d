use serde_json::{Value, json};

use super::{Team, WEEK, delete_account, join, leave, send};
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
fn an_admin_code_is_on_show_until_it_is_replaced_cancelled_spent_or_a_week_old() {
    let team = Team::found();
    let person = team.member();
    let on_show = || team.admin.get("/org").ok()["adminCode"]["adminCode"].clone();
    let (replaced, expiring) = (team.admin_code(), team.admin_code());
    assert_eq!(on_show(), expiring);
    assert_eq!(person.get("/org").ok()["adminCode"], Value::Null);
    assert_eq!(join(&person, &replaced).status, 404);
    assert!(team.server.database.tables_holding(&expiring).is_empty());
    team.set_clock("2026-03-11 12:00Z");
    assert_eq!((join(&person, &expiring).status, on_show()), (404, Value::Null));

    let cancelled = team.admin_code();
    team.admin.delete("/org/admin-code").ok();
    assert_eq!((join(&person, &cancelled).status, on_show()), (404, Value::Null));
    assert_eq!(join(&person, &team.admin_code()).ok()["role"], "admin");
    assert_eq!(on_show(), Value::Null);

    let outlasts_its_maker = team.admin_code();
    leave(&team.admin);
    assert_eq!(join(&team.server.register(), &outlasts_its_maker).ok()["role"], "admin");
}

#[test]
fn admins_see_and_remove_each_other_and_any_but_the_last_can_step_down() {
    let team = Team::found();
    let [second, third, member] = [team.member(), team.member(), team.member()];
    let remove = |by: &Person, whom: &Person| by.delete(&format!("/org/admins/{}", whom.id));
    join(&second, &team.admin_code()).ok();
    assert_eq!(
        team.admin.get("/org").ok()["otherAdmins"],
        json!([{ "userId": second.id, "email": second.email }])
    );
    assert_eq!(member.get("/org").ok()["otherAdmins"], json!([]));
    assert_eq!(remove(&member, &second).failure(), (403, "forbidden"));

    let seen_by_second = team.admin_code();
    remove(&team.admin, &second).ok();
    assert_eq!(second.get("/org").ok()["role"], "member");
    assert_eq!(join(&second, &seen_by_second).status, 404);
    assert_eq!(remove(&team.admin, &team.admin).failure(), (409, "last_admin"));

    join(&third, &team.admin_code()).ok();
    let mut statuses = side_by_side(2, |index| {
        [&team.admin, &third].map(|admin| move || remove(admin, admin))[index]().status
    });
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
}

#[test]
fn the_last_admin_must_confirm_that_the_organisation_ends() {
    let team = Team::found();
    assert_eq!(team.admin.post("/org/leave", json!({})).failure(), (409, "last_admin"));
    assert_eq!(team.admin.delete("/account").failure(), (409, "last_admin"));
    join(&team.server.register(), &team.admin_code()).ok();
    team.admin.delete("/account").ok();
}

#[test]
fn an_admin_renames_the_organisation_and_gives_members_a_support_contact() {
    let team = Team::found();
    let member = team.member();
    let change = |body| send(&team.admin, "PATCH", "/org", body);
    change(json!({ "supportContact": " Staff line: 0800 000 000 " })).ok();
    change(json!({ "name": "Ward 9" })).ok();
    assert_eq!(change(json!({ "name": "\u{200b}" })).field(), "name");
    let account = member.get("/account").ok();
    assert_eq!(account["org"]["name"], "Ward 9");
    assert_eq!(account["membership"]["supportContact"], "Staff line: 0800 000 000");
    change(json!({ "supportContact": "" })).ok();
    assert_eq!(member.get("/account").ok()["membership"]["supportContact"], Value::Null);
}

#[test]
fn the_organisation_ends_when_its_last_admin_leaves() {
    ends_when(leave);
}

#[test]
fn the_organisation_ends_when_its_last_admin_deletes_their_account() {
    ends_when(delete_account);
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
