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
    pub(super) low: u8,
    pub(super) watch: u8,
    pub(super) elevated: u8,
    pub(super) high: u8,
}

pub(super) fn band_of(figure: i16) -> usize {
    BAND_EDGES.iter().filter(|&&edge| figure >= edge).count()
}

/// Two-sided geometric: the chance of `k` is in proportion to e^(−ε|k|).
fn noise(random: &mut impl FnMut() -> u64) -> i64 {
    let again = ((-EPSILON).exp() * u64::MAX as f64) as u64;
    let mut geometric =
        || std::iter::repeat_with(&mut *random).take_while(|&drawn| drawn < again).count() as i64;
    geometric() - geometric()
}

impl BandPct {
    pub(super) fn noisy(figures: &[i16], random: &mut impl FnMut() -> u64) -> Self {
        let mut counts = [0; 4];
        figures.iter().for_each(|&figure| counts[band_of(figure)] += 1);
        Self::of(counts.map(|count| (count + noise(random)).max(0)))
    }

    /// The points left over go to the largest remainders, the lower band first on a tie.
    pub(super) fn of(counts: [i64; 4]) -> Self {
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

#[cfg(test)]
mod tests {
    use super::{super::simulation::seeded, *};

    #[test]
    fn percentages_sum_to_100_with_spare_points_to_the_largest_remainders() {
        let shares = |low, watch, elevated, high| BandPct { low, watch, elevated, high };
        assert_eq!(BandPct::of([4, 4, 4, 0]), shares(34, 33, 33, 0));
        assert_eq!(BandPct::of([1, 2, 3, 5]), shares(9, 18, 27, 46));
        assert_eq!(BandPct::of([0; 4]), shares(25, 25, 25, 25));
        assert_eq!([0, 29, 30, 49, 50, 69, 70, 100].map(band_of), [0, 0, 1, 1, 2, 2, 3, 3]);
    }

    #[test]
    fn each_step_of_noise_is_e_times_rarer_than_the_one_before() {
        let mut random = seeded(1);
        let drawn: Vec<i64> = (0..200_000).map(|_| noise(&mut random)).collect();
        let times = |value| drawn.iter().filter(|&&drawn| drawn == value).count() as f64;
        for (nearer, further) in [(0, 1), (1, 2), (2, 3), (0, -1), (-1, -2), (-2, -3)] {
            assert!((times(nearer) / times(further) - std::f64::consts::E).abs() < 0.15, "{further}");
        }
    }
}
