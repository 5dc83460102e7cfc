use reqwest::Method;
use rustix::process::Signal;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::process::ServerProcess;
use crate::support::rows::{build_row_per_table, count_pulled_rows, extract_tables};
use crate::support::{count_rows, lock_settings_table, wait_for_blocked_query, wait_until};

#[tokio::test]
async fn startup_names_every_missing_setting() {
    let output = ServerProcess::spawn([]).wait_for_startup().await.unwrap_err();

    for name in
        ["DATABASE_URL", "BIND_ADDRESS", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "CATALOG_DIRECTORY"]
    {
        assert!(output.contains(name), "{name} is not in: {output}");
    }
}

#[sqlx::test]
async fn startup_names_an_invalid_setting(pool: PgPool) {
    for (name, value) in [
        ("BIND_ADDRESS", "3000"),
        ("CATALOG_DIRECTORY", "missing-directory"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("CORS_ALLOWED_ORIGINS", "https://app.example.com/"),
        ("DATABASE_URL", "not a url"),
        ("JWT_SECRET", "short"),
        ("MAIL_FROM", "not a mailbox"),
        ("PURGE_SCHEDULE", "nightly"),
        ("SMTP_URL", "not a url"),
    ] {
        let output = TestApp::try_start(&pool, &[(name, value)]).await.err().unwrap();

        assert!(output.contains(name), "{name} is not in: {output}");
    }
}

#[sqlx::test]
async fn startup_error_does_not_print_a_secret(pool: PgPool) {
    for name in ["DATABASE_URL", "JWT_SECRET", "SMTP_URL"] {
        let output = TestApp::try_start(&pool, &[(name, "top-secret")]).await.err().unwrap();

        assert!(!output.contains("top-secret"), "{output}");
    }
}

#[sqlx::test(migrations = false)]
async fn instances_that_start_together_migrate_an_empty_database(pool: PgPool) {
    let (first_app, second_app) = tokio::join!(TestApp::start(&pool), TestApp::start(&pool));

    let token = first_app.sign_in(EMAIL).await.token;

    second_app.create_device(&token).try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn shutdown_completes_a_push_in_progress(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let table_lock = lock_settings_table(&pool).await;
    let shut_down = async {
        wait_for_blocked_query(&pool).await;
        app.process.send_signal(Signal::TERM);
        app.process.wait_for_log_entry("shutting down").await;
        table_lock.rollback().await.unwrap();
    };

    let (response, ()) = tokio::join!(device.try_push(build_row_per_table(json!({}))), shut_down);

    response.assert_status(200);
    assert_eq!(count_rows(&pool, "settings").await, 1);
}

#[sqlx::test]
async fn shutdown_closes_sockets_and_exits_successfully(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    let mut socket = app.sign_in(EMAIL).await.open_socket().await;

    app.process.send_signal(Signal::INT);

    socket.expect_close(1001).await;
    assert!(app.process.wait_for_exit().await.success());
    assert!(!app.process.read_log().contains("shutdown timed out"));
}

#[sqlx::test]
async fn shutdown_during_a_purge_logs_no_error(pool: PgPool) {
    let mut app = TestApp::start_with(&pool, &[("PURGE_SCHEDULE", "* * * * * *")]).await;
    let table_lock = lock_settings_table(&pool).await;
    wait_for_blocked_query(&pool).await;

    app.process.send_signal(Signal::TERM);
    wait_until(async || {
        let log = app.process.read_log();
        log.split_once("shutting down").is_some_and(|(_, later_log)| later_log.contains("purge"))
    })
    .await;
    table_lock.rollback().await.unwrap();
    app.process.wait_for_exit().await;

    assert!(!app.process.read_log().contains("ERROR"));
}

#[sqlx::test]
async fn push_to_a_killed_instance_is_rolled_back_and_succeeds_on_another(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_app = TestApp::start(&pool).await;
    let rows = build_row_per_table(json!({}));
    let table_lock = lock_settings_table(&pool).await;
    let push = device.build_request(Method::POST, "/sync/push").json(&rows);
    let kill_instance = async {
        wait_for_blocked_query(&pool).await;
        app.process.send_signal(Signal::KILL);
    };

    let (result, ()) = tokio::join!(push.send(), kill_instance);
    table_lock.rollback().await.unwrap();

    assert!(result.is_err());
    let device = other_app.create_device(&device.token);
    assert_eq!(count_pulled_rows(&device.pull_all().await), 0);
    device.push(&rows).await;
    assert_eq!(extract_tables(&device.pull_all().await), rows);
}
