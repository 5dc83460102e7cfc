//! Sign-in with an emailed one-time code, and the sessions that it creates.

mod code;
mod email;
mod ip_rate_limit;
mod keys;
mod mailer;
mod rate_limit;
mod routes;
mod session;

pub use ip_rate_limit::IpRateLimit;
pub use keys::Keys;
pub use mailer::{MailError, Mailer};
pub use routes::build_routes;
pub use session::{Session, SessionErrors};
