use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::{EMAIL, TestApp};
use crate::support::proxy::{ProxyMode, TcpProxy};
use crate::support::response::send_request;
use crate::support::rows::{build_row_per_table, extract_tables};
use crate::support::smtp::SmtpServer;
use crate::support::{lock_settings_table, wait_for_blocked_query, wait_until};

async fn start_behind_database_proxy(pool: &PgPool) -> (TestApp, TcpProxy) {
    let (proxy, database_url) = TcpProxy::start_for_database(pool).await;
    // With one connection, recovery shows that the outage leaked none.
    let settings = [("DATABASE_URL", database_url.as_str()), ("DATABASE_POOL_SIZE", "1")];
    (TestApp::start_with(pool, &settings).await, proxy)
}

async fn start_behind_smtp_proxy(pool: &PgPool) -> (TestApp, TcpProxy) {
    let smtp = SmtpServer::start().await;
    let proxy = TcpProxy::start(smtp.address.to_string()).await;
    let smtp_url = format!("smtp://{}", proxy.address);
    let mut app = TestApp::start_with(pool, &[("SMTP_URL", &smtp_url)]).await;
    app.smtp = smtp;
    (app, proxy)
}

#[sqlx::test]
async fn database_routes_respond_503_while_postgresql_is_down(pool: PgPool) {
    let (app, proxy) = start_behind_database_proxy(&pool).await;
    let device = app.sign_in(EMAIL).await;
    proxy.set_mode(ProxyMode::Disconnect);

    let routes = [
        (Method::GET, "/health"),
        (Method::POST, "/auth/request-code"),
        (Method::POST, "/auth/verify"),
        (Method::POST, "/auth/refresh"),
        (Method::POST, "/auth/sign-out"),
        (Method::DELETE, "/account"),
        (Method::POST, "/sync/push"),
        (Method::GET, "/sync/pull"),
        (Method::GET, "/sync/live"),
    ];
    let requests = routes.map(|(method, path)| device.build_request(method, path).json(&json!({})));
    for response in join_all(requests.map(send_request)).await {
        response.assert_error(503, "service_unavailable");
    }
}

#[sqlx::test]
async fn catalog_is_served_while_postgresql_is_down(pool: PgPool) {
    let (app, proxy) = start_behind_database_proxy(&pool).await;
    std::fs::write(app.catalog_directory.path().join("meta.json"), "{}").unwrap();

    proxy.set_mode(ProxyMode::Disconnect);

    app.get("/catalog/meta").await.assert_status(200);
}

#[sqlx::test]
async fn sync_recovers_after_postgresql_was_down(pool: PgPool) {
    let (app, proxy) = start_behind_database_proxy(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let rows = build_row_per_table(json!({}));
    proxy.set_mode(ProxyMode::Disconnect);
    device.try_push(&rows).await.assert_status(503);

    proxy.set_mode(ProxyMode::Forward);

    wait_until(async || device.try_push(&rows).await.status == 200).await;
    assert_eq!(extract_tables(&device.pull_all().await), rows);
}

#[sqlx::test]
async fn unanswered_query_times_out_and_frees_its_connection(pool: PgPool) {
    let (app, proxy) = start_behind_database_proxy(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let table_lock = lock_settings_table(&pool).await;
    let stall_database = async {
        wait_for_blocked_query(&pool).await;
        proxy.set_mode(ProxyMode::Stall);
        table_lock.rollback().await.unwrap();
    };

    let (response, ()) =
        tokio::join!(device.try_push(build_row_per_table(json!({}))), stall_database);

    response.assert_error(503, "service_unavailable");
    proxy.set_mode(ProxyMode::Forward);
    device.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn request_cancelled_during_a_query_frees_its_connection(pool: PgPool) {
    let app = TestApp::start_with(&pool, &[("DATABASE_POOL_SIZE", "1")]).await;
    let device = app.sign_in(EMAIL).await;
    let table_lock = lock_settings_table(&pool).await;

    tokio::select! {
        response = device.try_push(build_row_per_table(json!({}))) => panic!("{response:?}"),
        () = wait_for_blocked_query(&pool) => {}
    }

    app.get("/health").await.assert_status(200);
    table_lock.rollback().await.unwrap();
}

#[sqlx::test]
async fn smtp_outage_uses_up_none_of_the_sign_in_limits(pool: PgPool) {
    let (app, proxy) = start_behind_smtp_proxy(&pool).await;
    proxy.set_mode(ProxyMode::Disconnect);
    for _ in 0..6 {
        app.request_code(EMAIL).await.assert_error(503, "service_unavailable");
    }

    proxy.set_mode(ProxyMode::Forward);

    app.sign_in(EMAIL).await.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn code_request_responds_503_while_smtp_is_unresponsive(pool: PgPool) {
    let (app, proxy) = start_behind_smtp_proxy(&pool).await;

    proxy.set_mode(ProxyMode::Stall);

    app.request_code(EMAIL).await.assert_error(503, "service_unavailable");
}

#[sqlx::test]
async fn sync_works_while_smtp_is_down(pool: PgPool) {
    let (app, proxy) = start_behind_smtp_proxy(&pool).await;
    let device = app.sign_in(EMAIL).await;

    proxy.set_mode(ProxyMode::Disconnect);

    device.try_pull().await.assert_status(200);
}

#[sqlx::test]
async fn required_tls_never_falls_back_to_plain_text(pool: PgPool) {
    let smtp = SmtpServer::start().await;
    let smtp_url = format!("smtp://{}?tls=required", smtp.address);
    let app = TestApp::start_with(&pool, &[("SMTP_URL", &smtp_url)]).await;

    app.request_code(EMAIL).await.assert_status(503);

    assert!(smtp.list_mail().is_empty());
}
