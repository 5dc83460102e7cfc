use chrono::TimeDelta;
use second_pour_server::purge_expired_rows;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::app::{EMAIL, OTHER_EMAIL, TestApp};
use crate::support::device::Device;
use crate::support::rows::{
    EPOCH, TABLES, build_list, build_row_per_table, count_pulled_rows, extract_tables,
    format_time_from_now,
};
use crate::support::{count_rows, execute_sql, wait_until};

/// Moves every server-assigned time `day_count` days into the past.
async fn advance_days(pool: &PgPool, day_count: u32) {
    let columns = TABLES.map(|(_, table)| (table, "changed_at"));
    for (table, column) in columns.into_iter().chain([("users", "last_changed_at")]) {
        let sql = format!("UPDATE {table} SET {column} = {column} - interval '{day_count} days'");
        sqlx::query(AssertSqlSafe(sql)).execute(pool).await.unwrap();
    }
}

async fn push_tombstones_and_purge(pool: &PgPool, device: &Device<'_>, age_in_days: u32) {
    device.push(&build_row_per_table(json!({ "deleted": true }))).await;
    advance_days(pool, age_in_days).await;
    purge_expired_rows(pool).await.unwrap();
}

#[sqlx::test]
async fn tombstones_are_purged_after_90_days(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    push_tombstones_and_purge(&pool, &device, 91).await;

    assert_eq!(count_pulled_rows(&device.pull_all().await), 0);
}

#[sqlx::test]
async fn tombstones_are_kept_for_90_days_from_their_arrival(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    push_tombstones_and_purge(&pool, &device, 89).await;

    assert_eq!(count_pulled_rows(&device.pull_all().await), 6);
}

#[sqlx::test]
async fn device_that_missed_a_purged_tombstone_gets_every_live_row_and_a_reset(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let live_rows = build_row_per_table(json!({}));
    device.push(&live_rows).await;
    advance_days(&pool, 10).await;
    device.push_row("recipeLists", &build_list(json!({ "deleted": true }))).await;
    advance_days(&pool, 95).await;
    purge_expired_rows(&pool).await.unwrap();

    let pull = device.pull_since(&format_time_from_now(TimeDelta::days(-100))).await;

    assert_eq!(pull["resetRequired"], true);
    assert_eq!(extract_tables(&pull), live_rows);
}

#[sqlx::test]
async fn device_that_pulled_the_purged_tombstones_needs_no_reset(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    push_tombstones_and_purge(&pool, &device, 100).await;

    let pull = device.pull_since(&device.pull_cursor().await).await;

    assert_eq!(pull["resetRequired"], false);
}

#[sqlx::test]
async fn purge_requires_no_reset_of_another_account(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_account = app.sign_in(OTHER_EMAIL).await;

    push_tombstones_and_purge(&pool, &device, 91).await;

    assert_eq!(other_account.pull_since(&json!(EPOCH)).await["resetRequired"], false);
}

#[sqlx::test]
async fn purge_frees_capacity_in_a_full_account(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    execute_sql(&pool, "UPDATE users SET row_count = 100000 - 6").await;

    push_tombstones_and_purge(&pool, &device, 91).await;

    device.try_push(build_row_per_table(json!({}))).await.assert_status(200);
}

#[sqlx::test]
async fn purge_removes_sign_in_state_only_once_it_has_expired(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let tables = ["sessions", "sign_in_codes", "rate_limit_counters"];
    app.sign_in(EMAIL).await;
    app.obtain_code(EMAIL).await;

    purge_expired_rows(&pool).await.unwrap();
    for table in tables {
        assert_ne!(count_rows(&pool, table).await, 0, "{table}");
    }

    execute_sql(
        &pool,
        "UPDATE sessions SET expires_at = now();
         UPDATE sign_in_codes SET created_at = now() - interval '25 hours';
         UPDATE rate_limit_counters SET window_ends_at = now()",
    )
    .await;
    purge_expired_rows(&pool).await.unwrap();
    for table in tables {
        assert_eq!(count_rows(&pool, table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn server_purges_on_its_schedule(pool: PgPool) {
    let app = TestApp::start_with(&pool, &[("PURGE_SCHEDULE", "* * * * * *")]).await;
    let device = app.sign_in(EMAIL).await;
    device.push_row("recipeLists", &build_list(json!({ "deleted": true }))).await;
    assert_eq!(count_rows(&pool, "recipe_lists").await, 1);

    advance_days(&pool, 91).await;

    wait_until(async || count_rows(&pool, "recipe_lists").await == 0).await;
}
