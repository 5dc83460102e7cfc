use proptest::collection::vec;
use proptest::sample::select;
use proptest::strategy::{Just, Strategy, ValueTree};
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::rows::{EPOCH, TABLES, extract_tables, format_time};

const CASE_COUNT: usize = 20;

/// Generates a row with the fields of all six tables, each of which ignores the others' fields.
/// Few values a field make equal keys and ties frequent.
fn generate_row() -> impl Strategy<Value = Value> {
    let booleans = json!([false, true]);
    let counts = json!([0, 1, 2, 3]);
    let ids = json!([1, 2].map(Uuid::from_u128));
    let texts = json!(["a", "é", "🍸"]);
    let times = json!([EPOCH, format_time("10:00"), format_time("10:05")]);
    let values_by_field = json!({
        "id": ids, "updatedAt": times, "deleted": booleans,
        "ingredientId": texts, "have": booleans, "recipeId": ["daiquiri", "negroni"],
        "favorite": booleans, "favoriteUpdatedAt": times,
        "flagged": booleans, "flaggedUpdatedAt": times,
        "comment": texts, "commentUpdatedAt": times,
        "likes": counts, "likeUndoCount": counts, "dislikes": counts, "dislikeUndoCount": counts,
        "name": texts, "sortIndex": counts, "listId": ids, "position": counts,
        "occurredAt": times, "note": texts, "rating": ["like", "dislike", "none"],
        "unit": ["oz", "cl", "ml", "gill"], "photoMode": ["all", "onDemand"],
    });
    let fields = values_by_field.as_object().unwrap().iter();
    fields
        .map(|(field, values)| (Just(field.clone()), select(values.as_array().unwrap().clone())))
        .collect::<Vec<_>>()
        .prop_map(Value::from_iter)
}

/// Generates rows, and a shuffled list that has each of them twice.
fn generate_case() -> impl Strategy<Value = (Vec<Value>, Vec<Value>)> {
    vec(generate_row(), 2..10).prop_flat_map(|rows| {
        let repeated_rows = [rows.clone(), rows.clone()].concat();
        (Just(rows), Just(repeated_rows).prop_shuffle())
    })
}

/// Pushes `rows` to every table of a new account, and returns the resulting tables.
async fn merge_in_batches(app: &TestApp, rows: &[Value], batch_size: usize) -> Value {
    let device = app.sign_in(&format!("{}@example.com", Uuid::new_v4())).await;
    for batch in rows.chunks(batch_size) {
        device.push(&Value::from_iter(TABLES.map(|(table, _)| (table, batch)))).await;
    }
    extract_tables(&device.pull_all().await)
}

#[sqlx::test]
async fn merge_is_independent_of_order_batching_and_repetition(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let mut runner = TestRunner::deterministic();

    for _ in 0..CASE_COUNT {
        let (rows, shuffled_rows) = generate_case().new_tree(&mut runner).unwrap().current();

        let expected_tables = merge_in_batches(&app, &rows, rows.len()).await;
        let tables = merge_in_batches(&app, &shuffled_rows, 2).await;

        assert_eq!(tables, expected_tables, "rows: {}", json!(shuffled_rows));
    }
}
