//! Checking a password, within the limits on guessing.

use uuid::Uuid;

use super::{Email, limits, users::User};
use crate::{error::ApiResult, http::ClientAddress, rate_limit::Attempt, state::AppState};

#[derive(Clone, Copy)]
pub enum Guesser<'a> {
    Anyone {
        address: &'a ClientAddress,
        email: &'a Email,
    },
    /// The holder of a session, or of the account's wrapped keys. The id names a count that no stranger can use up.
    Trusted(Uuid),
}

/// Without a user this is false, and takes as long.
pub async fn check_password(
    state: &AppState,
    guesser: Guesser<'_>,
    password: &str,
    user: Option<&User>,
) -> ApiResult<bool> {
    let stored = user.map(|user| user.password_hash.as_str());
    // Counting inside the turn keeps a queue of right passwords from looking like a run of guesses.
    let turn = state.passwords.turn().await?;
    let mut attempt = Attempt::new(state);
    match guesser {
        Guesser::Anyone { address, email } => {
            // Guesses count against the password itself, so someone who has just reset theirs starts afresh.
            let target = stored.unwrap_or(email.as_str());
            attempt.count_address(&limits::GUESSES_FROM_ADDRESS, address).await?;
            attempt.count(&limits::PASSWORDS_FROM_ONE_PLACE, &format!("{address} {target}")).await?;
            attempt.count(&limits::PASSWORDS_FOR_ACCOUNT, target).await?;
        }
        Guesser::Trusted(id) => {
            attempt.count(&limits::PASSWORDS_FROM_ONE_PLACE, &id.to_string()).await?;
        }
    }
    let right = turn.verify(password, stored).await?;
    if right {
        attempt.forgive().await?;
    }
    Ok(right)
}
