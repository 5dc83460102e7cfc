use reqwest::{Client, Method, RequestBuilder};
use serde_json::json;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;

use super::TEST_TIMEOUT;
use super::device::Device;
use super::process::ServerProcess;
use super::response::{TestResponse, send_request};
use super::smtp::SmtpServer;

pub const EMAIL: &str = "bartender@example.com";
pub const OTHER_EMAIL: &str = "barback@example.com";
pub const JWT_SECRET: &str =
    "a-test-secret-that-is-long-enough-for-hs256-and-also-for-hs512-tokens";

/// One server instance, with an SMTP server and a catalog directory of its own.
pub struct TestApp {
    pub process: ServerProcess,
    pub address: String,
    pub smtp: SmtpServer,
    pub catalog_directory: TempDir,
    client: Client,
}

impl TestApp {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with(pool, &[]).await
    }

    pub async fn start_with(pool: &PgPool, settings: &[(&str, &str)]) -> Self {
        Self::try_start(pool, settings).await.unwrap()
    }

    /// Returns the server's output if it refuses to start.
    pub async fn try_start(pool: &PgPool, settings: &[(&str, &str)]) -> Result<Self, String> {
        let smtp = SmtpServer::start().await;
        let catalog_directory = TempDir::new().unwrap();
        let database_url = pool.connect_options().to_url_lossy();
        let smtp_url = format!("smtp://{}", smtp.address);
        let default_settings = [
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("CATALOG_DIRECTORY", catalog_directory.path().to_str().unwrap()),
            ("DATABASE_POOL_SIZE", "4"),
            ("DATABASE_URL", database_url.as_str()),
            ("JWT_SECRET", JWT_SECRET),
            ("MAIL_FROM", "Second Pour <codes@example.com>"),
            // Once a year, so that it does not run during a test.
            ("PURGE_SCHEDULE", "0 0 0 1 1 *"),
            ("SMTP_URL", &smtp_url),
        ];
        let mut process = ServerProcess::spawn(default_settings.iter().chain(settings).copied());
        Ok(Self {
            address: process.wait_for_startup().await?,
            process,
            smtp,
            catalog_directory,
            client: Client::builder().no_proxy().timeout(TEST_TIMEOUT).build().unwrap(),
        })
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("http://{}{path}", self.address))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        let request = self.build_request(Method::POST, "/auth/request-code");
        send_request(request.json(&json!({ "email": email }))).await
    }

    /// Requests a code and reads it from the mail.
    pub async fn obtain_code(&self, email: &str) -> String {
        self.request_code(email).await.assert_status(204);
        self.smtp.read_latest_code()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        let request = self.build_request(Method::POST, "/auth/verify");
        send_request(request.json(&json!({ "email": email, "code": code }))).await
    }

    pub async fn sign_in(&self, email: &str) -> Device<'_> {
        let code = self.obtain_code(email).await;
        let body = self.verify_code(email, &code).await.assert_status(200).json();
        self.create_device(body["token"].as_str().unwrap())
    }

    pub fn create_device(&self, token: &str) -> Device<'_> {
        Device { app: self, token: token.to_owned() }
    }
}

pub fn derive_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}
