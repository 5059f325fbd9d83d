use burnout_server::org::closing::shares::{BandPct, band_of, noise};

use super::simulation::seeded;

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
