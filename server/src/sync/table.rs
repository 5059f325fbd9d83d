use serde::Serialize;
use utoipa::ToSchema;

use super::rows::{self, Row};

/// Something to do with a table's type of row.
pub trait WithRow {
    type Output;

    fn run<R: Row>(self) -> Self::Output;
}

// Batches are applied in this order, which puts tags before their logs.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Table {
    CheckIns,
    Goals,
    Reflections,
    Tags,
    TagLogs,
    HealthDays,
    Scores,
    Insights,
    Settings,
}

impl Table {
    pub const ALL: [Self; 9] = [
        Self::CheckIns,
        Self::Goals,
        Self::Reflections,
        Self::Tags,
        Self::TagLogs,
        Self::HealthDays,
        Self::Scores,
        Self::Insights,
        Self::Settings,
    ];

    pub fn named(name: &str) -> Option<Self> {
        Self::ALL.into_iter().find(|table| table.name() == name)
    }

    pub fn name(self) -> &'static str {
        match self {
            Self::CheckIns => "checkins",
            Self::Goals => "goals",
            Self::Reflections => "reflections",
            Self::Tags => "tags",
            Self::TagLogs => "taglogs",
            Self::HealthDays => "healthdays",
            Self::Scores => "scores",
            Self::Insights => "insights",
            Self::Settings => "settings",
        }
    }

    pub fn with_row<W: WithRow>(self, work: W) -> W::Output {
        match self {
            Self::CheckIns => work.run::<rows::CheckIn>(),
            Self::Goals => work.run::<rows::Goal>(),
            Self::Reflections => work.run::<rows::Reflection>(),
            Self::Tags => work.run::<rows::Tag>(),
            Self::TagLogs => work.run::<rows::TagLog>(),
            Self::HealthDays => work.run::<rows::HealthDay>(),
            Self::Scores => work.run::<rows::Score>(),
            Self::Insights => work.run::<rows::Insight>(),
            Self::Settings => work.run::<rows::Settings>(),
        }
    }
}
