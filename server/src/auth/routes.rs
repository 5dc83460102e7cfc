use axum::Json;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::code::{cancel_code, consume_code, issue_code};
use super::email::Email;
use super::ip_rate_limit::WithinIpRateLimit;
use super::session::{Session, SessionErrors};
use crate::error::{ApiResult, ErrorBody};
use crate::extract::JsonBody;
use crate::state::SharedState;
use crate::timestamp::Timestamp;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(180);
const MAX_BODY_BYTES: usize = 16 * 1024;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(refresh_token))
        .routes(routes!(sign_out))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    /// The server trims and lower-cases it.
    email: String,
}

/// Send a 6-digit code by email. It is valid for 10 minutes and replaces any earlier code.
#[utoipa::path(
    post,
    path = "/auth/request-code",
    tag = "auth",
    request_body = CodeRequest,
    responses(
        (status = 204, description = "The code was sent"),
        (status = 400, description = "The email is invalid", body = ErrorBody),
        (status = 429, description = "A rate limit is exceeded", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds to wait"))),
        (status = 503, description = "PostgreSQL or SMTP is unavailable", body = ErrorBody),
    )
)]
async fn request_code(
    State(state): State<SharedState>,
    _: WithinIpRateLimit,
    JsonBody(request): JsonBody<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email: Email = request.email.parse()?;
    let code = state
        .database
        .run(async |connection| issue_code(connection, &state.keys, &email).await)
        .await?;
    // No connection is held while sending, so a slow mail server cannot exhaust the pool.
    if let Err(error) = state.mailer.send_code(&email, &code).await {
        state
            .database
            .run(async |connection| cancel_code(connection, &state.keys, &email).await)
            .await?;
        return Err(error.into());
    }
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct VerifyRequest {
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyResponse {
    /// The Bearer token, valid for 180 days.
    token: String,
    user_id: Uuid,
    /// Gives the client its clock offset before its first push.
    server_time: Timestamp,
}

/// Exchange a code for a token. The first sign-in creates the account.
#[utoipa::path(
    post,
    path = "/auth/verify",
    tag = "auth",
    request_body = VerifyRequest,
    responses(
        (status = 200, description = "Signed in", body = VerifyResponse),
        (status = 400, description = "The code is incorrect", body = ErrorBody),
        (status = 410, description = "The code expired or failed 5 attempts", body = ErrorBody),
        (status = 429, description = "A rate limit is exceeded", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds to wait"))),
        (status = 503, description = "PostgreSQL is unavailable", body = ErrorBody),
    )
)]
async fn verify_code(
    State(state): State<SharedState>,
    _: WithinIpRateLimit,
    JsonBody(request): JsonBody<VerifyRequest>,
) -> ApiResult<Json<VerifyResponse>> {
    let email: Email = request.email.parse()?;
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    let session = state
        .database
        .run(async |connection| {
            consume_code(connection, &state.keys, &email, &request.code).await?;
            ApiResult::Ok(Session::create(connection, &email, expires_at).await?)
        })
        .await?;
    Ok(Json(VerifyResponse {
        token: state.keys.encode_token(session, expires_at)?,
        user_id: session.user_id,
        server_time: Utc::now().into(),
    }))
}

#[derive(Serialize, ToSchema)]
struct RefreshResponse {
    token: String,
}

/// Get a token that is valid for another 180 days.
///
/// The old token works until its own expiry, so a lost response signs nobody out.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    tag = "auth",
    security(("bearer" = [])),
    responses((status = 200, description = "The new token", body = RefreshResponse), SessionErrors)
)]
async fn refresh_token(
    State(state): State<SharedState>,
    session: Session,
) -> ApiResult<Json<RefreshResponse>> {
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    state.database.run(async |connection| session.extend(connection, expires_at).await).await?;
    let token = state.keys.encode_token(session, expires_at)?;
    Ok(Json(RefreshResponse { token }))
}

/// Revoke the token and its renewals, and close their WebSockets.
#[utoipa::path(
    post,
    path = "/auth/sign-out",
    tag = "auth",
    security(("bearer" = [])),
    responses((status = 204, description = "Signed out"), SessionErrors)
)]
async fn sign_out(State(state): State<SharedState>, session: Session) -> ApiResult<StatusCode> {
    state.database.run(async |connection| session.revoke(connection).await).await?;
    Ok(StatusCode::NO_CONTENT)
}
