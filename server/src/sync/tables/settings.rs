use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, StoredRow, collect_column, select_last_write};
use crate::timestamp::Timestamp;

/// The preferences that sync, one row per user. A pushed `lastSyncAt` is ignored.
#[derive(PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct Settings {
    updated_at: Timestamp,
    deleted: bool,
    unit: VolumeUnit,
    photo_mode: PhotoMode,
    /// Optional in a push, because the account identifies the row.
    #[serde(default)]
    id: Uuid,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "volume_unit", rename_all = "camelCase")]
enum VolumeUnit {
    Oz,
    Cl,
    Ml,
    Gill,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "photo_mode", rename_all = "camelCase")]
enum PhotoMode {
    All,
    OnDemand,
}

impl Keyed for Settings {
    type Key = ();

    fn key(&self) {}
}

impl PushedRow for Settings {
    type Stored = Self;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
    }

    fn merge(self, stored: Option<Self>) -> Self {
        select_last_write(self, stored)
    }
}

impl StoredRow for Settings {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        _keys: &[()],
    ) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT updated_at, deleted, unit AS "unit: VolumeUnit",
                      photo_mode AS "photo_mode: PhotoMode", id
               FROM settings WHERE user_id = $1"#,
            user_id,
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
            r#"SELECT updated_at, deleted, unit AS "unit: VolumeUnit",
                      photo_mode AS "photo_mode: PhotoMode", id
               FROM settings WHERE user_id = $1 AND changed_at > $2"#,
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
            "INSERT INTO settings (
                 user_id, changed_at, updated_at, deleted, unit, photo_mode, id
             )
             SELECT $1, $2, * FROM unnest(
                 $3::timestamptz[], $4::boolean[], $5::volume_unit[], $6::photo_mode[], $7::uuid[]
             )
             ON CONFLICT (user_id) DO UPDATE SET
                 changed_at = excluded.changed_at, updated_at = excluded.updated_at,
                 deleted = excluded.deleted, unit = excluded.unit,
                 photo_mode = excluded.photo_mode, id = excluded.id",
            user_id,
            changed_at.to_utc(),
            &collect_column(rows, |row| row.updated_at.to_utc()),
            &collect_column(rows, |row| row.deleted),
            &collect_column(rows, |row| row.unit) as &[VolumeUnit],
            &collect_column(rows, |row| row.photo_mode) as &[PhotoMode],
            &collect_column(rows, |row| row.id),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
