//! How much guessing and mail is allowed. Each count has one purpose and the narrowest subject that
//! serves, so that using one up stops as few other people as it can. A _place_ is a network address.

use crate::rate_limit::Limit;

const DAY: i32 = 24 * 60;

pub const PASSWORDS_FROM_ONE_PLACE: Limit = Limit { name: "password/place", max: 10, minutes: 15 };
/// Past this, passwords are checked only from places where the account is already signed in.
pub const PASSWORDS_FOR_ACCOUNT: Limit = Limit { name: "password/account", max: 100, minutes: 60 };
/// Past this, each account has only `PASSWORDS_DURING_A_FLOOD` from that place.
pub const PASSWORDS_FROM_ADDRESS: Limit = Limit { name: "password/address", max: 3_000, minutes: 60 };
pub const PASSWORDS_DURING_A_FLOOD: i32 = 3;

/// Two limits on each pair of place and email address, and a higher one on the email address alone,
/// which no one place can use up.
pub type EmailLimits = ([Limit; 2], Limit);
pub const CODE_GUESSES: EmailLimits = (
    [
        Limit { name: "code/place", max: 10, minutes: 60 },
        Limit { name: "code/place/day", max: 15, minutes: DAY },
    ],
    Limit { name: "code/email", max: 60, minutes: DAY },
);
pub const SIGN_UP_MAIL: EmailLimits = (
    [
        Limit { name: "sign-up/place", max: 5, minutes: 60 },
        Limit { name: "sign-up/place/day", max: 10, minutes: DAY },
    ],
    Limit { name: "sign-up/email", max: 40, minutes: DAY },
);
/// Room for an office of 500 who all sign up in one hour, with mistakes.
pub const SIGN_UPS_FROM_ADDRESS: Limit = Limit { name: "sign-up/address", max: 2_000, minutes: 60 };
/// The window is no longer than a link lasts, so while this is used up the owner has a working link.
pub const RESET_MAIL: Limit = Limit { name: "reset/email", max: 5, minutes: 60 };
