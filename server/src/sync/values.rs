//! Values that several tables share.

use std::fmt;

use chrono::{DateTime, Datelike, Days, NaiveDate, SecondsFormat, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

const YEARS: std::ops::RangeInclusive<i32> = 1900..=9999;
/// Enough for any time zone, with a clock that is a day out.
const DAYS_AHEAD: Days = Days::new(2);

/// What a row is judged against.
pub struct Clock {
    pub now: Stamp,
}

/// An RFC 3339 time. It is kept to the millisecond and comes back in UTC.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = DateTime, example = "2026-03-04T07:00:00.000Z")]
pub struct Stamp(DateTime<Utc>);

impl Stamp {
    pub fn time(self) -> DateTime<Utc> {
        self.0
    }

    pub fn utc_date(self) -> LocalDate {
        LocalDate(self.0.date_naive())
    }
}

impl From<DateTime<Utc>> for Stamp {
    fn from(time: DateTime<Utc>) -> Self {
        Self(DateTime::from_timestamp_millis(time.timestamp_millis()).unwrap_or(time))
    }
}

impl TryFrom<String> for Stamp {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let stamp = DateTime::parse_from_rfc3339(&text).ok().map(|time| Self::from(time.to_utc()));
        stamp.filter(|stamp| YEARS.contains(&stamp.0.year())).ok_or("must be an RFC 3339 time, from 1900 on")
    }
}

impl Serialize for Stamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

/// A day of the person's own calendar, from 1900-01-01 to two days after today in UTC.
#[derive(Clone, Copy, Deserialize, Serialize, Validate, ToSchema)]
#[serde(try_from = "String")]
#[garde(transparent)]
#[garde(context(Clock))]
#[schema(value_type = String, format = Date)]
pub struct LocalDate(#[garde(custom(not_far_ahead))] NaiveDate);

fn not_far_ahead(date: &NaiveDate, clock: &Clock) -> garde::Result {
    let latest = clock.now.0.date_naive() + DAYS_AHEAD;
    if *date > latest { Err(garde::Error::new("is more than two days ahead")) } else { Ok(()) }
}

impl TryFrom<String> for LocalDate {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        // chrono also reads "2026-3-4".
        let date = text.parse::<NaiveDate>().ok().filter(|date| YEARS.contains(&date.year()));
        date.filter(|date| date.to_string() == text)
            .map(Self)
            .ok_or("must be a real date as YYYY-MM-DD, from 1900 on")
    }
}

impl fmt::Display for LocalDate {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

/// A time on the wall clock, as HH:mm.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
pub struct TimeOfDay(String);

impl TimeOfDay {
    pub fn default_day_start() -> Self {
        Self("04:00".into())
    }
}

impl TryFrom<String> for TimeOfDay {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.as_bytes() {
            [b'0' | b'1', b'0'..=b'9', b':', b'0'..=b'5', b'0'..=b'9']
            | [b'2', b'0'..=b'3', b':', b'0'..=b'5', b'0'..=b'9'] => Ok(Self(text)),
            _ => Err("must be a time as HH:mm"),
        }
    }
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[garde(transparent)]
#[garde(context(Clock))]
#[schema(minimum = 1, maximum = 5)]
pub struct Rating(#[garde(range(min = 1, max = 5))] i32);

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CheckInKind {
    Morning,
    Evening,
}
