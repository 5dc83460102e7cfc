use axum::Json;
use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiResult, ErrorBody};
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    #[schema(examples("ok"))]
    status: &'static str,
}

/// Check that the server reaches PostgreSQL.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    responses(
        (status = 200, description = "PostgreSQL responds", body = HealthResponse),
        (status = 503, description = "PostgreSQL is unavailable", body = ErrorBody),
    )
)]
async fn get_health(State(state): State<SharedState>) -> ApiResult<Json<HealthResponse>> {
    state.database.run(async |connection| connection.ping().await).await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
