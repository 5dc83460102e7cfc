use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::execute_sql;
use crate::support::rows::build_journal_entry;
use crate::support::smtp::REFUSED_EMAIL;

#[sqlx::test]
async fn request_is_logged_as_json_with_route_status_and_user_id(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.pull_all().await;

    let log = app.process.read_log();
    let entry: Value = serde_json::from_str(log.lines().last().unwrap()).unwrap();
    assert_eq!(entry["status"], 200);
    assert_eq!(entry["span"]["route"], "/sync/pull");
    assert!(entry["span"]["user_id"].is_string());
}

#[sqlx::test]
async fn log_holds_no_code_token_email_or_note(pool: PgPool) {
    const NOTE: &str = "private tasting note";
    let app = TestApp::start_with(&pool, &[("RUST_LOG", "debug")]).await;
    let device = app.sign_in(EMAIL).await;
    let code = app.smtp.read_latest_code();
    let build_push = |fields| json!({ "journalEntries": [build_journal_entry(fields)] });

    device.open_socket().await;
    app.verify_code(EMAIL, &code).await.assert_status(400);
    app.request_code(REFUSED_EMAIL).await.assert_status(503);
    app.get(&format!("/unknown/{EMAIL}?token={}", device.token)).await.assert_status(404);
    device.push(&build_push(json!({ "note": NOTE }))).await;
    device.try_push(build_push(json!({ "rating": NOTE }))).await.assert_status(200);
    // PostgreSQL's error for a violated constraint quotes the row.
    execute_sql(&pool, "ALTER TABLE journal_entries ADD CHECK (false) NOT VALID").await;
    device.try_push(build_push(json!({ "note": NOTE }))).await.assert_error(500, "internal_error");

    let log = app.process.read_log();
    assert!(log.contains("request failed"));
    for private_text in [EMAIL, REFUSED_EMAIL, NOTE, &device.token] {
        assert!(!log.contains(private_text), "{private_text} is logged");
    }
    // Six digits also occur by chance inside times and ids, so compare whole words.
    let mut words = log.split(|character: char| !character.is_alphanumeric() && character != '.');
    assert!(!words.any(|word| word == code), "the code is logged");
}
