use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::tables::{
    InventoryItem, JournalEntry, RecipeList, RecipeListItem, RecipeMark, Settings, StoredRow,
};
use crate::auth::{Session, SessionErrors};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::extract::Query;
use crate::state::SharedState;
use crate::timestamp::Timestamp;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PullQuery {
    /// The `nextSince` of the previous pull. Without it, the response has every row.
    #[param(value_type = Option<String>, format = DateTime)]
    since: Option<String>,
}

impl PullQuery {
    fn parse_since(self) -> ApiResult<Option<Timestamp>> {
        self.since
            .filter(|since| !since.is_empty())
            // Query decoding turns the unescaped `+` of a UTC offset into a space.
            .map(|since| since.replace(' ', "+").parse())
            .transpose()
            .map_err(|error| ApiError::InvalidRequest(format!("since: {error}")))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    inventory_items: Vec<InventoryItem>,
    recipe_marks: Vec<RecipeMark>,
    recipe_lists: Vec<RecipeList>,
    recipe_list_items: Vec<RecipeListItem>,
    journal_entries: Vec<JournalEntry>,
    settings: Vec<Settings>,
    /// The `since` of the next pull.
    next_since: Timestamp,
    server_time: Timestamp,
    /// A tombstone that this device never pulled has been purged. The response has every row, and
    /// the device drops its synced rows that are not among them.
    reset_required: bool,
}

/// Get the rows that the server stored after `since`, tombstones included.
#[utoipa::path(
    get,
    path = "/sync/pull",
    tag = "sync",
    security(("bearer" = [])),
    params(PullQuery),
    responses(
        (status = 200, description = "One snapshot of the changed rows", body = PullResponse),
        (status = 400, description = "`since` is not an RFC 3339 time", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn pull_rows(
    State(state): State<SharedState>,
    session: Session,
    Query(query): Query<PullQuery>,
) -> ApiResult<Json<PullResponse>> {
    let since = query.parse_since()?;
    state
        .database
        .run(async |connection| read_changes(connection, session.user_id, since).await)
        .await
        .map(Json)
}

async fn read_changes(
    connection: &mut PgConnection,
    user_id: Uuid,
    since: Option<Timestamp>,
) -> ApiResult<PullResponse> {
    let mut snapshot =
        connection.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let user = sqlx::query!(
        r#"SELECT last_changed_at, purged_through, now() AS "now!" FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(&mut *snapshot)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    let since = since.map(Timestamp::to_utc);
    let reset_required = since
        .zip(user.purged_through)
        .is_some_and(|(since, purged_through)| since < purged_through);
    // The server issues no cursor past this time, so a later one comes from a client's fast clock.
    let latest_valid_since = user.now.max(user.last_changed_at);
    let since = since
        .filter(|&since| !reset_required && since <= latest_valid_since)
        .unwrap_or(DateTime::UNIX_EPOCH)
        .into();

    let response = PullResponse {
        inventory_items: InventoryItem::fetch_changed(&mut snapshot, user_id, since).await?,
        recipe_marks: RecipeMark::fetch_changed(&mut snapshot, user_id, since).await?,
        recipe_lists: RecipeList::fetch_changed(&mut snapshot, user_id, since).await?,
        recipe_list_items: RecipeListItem::fetch_changed(&mut snapshot, user_id, since).await?,
        journal_entries: JournalEntry::fetch_changed(&mut snapshot, user_id, since).await?,
        settings: Settings::fetch_changed(&mut snapshot, user_id, since).await?,
        next_since: user.last_changed_at.into(),
        server_time: Utc::now().into(),
        reset_required,
    };
    snapshot.commit().await?;
    Ok(response)
}
