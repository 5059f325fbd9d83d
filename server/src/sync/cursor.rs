use std::fmt;

const VERSION: &str = "v2";

/// How far a device has pulled.
#[derive(Default)]
pub struct Cursor {
    /// The device has every record up to this version. None before its first page.
    pub reached: Option<i64>,
    /// During a first pull, which goes by key descending: it still lacks the keys before this one.
    pub before_key: Option<String>,
    /// With `run`, the state of the journal that the device has been told is safe. A database that
    /// never reached it has been restored from a backup.
    pub head: i64,
    pub run: i64,
}

impl Cursor {
    /// A cursor that cannot be read stands for a head that no journal has reached, and so for a reset.
    pub fn read(text: &str) -> Self {
        Self::parse(text).unwrap_or(Self { head: i64::MAX, ..Self::default() })
    }

    fn parse(text: &str) -> Option<Self> {
        let [VERSION, reached, head, run, key] = text.splitn(6, '.').collect::<Vec<_>>()[..] else {
            return None;
        };
        let (reached, head) = (reached.parse().ok()?, head.parse().ok()?);
        let run = u64::from_str_radix(run, 16).ok()?.cast_signed();
        let before_key = (!key.is_empty()).then(|| key.to_owned());
        let valid = (0..=head).contains(&reached) && key.bytes().all(|byte| byte.is_ascii_graphic());
        valid.then_some(Self { reached: Some(reached), before_key, head, run })
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let (reached, key) = (self.reached.unwrap_or(0), self.before_key.as_deref().unwrap_or_default());
        write!(formatter, "{VERSION}.{reached}.{}.{:x}.{key}", self.head, self.run)
    }
}
