use std::time::Instant;

use burnout_server::rate_limit::{REQUEST_WINDOW, REQUESTS_PER_WINDOW, RequestCounter};
use uuid::Uuid;

#[test]
fn a_flood_stops_one_account_until_the_next_window() {
    let (counter, now) = (RequestCounter::default(), Instant::now());
    let (flooder, other) = (Uuid::new_v4(), Uuid::new_v4());
    assert!((0..REQUESTS_PER_WINDOW).all(|_| counter.count(flooder, now).is_ok()));
    assert!(counter.count(flooder, now).is_err());
    assert!(counter.count(other, now).is_ok());
    assert!(counter.count(flooder, now + REQUEST_WINDOW).is_ok());
}
