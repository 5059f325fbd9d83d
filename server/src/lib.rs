//! The server of the burnout check-in app. `server::routes` lists everything that it answers.

mod account;
pub mod auth;
pub mod config;
pub mod database;
mod error;
mod housekeeping;
mod http;
pub mod logging;
mod mail;
pub mod openapi;
pub mod org;
mod push;
mod rate_limit;
pub mod restore;
mod secret;
pub mod server;
mod state;
mod status;
mod sync;
mod timestamp;
mod web_app;
