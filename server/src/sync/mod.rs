//! Push and pull of a user's rows. `docs/sync-api.md` describes the protocol.

mod pull;
mod push;
mod push_request;
mod tables;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub const MAX_PUSH_ROW_COUNT: usize = 1_000;
pub const MAX_ACCOUNT_ROW_COUNT: i64 = 100_000;
const MAX_PUSH_BYTES: usize = 8 * 1024 * 1024;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(push::push_rows))
        .routes(routes!(pull::pull_rows))
        .layer(DefaultBodyLimit::max(MAX_PUSH_BYTES))
}
