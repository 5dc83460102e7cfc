use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::execute_sql;
use crate::support::rows::{
    build_journal_entry, build_list, count_pulled_rows, format_time, override_fields,
};

const MAX_PUSH_BYTES: usize = 8 * 1024 * 1024;

fn build_push(list_count: usize, journal_entry_count: usize) -> Value {
    let lists: Vec<_> = (0..list_count).map(|_| build_list(json!({}))).collect();
    let entries: Vec<_> =
        (0..journal_entry_count).map(|_| build_journal_entry(json!({}))).collect();
    json!({ "recipeLists": lists, "journalEntries": entries })
}

fn build_padded_body(byte_count: usize) -> String {
    "{}".to_owned() + &" ".repeat(byte_count - 2)
}

#[sqlx::test]
async fn push_of_1000_rows_is_stored(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.push(&build_push(500, 500)).await;

    assert_eq!(count_pulled_rows(&device.pull_all().await), 1000);
}

#[sqlx::test]
async fn push_of_more_than_1000_rows_stores_nothing(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    for push in [build_push(500, 501), build_push(0, 1500)] {
        device.try_push(push).await.assert_error(413, "too_many_rows");
    }

    assert_eq!(count_pulled_rows(&device.pull_all().await), 0);
}

#[sqlx::test]
async fn body_limit_is_8_mebibytes(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.try_push(build_padded_body(MAX_PUSH_BYTES)).await.assert_status(200);
    device
        .try_push(build_padded_body(MAX_PUSH_BYTES + 1))
        .await
        .assert_error(413, "payload_too_large");
}

#[sqlx::test]
async fn push_past_100000_rows_in_the_account_stores_nothing(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    execute_sql(&pool, "UPDATE users SET row_count = 100000 - 2").await;
    device.push(&build_push(1, 1)).await;

    device.try_push(build_push(1, 0)).await.assert_error(409, "account_full");

    assert_eq!(count_pulled_rows(&device.pull_all().await), 2);
}

#[sqlx::test]
async fn full_account_accepts_edits_to_its_rows(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let list = build_list(json!({}));
    device.push_row("recipeLists", &list).await;
    execute_sql(&pool, "UPDATE users SET row_count = 100000").await;
    let renamed_list =
        override_fields(&list, json!({ "name": "Patio", "updatedAt": format_time("10:00") }));

    device.push_row("recipeLists", &renamed_list).await;

    assert_eq!(device.pull_only_row("recipeLists").await, renamed_list);
}
