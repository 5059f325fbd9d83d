use std::fmt;

use serde::{Deserialize, Serialize, Serializer};

/// How far a device has pulled.
#[derive(Clone, Copy, Default, Deserialize)]
#[serde(try_from = "String")]
pub struct Cursor {
    pub reached: i64,
    /// With `run`, the state of the journal that the device has been told is safe. A database that
    /// never reached it has been restored from a backup.
    pub head: i64,
    pub run: i64,
}

const VERSION: &str = "v1";

impl Cursor {
    fn parse(text: &str) -> Option<Self> {
        let [VERSION, reached, head, run] = text.splitn(5, '.').collect::<Vec<_>>()[..] else { return None };
        let run = u64::from_str_radix(run, 16).ok()?.cast_signed();
        let cursor = Self { reached: reached.parse().ok()?, head: head.parse().ok()?, run };
        (0..=cursor.head).contains(&cursor.reached).then_some(cursor)
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Self::parse(&text).ok_or("is not a cursor from this server")
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{VERSION}.{}.{}.{:x}", self.reached, self.head, self.run)
    }
}

impl Serialize for Cursor {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}
