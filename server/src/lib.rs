//! The server of the burnout check-in app. `routes` lists everything that it answers.

mod account;
pub mod auth;
pub mod config;
pub mod database;
mod error;
pub mod http;
mod jobs;
mod mail;
pub mod org;
mod prelude;
pub mod push;
pub mod rate_limit;
pub mod restore;
pub mod routes;
mod secret;
pub mod server;
mod state;
mod status;
mod sync;
mod timestamp;
mod web_app;
