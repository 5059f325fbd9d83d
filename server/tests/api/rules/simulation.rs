//! An admin who knows who joined, left or moved, and tries to name that person's band. docs/privacy.md
//! has the table that this prints with `--nocapture`.
//!
//! The admin is the best possible for what they look at: they learn from many simulated teams which
//! band most often lies behind each change in the figures, and are scored on other teams.

use std::collections::{BTreeMap, HashMap};

use burnout_server::org::closing::{
    Group, Published, Sent, publish,
    shares::{BandPct, band_of},
};

const TRIALS: usize = 20_000;
/// A change must have been seen this often before the admin's certainty about it means anything.
const SEEN_ENOUGH: u32 = 100;

/// SplitMix64.
pub fn seeded(mut state: u64) -> impl FnMut() -> u64 {
    move || {
        state = state.wrapping_add(0x9E37_79B9_7F4A_7C15);
        let mixed = (state ^ (state >> 30)).wrapping_mul(0xBF58_476D_1CE4_E5B9);
        let mixed = (mixed ^ (mixed >> 27)).wrapping_mul(0x94D0_49BB_1331_11EB);
        mixed ^ (mixed >> 31)
    }
}

/// Nearly normal, and kept on the scale.
fn around(middle: i16, spread: f64, random: &mut impl FnMut() -> u64) -> i16 {
    let normal = (0..12).map(|_| random() as f64 / u64::MAX as f64).sum::<f64>() - 6.0;
    (middle + (spread * normal).round() as i16).clamp(0, 100)
}

#[derive(Clone, Copy, PartialEq)]
enum Event {
    /// Joining is the same, with the weeks the other way round.
    Leaves,
    /// To a second team of the same size.
    Moves,
}

#[derive(Clone, Copy)]
struct Setting {
    /// The team without the person.
    size: usize,
    /// How far each figure strays from week to week.
    drift: f64,
    event: Event,
    /// How many weeks on each side of the event the admin averages.
    weeks: usize,
}

/// The person's band in the last week before the event, and the weeks published before and after it.
fn trial(setting: Setting, random: &mut impl FnMut() -> u64) -> (usize, [Vec<Published>; 2]) {
    let usual: Vec<i16> = (0..=2 * setting.size).map(|_| around(42, 18.0, random)).collect();
    let mut band = 0;
    let sides = [Some(1), (setting.event == Event::Moves).then_some(2)].map(|persons_team| {
        let weeks = (0..setting.weeks).map(|_| {
            let mut teams = BTreeMap::<i16, Sent>::new();
            for (index, &usual) in usual.iter().enumerate() {
                let figure = if setting.drift > 0.0 { around(usual, setting.drift, random) } else { usual };
                let team = if index == 0 { persons_team } else { Some(1 + i16::from(index > setting.size)) };
                if index == 0 && team == Some(1) {
                    band = band_of(figure);
                }
                if let Some(team) = team {
                    teams.entry(team).or_default().figures.push(figure);
                }
            }
            publish(teams, true, random)
        });
        weeks.collect()
    });
    (band, sides)
}

/// The person's team, and the other view that their going changes: the whole firm, or their new team.
fn views(week: &Published, event: Event) -> [(&Group, f64); 2] {
    let other = if event == Event::Moves { (&week.teams[1].group, -1.0) } else { (&week.everyone, 1.0) };
    [(&week.teams[0].group, 1.0), other]
}

/// The band that seems to have lost most heads, and by how many half heads it leads the next.
fn clue_from_shares(sides: &[Vec<Published>; 2], event: Event) -> [i64; 2] {
    let mut lost = [0.0; 4];
    for (weeks, side) in sides.iter().zip([1.0, -1.0]) {
        for (group, sign) in weeks.iter().flat_map(|week| views(week, event)) {
            let Some(BandPct { low, watch, elevated, high }) = group.band_pct else { continue };
            for (lost, share) in lost.iter_mut().zip([low, watch, elevated, high]) {
                *lost +=
                    side * sign * f64::from(share) * group.contributors as f64 / 100.0 / weeks.len() as f64;
            }
        }
    }
    let mut bands = [0, 1, 2, 3];
    bands.sort_by(|&a, &b| lost[b].total_cmp(&lost[a]));
    [bands[0] as i64, (2.0 * (lost[bands[0]] - lost[bands[1]])).min(8.0) as i64]
}

/// Which way the medians moved, and where they stood.
fn clue_from_medians(sides: &[Vec<Published>; 2], event: Event) -> [i64; 2] {
    let median = |(group, sign): (&Group, f64)| sign as i64 * i64::from(group.median_score.unwrap());
    let total =
        |weeks: &[Published]| weeks.iter().flat_map(|week| views(week, event)).map(median).sum::<i64>();
    let fall = (total(&sides[0]) - total(&sides[1])) / sides[0].len() as i64;
    [fall.signum() * (1 + fall.abs() / 4).min(3), median(views(&sides[0][0], event)[0]) / 10]
}

/// How often the admin is right, and how sure they can be at best, in per cent.
fn score(cases: &[(usize, Vec<i64>)]) -> (u32, u32) {
    let (learning, testing) = cases.split_at(cases.len() / 2);
    let mut seen = HashMap::<&[i64], [u32; 4]>::new();
    learning.iter().for_each(|(band, clue)| seen.entry(clue).or_default()[*band] += 1);
    let guess =
        |clue: &[i64]| seen.get(clue).map_or(1, |bands| (0..4).max_by_key(|&band| bands[band]).unwrap());
    let right = testing.iter().filter(|(band, clue)| guess(clue) == *band).count();
    let sureness = seen.values().filter_map(|bands| {
        let times: u32 = bands.iter().sum();
        (times >= SEEN_ENOUGH).then(|| 100 * bands.iter().max().unwrap() / times)
    });
    ((100.0 * right as f64 / testing.len() as f64).round() as u32, sureness.max().unwrap_or(0))
}

/// By guessing, from the shares, and from shares and medians.
fn scores(setting: Setting) -> [(u32, u32); 3] {
    let mut random = seeded(setting.size as u64);
    let clues: Vec<_> = (0..TRIALS)
        .map(|_| trial(setting, &mut random))
        .map(|(band, sides)| {
            (
                band,
                [clue_from_shares(&sides, setting.event), clue_from_medians(&sides, setting.event)].concat(),
            )
        })
        .collect();
    [0, 2, 4].map(|used| {
        score(&clues.iter().map(|(band, clue)| (*band, clue[..used].to_vec())).collect::<Vec<_>>())
    })
}

#[test]
fn an_admin_who_knows_who_came_or_went_is_never_sure_of_their_band_from_the_shares() {
    println!("Team | Figures | Event | Weeks | Guessing | Shares | Surest | Shares and medians");
    for size in [5, 12, 30] {
        for (drift, figures) in [(0.0, "steady"), (8.0, "changing")] {
            for (event, name, weeks) in
                [(Event::Leaves, "leaves", 1), (Event::Moves, "moves", 1), (Event::Leaves, "leaves", 8)]
            {
                let [(guessing, _), (shares, surest), (both, _)] =
                    scores(Setting { size, drift, event, weeks });
                println!("{size} | {figures} | {name} | {weeks} | {guessing} | {shares} | {surest} | {both}");
                if weeks == 1 {
                    assert!(shares <= guessing + 15 && surest <= 85 && both <= 70, "{size} {figures} {name}");
                }
            }
        }
    }
}
