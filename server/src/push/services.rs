//! Where messages may go. A push address comes from a client, so without this list anyone with an
//! account could have the server post to machines on its own network.

use anyhow::Context;
use url::{Origin, Url};

use crate::config::items;

/// Chrome's two and Firefox's, then the domains under which Safari's and Edge's have many names.
const KNOWN_HOSTS: [&str; 3] =
    ["fcm.googleapis.com", "jmt17.google.com", "updates.push.services.mozilla.com"];
const KNOWN_DOMAINS: [&str; 2] = [".push.apple.com", ".notify.windows.com"];

#[derive(Clone)]
pub enum PushServices {
    Known,
    /// The operator's list, in place of the known ones.
    Only(Vec<Origin>),
}

impl PushServices {
    pub fn from_setting(setting: Option<&str>) -> anyhow::Result<Self> {
        let origin = |item: &str| {
            let url = Url::parse(item).ok().filter(|url| matches!(url.scheme(), "http" | "https"));
            url.map(|url| url.origin()).with_context(|| {
                format!("BURNOUT_PUSH_SERVICES holds \"{item}\", which is no address such as https://push.example.com")
            })
        };
        Ok(match setting {
            None => Self::Known,
            Some("none") => Self::Only(Vec::new()),
            Some(list) => Self::Only(items(list).map(origin).collect::<Result<_, _>>()?),
        })
    }

    pub fn are_off(&self) -> bool {
        matches!(self, Self::Only(origins) if origins.is_empty())
    }

    /// The address as it was checked, so that no other parser can read another host in it.
    pub fn allowed(&self, endpoint: &str) -> Option<Url> {
        let url =
            Url::parse(endpoint).ok().filter(|url| url.username().is_empty() && url.password().is_none())?;
        let is_known =
            |host: &str| KNOWN_HOSTS.contains(&host) || KNOWN_DOMAINS.iter().any(|end| host.ends_with(end));
        let allowed = match self {
            Self::Known => {
                url.scheme() == "https" && url.port().is_none() && url.domain().is_some_and(is_known)
            }
            Self::Only(origins) => origins.contains(&url.origin()),
        };
        allowed.then_some(url)
    }
}
