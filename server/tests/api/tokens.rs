use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::{EMAIL, JWT_SECRET, TestApp};
use crate::support::device::Device;
use crate::support::execute_sql;
use crate::support::response::send_request;
use crate::support::rows::build_row_per_table;

fn decode_claims(token: &str) -> Value {
    jsonwebtoken::dangerous::insecure_decode(token).unwrap().claims
}

fn encode_token(claims: &Value, algorithm: Algorithm, secret: &[u8]) -> String {
    let key = EncodingKey::from_secret(secret).unwrap();
    jsonwebtoken::encode(&Header::new(algorithm), claims, &key).unwrap()
}

async fn refresh_token<'a>(device: &Device<'a>) -> Device<'a> {
    let body = device.send(Method::POST, "/auth/refresh").await.json();
    device.app.create_device(body["token"].as_str().unwrap())
}

#[sqlx::test]
async fn protected_routes_require_a_token(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    for (method, path) in [
        (Method::POST, "/auth/refresh"),
        (Method::POST, "/auth/sign-out"),
        (Method::DELETE, "/account"),
        (Method::POST, "/sync/push"),
        (Method::GET, "/sync/pull"),
        (Method::GET, "/sync/live"),
    ] {
        let response = send_request(app.build_request(method, path)).await;

        response.assert_error(401, "unauthorized");
        assert_eq!(response.header("www-authenticate"), "Bearer");
    }
}

#[sqlx::test]
async fn token_lasts_180_days(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    let expiry = decode_claims(&device.token)["exp"].as_i64().unwrap();

    let expected_expiry = (Utc::now() + TimeDelta::days(180)).timestamp();
    assert!(expiry.abs_diff(expected_expiry) < 60);
}

#[sqlx::test]
async fn token_needs_the_pinned_algorithm_and_the_secret(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let claims = decode_claims(&device.token);

    for (algorithm, secret, expected_status) in [
        (Algorithm::HS256, JWT_SECRET.as_bytes(), 200),
        (Algorithm::HS512, JWT_SECRET.as_bytes(), 401),
        (Algorithm::HS256, &[b'x'; 64], 401),
    ] {
        let device = app.create_device(&encode_token(&claims, algorithm, secret));
        device.try_pull().await.assert_status(expected_status);
    }
}

#[sqlx::test]
async fn expired_token_is_refused(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let mut claims = decode_claims(&device.token);
    claims["exp"] = json!((Utc::now() - TimeDelta::hours(1)).timestamp());

    let token = encode_token(&claims, Algorithm::HS256, JWT_SECRET.as_bytes());

    app.create_device(&token).try_pull().await.assert_status(401);
}

#[sqlx::test]
async fn refresh_extends_the_session(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now() + interval '1 day'").await;

    let refreshed_device = refresh_token(&device).await;

    execute_sql(&pool, "UPDATE sessions SET expires_at = expires_at - interval '179 days'").await;
    refreshed_device.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn old_token_works_after_a_refresh_whose_response_is_lost(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    refresh_token(&device).await;

    device.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn sign_out_revokes_the_token_and_its_renewals(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let refreshed_device = refresh_token(&device).await;

    device.sign_out().await;

    device.try_pull().await.assert_status(401);
    refreshed_device.try_pull().await.assert_status(401);
}

#[sqlx::test]
async fn sign_out_leaves_other_devices_signed_in(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_device = app.sign_in(EMAIL).await;

    device.sign_out().await;

    other_device.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn revoked_token_cannot_push(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.sign_out().await;

    for body in [json!({}), build_row_per_table(json!({}))] {
        device.try_push(body).await.assert_error(401, "unauthorized");
    }
}
