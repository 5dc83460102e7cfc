use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::{EMAIL, TestApp};
use crate::support::rows::{
    EPOCH, TABLES, build_inventory_item, build_list, build_list_item, build_mark,
    build_row_per_table, extract_tables, format_time, format_time_from_now, override_fields,
    parse_time,
};

/// Pushes `rows` one at a time to a new account, and returns the one row that results.
async fn merge_rows(pool: &PgPool, table: &str, rows: &[&Value]) -> Value {
    let app = TestApp::start(pool).await;
    let device = app.sign_in(&format!("{}@example.com", Uuid::new_v4())).await;
    for row in rows {
        device.push_row(table, row).await;
    }
    device.pull_only_row(table).await
}

/// Builds a mark as the app sends it, with the epoch for each field that `fields` does not edit.
fn build_mark_with_field_times(fields: Value) -> Value {
    let mark = build_mark(json!({
        "favoriteUpdatedAt": EPOCH, "flaggedUpdatedAt": EPOCH, "commentUpdatedAt": EPOCH,
    }));
    override_fields(&mark, fields)
}

#[sqlx::test]
async fn last_write_wins_in_every_table(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let id = Uuid::new_v4();
    let [early_rows, late_rows] = ["10:00", "10:05"]
        .map(|time| build_row_per_table(json!({ "id": id, "updatedAt": format_time(time) })));

    for rows in [&early_rows, &late_rows, &early_rows] {
        device.push(rows).await;
    }

    assert_eq!(extract_tables(&device.pull_all().await), late_rows);
}

#[sqlx::test]
async fn natural_key_joins_rows_that_have_different_ids(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.push(&build_row_per_table(json!({}))).await;
    device.push(&build_row_per_table(json!({}))).await;

    for table in ["inventoryItems", "recipeMarks", "recipeListItems", "settings"] {
        assert_eq!(device.pull_table(table).await.len(), 1, "{table}");
    }
}

#[sqlx::test]
async fn equal_lists_and_journal_entries_with_different_ids_are_both_kept(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.push(&build_row_per_table(json!({}))).await;
    device.push(&build_row_per_table(json!({}))).await;

    for table in ["recipeLists", "journalEntries"] {
        assert_eq!(device.pull_table(table).await.len(), 2, "{table}");
    }
}

#[sqlx::test]
async fn list_item_is_identified_by_both_list_and_recipe(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let items = [json!({}), json!({ "listId": Uuid::new_v4() }), json!({ "recipeId": "negroni" })]
        .map(build_list_item);

    device.push(&json!({ "recipeListItems": items })).await;

    assert_eq!(device.pull_table("recipeListItems").await.len(), 3);
}

#[sqlx::test]
async fn repeated_key_within_one_push_is_merged(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let late_item = build_inventory_item(json!({ "updatedAt": format_time("10:05") }));
    let early_item = build_inventory_item(json!({ "have": false }));

    device.push(&json!({ "inventoryItems": [late_item, early_item] })).await;

    assert_eq!(device.pull_only_row("inventoryItems").await, late_item);
}

#[sqlx::test]
async fn repeated_push_changes_nothing(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let rows = build_row_per_table(json!({}));

    device.push(&rows).await;
    device.push(&rows).await;

    assert_eq!(extract_tables(&device.pull_all().await), rows);
}

#[sqlx::test]
async fn tombstone_wins_a_tie(pool: PgPool) {
    let list = build_list(json!({ "name": "Winter" }));
    let tombstone = override_fields(&list, json!({ "name": "Autumn", "deleted": true }));

    for rows in [[&list, &tombstone], [&tombstone, &list]] {
        assert_eq!(merge_rows(&pool, "recipeLists", &rows).await, tombstone);
    }
}

#[sqlx::test]
async fn greater_content_wins_a_tie_before_the_greater_id(pool: PgPool) {
    let ticked = build_inventory_item(json!({ "have": true, "id": Uuid::from_u128(1) }));
    let unticked = build_inventory_item(json!({ "have": false, "id": Uuid::from_u128(2) }));

    for rows in [[&ticked, &unticked], [&unticked, &ticked]] {
        assert_eq!(merge_rows(&pool, "inventoryItems", &rows).await, ticked);
    }
}

#[sqlx::test]
async fn later_write_restores_a_deleted_row(pool: PgPool) {
    let tombstone = build_list_item(json!({ "deleted": true }));
    let item = build_list_item(json!({ "updatedAt": format_time("10:00") }));

    assert_eq!(merge_rows(&pool, "recipeListItems", &[&tombstone, &item]).await, item);
}

#[sqlx::test]
async fn every_future_time_is_clamped_to_server_time(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let future = format_time_from_now(TimeDelta::hours(3));
    let rows = build_row_per_table(json!({
        "updatedAt": future, "occurredAt": future,
        "favoriteUpdatedAt": future, "flaggedUpdatedAt": future, "commentUpdatedAt": future,
    }));
    let start_time = parse_time(&device.pull_all().await["serverTime"]);

    device.push(&rows).await;

    let pull = device.pull_all().await;
    let expected_range = start_time..=parse_time(&pull["serverTime"]);
    for (table, _) in TABLES {
        let row = pull[table][0].as_object().unwrap();
        for (field, time) in row.iter().filter(|(field, _)| field.ends_with("At")) {
            assert!(expected_range.contains(&parse_time(time)), "{table}.{field}");
        }
    }
}

