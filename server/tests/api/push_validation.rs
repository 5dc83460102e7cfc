use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::device::Device;
use crate::support::rows::{
    EPOCH, build_journal_entry, build_list, build_row_per_table, build_settings, override_fields,
};

/// Each limited text field: table, field and maximum length in code points.
const TEXT_FIELDS: [(&str, &str, usize); 7] = [
    ("inventoryItems", "ingredientId", 200),
    ("recipeMarks", "recipeId", 200),
    ("recipeMarks", "comment", 2000),
    ("recipeLists", "name", 60),
    ("recipeListItems", "recipeId", 200),
    ("journalEntries", "recipeId", 200),
    ("journalEntries", "note", 4000),
];

fn build_row_with(table: &str, field: &str, value: Value) -> Value {
    build_row_per_table(json!({ field: value }))[table][0].take()
}

async fn assert_field_rejected(device: &Device<'_>, table: &str, field: &str, value: Value) {
    let row = build_row_with(table, field, value);

    let response = device.try_push(json!({ table: [row] })).await;

    let rejected_row = &response.assert_status(200).json()["rejectedRows"][0];
    assert_eq!(rejected_row["table"], table, "{table}.{field}");
    assert_eq!(rejected_row["id"], row["id"]);
    let message = rejected_row["message"].as_str().unwrap();
    assert!(message.starts_with(field), "{field} is not in: {message}");
}

#[sqlx::test]
async fn text_at_its_limit_in_code_points_is_stored(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for (table, field, max_length) in TEXT_FIELDS {
        let row = build_row_with(table, field, json!("🍸".repeat(max_length)));
        device.push_row(table, &row).await;
        assert!(device.pull_table(table).await.contains(&row), "{table}.{field}");
    }
}

#[sqlx::test]
async fn text_past_its_limit_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for (table, field, max_length) in TEXT_FIELDS {
        assert_field_rejected(&device, table, field, json!("a".repeat(max_length + 1))).await;
    }
}

#[sqlx::test]
async fn text_with_nul_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for (table, field, _) in TEXT_FIELDS {
        assert_field_rejected(&device, table, field, json!("a\0b")).await;
    }
}

#[sqlx::test]
async fn invalid_value_is_rejected_with_its_field_name(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for (table, field, value) in [
        ("inventoryItems", "have", json!(1)),
        ("inventoryItems", "id", json!("not-a-uuid")),
        ("inventoryItems", "ingredientId", json!("")),
        ("recipeMarks", "likes", json!(-1)),
        ("recipeMarks", "dislikes", json!(1_u64 << 31)),
        ("recipeMarks", "likeUndoCount", json!(-1)),
        ("recipeMarks", "dislikeUndoCount", json!(-1)),
        ("recipeLists", "name", json!("")),
        ("recipeListItems", "position", json!(1.5)),
        ("journalEntries", "rating", json!("love")),
        ("journalEntries", "occurredAt", json!("yesterday")),
        ("settings", "unit", json!("cup")),
        ("settings", "updatedAt", json!("0000-01-01T00:00:00+01:00")),
    ] {
        assert_field_rejected(&device, table, field, value).await;
    }
}

#[sqlx::test]
async fn half_an_emoji_rejects_only_its_row(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let valid_entry = build_journal_entry(json!({}));
    let invalid_entry = build_journal_entry(json!({ "note": "LONE_SURROGATE" }));
    let body = json!({ "journalEntries": [invalid_entry, valid_entry] }).to_string();

    let response = device.try_push(body.replace("LONE_SURROGATE", r"\ud83c")).await;

    assert_eq!(response.json()["rejectedRows"][0]["id"], invalid_entry["id"]);
    assert_eq!(device.pull_only_row("journalEntries").await, valid_entry);
}

#[sqlx::test]
async fn row_without_an_id_is_reported_with_a_null_id(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    let body = device.try_push(json!({ "settings": [null, 5, {}] })).await.json();

    let rejected_rows = body["rejectedRows"].as_array().unwrap();
    assert_eq!(rejected_rows.len(), 3);
    assert!(rejected_rows.iter().all(|row| row["id"].is_null()));
}

#[sqlx::test]
async fn unknown_fields_and_tables_are_ignored(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let settings = build_settings(json!({}));
    let extended_settings =
        override_fields(&settings, json!({ "lastSyncAt": EPOCH, "dirty": true }));

    device.push(&json!({ "settings": [extended_settings], "shoppingItems": [{}] })).await;

    assert_eq!(device.pull_only_row("settings").await, settings);
}

#[sqlx::test]
async fn text_is_stored_verbatim(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let entry = build_journal_entry(json!({ "note": " Bee's \"Knees\"; {a,NULL} \\ $1\r\n漢字 " }));

    device.push_row("journalEntries", &entry).await;

    assert_eq!(device.pull_only_row("journalEntries").await, entry);
}

#[sqlx::test]
async fn time_is_normalized_to_utc_milliseconds(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let list = build_list(json!({ "updatedAt": "2025-03-14T12:00:00.123999+02:00" }));

    device.push_row("recipeLists", &list).await;

    assert_eq!(device.pull_only_row("recipeLists").await["updatedAt"], "2025-03-14T10:00:00.123Z");
}

#[sqlx::test]
async fn malformed_body_is_refused(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for body in ["", "{", "null", r#"{"settings":{}}"#] {
        device.try_push(body).await.assert_error(400, "invalid_request");
    }
}
