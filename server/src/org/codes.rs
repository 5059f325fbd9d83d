//! Codes that people read out and type.

use crate::state::AppState;

/// Leaves out characters that are easily confused: 0, 1, I, L and O, and B, G, S, U, W and Z, which
/// look like 8, 6, 5, V, VV and 2.
const ALPHABET: &[u8] = b"23456789ACDEFHJKMNPQRTVXY";
const INVITE_CODE_LENGTH: usize = 8;
/// Longer, since it grants more. That also keeps it from ever equalling an invite code.
const ADMIN_CODE_LENGTH: usize = 12;

fn random_code(length: usize) -> String {
    (0..length).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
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
pub fn normalised(typed: &str) -> String {
    typed.chars().filter(|character| character.is_alphanumeric()).flat_map(char::to_uppercase).collect()
}
