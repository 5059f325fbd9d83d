use lettre::Address;
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

const MAX_BYTES: usize = 254;
const NOT_AN_ADDRESS: &str = "Enter an email address, such as name@example.com.";

/// An email address. Case and outer spaces are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email, max_length = 254)]
pub struct Email(Address);

impl TryFrom<String> for Email {
    type Error = &'static str;

    fn try_from(typed: String) -> Result<Self, Self::Error> {
        let text: String = typed.trim().to_lowercase().nfc().collect();
        if text.len() > MAX_BYTES || text.contains(|c: char| c.is_control() || c.is_whitespace()) {
            return Err(NOT_AN_ADDRESS);
        }
        text.parse().map(Self).map_err(|_| NOT_AN_ADDRESS)
    }
}

impl Email {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn address(&self) -> &Address {
        &self.0
    }
}
