use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::{EMAIL, OTHER_EMAIL, TestApp};
use crate::support::count_rows;
use crate::support::rows::{
    TABLES, build_row_per_table, count_pulled_rows, extract_tables, format_time,
};

#[sqlx::test]
async fn pull_returns_no_rows_of_another_account(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    device.push(&build_row_per_table(json!({}))).await;

    let pull = app.sign_in(OTHER_EMAIL).await.pull_all().await;

    assert_eq!(count_pulled_rows(&pull), 0);
}

#[sqlx::test]
async fn equal_keys_in_two_accounts_are_separate_rows(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_account = app.sign_in(OTHER_EMAIL).await;
    let id = Uuid::new_v4();
    let rows = build_row_per_table(json!({ "id": id, "updatedAt": format_time("11:00") }));
    let other_rows = build_row_per_table(json!({ "id": id, "deleted": true }));

    device.push(&rows).await;
    other_account.push(&other_rows).await;

    assert_eq!(extract_tables(&device.pull_all().await), rows);
    assert_eq!(extract_tables(&other_account.pull_all().await), other_rows);
}

#[sqlx::test]
async fn user_id_in_a_pushed_row_is_ignored(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let user_id: Uuid = sqlx::query_scalar("SELECT id FROM users").fetch_one(&pool).await.unwrap();
    let other_account = app.sign_in(OTHER_EMAIL).await;

    other_account.push(&build_row_per_table(json!({ "userId": user_id }))).await;

    assert_eq!(count_pulled_rows(&device.pull_all().await), 0);
}

#[sqlx::test]
async fn deletion_removes_the_email_and_every_row(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    device.push(&build_row_per_table(json!({}))).await;
    app.obtain_code(EMAIL).await;

    device.delete_account().await;

    let synced_tables = TABLES.map(|(_, sql_name)| sql_name);
    for table in synced_tables.into_iter().chain(["users", "sessions", "sign_in_codes"]) {
        assert_eq!(count_rows(&pool, table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn deletion_leaves_other_accounts_intact(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_account = app.sign_in(OTHER_EMAIL).await;
    let rows = build_row_per_table(json!({}));
    other_account.push(&rows).await;

    device.delete_account().await;

    assert_eq!(extract_tables(&other_account.pull_all().await), rows);
}

#[sqlx::test]
async fn tokens_stay_revoked_when_the_account_is_created_again(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_device = app.sign_in(EMAIL).await;

    device.delete_account().await;
    app.sign_in(EMAIL).await;

    device.try_pull().await.assert_status(401);
    other_device.try_pull().await.assert_status(401);
}

#[sqlx::test]
async fn account_created_again_accepts_the_same_rows(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let rows = build_row_per_table(json!({}));
    device.push(&rows).await;
    device.delete_account().await;

    let device = app.sign_in(EMAIL).await;
    device.push(&rows).await;

    assert_eq!(extract_tables(&device.pull_all().await), rows);
}
