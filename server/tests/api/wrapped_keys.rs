use serde_json::{Value, json};

use crate::support::{PASSWORD, Person, TestServer, records::days, side_by_side};

const NEW_PASSWORD: &str = "tea and toast at midnight";

fn stored(person: &Person, field: &str) -> Vec<Value> {
    person.get("/account/keys").ok()["keys"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

#[test]
fn keys_are_added_once_kept_in_order_and_erased_by_id() {
    let server = TestServer::start();
    let person = server.register();
    let values = [json!({ "sealed": "\0é" }), json!("text"), json!([1.5])];
    for keys in values.iter().chain(&values) {
        person.post("/account/keys", json!({ "keys": keys })).ok();
    }
    assert_eq!(stored(&person, "keys"), values);

    let ids = stored(&person, "id");
    server.register().post("/account/keys", json!({ "eraseKeys": ids })).ok();
    person.post("/account/keys", json!({ "keys": "new", "eraseKeys": ids[..2] })).ok();
    assert_eq!(stored(&person, "keys"), [json!([1.5]), json!("new")]);
}

#[test]
fn only_one_of_two_changes_can_replace_the_same_keys() {
    let server = TestServer::start();
    let person = server.register();
    person.post("/account/keys", json!({ "keys": "old" })).ok();
    let erase = stored(&person, "id");
    let replace = |keys| person.post("/account/keys", json!({ "keys": keys, "eraseKeys": erase }));
    assert_eq!([replace("first").status, replace("first").status], [204, 204]);
    assert_eq!(replace("second").failure(), (409, "keys_changed"));
    assert_eq!(stored(&person, "keys"), ["first"]);
}

#[test]
fn keys_past_a_limit_change_nothing() {
    let server = TestServer::start();
    let person = server.register();
    assert_eq!(person.post("/account/keys", json!({ "keys": "x".repeat(8 * 1024) })).field(), "keys");
    (0..200).for_each(|n| drop(person.post("/account/keys", json!({ "keys": n })).ok()));
    let change = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, "keys": "one more" });
    assert_eq!(person.post("/auth/password", change).failure(), (413, "too_large"));
    person.post("/auth/verify", json!({ "password": PASSWORD })).ok();
}

#[test]
fn a_repeated_sign_up_signs_in_and_any_other_is_refused() {
    let server = TestServer::start();
    let client = server.client();
    let register = |password, keys| {
        client
            .post("/auth/register", json!({ "email": "ada@example.com", "password": password, "keys": keys }))
    };
    let answers = side_by_side(3, |_| register(PASSWORD, "wrapped").ok());
    assert!(answers.iter().all(|tokens| tokens["userId"] == answers[0]["userId"]));
    assert_eq!(register(PASSWORD, "other").failure(), (409, "email_taken"));
    assert_eq!(register(NEW_PASSWORD, "wrapped").failure(), (409, "email_taken"));
    let person = Person::new(server.client(), "ada@example.com".into(), &answers[0]);
    assert_eq!(stored(&person, "keys"), ["wrapped"]);
}

#[test]
fn a_password_change_swaps_keys_and_can_be_repeated() {
    let server = TestServer::start();
    let person = server.register();
    person.post("/account/keys", json!({ "keys": "old" })).ok();
    let erase = stored(&person, "id");
    let change = |current, keys| {
        let body = json!({ "currentPassword": current, "newPassword": NEW_PASSWORD, "keys": keys, "eraseKeys": erase });
        person.post("/auth/password", body).status
    };
    assert_eq!(change("wrong", "new"), 403);
    assert_eq!(stored(&person, "keys"), ["old"]);
    assert_eq!(side_by_side(3, |_| change(PASSWORD, "new")), [204; 3]);
    assert_eq!([change(PASSWORD, "new"), change(PASSWORD, "other")], [204, 403]);
    assert_eq!(stored(&person, "keys"), ["new"]);
    assert_eq!(
        person.post("/auth/verify", json!({ "password": PASSWORD })).failure(),
        (403, "wrong_password")
    );
    person.post("/auth/verify", json!({ "password": NEW_PASSWORD })).ok();
}

#[test]
fn a_reset_destroys_nothing_and_can_be_repeated() {
    let server = TestServer::start();
    let person = server.register();
    person.post("/account/keys", json!({ "keys": "old" })).ok();
    person.push(days(0..2, "x"));
    let link = server.run(&["reset-link", &person.email]);
    let (token, email) = link.trim().split_once("#token=").unwrap().1.split_once("&email=").unwrap();
    assert_eq!(email, person.email.replace('@', "%40"));
    let reset = |password| {
        let body = json!({ "token": token, "password": password, "keys": "new", "eraseKeys": [person.id] });
        server.client().post("/auth/reset", body).status
    };
    assert_eq!([reset(NEW_PASSWORD), reset(NEW_PASSWORD), reset(PASSWORD)], [204, 204, 400]);

    let tokens = server.client().login(&person.email, NEW_PASSWORD).ok();
    let person = Person::new(server.client(), person.email.clone(), &tokens);
    assert_eq!((stored(&person, "keys"), person.records().len()), (vec![json!("old"), json!("new")], 2));
}
