use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::tungstenite::Message;

use crate::support::app::{EMAIL, OTHER_EMAIL, TestApp};
use crate::support::device::Device;
use crate::support::execute_sql;
use crate::support::proxy::{ProxyMode, TcpProxy};
use crate::support::rows::build_list;

const REVOKED_CLOSE_CODE: u16 = 1008;

async fn push_change(device: &Device<'_>) {
    device.push_row("recipeLists", &build_list(json!({}))).await;
}

#[sqlx::test]
async fn push_notifies_every_other_device(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let mut phone_socket = app.sign_in(EMAIL).await.open_socket().await;
    let mut tablet_socket = app.sign_in(EMAIL).await.open_socket().await;

    push_change(&device).await;

    phone_socket.expect_change().await;
    tablet_socket.expect_change().await;
}

#[sqlx::test]
async fn change_is_committed_when_another_instance_announces_it(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_app = TestApp::start(&pool).await;
    let other_device = other_app.sign_in(EMAIL).await;
    let mut socket = other_device.open_socket().await;
    let pull_on_change = async {
        socket.expect_change().await;
        other_device.pull_table("recipeLists").await
    };

    let ((), lists) = tokio::join!(push_change(&device), pull_on_change);

    assert_eq!(lists.len(), 1);
}

#[sqlx::test]
async fn push_does_not_notify_another_account(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_account = app.sign_in(OTHER_EMAIL).await;
    let mut socket = other_account.open_socket().await;

    push_change(&device).await;

    other_account.sign_out().await;
    socket.expect_close(REVOKED_CLOSE_CODE).await;
}

#[sqlx::test]
async fn empty_push_notifies_no_device(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let mut socket = device.open_socket().await;

    device.push(&json!({})).await;

    device.sign_out().await;
    socket.expect_close(REVOKED_CLOSE_CODE).await;
}

#[sqlx::test]
async fn sign_out_closes_only_the_sockets_of_its_token(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_device = app.sign_in(EMAIL).await;
    let mut socket = device.open_socket().await;
    let mut other_socket = other_device.open_socket().await;

    device.sign_out().await;
    push_change(&other_device).await;

    socket.expect_close(REVOKED_CLOSE_CODE).await;
    other_socket.expect_change().await;
}

#[sqlx::test]
async fn account_deletion_closes_sockets_on_every_instance(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let other_app = TestApp::start(&pool).await;
    let mut socket = device.open_socket().await;
    let mut other_socket = other_app.sign_in(EMAIL).await.open_socket().await;

    device.delete_account().await;

    socket.expect_close(REVOKED_CLOSE_CODE).await;
    other_socket.expect_close(REVOKED_CLOSE_CODE).await;
}

#[sqlx::test]
async fn instance_that_lost_its_listen_connection_tells_its_devices_to_sync(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let (proxy, database_url) = TcpProxy::start_for_database(&pool).await;
    let other_app = TestApp::start_with(&pool, &[("DATABASE_URL", &database_url)]).await;
    let mut socket = other_app.sign_in(EMAIL).await.open_socket().await;
    proxy.set_mode(ProxyMode::Disconnect);
    other_app.process.wait_for_log_entry("LISTEN connection lost").await;

    push_change(&device).await;
    proxy.set_mode(ProxyMode::Forward);

    socket.expect_change().await;
}

#[sqlx::test]
async fn events_resume_after_postgresql_terminates_the_listen_connection(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    execute_sql(
        &pool,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'second-pour-listener'",
    )
    .await;
    app.process.wait_for_log_entry("LISTEN connection restored").await;
    let mut socket = device.open_socket().await;

    push_change(&device).await;

    socket.expect_change().await;
}

#[sqlx::test]
async fn revocation_missed_during_a_lost_listen_connection_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let (proxy, database_url) = TcpProxy::start_for_database(&pool).await;
    let other_app = TestApp::start_with(&pool, &[("DATABASE_URL", &database_url)]).await;
    let mut socket = other_app.create_device(&device.token).open_socket().await;
    proxy.set_mode(ProxyMode::Disconnect);
    other_app.process.wait_for_log_entry("LISTEN connection lost").await;

    device.sign_out().await;
    // A revocation preempts an unsent change, so block the session check until the change arrives.
    let mut table_lock = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE sessions").execute(&mut *table_lock).await.unwrap();
    proxy.set_mode(ProxyMode::Forward);

    socket.expect_change().await;
    table_lock.rollback().await.unwrap();
    socket.expect_close(REVOKED_CLOSE_CODE).await;
}

#[sqlx::test]
async fn oversized_client_message_ends_the_connection(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;
    let mut socket = device.open_socket().await;

    socket.send_message(Message::text("a".repeat(2000))).await;

    assert_eq!(socket.receive_message().await, None);
}

#[sqlx::test]
async fn request_without_an_upgrade_is_invalid(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let device = app.sign_in(EMAIL).await;

    device.send(Method::GET, "/sync/live").await.assert_error(400, "invalid_request");
}
