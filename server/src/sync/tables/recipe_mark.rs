use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, StoredRow, collect_column};
use crate::timestamp::Timestamp;

/// A user's marks on a recipe, with every field time and undo count. Identified by `recipeId`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecipeMark {
    pub id: Uuid,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub recipe_id: String,
    pub favorite: bool,
    pub favorite_updated_at: Timestamp,
    pub flagged: bool,
    pub flagged_updated_at: Timestamp,
    pub comment: String,
    pub comment_updated_at: Timestamp,
    pub likes: i32,
    pub like_undo_count: i32,
    pub dislikes: i32,
    pub dislike_undo_count: i32,
}

impl Keyed for RecipeMark {
    type Key = String;

    fn key(&self) -> String {
        self.recipe_id.clone()
    }
}

impl StoredRow for RecipeMark {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[String],
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            "SELECT id, updated_at, deleted, recipe_id, favorite, favorite_updated_at, flagged,
                    flagged_updated_at, comment, comment_updated_at, likes, like_undo_count,
                    dislikes, dislike_undo_count
             FROM recipe_marks WHERE user_id = $1 AND recipe_id = ANY($2)",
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
            "SELECT id, updated_at, deleted, recipe_id, favorite, favorite_updated_at, flagged,
                    flagged_updated_at, comment, comment_updated_at, likes, like_undo_count,
                    dislikes, dislike_undo_count
             FROM recipe_marks WHERE user_id = $1 AND changed_at > $2",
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
            "INSERT INTO recipe_marks (
                 user_id, changed_at, id, updated_at, deleted, recipe_id, favorite,
                 favorite_updated_at, flagged, flagged_updated_at, comment, comment_updated_at,
                 likes, like_undo_count, dislikes, dislike_undo_count
             )
             SELECT $1, $2, * FROM unnest(
                 $3::uuid[], $4::timestamptz[], $5::boolean[], $6::text[], $7::boolean[],
                 $8::timestamptz[], $9::boolean[], $10::timestamptz[], $11::text[],
                 $12::timestamptz[], $13::integer[], $14::integer[], $15::integer[],
                 $16::integer[]
             )
             ON CONFLICT (user_id, recipe_id) DO UPDATE SET
                 changed_at = excluded.changed_at, id = excluded.id,
                 updated_at = excluded.updated_at, deleted = excluded.deleted,
                 favorite = excluded.favorite, favorite_updated_at = excluded.favorite_updated_at,
                 flagged = excluded.flagged, flagged_updated_at = excluded.flagged_updated_at,
                 comment = excluded.comment, comment_updated_at = excluded.comment_updated_at,
                 likes = excluded.likes, like_undo_count = excluded.like_undo_count,
                 dislikes = excluded.dislikes, dislike_undo_count = excluded.dislike_undo_count",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.id),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.recipe_id.clone()),
            &collect_column(rows, |row| row.favorite),
            &collect_column(rows, |row| row.favorite_updated_at.to_utc()),
            &collect_column(rows, |row| row.flagged),
            &collect_column(rows, |row| row.flagged_updated_at.to_utc()),
            &collect_column(rows, |row| row.comment.clone()),
            &collect_column(rows, |row| row.comment_updated_at.to_utc()),
            &collect_column(rows, |row| row.likes),
            &collect_column(rows, |row| row.like_undo_count),
            &collect_column(rows, |row| row.dislikes),
            &collect_column(rows, |row| row.dislike_undo_count),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
