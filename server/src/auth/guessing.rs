//! Checking a password, within the limits on guessing.

use super::{Email, limits, session, users::User};
use crate::{prelude::*, rate_limit::Attempt};

#[derive(Clone, Copy)]
pub enum Guesser<'a> {
    Anyone {
        address: ClientAddress,
        email: &'a Email,
    },
    /// Someone who holds a token of the account, or its wrapped keys. Their tries are counted under this
    /// id, where no stranger can use them up.
    Trusted(Uuid),
}

/// Without a user this is false, after the same time.
pub async fn check_password(
    state: &AppState,
    guesser: Guesser<'_>,
    password: &str,
    user: Option<&User>,
) -> ApiResult<bool> {
    let mut stored = user.map(|user| user.password_hash.as_str());
    // A try is counted only once it has its turn to hash. Otherwise right passwords that wait in the
    // queue, not yet refunded, would use up the limit.
    let turn = state.passwords.turn().await?;
    let mut attempt = Attempt::new(state);
    // Past a limit that other people share, a right password may still pass. A wrong one gets this 429,
    // like one that was never checked.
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
            if !address.is_operator {
                refusal = attempt.tally(&limits::PASSWORDS_FROM_ADDRESS, &address.to_string()).await?.refusal;
            }
            if let Some(error) = refusal.take_if(|_| own.used > limits::PASSWORDS_DURING_A_FLOOD) {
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
        attempt.refund().await?;
        return Ok(true);
    }
    refusal.map_or(Ok(false), Err)
}
