//! Settings, all from the environment.

use std::{env, fmt::Display, net::IpAddr, path::PathBuf, str::FromStr};

use anyhow::{Context, anyhow, ensure};
use ipnet::IpNet;
use url::Url;

use crate::{push::PushServices, secret::ServerSecret};

const MIN_SECRET_CHARS: usize = 32;

pub struct Config {
    pub database_url: String,
    pub database_connections: u32,
    pub site: Site,
    pub secret: ServerSecret,
    pub data_dir: PathBuf,
    pub web_dir: Option<PathBuf>,
    pub mail: Option<MailConfig>,
    pub(crate) push_services: PushServices,
    pub trusted_proxies: Vec<IpNet>,
    pub notice: Option<String>,
}

pub struct MailConfig {
    pub smtp_url: String,
    pub from: String,
}

/// Where the server listens, and the address at which people reach it.
#[derive(Clone)]
pub struct Site {
    pub host: String,
    pub port: u16,
    public_url: Option<Url>,
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        let mail = match optional("SMTP_URL") {
            Some(smtp_url) => Some(MailConfig { smtp_url, from: required("MAIL_FROM")? }),
            None => None,
        };
        let proxies = optional("BURNOUT_TRUSTED_PROXIES").unwrap_or_default();
        Ok(Self {
            database_url: database_url()?,
            database_connections: parsed("BURNOUT_DATABASE_CONNECTIONS", 32)?,
            site: Site::from_environment()?,
            secret: secret()?,
            data_dir: data_dir()?,
            web_dir: optional("BURNOUT_WEB_DIR").map(PathBuf::from),
            mail,
            push_services: PushServices::from_setting(optional("BURNOUT_PUSH_SERVICES").as_deref())?,
            trusted_proxies: items(&proxies).map(network).collect::<Result<_, _>>()?,
            notice: optional("BURNOUT_NOTICE"),
        })
    }
}

impl Site {
    pub fn from_environment() -> anyhow::Result<Self> {
        let public_url = optional("BURNOUT_PUBLIC_URL").map(public_url).transpose()?;
        let host = optional("HOST").unwrap_or_else(|| "127.0.0.1".into());
        Ok(Self { host, port: parsed("PORT", 8080)?, public_url })
    }

    /// Links in mail start with this. It never comes from a request's Host header, which anyone can set.
    pub fn url(&self) -> String {
        match &self.public_url {
            Some(url) => url.origin().ascii_serialization(),
            None if self.host.contains(':') => format!("http://[{}]:{}", self.host, self.port),
            None => format!("http://{}:{}", self.host, self.port),
        }
    }

    pub fn is_https(&self) -> bool {
        self.public_url.as_ref().is_some_and(|url| url.scheme() == "https")
    }

    /// Whether people on other machines can reach it.
    pub fn is_shared(&self) -> bool {
        !is_loopback(&self.host)
            || self.public_url.as_ref().and_then(Url::host_str).is_some_and(|host| !is_loopback(host))
    }

    /// The public address's name, if it has one that means anything on the internet.
    pub fn domain(&self) -> Option<&str> {
        self.public_url.as_ref()?.domain().filter(|name| name.contains('.'))
    }
}

pub fn secret() -> anyhow::Result<ServerSecret> {
    let secret = required("BURNOUT_TOKEN_SECRET")?;
    ensure!(
        secret.chars().count() >= MIN_SECRET_CHARS,
        "BURNOUT_TOKEN_SECRET must have at least {MIN_SECRET_CHARS} characters"
    );
    Ok(ServerSecret::new(&secret))
}

pub fn database_url() -> anyhow::Result<String> {
    required("DATABASE_URL")
}

pub fn data_dir() -> anyhow::Result<PathBuf> {
    required("BURNOUT_DATA_DIR").map(PathBuf::from)
}

fn public_url(text: String) -> anyhow::Result<Url> {
    let url = Url::parse(&text).ok().filter(|url| matches!(url.scheme(), "http" | "https"));
    let url = url.context("BURNOUT_PUBLIC_URL must be an address that starts with https:// or http://")?;
    ensure!(
        url.path().trim_matches('/').is_empty(),
        "BURNOUT_PUBLIC_URL has the path {}, but the app needs an origin of its own, such as \
         https://checkin.example.com: any other page on its origin could read people's keys",
        url.path()
    );
    Ok(url)
}

pub(crate) fn is_loopback(host: &str) -> bool {
    host == "localhost"
        || host.ends_with(".localhost")
        || host.trim_matches(['[', ']']).parse().is_ok_and(|ip: IpAddr| ip.is_loopback())
}

fn optional(name: &str) -> Option<String> {
    env::var(name).ok().map(|value| value.trim().to_owned()).filter(|value| !value.is_empty())
}

fn required(name: &str) -> anyhow::Result<String> {
    optional(name).with_context(|| format!("{name} is not set"))
}

fn parsed<T: FromStr<Err: Display>>(name: &str, default: T) -> anyhow::Result<T> {
    optional(name)
        .map_or(Ok(default), |value| value.parse().map_err(|why| anyhow!("{name} is \"{value}\": {why}")))
}

/// The items of a setting that lists several.
pub(crate) fn items(list: &str) -> impl Iterator<Item = &str> {
    list.split([',', ' ']).filter(|item| !item.is_empty())
}

fn network(item: &str) -> anyhow::Result<IpNet> {
    let network = item.parse().or_else(|_| item.parse::<IpAddr>().map(IpNet::from));
    network.map_err(|_| anyhow!("BURNOUT_TRUSTED_PROXIES holds \"{item}\", which is no address or network"))
}
