//! One's own account: what it holds, and deleting it.

pub mod deletion;
pub mod journals;
pub mod listing;
pub mod profile;
pub mod wrapped_keys;
