//! The six synced tables. Each module has a row's wire format, validation, merge rule and SQL.
//!
//! Last write wins through the derived `Ord`, so **field order is part of the protocol**: the
//! later `updated_at` wins, then a tombstone, then the greater content, then the greater `id`.

mod inventory_item;
mod journal_entry;
mod pushed_recipe_mark;
mod recipe_list;
mod recipe_list_item;
mod recipe_mark;
mod settings;

use std::hash::Hash;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::timestamp::Timestamp;

pub use inventory_item::InventoryItem;
pub use journal_entry::JournalEntry;
pub use pushed_recipe_mark::PushedRecipeMark;
pub use recipe_list::RecipeList;
pub use recipe_list_item::RecipeListItem;
pub use recipe_mark::RecipeMark;
pub use settings::Settings;

pub trait Keyed {
    type Key: Eq + Hash;

    /// The row's identity among one user's rows.
    fn key(&self) -> Self::Key;
}

/// A row as a client sends it.
pub trait PushedRow: Keyed {
    type Stored: StoredRow<Key = Self::Key>;

    /// Lowers future times to `now`, so that a fast clock does not win every later conflict.
    fn clamp_times(&mut self, now: Timestamp);

    fn merge(self, stored: Option<Self::Stored>) -> Self::Stored;
}

/// A row as PostgreSQL holds it and a pull returns it.
pub trait StoredRow: Keyed + Sized {
    async fn fetch_by_keys(
        connection: &mut PgConnection,
        user_id: Uuid,
        keys: &[Self::Key],
    ) -> sqlx::Result<Vec<Self>>;

    async fn fetch_changed(
        connection: &mut PgConnection,
        user_id: Uuid,
        since: Timestamp,
    ) -> sqlx::Result<Vec<Self>>;

    /// Writes `rows`, whose keys must be distinct, in one statement.
    async fn upsert(
        connection: &mut PgConnection,
        user_id: Uuid,
        changed_at: Timestamp,
        rows: &[Self],
    ) -> sqlx::Result<()>;
}

fn select_last_write<Row: Ord>(pushed: Row, stored: Option<Row>) -> Row {
    match stored {
        Some(stored) => pushed.max(stored),
        None => pushed,
    }
}

/// Builds one array parameter for `unnest`.
fn collect_column<Row, Value>(rows: &[Row], get_value: impl Fn(&Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}

/// PostgreSQL's `text` cannot hold NUL, and would fail the whole push.
fn reject_nul(text: &str, _context: &()) -> garde::Result {
    if text.contains('\0') {
        return Err(garde::Error::new("contains a NUL character"));
    }
    Ok(())
}
