use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, StoredRow, collect_column, reject_nul, select_last_write};
use crate::timestamp::Timestamp;

/// A custom list. Identified by `id`.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RecipeList {
    updated_at: Timestamp,
    deleted: bool,
    #[garde(length(chars, min = 1, max = 60), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 60)]
    name: String,
    sort_index: i32,
    id: Uuid,
}

impl Keyed for RecipeList {
    type Key = Uuid;

    fn key(&self) -> Uuid {
        self.id
    }
}

impl PushedRow for RecipeList {
    type Stored = Self;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
    }

    fn merge(self, stored: Option<Self>) -> Self {
        select_last_write(self, stored)
    }
}

impl StoredRow for RecipeList {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[Uuid],
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            "SELECT updated_at, deleted, name, sort_index, id
             FROM recipe_lists WHERE user_id = $1 AND id = ANY($2)",
            user_id,
            keys,
        )
        .fetch_all(connection)
        .await
    }

    async fn fetch_changed(
        connection: &mut PgConnection,
        user_id: Uuid,
        since: Timestamp,
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            "SELECT updated_at, deleted, name, sort_index, id
             FROM recipe_lists WHERE user_id = $1 AND changed_at > $2",
            user_id,
            since.to_utc(),
        )
        .fetch_all(connection)
        .await
    }

    async fn upsert(
        connection: &mut PgConnection,
        user_id: Uuid,
        changed_at: Timestamp,
        rows: &[Self],
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO recipe_lists (
                 user_id, changed_at, updated_at, deleted, name, sort_index, id
             )
             SELECT $1, $2, * FROM unnest(
                 $3::timestamptz[], $4::boolean[], $5::text[], $6::integer[], $7::uuid[]
             )
             ON CONFLICT (user_id, id) DO UPDATE SET
                 changed_at = excluded.changed_at, updated_at = excluded.updated_at,
                 deleted = excluded.deleted, name = excluded.name,
                 sort_index = excluded.sort_index",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.name.clone()),
            &collect_column(rows, |row| row.sort_index),
            &collect_column(rows, |row| row.id),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
