use axum::Json;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::MailError;
use crate::database::is_outage;
use crate::sync::{MAX_ACCOUNT_ROW_COUNT, MAX_PUSH_ROW_COUNT};

pub type ApiResult<T> = Result<T, ApiError>;

/// Every failure of a request. The `Display` text is the response's `message`.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("Enter a valid email address")]
    InvalidEmail,
    #[error("Code incorrect")]
    CodeIncorrect,
    #[error("Code expired, send again")]
    CodeExpired,
    #[error("Sign in again")]
    Unauthorized,
    #[error("Not found")]
    NotFound,
    #[error("Method not allowed")]
    MethodNotAllowed,
    #[error("The request body is too large")]
    PayloadTooLarge,
    #[error("A push holds at most {MAX_PUSH_ROW_COUNT} rows")]
    TooManyRows,
    #[error("An account holds at most {MAX_ACCOUNT_ROW_COUNT} records")]
    AccountFull,
    #[error("Too many attempts, try again later")]
    RateLimited { retry_after_seconds: i64 },
    #[error("The code could not be sent, try again")]
    MailUnavailable(#[from] MailError),
    #[error("The service is unavailable, try again")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("Internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    CodeIncorrect,
    CodeExpired,
    Unauthorized,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    TooManyRows,
    AccountFull,
    RateLimited,
    ServiceUnavailable,
    InternalError,
}

impl ApiError {
    fn status_and_code(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, ErrorCode::InvalidRequest),
            Self::InvalidEmail => (StatusCode::BAD_REQUEST, ErrorCode::InvalidEmail),
            Self::CodeIncorrect => (StatusCode::BAD_REQUEST, ErrorCode::CodeIncorrect),
            Self::CodeExpired => (StatusCode::GONE, ErrorCode::CodeExpired),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized),
            Self::NotFound => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, ErrorCode::MethodNotAllowed),
            Self::PayloadTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge),
            Self::TooManyRows => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::TooManyRows),
            Self::AccountFull => (StatusCode::CONFLICT, ErrorCode::AccountFull),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::MailUnavailable(_) | Self::DatabaseUnavailable(_) => {
                (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::ServiceUnavailable)
            }
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::InternalError),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Some(error) = std::error::Error::source(&self) {
            // `Display`, because the `Debug` form of a PostgreSQL error includes the failing row.
            tracing::error!(%error, "request failed");
        }
        let headers = match self {
            Self::RateLimited { retry_after_seconds } => {
                Some([(header::RETRY_AFTER, HeaderValue::from(retry_after_seconds))])
            }
            Self::Unauthorized => {
                Some([(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"))])
            }
            _ => None,
        };
        let (status, code) = self.status_and_code();
        let message = self.to_string();
        (status, headers, Json(ErrorBody { code, message })).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_outage(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            _ => Self::InvalidRequest(rejection.body_text()),
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<WebSocketUpgradeRejection> for ApiError {
    fn from(rejection: WebSocketUpgradeRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::NotFound
    }
}
