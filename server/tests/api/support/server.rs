use std::{
    fs,
    io::{BufRead, BufReader},
    path::PathBuf,
    process::{Child, Command, Stdio},
    thread::{self, JoinHandle},
};

use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, PASSWORD, Person, TestDatabase};

pub struct TestServer {
    pub database: TestDatabase,
    pub data_dir: PathBuf,
    pub port: u16,
    settings: Vec<(String, String)>,
    running: Option<(Child, JoinHandle<Vec<String>>)>,
}

impl TestServer {
    pub const TOKEN_SECRET: &str = "a secret that only the tests use, ever";

    pub fn start() -> Self {
        Self::start_with(&[])
    }

    pub fn start_with(settings: &[(&str, &str)]) -> Self {
        Self::start_on(TestDatabase::create(), settings)
    }

    pub fn start_on(database: TestDatabase, settings: &[(&str, &str)]) -> Self {
        let data_dir = PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(&database.name);
        let settings = settings.iter().map(|&(name, value)| (name.into(), value.into())).collect();
        let mut server = Self { database, data_dir, port: 0, settings, running: None };
        server.restart();
        server
    }

    /// The program with this server's settings, for the caller to add arguments to.
    pub fn command(&self) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_burnout-server"));
        command
            .env_clear()
            .env("DATABASE_URL", self.database.owner_url())
            .env("BURNOUT_DATABASE_CONNECTIONS", "8")
            .env("BURNOUT_TOKEN_SECRET", Self::TOKEN_SECRET)
            .env("BURNOUT_DATA_DIR", &self.data_dir)
            .env("PORT", "0")
            .envs(self.settings.clone());
        command
    }

    /// Runs an operator's command and returns what it prints.
    pub fn run(&self, arguments: &[&str]) -> String {
        let output = self.command().args(arguments).output().unwrap();
        assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
        String::from_utf8(output.stdout).unwrap()
    }

    pub fn restart(&mut self) {
        self.stop();
        let mut child = self.command().stdout(Stdio::piped()).spawn().unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines().map_while(Result::ok);
        let mut events = lines.by_ref().map(|line| serde_json::from_str::<Value>(&line).unwrap());
        let listening = events.find(|event| event["message"] == "listening");
        self.running = Some((child, thread::spawn(|| lines.collect())));
        self.port = listening.expect("the server starts")["port"].as_u64().unwrap() as u16;
    }

    /// Kills the server and returns what it has logged since it began to listen.
    pub fn stop(&mut self) -> Vec<String> {
        let Some((mut child, log)) = self.running.take() else { return Vec::new() };
        child.kill().unwrap();
        child.wait().unwrap();
        log.join().unwrap()
    }

    pub fn pid(&self) -> u32 {
        self.running.as_ref().unwrap().0.id()
    }

    pub fn client(&self) -> Client {
        Client::new(self.port)
    }

    pub fn register(&self) -> Person {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        self.enter("/auth/register", email)
    }

    /// The same person on another device.
    pub fn sign_in(&self, person: &Person) -> Person {
        self.enter("/auth/login", person.email.clone())
    }

    fn enter(&self, path: &str, email: String) -> Person {
        let tokens = self.client().post(path, json!({ "email": email, "password": PASSWORD })).ok();
        Person::new(self.client(), email, &tokens)
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        let log = self.stop();
        if thread::panicking() {
            eprintln!("The server's log:\n{}", log.join("\n"));
        }
        drop(fs::remove_dir_all(&self.data_dir));
    }
}
