use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, StoredRow, collect_column, reject_nul, select_last_write};
use crate::timestamp::Timestamp;

/// A recipe on a custom list. Identified by `listId` and `recipeId`.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RecipeListItem {
    updated_at: Timestamp,
    deleted: bool,
    list_id: Uuid,
    #[garde(length(chars, min = 1, max = 200), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 200)]
    recipe_id: String,
    position: i32,
    id: Uuid,
}

impl Keyed for RecipeListItem {
    type Key = (Uuid, String);

    fn key(&self) -> (Uuid, String) {
        (self.list_id, self.recipe_id.clone())
    }
}

impl PushedRow for RecipeListItem {
    type Stored = Self;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
    }

    fn merge(self, stored: Option<Self>) -> Self {
        select_last_write(self, stored)
    }
}

impl StoredRow for RecipeListItem {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[(Uuid, String)],
    ) -> sqlx::Result<Vec<Self>> {
        let (list_ids, recipe_ids): (Vec<_>, Vec<_>) = keys.iter().cloned().unzip();
        sqlx::query_as!(
            Self,
            "SELECT updated_at, deleted, list_id, recipe_id, position, id
             FROM recipe_list_items
             WHERE user_id = $1
               AND (list_id, recipe_id) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))",
            user_id,
            &list_ids,
            &recipe_ids,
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
            "SELECT updated_at, deleted, list_id, recipe_id, position, id
             FROM recipe_list_items WHERE user_id = $1 AND changed_at > $2",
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
            "INSERT INTO recipe_list_items (
                 user_id, changed_at, updated_at, deleted, list_id, recipe_id, position, id
             )
             SELECT $1, $2, * FROM unnest(
                 $3::timestamptz[], $4::boolean[], $5::uuid[], $6::text[], $7::integer[],
                 $8::uuid[]
             )
             ON CONFLICT (user_id, list_id, recipe_id) DO UPDATE SET
                 changed_at = excluded.changed_at, updated_at = excluded.updated_at,
                 deleted = excluded.deleted, position = excluded.position, id = excluded.id",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.list_id),
            &collect_column(rows, |row| row.recipe_id.clone()),
            &collect_column(rows, |row| row.position),
            &collect_column(rows, |row| row.id),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
