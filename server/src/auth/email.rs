use std::str::FromStr;

use lettre::Address;
use lettre::message::Mailbox;

use crate::error::ApiError;

/// The longest address that SMTP carries (RFC 5321).
const MAX_EMAIL_BYTES: usize = 254;

/// A trimmed, lower-cased address. It has no `Debug` or `Display`, to keep it out of the log.
pub struct Email(Address);

impl Email {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_mailbox(&self) -> Mailbox {
        self.0.clone().into()
    }
}

impl FromStr for Email {
    type Err = ApiError;

    fn from_str(input: &str) -> Result<Self, ApiError> {
        let normalized = input.trim().to_lowercase();
        // A quoted local part is a second spelling of a mailbox, with rate limits of its own.
        if normalized.len() > MAX_EMAIL_BYTES || normalized.contains('"') {
            return Err(ApiError::InvalidEmail);
        }
        normalized.parse().map(Self).map_err(|_| ApiError::InvalidEmail)
    }
}
