mod admins;
mod closed_weeks;
mod contributing;
mod curious_admin;
mod departments;
mod joining;
mod reach;
mod restores;
mod upgrade;

use serde_json::{Value, json};

use crate::support::{Answer, Person, TestDatabase, TestServer};

/// A Monday, and the Wednesday of its week on which each team is founded.
const WEEK: &str = "2026-03-02";
const FOUNDED: &str = "2026-03-04 12:00Z";

/// An organisation on a server of its own, whose team clock stands still until a test moves it.
struct Team {
    server: TestServer,
    admin: Person,
    code: String,
}

impl Team {
    fn found() -> Self {
        Self::found_on(TestServer::start())
    }

    fn found_on(server: TestServer) -> Self {
        set_clock(&server.database, FOUNDED);
        let admin = server.register();
        let org = admin.post("/org", json!({ "name": "Ward 7" })).ok();
        Self { code: org["inviteCode"].as_str().unwrap().into(), server, admin }
    }

    fn set_clock(&self, time: &str) {
        set_clock(&self.server.database, time);
    }

    fn member(&self) -> Person {
        let person = self.server.register();
        join(&person, &self.code).ok();
        person
    }

    /// New members, each with a figure for `WEEK`.
    fn contributors(&self, values: &[u8]) -> Vec<Person> {
        let people: Vec<_> = values.iter().map(|_| self.member()).collect();
        people.iter().zip(values).for_each(|(person, &value)| contribute(person, WEEK, value));
        people
    }

    fn admin_code(&self) -> String {
        self.admin.post("/org/admin-code", json!({})).ok()["adminCode"].as_str().unwrap().into()
    }

    fn dashboard(&self) -> Value {
        self.admin.get("/org/team-weeks").ok()
    }

    fn week(&self, start: &str) -> Value {
        let weeks = self.dashboard()["weeks"].as_array().unwrap().clone();
        weeks.into_iter().find(|week| week["weekStart"] == start).expect("the week is listed")
    }

    /// A week's contributors and median.
    fn seen(&self, start: &str) -> (u64, Option<u64>) {
        let week = self.week(start);
        (week["contributors"].as_u64().unwrap(), week["medianScore"].as_u64())
    }

    fn close_weeks_at(&self, time: &str) {
        self.set_clock(time);
        self.server.run(&["close-weeks"]);
    }
}

fn set_clock(database: &TestDatabase, time: &str) {
    database.execute(&format!(
        "CREATE OR REPLACE FUNCTION team_clock() RETURNS timestamptz LANGUAGE sql STABLE
         AS $$ SELECT timestamptz '{time}' $$"
    ));
}

fn join(person: &Person, code: &str) -> Answer {
    person.post("/org/join", json!({ "inviteCode": code }))
}

fn send(person: &Person, method: &str, path: &str, body: Value) -> Answer {
    person.send(method, path, body.to_string().as_bytes())
}

/// Any text that differs by week will do, since the server keeps each member's apart.
fn secret_for(week: &str) -> String {
    format!("the secret that stands for {week}")
}

/// As the app sends it when leaving or deleting the account, with the warning confirmed.
fn departure() -> Value {
    json!({ "secrets": [{ "weekStart": WEEK, "secret": secret_for(WEEK) }], "endOrganisation": true })
}

fn leave(person: &Person) {
    person.post("/org/leave", departure()).ok();
}

fn delete_account(person: &Person) {
    send(person, "DELETE", "/account", departure()).ok();
}

fn offer(person: &Person, week: &str, secret: &str, value: impl Into<Value>) -> Answer {
    send(
        person,
        "PUT",
        "/org/contribution",
        json!({ "weekStart": week, "secret": secret, "value": value.into() }),
    )
}

fn contribute(person: &Person, week: &str, value: impl Into<Value>) {
    offer(person, week, &secret_for(week), value).ok();
}
