//! Pushing and pulling a person's rows. Rows are validated here and merged in Postgres
//! (migrations/0003_sync.sql).

mod batch;
mod cursor;
mod exchange;
mod keys;
mod listing;
mod request;
mod rows;
pub mod schema;
mod table;
mod values;

use actix_web::web;
use utoipa::OpenApi;

pub use values::Stamp;

const MAX_REQUEST_BYTES: usize = 8 * 1024 * 1024;
const MAX_REQUEST_ROWS: usize = 2_000;
const MAX_PAGE_ROWS: i32 = 2_000;
/// A page ends early at this size, so that it arrives within the app's timeout on a poor signal.
const PAGE_BYTES: i32 = 1024 * 1024;
/// Tombstones included. Ten years with twenty tags a day come to about 100,000.
const MAX_ACCOUNT_ROWS: i64 = 500_000;

#[derive(OpenApi)]
#[openapi(paths(exchange::sync, listing::list_rows), components(schemas(table::Table)))]
pub struct Api;

pub fn routes(config: &mut web::ServiceConfig) {
    config
        .service(web::resource("/sync").post(exchange::sync))
        .service(web::resource("/users/{userId}/{table}").get(listing::list_rows));
}
