//! Codes that people read out and type.

use crate::{secret::random_number, state::AppState};

/// Nothing that looks like anything else: no 0, 1, I, L or O, and no B, G, S, U, W or Z beside 8,
/// 6, 5, V, VV and 2.
const ALPHABET: &[u8] = b"23456789ACDEFHJKMNPQRTVXY";
const INVITE_CODE_LENGTH: usize = 8;
/// Longer, since it gives more. That also keeps it from ever equalling an invite code.
const ADMIN_CODE_LENGTH: usize = 12;

fn random_code(length: usize) -> String {
    (0..length).map(|_| char::from(ALPHABET[(random_number() % ALPHABET.len() as u64) as usize])).collect()
}

pub fn new_invite_code() -> String {
    random_code(INVITE_CODE_LENGTH)
}

pub fn new_admin_code() -> String {
    random_code(ADMIN_CODE_LENGTH)
}

pub fn admin_code_digest(state: &AppState, code: &str) -> Vec<u8> {
    state.secret.digest("admin-code", code)
}

/// A code as it was typed or pasted, without its spaces and dashes, in capitals.
pub fn tidy(typed: &str) -> String {
    typed.chars().filter(|character| character.is_alphanumeric()).flat_map(char::to_uppercase).collect()
}
