use futures_util::{SinkExt, StreamExt};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::TEST_TIMEOUT;
use super::app::TestApp;
use super::response::{TestResponse, send_request};

/// A client that sends a Bearer token.
pub struct Device<'a> {
    pub app: &'a TestApp,
    pub token: String,
}

impl Device<'_> {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.app.build_request(method, path).bearer_auth(&self.token)
    }

    pub async fn send(&self, method: Method, path: &str) -> TestResponse {
        send_request(self.build_request(method, path)).await
    }

    pub async fn sign_out(&self) {
        self.send(Method::POST, "/auth/sign-out").await.assert_status(204);
    }

    pub async fn delete_account(&self) {
        self.send(Method::DELETE, "/account").await.assert_status(204);
    }

    pub async fn try_push(&self, body: impl ToString) -> TestResponse {
        let request = self
            .build_request(Method::POST, "/sync/push")
            .header("content-type", "application/json");
        send_request(request.body(body.to_string())).await
    }

    /// Asserts that the server accepts every row.
    pub async fn push(&self, body: &Value) {
        let response = self.try_push(body).await;
        assert_eq!(response.assert_status(200).json()["rejectedRows"], json!([]));
    }

    pub async fn push_row(&self, table: &str, row: &Value) {
        self.push(&json!({ table: [row] })).await;
    }

    pub async fn try_pull(&self) -> TestResponse {
        self.send(Method::GET, "/sync/pull").await
    }

    pub async fn pull_all(&self) -> Value {
        self.try_pull().await.assert_status(200).json()
    }

    pub async fn pull_since(&self, since: &Value) -> Value {
        let request = self.build_request(Method::GET, "/sync/pull");
        let response = send_request(request.query(&[("since", since)])).await;
        response.assert_status(200).json()
    }

    pub async fn pull_cursor(&self) -> Value {
        self.pull_all().await["nextSince"].take()
    }

    pub async fn pull_table(&self, table: &str) -> Vec<Value> {
        serde_json::from_value(self.pull_all().await[table].take()).unwrap()
    }

    /// Asserts that `table` has exactly one row.
    pub async fn pull_only_row(&self, table: &str) -> Value {
        let [row] = self.pull_table(table).await.try_into().unwrap();
        row
    }

    pub async fn open_socket(&self) -> LiveSocket {
        let uri = format!("ws://{}/sync/live", self.app.address);
        let request = ClientRequestBuilder::new(uri.parse().unwrap())
            .with_header("authorization", format!("Bearer {}", self.token));
        LiveSocket(connect_async(request).await.unwrap().0)
    }
}

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    pub async fn send_message(&mut self, message: Message) {
        self.0.send(message).await.unwrap();
    }

    /// Returns `None` if the connection ends.
    pub async fn receive_message(&mut self) -> Option<Message> {
        let message = tokio::time::timeout(TEST_TIMEOUT, self.0.next()).await;
        message.expect("a message should arrive")?.ok()
    }

    pub async fn expect_change(&mut self) {
        let expected_message = Message::text(r#"{"type":"changed"}"#);
        assert_eq!(self.receive_message().await, Some(expected_message));
    }

    /// Asserts that the next message is a close frame, so it also shows that no change preceded it.
    pub async fn expect_close(&mut self, expected_code: u16) {
        match self.receive_message().await {
            Some(Message::Close(Some(frame))) => assert_eq!(u16::from(frame.code), expected_code),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }
}
