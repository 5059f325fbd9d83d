//! Reminders in a browser, by Web Push. Devices work out when to ring. The server is told the
//! instants and nothing about them, and at each sends a message that holds only that instant.

mod address;
pub mod ringing;
mod sender;
mod services;
pub mod subscription;
mod times;

pub use {sender::Sender, services::PushServices, times::RingTimes};
