use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, StoredRow, collect_column, reject_nul, select_last_write};
use crate::timestamp::Timestamp;

/// One tasting. Identified by `id`.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct JournalEntry {
    updated_at: Timestamp,
    deleted: bool,
    #[garde(length(chars, min = 1, max = 200), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 200)]
    recipe_id: String,
    occurred_at: Timestamp,
    #[garde(length(chars, max = 4000), custom(reject_nul))]
    #[schema(max_length = 4000)]
    note: String,
    rating: Rating,
    id: Uuid,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "rating", rename_all = "camelCase")]
enum Rating {
    Like,
    Dislike,
    None,
}

impl Keyed for JournalEntry {
    type Key = Uuid;

    fn key(&self) -> Uuid {
        self.id
    }
}

impl PushedRow for JournalEntry {
    type Stored = Self;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
        self.occurred_at = self.occurred_at.min(now);
    }

    fn merge(self, stored: Option<Self>) -> Self {
        select_last_write(self, stored)
    }
}

impl StoredRow for JournalEntry {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[Uuid],
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT updated_at, deleted, recipe_id, occurred_at, note,
                      rating AS "rating: Rating", id
               FROM journal_entries WHERE user_id = $1 AND id = ANY($2)"#,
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
            r#"SELECT updated_at, deleted, recipe_id, occurred_at, note,
                      rating AS "rating: Rating", id
               FROM journal_entries WHERE user_id = $1 AND changed_at > $2"#,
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
            "INSERT INTO journal_entries (
                 user_id, changed_at, updated_at, deleted, recipe_id, occurred_at, note, rating,
                 id
             )
             SELECT $1, $2, * FROM unnest(
                 $3::timestamptz[], $4::boolean[], $5::text[], $6::timestamptz[], $7::text[],
                 $8::rating[], $9::uuid[]
             )
             ON CONFLICT (user_id, id) DO UPDATE SET
                 changed_at = excluded.changed_at, updated_at = excluded.updated_at,
                 deleted = excluded.deleted, recipe_id = excluded.recipe_id,
                 occurred_at = excluded.occurred_at, note = excluded.note,
                 rating = excluded.rating",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.recipe_id.clone()),
            &collect_column(rows, |row| row.occurred_at.to_utc()),
            &collect_column(rows, |row| row.note.clone()),
            &collect_column(rows, |row| row.rating) as &[Rating],
            &collect_column(rows, |row| row.id),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
