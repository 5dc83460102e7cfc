//! Live updates. A handler publishes an [`Event`] with NOTIFY; each instance's [`EventListener`]
//! receives it and signals the affected WebSockets through its [`SocketRegistry`].

mod event;
mod listener;
mod registry;
mod socket;

pub use event::{Event, publish_event};
pub use listener::EventListener;
pub use registry::SocketRegistry;
pub use socket::build_routes;
