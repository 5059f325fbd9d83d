use std::ops::Deref;

use serde_json::{Value, json};
use ureq::{
    Agent,
    http::{HeaderMap, Request},
};

pub const PASSWORD: &str = "a quiet walk by the river";

#[derive(Debug)]
pub struct Answer {
    pub status: u16,
    pub headers: HeaderMap,
    /// A string if it was not JSON.
    pub body: Value,
}

impl Answer {
    /// The body of a request that must have succeeded.
    #[track_caller]
    pub fn ok(self) -> Value {
        assert!(self.status < 300, "{} {}", self.status, self.body);
        self.body
    }

    /// The status and code of an answer that must have the error shape.
    #[track_caller]
    pub fn failure(&self) -> (u16, &str) {
        let error = &self.body["error"];
        assert!(
            error["message"].is_string() && error.get("field").is_some(),
            "{} {}",
            self.status,
            self.body
        );
        (self.status, error["code"].as_str().unwrap())
    }

    pub fn field(&self) -> &Value {
        &self.body["error"]["field"]
    }

    pub fn header(&self, name: &str) -> &str {
        self.headers.get(name).map_or("", |value| value.to_str().unwrap())
    }
}

#[derive(Clone)]
pub struct Client {
    port: u16,
    headers: Vec<(String, String)>,
}

impl Client {
    pub fn new(port: u16) -> Self {
        Self { port, headers: Vec::new() }
    }

    pub fn with_header(&self, name: &str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.push((name.into(), value.into()));
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    pub fn send(&self, method: &str, path: &str, body: &[u8]) -> Answer {
        let agent: Agent = Agent::config_builder().http_status_as_error(false).proxy(None).build().into();
        let mut request =
            Request::builder().method(method).uri(format!("http://127.0.0.1:{}{path}", self.port));
        for (name, value) in &self.headers {
            request = request.header(name, value);
        }
        let response = match body {
            [] => agent.run(request.body(()).unwrap()),
            _ => agent.run(request.header("content-type", "application/json").body(body).unwrap()),
        };
        let (parts, mut body) = response.unwrap().into_parts();
        let text = body.read_to_string().unwrap();
        let body = serde_json::from_str(&text).unwrap_or(Value::String(text));
        Answer { status: parts.status.as_u16(), headers: parts.headers, body }
    }

    pub fn get(&self, path: &str) -> Answer {
        self.send("GET", path, b"")
    }

    pub fn post(&self, path: &str, body: Value) -> Answer {
        self.send("POST", path, body.to_string().as_bytes())
    }

    pub fn delete(&self, path: &str) -> Answer {
        self.send("DELETE", path, b"")
    }

    pub fn login(&self, email: &str, password: &str) -> Answer {
        self.post("/auth/login", json!({ "email": email, "password": password }))
    }

    pub fn refresh(&self, token: &str) -> Answer {
        self.post("/auth/refresh", json!({ "refreshToken": token }))
    }
}

/// A signed-in device. It is also a `Client` that sends its access token.
pub struct Person {
    pub id: String,
    pub email: String,
    pub access_token: String,
    pub refresh_token: String,
    client: Client,
}

impl Deref for Person {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl Person {
    pub fn new(client: Client, email: String, tokens: &Value) -> Self {
        let [id, access_token, refresh_token] =
            ["userId", "accessToken", "refreshToken"].map(|name| tokens[name].as_str().unwrap().to_owned());
        Self { client: client.with_token(&access_token), id, email, access_token, refresh_token }
    }

    #[track_caller]
    pub fn sync(&self, cursor: &Value, records: Value) -> Value {
        self.post("/sync", json!({ "cursor": cursor, "records": records })).ok()
    }

    /// Pushes records that must all be stored, and returns the answer.
    #[track_caller]
    pub fn push(&self, records: Value) -> Value {
        let answer = self.sync(&Value::Null, records);
        assert_eq!((&answer["rejected"], &answer["conflicts"]), (&json!([]), &json!([])));
        answer
    }

    /// The first page of the account's records.
    #[track_caller]
    pub fn records(&self) -> Vec<Value> {
        self.get(&format!("/users/{}/records", self.id)).ok()["rows"].as_array().unwrap().clone()
    }
}
