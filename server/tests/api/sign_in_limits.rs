use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::{EMAIL, OTHER_EMAIL, TestApp, derive_wrong_code};
use crate::support::execute_sql;
use crate::support::response::{TestResponse, send_request};

async fn request_code_from(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .build_request(Method::POST, "/auth/request-code")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": format!("{}@example.com", Uuid::new_v4()) }));
    send_request(request).await
}

async fn start_behind_proxy(pool: &PgPool) -> TestApp {
    let settings = [("SIGN_IN_REQUESTS_PER_IP", "1"), ("TRUSTED_PROXY_COUNT", "1")];
    TestApp::start_with(pool, &settings).await
}

async fn fail_verification(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.verify_code(EMAIL, "wrong").await.assert_error(400, "code_incorrect");
    }
}

async fn skip_resend_interval(pool: &PgPool) {
    execute_sql(pool, "UPDATE sign_in_codes SET created_at = now() - interval '61 s'").await;
}

#[sqlx::test]
async fn fifth_attempt_can_succeed(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;
    fail_verification(&app, 4).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[sqlx::test]
async fn five_failed_attempts_expire_the_code(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;
    fail_verification(&app, 5).await;

    app.verify_code(EMAIL, &code).await.assert_error(410, "code_expired");
}

#[sqlx::test]
async fn concurrent_attempts_are_counted_atomically(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let wrong_code = derive_wrong_code(&app.obtain_code(EMAIL).await);

    let responses = join_all((0..12).map(|_| app.verify_code(EMAIL, &wrong_code))).await;

    let compared_count = responses.iter().filter(|response| response.status == 400).count();
    assert_eq!(compared_count, 5);
}

#[sqlx::test]
async fn twenty_failures_block_the_email_for_a_day(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    for _ in 0..4 {
        app.obtain_code(EMAIL).await;
        fail_verification(&app, 5).await;
        skip_resend_interval(&pool).await;
    }

    let code = app.obtain_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_rate_limited(24 * 3600);
}

#[sqlx::test]
async fn successful_sign_in_is_not_counted_as_a_failure(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    fail_verification(&app, 19).await;
    app.sign_in(EMAIL).await;

    let code = app.obtain_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[sqlx::test]
async fn resend_within_sixty_seconds_is_refused_and_keeps_the_code(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let code = app.obtain_code(EMAIL).await;

    app.request_code(EMAIL).await.assert_rate_limited(60);

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[sqlx::test]
async fn concurrent_requests_send_one_mail(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    join_all((0..4).map(|_| app.request_code(EMAIL))).await;

    assert_eq!(app.smtp.list_mail().len(), 1);
}

#[sqlx::test]
async fn refused_resends_do_not_count_toward_the_hourly_limit(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    for _ in 0..6 {
        app.request_code(EMAIL).await;
    }
    skip_resend_interval(&pool).await;

    app.request_code(EMAIL).await.assert_status(204);
}

#[sqlx::test]
async fn second_device_gets_a_code_as_soon_as_the_first_has_signed_in(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_in(EMAIL).await;

    app.request_code(EMAIL).await.assert_status(204);
}

#[sqlx::test]
async fn sixth_code_is_refused_until_the_hour_ends(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    for _ in 0..5 {
        app.obtain_code(EMAIL).await;
        skip_resend_interval(&pool).await;
    }

    app.request_code(EMAIL).await.assert_rate_limited(3600);

    execute_sql(&pool, "UPDATE rate_limit_counters SET window_ends_at = now()").await;
    app.request_code(EMAIL).await.assert_status(204);
}

#[sqlx::test]
async fn ip_limit_covers_both_routes_across_instances(pool: PgPool) {
    let settings = [("SIGN_IN_REQUESTS_PER_IP", "2")];
    let first_app = TestApp::start_with(&pool, &settings).await;
    let second_app = TestApp::start_with(&pool, &settings).await;
    first_app.sign_in(EMAIL).await;

    second_app.request_code(OTHER_EMAIL).await.assert_rate_limited(3600);
}

#[sqlx::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy(pool: PgPool) {
    let app = TestApp::start_with(&pool, &[("SIGN_IN_REQUESTS_PER_IP", "1")]).await;

    request_code_from(&app, "192.0.2.1").await.assert_status(204);
    request_code_from(&app, "192.0.2.2").await.assert_status(429);
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let app = start_behind_proxy(&pool).await;

    request_code_from(&app, "192.0.2.1").await.assert_status(204);
    request_code_from(&app, "192.0.2.2").await.assert_status(204);
}

#[sqlx::test]
async fn only_the_entry_that_the_trusted_proxy_appended_counts(pool: PgPool) {
    let app = start_behind_proxy(&pool).await;

    request_code_from(&app, "192.0.2.1").await.assert_status(204);
    request_code_from(&app, "192.0.2.9, 192.0.2.1").await.assert_status(429);
}

#[sqlx::test]
async fn ipv6_addresses_share_the_limit_of_their_prefix(pool: PgPool) {
    let app = start_behind_proxy(&pool).await;

    request_code_from(&app, "2001:db8:0:1::1").await.assert_status(204);
    request_code_from(&app, "2001:db8:0:1::2").await.assert_status(429);
    request_code_from(&app, "2001:db8:0:2::1").await.assert_status(204);
}
