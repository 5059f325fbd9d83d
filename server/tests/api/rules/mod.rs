//! Rules that need no running server. They are here and not beside their source, since tests in the
//! library would have cargo compile all of it a second time.

mod client_address;
mod push_services;
mod request_counter;
mod shares;
mod simulation;
