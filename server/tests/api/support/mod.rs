mod client;
mod database;
pub mod records;
mod server;

pub use client::{Answer, Client, PASSWORD, Person};
pub use database::TestDatabase;
pub use server::TestServer;

/// Runs `work(0)` to `work(count - 1)` at the same time.
pub fn side_by_side<T: Send>(count: usize, work: impl Fn(usize) -> T + Sync) -> Vec<T> {
    let work = &work;
    std::thread::scope(|scope| {
        let threads: Vec<_> = (0..count).map(|index| scope.spawn(move || work(index))).collect();
        threads.into_iter().map(|thread| thread.join().unwrap()).collect()
    })
}
