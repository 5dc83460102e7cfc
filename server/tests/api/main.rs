//! Tests of the server's binary over HTTP, with real PostgreSQL and SMTP. `sqlx::test` gives each
//! test a database of its own. They are one crate because each test crate is linked separately.

mod account;
mod catalog;
mod http;
mod lifecycle;
mod live_updates;
mod logging;
mod merge;
mod merge_properties;
mod outages;
mod pull;
mod purge;
mod push_limits;
mod push_validation;
mod sign_in;
mod sign_in_limits;
mod support;
mod tokens;
