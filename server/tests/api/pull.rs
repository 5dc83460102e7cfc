use std::collections::HashSet;

use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::rows::{
    build_list, build_row_per_table, build_settings, count_pulled_rows, extract_tables,
    format_time, format_time_from_now,
};
use crate::support::{execute_sql, wait_until};

#[sqlx::test]
async fn another_device_pulls_every_field_as_it_was_pushed(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let rows = build_row_per_table(json!({}));
    device.push(&rows).await;

    let pull = app.sign_in(EMAIL).await.pull_all().await;

    assert_eq!(extract_tables(&pull), rows);
}

#[sqlx::test]
async fn pull_from_the_latest_cursor_is_empty(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    device.push(&build_row_per_table(json!({}))).await;
    let cursor = device.pull_cursor().await;

    let pull = device.pull_since(&cursor).await;

    assert_eq!(count_pulled_rows(&pull), 0);
    assert_eq!(pull["nextSince"], cursor);
    assert_eq!(pull["resetRequired"], false);
}

#[sqlx::test]
async fn cursor_of_an_empty_account_precedes_its_first_push(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let cursor = device.pull_cursor().await;
    let rows = build_row_per_table(json!({}));

    device.push(&rows).await;

    assert_eq!(extract_tables(&device.pull_since(&cursor).await), rows);
}

#[sqlx::test]
async fn offline_edit_that_is_older_than_the_cursor_is_pulled(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let offline_device = app.sign_in(EMAIL).await;
    let offline_list = build_list(json!({ "updatedAt": format_time("10:00") }));
    let online_list = build_list(json!({ "updatedAt": format_time("10:30") }));
    device.push_row("recipeLists", &online_list).await;
    let cursor = device.pull_cursor().await;

    offline_device.push_row("recipeLists", &offline_list).await;

    assert_eq!(device.pull_since(&cursor).await["recipeLists"], json!([offline_list]));
}

#[sqlx::test]
async fn sender_of_a_losing_row_pulls_the_winner(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let winner = build_settings(json!({ "unit": "ml", "updatedAt": format_time("10:05") }));
    device.push_row("settings", &winner).await;
    let cursor = device.pull_cursor().await;

    device.push_row("settings", &build_settings(json!({ "unit": "oz" }))).await;

    assert_eq!(device.pull_since(&cursor).await["settings"], json!([winner]));
}

#[sqlx::test]
async fn cursor_increases_after_the_clock_steps_back(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    execute_sql(&pool, "UPDATE users SET last_changed_at = '2999-01-01T00:00:00Z'").await;

    device.push(&build_row_per_table(json!({}))).await;

    let cursor = device.pull_cursor().await;
    assert_eq!(cursor, "2999-01-01T00:00:00.001Z");
    assert_eq!(count_pulled_rows(&device.pull_since(&cursor).await), 0);
}

#[sqlx::test]
async fn future_since_returns_every_row(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let rows = build_row_per_table(json!({}));
    device.push(&rows).await;

    let pull = device.pull_since(&format_time_from_now(TimeDelta::hours(3))).await;

    assert_eq!(extract_tables(&pull), rows);
    assert_eq!(pull["resetRequired"], false);
}

#[sqlx::test]
async fn malformed_since_is_refused(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device
        .send(Method::GET, "/sync/pull?since=yesterday")
        .await
        .assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn pulls_during_concurrent_pushes_return_each_push_whole_and_once(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    const WRITER_COUNT: usize = 3;
    const PUSHES_PER_WRITER: usize = 15;
    let mut cursor = device.pull_cursor().await;
    let mut pulled_lists = HashSet::new();
    let writers = join_all((0..WRITER_COUNT).map(async |_| {
        for _ in 0..PUSHES_PER_WRITER {
            device.push(&build_row_per_table(json!({}))).await;
        }
    }));
    let reader = wait_until(async || {
        let pull = device.pull_since(&cursor).await;
        cursor = pull["nextSince"].clone();
        let lists = pull["recipeLists"].as_array().unwrap();
        assert_eq!(lists.len(), pull["journalEntries"].as_array().unwrap().len());
        assert!(lists.iter().all(|list| pulled_lists.insert(list.clone())));
        pulled_lists.len() == WRITER_COUNT * PUSHES_PER_WRITER
    });

    tokio::join!(writers, reader);
}
