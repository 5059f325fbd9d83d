//! How much guessing is allowed. The limits on a network address leave room for an office of 500
//! who all sign up in one hour, with mistakes.

use crate::rate_limit::Limit;

/// Keyed by network address too, so that a stranger's guesses do not lock the owner out.
pub const PASSWORDS_FROM_ONE_PLACE: Limit = Limit { name: "password/place", max: 10, minutes: 15 };
pub const PASSWORDS_FOR_ACCOUNT: Limit = Limit { name: "password/account", max: 100, minutes: 60 };
pub const CODES_FOR_EMAIL: Limit = Limit { name: "code/email", max: 10, minutes: 60 };
pub const CODES_FOR_EMAIL_DAILY: Limit = Limit { name: "code/email/day", max: 30, minutes: 24 * 60 };
pub const GUESSES_FROM_ADDRESS: Limit = Limit { name: "guess/address", max: 3_000, minutes: 60 };
pub const MAIL_TO_EMAIL: Limit = Limit { name: "mail/email", max: 5, minutes: 60 };
pub const SIGN_UPS_AND_RESETS_FROM_ADDRESS: Limit =
    Limit { name: "sign-up/address", max: 2_000, minutes: 60 };
