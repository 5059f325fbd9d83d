//! The short lines of text that admins write and members read.

use crate::prelude::*;

/// The name of an organisation or a team.
#[derive(Deserialize, Validate, ToSchema)]
pub struct NewName {
    #[garde(custom(self::name))]
    #[schema(min_length = 1, max_length = 80)]
    pub name: String,
}

/// Characters that draw nothing: joiners, direction marks, fillers, selectors and tags.
fn is_invisible(character: char) -> bool {
    character.is_whitespace()
        || matches!(u32::from(character),
            0xAD | 0x34F | 0x61C | 0x115F | 0x1160 | 0x17B4 | 0x17B5 | 0x180B..=0x180F | 0x200B..=0x200F
            | 0x202A..=0x202E | 0x2060..=0x206F | 0x2800 | 0x3164 | 0xFE00..=0xFE0F | 0xFEFF | 0xFFA0
            | 0xFFF9..=0xFFFB | 0x1D173..=0x1D17A | 0xE0000..=0xE0FFF)
}

pub fn is_blank(text: &str) -> bool {
    text.chars().all(is_invisible)
}

/// What two names that look the same have in common.
pub fn folded(name: &str) -> String {
    name.chars().filter(|&character| !is_invisible(character)).flat_map(char::to_lowercase).collect()
}

/// A `garde` rule. `noun` is what the form calls the field.
pub fn one_line(text: &str, noun: &str, max_chars: usize) -> garde::Result {
    let text = text.trim();
    let problem = if is_blank(text) {
        format!("The {noun} cannot be empty.")
    } else if text.chars().count() > max_chars {
        format!("The {noun} can have at most {max_chars} characters.")
    } else if text.contains(char::is_control) || text.contains(['\u{2028}', '\u{2029}']) {
        format!("The {noun} must be one line of text.")
    } else {
        return Ok(());
    };
    Err(garde::Error::new(problem))
}

pub fn name(text: &str, _: &()) -> garde::Result {
    one_line(text, "name", 80)
}
