//! Black-box tests. Each runs the real program on a database of its own, made through
//! `TEST_DATABASE_URL`, which must name a superuser.

mod bad_input;
mod deletion;
mod guessing;
mod invitations;
mod isolation;
mod paging;
mod passwords;
mod records;
mod rules;
mod running;
mod saving;
mod sessions;
mod sign_up;
mod support;
mod teams;
mod upgrading;
mod web_app;
mod wrapped_keys;
