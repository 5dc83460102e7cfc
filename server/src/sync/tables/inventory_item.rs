use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, StoredRow, collect_column, reject_nul, select_last_write};
use crate::timestamp::Timestamp;

/// Whether the user has an ingredient. Identified by `ingredientId`.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct InventoryItem {
    updated_at: Timestamp,
    deleted: bool,
    #[garde(length(chars, min = 1, max = 200), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 200)]
    ingredient_id: String,
    have: bool,
    id: Uuid,
}

impl Keyed for InventoryItem {
    type Key = String;

    fn key(&self) -> String {
        self.ingredient_id.clone()
    }
}

impl PushedRow for InventoryItem {
    type Stored = Self;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
    }

    fn merge(self, stored: Option<Self>) -> Self {
        select_last_write(self, stored)
    }
}

impl StoredRow for InventoryItem {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[String],
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            "SELECT updated_at, deleted, ingredient_id, have, id
             FROM inventory_items WHERE user_id = $1 AND ingredient_id = ANY($2)",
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
            "SELECT updated_at, deleted, ingredient_id, have, id
             FROM inventory_items WHERE user_id = $1 AND changed_at > $2",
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
            "INSERT INTO inventory_items (
                 user_id, changed_at, updated_at, deleted, ingredient_id, have, id
             )
             SELECT $1, $2, * FROM unnest(
                 $3::timestamptz[], $4::boolean[], $5::text[], $6::boolean[], $7::uuid[]
             )
             ON CONFLICT (user_id, ingredient_id) DO UPDATE SET
                 changed_at = excluded.changed_at, updated_at = excluded.updated_at,
                 deleted = excluded.deleted, have = excluded.have, id = excluded.id",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.ingredient_id.clone()),
            &collect_column(rows, |row| row.have),
            &collect_column(rows, |row| row.id),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
