use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::response::{TestResponse, send_request};

const ALLOWED_ORIGIN: &str = "https://app.example.com";

async fn start_with_cors(pool: &PgPool) -> TestApp {
    let origins = format!("http://localhost:8082, {ALLOWED_ORIGIN}");
    TestApp::start_with(pool, &[("CORS_ALLOWED_ORIGINS", &origins)]).await
}

async fn send_preflight(app: &TestApp, origin: &str) -> TestResponse {
    let request = app
        .build_request(Method::OPTIONS, "/account")
        .header("origin", origin)
        .header("access-control-request-method", "DELETE");
    send_request(request).await
}

#[sqlx::test]
async fn health_is_ok_while_postgresql_responds(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    assert_eq!(app.get("/health").await.json(), json!({ "status": "ok" }));
}

#[sqlx::test]
async fn routing_errors_have_the_error_body(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.get("/unknown").await.assert_error(404, "not_found");
    app.get("/sync/push").await.assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn oversized_sign_in_body_is_refused(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.request_code(&"a".repeat(20_000)).await.assert_error(413, "payload_too_large");
}

#[sqlx::test]
async fn personal_rows_are_not_cacheable(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    assert_eq!(device.try_pull().await.header("cache-control"), "no-store");
}

#[sqlx::test]
async fn preflight_allows_a_configured_origin(pool: PgPool) {
    let app = start_with_cors(&pool).await;

    let response = send_preflight(&app, ALLOWED_ORIGIN).await;

    assert_eq!(response.header("access-control-allow-origin"), ALLOWED_ORIGIN);
    assert!(response.header("access-control-allow-methods").contains("DELETE"));
    assert!(response.header("access-control-allow-headers").contains("authorization"));
}

#[sqlx::test]
async fn preflight_does_not_allow_another_origin(pool: PgPool) {
    let app = start_with_cors(&pool).await;

    let response = send_preflight(&app, "https://other.example.com").await;

    assert!(!response.headers.contains_key("access-control-allow-origin"));
}

#[sqlx::test]
async fn web_app_can_read_retry_after(pool: PgPool) {
    let app = start_with_cors(&pool).await;
    let request = app.build_request(Method::POST, "/auth/request-code");

    let response = send_request(request.header("origin", ALLOWED_ORIGIN)).await;

    assert_eq!(response.header("access-control-expose-headers"), "retry-after");
}
