//! Band shares. Exact ones are head counts, and give away the band of whoever joins or leaves.

use serde::Serialize;
use utoipa::ToSchema;

/// The lowest figure of Watch, Elevated and High.
const BAND_EDGES: [i16; 3] = [30, 50, 70];
/// One person changes the odds of any published shares by a factor of at most e to this power.
const EPSILON: f64 = 1.0;

/// Whole percentages that sum to 100, of head counts with noise added.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
pub struct BandPct {
    pub low: u8,
    pub watch: u8,
    pub elevated: u8,
    pub high: u8,
}

pub fn band_of(figure: i16) -> usize {
    BAND_EDGES.iter().filter(|&&edge| figure >= edge).count()
}

/// Two-sided geometric: the chance of `k` is in proportion to e^(−ε|k|).
pub fn noise(random: &mut impl FnMut() -> u64) -> i64 {
    let again = ((-EPSILON).exp() * u64::MAX as f64) as u64;
    let mut geometric =
        || std::iter::repeat_with(&mut *random).take_while(|&drawn| drawn < again).count() as i64;
    geometric() - geometric()
}

impl BandPct {
    pub fn noisy(figures: &[i16], random: &mut impl FnMut() -> u64) -> Self {
        let mut counts = [0; 4];
        figures.iter().for_each(|&figure| counts[band_of(figure)] += 1);
        Self::of(counts.map(|count| (count + noise(random)).max(0)))
    }

    /// The points left over go to the largest remainders, the lower band first on a tie.
    pub fn of(counts: [i64; 4]) -> Self {
        let counts = if counts == [0; 4] { [1; 4] } else { counts };
        let total: i64 = counts.iter().sum();
        let mut shares = counts.map(|count| (count * 100 / total) as u8);
        let mut bands = [0, 1, 2, 3];
        bands.sort_by_key(|&band| -(counts[band] * 100 % total));
        let spare = 100 - shares.iter().sum::<u8>();
        bands[..spare.into()].iter().for_each(|&band| shares[band] += 1);
        let [low, watch, elevated, high] = shares;
        Self { low, watch, elevated, high }
    }
}
