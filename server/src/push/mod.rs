//! Reminders in a browser, by Web Push. Devices work out when to ring. The server is told the
//! instants and nothing about them, and at each sends a message that holds only that instant.

mod address;
pub mod ringing;
mod sender;
mod services;
mod subscription;
mod times;

use actix_web::web;
use utoipa::OpenApi;

pub use sender::Sender;
pub use services::PushServices;
pub use times::RingTimes;

#[derive(OpenApi)]
#[openapi(paths(subscription::show, subscription::subscribe, subscription::unsubscribe, subscription::test))]
pub struct Api;

pub fn routes(config: &mut web::ServiceConfig) {
    config
        .service(
            web::resource("/account/push")
                .get(subscription::show)
                .put(subscription::subscribe)
                .delete(subscription::unsubscribe),
        )
        .service(web::resource("/account/push/test").post(subscription::test));
}
