//! Checking a password, within the limits on guessing.

use uuid::Uuid;

use super::{Email, limits, session, users::User};
use crate::{error::ApiResult, http::ClientAddress, rate_limit::Attempt, state::AppState};

#[derive(Clone, Copy)]
pub enum Guesser<'a> {
    Anyone {
        address: ClientAddress,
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
    let mut stored = user.map(|user| user.password_hash.as_str());
    // Counting inside the turn keeps a queue of right passwords from looking like a run of guesses.
    let turn = state.passwords.turn().await?;
    let mut attempt = Attempt::new(state);
    // Past a limit that others share, a wrong password is refused as one that went unheard is.
    let mut refusal = None;
    match guesser {
        Guesser::Trusted(id) => attempt.count(&limits::PASSWORDS_FROM_ONE_PLACE, &id.to_string()).await?,
        Guesser::Anyone { address, email } => {
            // Guesses count against the password itself, so someone who has just reset theirs starts afresh.
            let target = stored.unwrap_or(email.as_str());
            let own =
                attempt.tally(&limits::PASSWORDS_FROM_ONE_PLACE, &format!("{address} {target}")).await?;
            if let Some(error) = own.refusal {
                return Err(error);
            }
            if !address.is_operator() {
                refusal = attempt.tally(&limits::PASSWORDS_FROM_ADDRESS, &address.to_string()).await?.refusal;
            }
            if let Some(error) = refusal.take_if(|_| own.used > limits::TRIES_IN_A_CROWD) {
                return Err(error);
            }
            if let Some(error) = attempt.tally(&limits::PASSWORDS_FOR_ACCOUNT, target).await?.refusal {
                refusal = Some(error);
                if !session::exists_at(state, user.map(|user| user.id).unwrap_or_default(), address).await? {
                    stored = None;
                }
            }
        }
    }
    if turn.verify(password, stored).await? {
        attempt.forgive().await?;
        return Ok(true);
    }
    refusal.map_or(Ok(false), Err)
}
