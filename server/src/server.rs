//! Start-up, the list of routes, and shutdown.

use std::{io::ErrorKind, net::TcpListener, num::NonZero, thread};

use actix_web::{App, HttpServer, middleware::from_fn, rt, web};
use anyhow::anyhow;

use crate::{
    account,
    auth::{self, PasswordHasher, TokenKeys},
    config::{Config, Site},
    database::Database,
    housekeeping, http,
    mail::Mailer,
    openapi, org, push,
    restore::{self, IdList},
    secret::ServerSecret,
    state::AppState,
    status, sync, web_app,
};

/// Postgres does most of the work, so more threads would only split the connections more thinly.
const MAX_WORKERS: usize = 4;
/// Each keeps 19 MiB.
const MAX_HASHERS: usize = 4;
const SHUTDOWN_GRACE_SECONDS: u64 = 10;

fn routes(config: &mut web::ServiceConfig) {
    config
        .configure(sync::routes)
        .configure(auth::routes)
        .configure(account::routes)
        .configure(org::routes)
        .configure(push::routes)
        .configure(status::routes)
        .configure(openapi::routes);
}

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
    let secret = ServerSecret::new(&config.token_secret);
    let state = AppState {
        pool: database.pool(1),
        site: config.site.clone(),
        tokens: TokenKeys::new(&secret)?,
        push: push::Sender::new(config.push_services, &secret, &config.site)?.into(),
        secret,
        passwords: PasswordHasher::new(cores.div_ceil(2).min(MAX_HASHERS)),
        mailer: config.mail.as_ref().map(|mail| Mailer::new(mail, &config.site)).transpose()?,
        deleted: IdList::open(&config.data_dir, "deleted-accounts")?,
        revoked: restore::revoked_grants(&config.data_dir)?,
        requests: Default::default(),
        trusted_proxies: config.trusted_proxies,
        notice: config.notice,
    };
    housekeeping::run(&state).await?;
    rt::spawn(org::job::run_on_schedule(database.pool(1), config.token_secret.clone()));
    rt::spawn(housekeeping::run_on_schedule(state.clone()));
    rt::spawn(push::ringing::run_on_schedule(state.clone()));

    let needs_invitation = state.needs_invitation();
    let stop = stop_requested()?;
    let workers = cores.min(MAX_WORKERS);
    let connections = (config.database_connections / workers as u32).max(1);
    let for_requests = database.with_statement_limit(http::TIME_LIMIT);
    let server = HttpServer::new(move || {
        App::new()
            .app_data(web::Data::new(AppState { pool: for_requests.pool(connections), ..state.clone() }))
            .wrap(from_fn(http::limit_time))
            .wrap(from_fn(http::finish_response))
            .configure(routes)
            .configure(|config| web_app::routes(config, web_dir.as_deref()))
    })
    .workers(workers)
    .tcp_nodelay(true)
    .shutdown_signal(async {
        stop.await;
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

/// Left to itself, actix-web drops the requests in progress on SIGINT.
#[cfg(unix)]
fn stop_requested() -> std::io::Result<impl Future<Output = ()>> {
    use rt::signal::unix::{SignalKind, signal};
    use std::task::Poll;

    let mut signals = [signal(SignalKind::interrupt())?, signal(SignalKind::terminate())?];
    Ok(std::future::poll_fn(move |context| {
        let received = signals.iter_mut().any(|signal| signal.poll_recv(context).is_ready());
        if received { Poll::Ready(()) } else { Poll::Pending }
    }))
}

#[cfg(not(unix))]
fn stop_requested() -> std::io::Result<impl Future<Output = ()>> {
    Ok(async { drop(rt::signal::ctrl_c().await) })
}
