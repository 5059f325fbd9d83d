//! Signing up, in and out.

mod caller;
mod email;
mod guessing;
pub mod invitation;
mod limits;
mod password;
pub mod password_change;
pub mod reset;
mod session;
pub mod sign_in;
pub mod sign_up;
mod tokens;
mod users;

pub(crate) use {caller::Caller, email::Email, password::PasswordHasher, tokens::TokenKeys};
