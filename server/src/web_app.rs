//! The web build's files.

use std::path::{Path, PathBuf};

use actix_files::{Files, NamedFile};
use actix_web::{
    Error, HttpRequest, HttpResponse,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    guard,
    http::{
        Method,
        header::{self, HeaderName, HeaderValue},
    },
    middleware::{Next, from_fn},
    web,
};
use anyhow::ensure;

use crate::error::ApiError;

/// react-native-web writes its styles inline, and Argon2 is WebAssembly. Scripts and requests stay on this origin.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; \
    style-src 'self' 'unsafe-inline'; \
    img-src 'self' data: blob:; font-src 'self' data:; connect-src 'self'; worker-src 'self'; \
    manifest-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

const PAGE_HEADERS: [(HeaderName, &str); 5] = [
    (header::VARY, "accept-encoding"),
    (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::CROSS_ORIGIN_OPENER_POLICY, "same-origin"),
    (header::PERMISSIONS_POLICY, "camera=(), microphone=(), geolocation=()"),
];

pub fn checked_dir(dir: PathBuf) -> anyhow::Result<PathBuf> {
    ensure!(dir.is_dir(), "BURNOUT_WEB_DIR is {}, which is not a folder", dir.display());
    Ok(dir)
}

/// Takes every path that is left, so it goes after the API's routes.
pub fn routes(config: &mut web::ServiceConfig, dir: Option<&Path>) {
    let Some(dir) = dir else { return };
    let index = dir.join("index.html");
    let screen = move || {
        let page = NamedFile::open(&index).map(NamedFile::disable_content_disposition);
        async { page.map_err(|_| ApiError::not_found()) }
    };
    let reads = guard::fn_guard(|context| matches!(context.head().method, Method::GET | Method::HEAD));
    config.service(
        web::scope("")
            .guard(reads)
            .wrap(from_fn(add_headers))
            .service(web::resource(["/", "/app", "/app/{screen:.*}"]).to(screen))
            .service(
                Files::new("/", dir)
                    .try_compressed()
                    .disable_content_disposition()
                    .default_handler(web::to(no_such_file)),
            ),
    );
}

/// The usual cause is a proxy that serves the app under a path, so a browser gets an explanation.
async fn no_such_file(request: HttpRequest) -> HttpResponse {
    let response = HttpResponse::from_error(ApiError::not_found());
    let accepted = request.headers().get(header::ACCEPT).and_then(|value| value.to_str().ok());
    if !accepted.is_some_and(|types| types.contains("text/html")) {
        return response;
    }
    let text = "There is nothing at this address.\n\nIf you run this server: the app needs an origin of its own, \
        such as https://checkin.example.com, and not a path such as /checkin/. \
        Any other page on its origin could read people's keys.\n";
    let mut response = response.set_body(text).map_into_boxed_body();
    response
        .headers_mut()
        .insert(header::CONTENT_TYPE, HeaderValue::from_static("text/plain; charset=utf-8"));
    response
}

async fn add_headers(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    // The names of assets change with their content. Everything else is checked on each use.
    let is_asset = request.path().starts_with("/assets/");
    let mut response = next.call(request).await?;
    let caching = match (response.status().is_client_error(), is_asset) {
        (true, _) => "no-store",
        (false, true) => "public, max-age=31536000, immutable",
        (false, false) => "no-cache",
    };
    for (name, value) in PAGE_HEADERS.into_iter().chain([(header::CACHE_CONTROL, caching)]) {
        response.headers_mut().insert(name, HeaderValue::from_static(value));
    }
    Ok(response)
}
