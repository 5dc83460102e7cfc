use chrono::Utc;
use futures_util::future::join_all;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::{EMAIL, OTHER_EMAIL, TestApp, derive_wrong_code};
use crate::support::execute_sql;
use crate::support::rows::parse_time;

#[sqlx::test]
async fn code_is_six_digits_mailed_to_the_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    let mail = &app.smtp.list_mail()[0];
    assert_eq!(mail.sender, "codes@example.com");
    assert_eq!(mail.recipients, [EMAIL]);
    assert!(code.len() == 6 && code.bytes().all(|byte| byte.is_ascii_digit()));
}

#[sqlx::test]
async fn correct_code_returns_a_token_the_user_id_and_the_server_time(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    let body = app.verify_code(EMAIL, &code).await.json();

    let device = app.create_device(body["token"].as_str().unwrap());
    device.try_pull().await.assert_status(200);
    assert!(Uuid::parse_str(body["userId"].as_str().unwrap()).is_ok());
    assert!(parse_time(&body["serverTime"]) <= Utc::now());
}

#[sqlx::test]
async fn email_is_trimmed_and_lower_cased(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code("  Bartender@Example.COM ").await;

    app.verify_code("BARTENDER@example.com\n", &code).await.assert_status(200);
    assert_eq!(app.smtp.list_mail()[0].recipients, [EMAIL]);
}

#[sqlx::test]
async fn invalid_email_is_refused(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let long_email = format!("a@{}com", "example.".repeat(40));

    for email in [
        "",
        "bartender",
        "a b@example.com",
        "a\0@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "\"a\"@example.com",
        &long_email,
    ] {
        app.request_code(email).await.assert_error(400, "invalid_email");
    }
    assert!(app.smtp.list_mail().is_empty());
}

#[sqlx::test]
async fn wrong_code_is_incorrect(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    let response = app.verify_code(EMAIL, &derive_wrong_code(&code)).await;

    response.assert_error(400, "code_incorrect");
    assert_eq!(response.json()["message"], "Code incorrect");
}

#[sqlx::test]
async fn code_works_just_under_ten_minutes(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;
    execute_sql(&pool, "UPDATE sign_in_codes SET created_at = now() - interval '570 s'").await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[sqlx::test]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;
    execute_sql(&pool, "UPDATE sign_in_codes SET created_at = now() - interval '601 s'").await;

    let response = app.verify_code(EMAIL, &code).await;

    response.assert_error(410, "code_expired");
    assert_eq!(response.json()["message"], "Code expired, send again");
}

#[sqlx::test]
async fn code_works_once_among_concurrent_requests(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 400, 400, 400]);
}

#[sqlx::test]
async fn code_works_only_for_its_email(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    app.verify_code(OTHER_EMAIL, &code).await.assert_error(400, "code_incorrect");
}

#[sqlx::test]
async fn new_code_replaces_the_old_one(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let old_code = app.obtain_code(EMAIL).await;
    execute_sql(&pool, "UPDATE sign_in_codes SET created_at = now() - interval '61 s'").await;

    let new_code = app.obtain_code(EMAIL).await;

    app.verify_code(EMAIL, &old_code).await.assert_error(400, "code_incorrect");
    app.verify_code(EMAIL, &new_code).await.assert_status(200);
}

#[sqlx::test]
async fn stored_code_cannot_be_verified_without_the_secret(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let other_secret = "x".repeat(32);
    let other_app = TestApp::start_with(&pool, &[("JWT_SECRET", &other_secret)]).await;
    let code = app.obtain_code(EMAIL).await;

    other_app.verify_code(EMAIL, &code).await.assert_error(400, "code_incorrect");
}

#[sqlx::test]
async fn responses_do_not_reveal_whether_an_account_exists(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_in(EMAIL).await;
    let collect_responses = async |email| {
        let responses = [
            app.verify_code(email, "000000").await,
            app.request_code(email).await,
            app.request_code(email).await,
            app.verify_code(email, "wrong").await,
        ];
        responses.map(|response| (response.status, response.body))
    };

    assert_eq!(collect_responses(EMAIL).await, collect_responses(OTHER_EMAIL).await);
}
