use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono::Utc;
use serde::Serialize;
use sqlx::{Connection, PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_ACCOUNT_ROW_COUNT;
use super::push_request::{PushRequest, RejectedRow, ValidRows};
use super::tables::{Keyed, PushedRow, StoredRow};
use crate::auth::{Session, SessionErrors};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::extract::JsonBody;
use crate::live::{Event, publish_event};
use crate::state::SharedState;
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    server_time: Timestamp,
    /// The invalid rows. Every other row was merged.
    rejected_rows: Vec<RejectedRow>,
}

/// Merge a device's changed rows into the account, in one transaction that is safe to repeat.
#[utoipa::path(
    post,
    path = "/sync/push",
    tag = "sync",
    security(("bearer" = [])),
    request_body = PushRequest,
    responses(
        (status = 200, description = "The valid rows are committed", body = PushResponse),
        (status = 400, description = "The body is not an object of arrays", body = ErrorBody),
        (status = 409, description = "The account would exceed 100,000 rows", body = ErrorBody),
        (status = 413, description = "The push exceeds 1,000 rows or 8 MiB", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn push_rows(
    State(state): State<SharedState>,
    session: Session,
    JsonBody(request): JsonBody<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    let (rows, rejected_rows) = request.partition_rows()?;
    if !rejected_rows.is_empty() {
        tracing::info!(row_count = rejected_rows.len(), "invalid rows rejected");
    }
    // A push without rows publishes no event: devices sync on each event, and would never stop.
    if rows.row_count > 0 {
        state
            .database
            .run(async |connection| store_rows(connection, session.user_id, rows).await)
            .await?;
    }
    Ok(Json(PushResponse { server_time: Utc::now().into(), rejected_rows }))
}

async fn store_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    rows: ValidRows,
) -> ApiResult<()> {
    let mut push = PushTransaction::begin(connection, user_id).await?;
    push.merge_rows(rows.inventory_items).await?;
    push.merge_rows(rows.recipe_marks).await?;
    push.merge_rows(rows.recipe_lists).await?;
    push.merge_rows(rows.recipe_list_items).await?;
    push.merge_rows(rows.journal_entries).await?;
    push.merge_rows(rows.settings).await?;
    push.commit().await?;
    // If this fails, the device repeats the push, which publishes the event again.
    Ok(publish_event(connection, Event::RowsChanged { user_id }).await?)
}

/// Holds the lock on the user's row, so a user's pushes commit in the order of their `changed_at`
/// and a pull's cursor never passes an uncommitted one.
struct PushTransaction<'c> {
    transaction: PgTransaction<'c>,
    user_id: Uuid,
    now: Timestamp,
    changed_at: Timestamp,
    new_row_count: usize,
}

impl<'c> PushTransaction<'c> {
    async fn begin(connection: &'c mut PgConnection, user_id: Uuid) -> ApiResult<Self> {
        let mut transaction = connection.begin().await?;
        let changed_at = sqlx::query_scalar!(
            "UPDATE users SET last_changed_at = greatest(
                 date_trunc('milliseconds', clock_timestamp()),
                 last_changed_at + interval '1 millisecond'
             )
             WHERE id = $1 RETURNING last_changed_at",
            user_id,
        )
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ApiError::Unauthorized)?;
        Ok(Self {
            transaction,
            user_id,
            now: Utc::now().into(),
            changed_at: changed_at.into(),
            new_row_count: 0,
        })
    }

    /// Writes every pushed key, even one whose stored row wins, so that its sender pulls the winner.
    async fn merge_rows<Row: PushedRow>(&mut self, pushed_rows: Vec<Row>) -> sqlx::Result<()> {
        if pushed_rows.is_empty() {
            return Ok(());
        }
        let keys: Vec<_> = pushed_rows.iter().map(Keyed::key).collect();
        let stored_rows =
            Row::Stored::fetch_by_keys(&mut self.transaction, self.user_id, &keys).await?;
        let stored_row_count = stored_rows.len();

        let mut rows_by_key: HashMap<_, _> =
            stored_rows.into_iter().map(|row| (row.key(), row)).collect();
        for (key, mut pushed_row) in keys.into_iter().zip(pushed_rows) {
            pushed_row.clamp_times(self.now);
            let merged_row = pushed_row.merge(rows_by_key.remove(&key));
            rows_by_key.insert(key, merged_row);
        }

        let rows: Vec<_> = rows_by_key.into_values().collect();
        self.new_row_count += rows.len() - stored_row_count;
        Row::Stored::upsert(&mut self.transaction, self.user_id, self.changed_at, &rows).await
    }

    /// Rolls back instead if the new rows would take the account past its limit.
    async fn commit(mut self) -> ApiResult<()> {
        if self.new_row_count > 0 {
            let row_count = sqlx::query_scalar!(
                "UPDATE users SET row_count = row_count + $2 WHERE id = $1 RETURNING row_count",
                self.user_id,
                self.new_row_count as i64,
            )
            .fetch_one(&mut *self.transaction)
            .await?;
            if row_count > MAX_ACCOUNT_ROW_COUNT {
                return Err(ApiError::AccountFull);
            }
        }
        Ok(self.transaction.commit().await?)
    }
}
