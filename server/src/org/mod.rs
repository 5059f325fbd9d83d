//! Organisations, and the team figures that they may see. Handlers read only the caller's own
//! membership: everything about other members comes from SQL functions that return aggregates.

pub mod actions;
pub mod admins;
pub mod closing;
pub mod codes;
pub mod contribution;
pub mod figures;
pub mod job;
pub mod joining;
pub mod leaving;
pub mod membership;
mod names;
pub mod organisation;
pub mod teams;

use membership::{Membership, Role};
