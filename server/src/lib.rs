//! Sign-in, sync and catalog releases for Second Pour and its sister apps.
//!
//! All state is in PostgreSQL or the catalog directory, so any number of instances can run side
//! by side.

mod account;
mod auth;
mod catalog;
mod config;
mod database;
mod error;
mod extract;
mod health;
mod live;
mod purge;
mod router;
mod server;
mod state;
mod sync;
mod timestamp;

pub use config::Config;
pub use purge::purge_expired_rows;
pub use router::build_openapi;
pub use server::Server;
