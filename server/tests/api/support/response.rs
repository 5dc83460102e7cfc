use reqwest::RequestBuilder;
use reqwest::header::HeaderMap;
use serde_json::Value;

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap().into(),
    }
}

impl TestResponse {
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }

    pub fn header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        let body = String::from_utf8_lossy(&self.body);
        assert_eq!(self.status, expected_status, "body: {body}");
        self
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        self.assert_status(expected_status);
        assert_eq!(self.json()["code"], expected_code);
    }

    /// `Retry-After` counts down while the test runs, so it may be up to a minute lower.
    #[track_caller]
    pub fn assert_rate_limited(&self, window_seconds: u32) {
        self.assert_error(429, "rate_limited");
        let seconds: u32 = self.header("retry-after").parse().unwrap();
        assert!(
            (window_seconds - 59..=window_seconds).contains(&seconds),
            "Retry-After: {seconds}"
        );
    }
}
