//! Start-up, logging, and shutdown.

use std::{io::ErrorKind, net::TcpListener, num::NonZero, thread};

use actix_web::{App, HttpServer, middleware::from_fn, web};
use anyhow::{Context, anyhow};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::{filter::Targets, fmt, prelude::*};

use crate::{
    auth::{PasswordHasher, TokenKeys},
    config::{Config, Site},
    database::Database,
    http, jobs,
    mail::Mailer,
    push,
    restore::{self, IdList},
    routes,
    state::AppState,
    sync, web_app,
};

/// Postgres does most of the work, so more threads would only split the connections more thinly.
const MAX_WORKERS: usize = 4;
/// Each password hash in progress takes 19 MiB.
const MAX_HASHERS: usize = 4;
const SHUTDOWN_GRACE_SECONDS: u64 = 10;
const DEFAULT_LOG_FILTER: &str = "warn,burnout_server=info";

/// Serves until SIGINT or SIGTERM, then lets the requests in progress finish.
pub async fn serve(mut config: Config) -> anyhow::Result<()> {
    let listener = listen(&config.site)?;
    config.site.port = listener.local_addr()?.port();
    let web_dir = config.web_dir.map(web_app::checked_dir).transpose()?;
    let database = Database::prepare(&config.database_url).await?;
    for advice in restore::finish(&database, &config.data_dir).await? {
        tracing::warn!(advice, "after the restore");
    }
    let cores = thread::available_parallelism().map_or(1, NonZero::get);
    let state = AppState {
        pool: database.pool(1),
        site: config.site.clone(),
        tokens: TokenKeys::new(&config.secret)?,
        push: push::Sender::new(config.push_services, &config.secret, &config.site)?.into(),
        secret: config.secret,
        passwords: PasswordHasher::new(cores.div_ceil(2).min(MAX_HASHERS)),
        mailer: config.mail.as_ref().map(|mail| Mailer::new(mail, &config.site)).transpose()?,
        deleted: IdList::open(&config.data_dir, "deleted-accounts")?,
        revoked: restore::revoked_grants(&config.data_dir)?,
        requests: Default::default(),
        trusted_proxies: config.trusted_proxies,
        notice: config.notice,
    };
    jobs::start(&state, database.pool(1)).await?;

    let needs_invitation = state.mailer.is_none() && state.site.is_shared();
    let (mut interrupt, mut terminate) = (signal(SignalKind::interrupt())?, signal(SignalKind::terminate())?);
    let workers = cores.min(MAX_WORKERS);
    let connections = (config.database_connections / workers as u32).max(1);
    let for_requests = database.with_statement_limit(http::TIME_LIMIT);
    let server = HttpServer::new(move || {
        let pool = for_requests.pool(connections);
        App::new()
            .app_data(web::Data::new(sync::SaveQueue::start(pool.clone())))
            .app_data(web::Data::new(AppState { pool, ..state.clone() }))
            .wrap(from_fn(http::limit_time))
            .wrap(from_fn(http::finish_response))
            .configure(routes::add)
            .configure(|config| web_app::routes(config, web_dir.as_deref()))
    })
    .workers(workers)
    .tcp_nodelay(true)
    // Left to itself, actix-web drops the requests in progress on SIGINT.
    .shutdown_signal(async move {
        tokio::select! { _ = interrupt.recv() => {}, _ = terminate.recv() => {} }
        tracing::info!("stopping");
    })
    .shutdown_timeout(SHUTDOWN_GRACE_SECONDS)
    .listen(listener)?
    .run();

    let Site { host, port, .. } = &config.site;
    tracing::info!(host, port, url = config.site.url(), needs_invitation, "listening");
    server.await?;
    tracing::info!("stopped");
    Ok(())
}

fn listen(Site { host, port, .. }: &Site) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host.as_str(), *port)).map_err(|error| match error.kind() {
        ErrorKind::AddrInUse => {
            anyhow!("port {port} is already in use; stop what is using it, or set PORT to another")
        }
        _ => anyhow!("cannot listen on {host}:{port}: {error}"),
    })
}

/// JSON lines on stdout. Nothing that a person wrote, and no address or token, is ever logged.
pub fn start_logging() -> anyhow::Result<()> {
    let filter = std::env::var("RUST_LOG").ok().filter(|value| !value.is_empty());
    let targets: Targets =
        filter.as_deref().unwrap_or(DEFAULT_LOG_FILTER).parse().context("RUST_LOG is not valid")?;
    // Launchers wait for the "listening" line, whatever the filter.
    let targets = targets.with_target("burnout_server::server", tracing::Level::INFO);
    tracing_subscriber::registry().with(fmt::layer().json().flatten_event(true)).with(targets).init();
    Ok(())
}
