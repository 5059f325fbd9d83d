//! JSON lines on stdout. Nothing that a person wrote, and no address or token, is ever logged.

use anyhow::Context;
use tracing_subscriber::{filter::Targets, fmt, prelude::*};

const DEFAULT_FILTER: &str = "warn,burnout_server=info";

pub fn start() -> anyhow::Result<()> {
    let filter = std::env::var("RUST_LOG").ok().filter(|value| !value.is_empty());
    let targets: Targets =
        filter.as_deref().unwrap_or(DEFAULT_FILTER).parse().context("RUST_LOG is not valid")?;
    // Launchers wait for the "listening" line, whatever the filter.
    let targets = targets.with_target("burnout_server::server", tracing::Level::INFO);
    tracing_subscriber::registry().with(fmt::layer().json().flatten_event(true)).with(targets).init();
    Ok(())
}
