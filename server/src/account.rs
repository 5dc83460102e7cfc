use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{Session, SessionErrors};
use crate::error::ApiResult;
use crate::live::{Event, publish_event};
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(delete_account))
}

/// Delete the account with all of its rows, and revoke its tokens.
#[utoipa::path(
    delete,
    path = "/account",
    tag = "account",
    security(("bearer" = [])),
    responses((status = 204, description = "The account is deleted"), SessionErrors)
)]
async fn delete_account(
    State(state): State<SharedState>,
    session: Session,
) -> ApiResult<StatusCode> {
    state.database.run(async |connection| delete_user(connection, session.user_id).await).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    // Sessions and synced rows are deleted by their foreign keys.
    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Event::AccountDeleted { user_id }).await
}
