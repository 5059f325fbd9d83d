//! What is published of a week when it closes. docs/privacy.md gives the reason for each rule.

pub mod shares;

use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;

pub use shares::BandPct;

pub const NO_TEAM: i16 = 0;
const CONTRIBUTORS_FOR_A_MEDIAN: usize = 5;
const CONTRIBUTORS_FOR_SHARES: usize = 10;

/// The figures that some people sent for a week.
#[derive(Default)]
pub struct Sent {
    pub figures: Vec<i16>,
    /// How many of those people have since left or paused without withdrawing theirs.
    pub uncounted: usize,
}

impl Sent {
    fn contributors(&self) -> usize {
        self.figures.len().saturating_sub(self.uncounted)
    }

    fn add(&mut self, other: &Self) {
        self.figures.extend(&other.figures);
        self.uncounted += other.uncounted;
    }

    fn publish(mut self, random: &mut impl FnMut() -> u64) -> Group {
        let contributors = self.contributors();
        self.figures.sort_unstable();
        let (figures, count) = (&self.figures, self.figures.len());
        Group {
            contributors,
            median_score: (contributors >= CONTRIBUTORS_FOR_A_MEDIAN)
                .then(|| (figures[(count - 1) / 2] + figures[count / 2] + 1) / 2),
            band_pct: (contributors >= CONTRIBUTORS_FOR_SHARES).then(|| BandPct::noisy(figures, random)),
        }
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    pub contributors: usize,
    #[schema(required)]
    pub median_score: Option<i16>,
    /// Null below 10 contributors.
    #[schema(required)]
    pub band_pct: Option<BandPct>,
}

#[derive(Serialize, ToSchema)]
pub struct TeamGroup {
    pub id: i16,
    #[serde(flatten)]
    pub group: Group,
}

#[derive(Serialize)]
pub struct Published {
    #[serde(flatten)]
    pub everyone: Group,
    pub teams: Vec<TeamGroup>,
    pub pool: Option<Group>,
}

/// Takes the small teams and the members of none out of `teams`, with the smallest other team if they
/// are too few: subtracting the other teams from the whole would otherwise show them alone.
fn take_pool(teams: &mut BTreeMap<i16, Sent>) -> Sent {
    let mut pool = Sent::default();
    teams.retain(|&id, sent| {
        let stands_alone = id != NO_TEAM && sent.contributors() >= CONTRIBUTORS_FOR_A_MEDIAN;
        if !stands_alone {
            pool.add(sent);
        }
        stands_alone
    });
    if (1..CONTRIBUTORS_FOR_A_MEDIAN).contains(&pool.contributors())
        && let Some((&smallest, sent)) = teams.iter().min_by_key(|(_, sent)| sent.contributors())
    {
        pool.add(sent);
        teams.remove(&smallest);
    }
    pool
}

pub fn publish(
    mut by_team: BTreeMap<i16, Sent>,
    has_teams: bool,
    random: &mut impl FnMut() -> u64,
) -> Published {
    let mut all = Sent::default();
    by_team.values().for_each(|sent| all.add(sent));
    let everyone = all.publish(random);
    // A second draw of noise over the same people would let an admin average the two.
    let mut group = |sent: Sent| match sent.contributors() == everyone.contributors {
        true => everyone.clone(),
        false => sent.publish(random),
    };
    let pool = take_pool(&mut by_team);
    let pool = (has_teams && pool.contributors() >= CONTRIBUTORS_FOR_A_MEDIAN).then(|| group(pool));
    let teams = by_team.into_iter().map(|(id, sent)| TeamGroup { id, group: group(sent) }).collect();
    Published { everyone, teams, pool }
}