#[sqlx::test]
async fn later_comment_wins_although_it_arrives_first(pool: PgPool) {
    let early = build_mark(json!({ "comment": "Stir", "updatedAt": format_time("10:00") }));
    let late = build_mark(json!({ "comment": "Shake", "updatedAt": format_time("10:05") }));

    let mark = merge_rows(&pool, "recipeMarks", &[&late, &early]).await;

    assert_eq!(mark["comment"], "Shake");
}

#[sqlx::test]
async fn edits_to_different_fields_of_a_mark_all_survive(pool: PgPool) {
    let [commented, favorited, flagged] = [
        json!({ "comment": "Shake", "commentUpdatedAt": format_time("08:00") }),
        json!({ "favorite": true, "favoriteUpdatedAt": format_time("08:05") }),
        json!({ "flagged": true, "flaggedUpdatedAt": format_time("08:10") }),
    ]
    .map(build_mark_with_field_times);

    let mark = merge_rows(&pool, "recipeMarks", &[&commented, &favorited, &flagged]).await;

    assert_eq!(mark["comment"], "Shake");
    assert_eq!(mark["favorite"], true);
    assert_eq!(mark["flagged"], true);
}

#[sqlx::test]
async fn mark_without_field_times_wins_as_a_whole_record(pool: PgPool) {
    let early = build_mark(json!({ "comment": "Shake", "flagged": true }));
    let time = format_time("10:05");
    let late = build_mark(json!({ "favorite": true, "updatedAt": time }));

    let mark = merge_rows(&pool, "recipeMarks", &[&early, &late]).await;

    let expected_defaults = json!({
        "favoriteUpdatedAt": time, "flaggedUpdatedAt": time, "commentUpdatedAt": time,
        "likeUndoCount": 0, "dislikeUndoCount": 0,
    });
    assert_eq!(mark, override_fields(&late, expected_defaults));
}

#[sqlx::test]
async fn likes_and_dislikes_each_take_the_maximum(pool: PgPool) {
    let early = build_mark(json!({ "likes": 3, "dislikes": 1 }));
    let late = build_mark(json!({ "likes": 1, "dislikes": 2, "updatedAt": format_time("10:00") }));

    let mark = merge_rows(&pool, "recipeMarks", &[&early, &late]).await;

    assert_eq!([&mark["likes"], &mark["dislikes"]], [3, 2]);
}

#[sqlx::test]
async fn undo_survives_a_device_that_has_not_seen_it(pool: PgPool) {
    let stale = build_mark(json!({ "likes": 2, "likeUndoCount": 0 }));
    let undone = build_mark(json!({ "likes": 1, "likeUndoCount": 1 }));

    let mark = merge_rows(&pool, "recipeMarks", &[&stale, &undone, &stale]).await;

    assert_eq!(mark["likes"], 1);
}

#[sqlx::test]
async fn undo_of_an_unsent_like_keeps_the_like_of_the_account(pool: PgPool) {
    let liked = build_mark(json!({ "likes": 1, "likeUndoCount": 0 }));
    let undone = build_mark(json!({ "likeUndoCount": 0, "updatedAt": format_time("10:00") }));

    let mark = merge_rows(&pool, "recipeMarks", &[&liked, &undone]).await;

    assert_eq!(mark["likes"], 1);
}

#[sqlx::test]
async fn absent_undo_count_equals_the_stored_one(pool: PgPool) {
    let undone = build_mark(json!({ "likes": 1, "likeUndoCount": 5, "dislikeUndoCount": 7 }));
    let without_undo_counts = build_mark(json!({ "likes": 2, "dislikes": 1 }));

    let mark = merge_rows(&pool, "recipeMarks", &[&undone, &without_undo_counts]).await;

    assert_eq!([&mark["likes"], &mark["likeUndoCount"]], [2, 5]);
    assert_eq!([&mark["dislikes"], &mark["dislikeUndoCount"]], [1, 7]);
}

#[sqlx::test]
async fn largest_counts_do_not_overflow(pool: PgPool) {
    let largest = build_mark(json!({ "likes": i32::MAX, "likeUndoCount": i32::MAX }));
    let smallest = build_mark(json!({ "likes": 0, "likeUndoCount": 0 }));

    let mark = merge_rows(&pool, "recipeMarks", &[&largest, &smallest]).await;

    assert_eq!(mark["likes"], i32::MAX);
}

#[sqlx::test]
async fn concurrent_pushes_to_one_mark_lose_no_update(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let marks: Vec<_> = (0..=10)
        .map(|index| build_mark(json!({ "likes": index, "dislikes": 10 - index })))
        .collect();

    join_all(marks.iter().map(|mark| device.push_row("recipeMarks", mark))).await;

    let mark = device.pull_only_row("recipeMarks").await;
    assert_eq!([&mark["likes"], &mark["dislikes"]], [10, 10]);
}
