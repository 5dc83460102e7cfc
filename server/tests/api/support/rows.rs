//! Builders of valid rows. Each takes the fields that matter to a test.

use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

pub const EPOCH: &str = "1970-01-01T00:00:00.000Z";

/// Each table's name on the wire and in PostgreSQL.
pub const TABLES: [(&str, &str); 6] = [
    ("inventoryItems", "inventory_items"),
    ("recipeMarks", "recipe_marks"),
    ("recipeLists", "recipe_lists"),
    ("recipeListItems", "recipe_list_items"),
    ("journalEntries", "journal_entries"),
    ("settings", "settings"),
];

/// Returns `time_of_day`, such as "10:05", on a fixed day in the past.
pub fn format_time(time_of_day: &str) -> String {
    format!("2025-03-14T{time_of_day}:00.000Z")
}

pub fn format_time_from_now(offset: TimeDelta) -> Value {
    json!((Utc::now() + offset).to_rfc3339_opts(SecondsFormat::Millis, true))
}

pub fn parse_time(time: &Value) -> DateTime<Utc> {
    time.as_str().unwrap().parse().unwrap()
}

pub fn override_fields(row: &Value, fields: Value) -> Value {
    let mut row = row.as_object().unwrap().clone();
    row.extend(fields.as_object().unwrap().clone());
    row.into()
}

fn build_row(default_fields: Value, fields: Value) -> Value {
    let row = json!({ "id": Uuid::new_v4(), "updatedAt": format_time("09:00"), "deleted": false });
    override_fields(&override_fields(&row, default_fields), fields)
}

pub fn build_inventory_item(fields: Value) -> Value {
    build_row(json!({ "ingredientId": "gin", "have": true }), fields)
}

/// Has no field times or undo counts, unless `fields` does.
pub fn build_mark(fields: Value) -> Value {
    let default_fields = json!({
        "recipeId": "daiquiri", "favorite": false, "flagged": false,
        "likes": 0, "dislikes": 0, "comment": "",
    });
    build_row(default_fields, fields)
}

pub fn build_list(fields: Value) -> Value {
    build_row(json!({ "name": "Summer", "sortIndex": 1 }), fields)
}

pub fn build_list_item(fields: Value) -> Value {
    let default_fields =
        json!({ "listId": Uuid::from_u128(1), "recipeId": "daiquiri", "position": 1 });
    build_row(default_fields, fields)
}

pub fn build_journal_entry(fields: Value) -> Value {
    let default_fields = json!({
        "recipeId": "daiquiri", "occurredAt": format_time("08:00"),
        "note": "Less sugar", "rating": "like",
    });
    build_row(default_fields, fields)
}

pub fn build_settings(fields: Value) -> Value {
    build_row(json!({ "unit": "cl", "photoMode": "onDemand" }), fields)
}

/// Builds a push with one row per table, each in the form that a pull returns.
pub fn build_row_per_table(fields: Value) -> Value {
    let mark = build_mark(json!({
        "favorite": true, "favoriteUpdatedAt": format_time("08:01"),
        "flagged": false, "flaggedUpdatedAt": format_time("08:02"),
        "comment": "Shake hard", "commentUpdatedAt": format_time("08:03"),
        "likes": 4, "likeUndoCount": 3, "dislikes": 2, "dislikeUndoCount": 1,
    }));
    json!({
        "inventoryItems": [build_inventory_item(fields.clone())],
        "recipeMarks": [override_fields(&mark, fields.clone())],
        "recipeLists": [build_list(fields.clone())],
        "recipeListItems": [build_list_item(fields.clone())],
        "journalEntries": [build_journal_entry(fields.clone())],
        "settings": [build_settings(fields)],
    })
}

/// Returns the six arrays of a pull, each in a fixed order.
pub fn extract_tables(pull: &Value) -> Value {
    let sorted_tables = TABLES.map(|(table, _)| {
        let mut rows = pull[table].as_array().unwrap().clone();
        rows.sort_by_key(Value::to_string);
        (table, rows)
    });
    Value::from_iter(sorted_tables)
}

pub fn count_pulled_rows(pull: &Value) -> usize {
    TABLES.iter().map(|(table, _)| pull[table].as_array().unwrap().len()).sum()
}
