use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use headers::authorization::Bearer;
use headers::{Authorization, HeaderMapExt};
use sqlx::PgConnection;
use utoipa::IntoResponses;
use uuid::Uuid;

use super::email::Email;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::live::{Event, publish_event};
use crate::state::SharedState;

/// One sign-in on one device. As an extractor, it requires a Bearer token that is not revoked.
#[derive(Clone, Copy, Debug)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

/// The error responses of every route that extracts a [`Session`].
#[derive(IntoResponses)]
#[expect(dead_code, reason = "only the OpenAPI document uses the variants")]
pub enum SessionErrors {
    /// The token is missing, invalid, expired or revoked
    #[response(status = 401)]
    Unauthorized(ErrorBody),
    /// PostgreSQL is unavailable
    #[response(status = 503)]
    Unavailable(ErrorBody),
}

impl Session {
    /// Also creates the account, on the first sign-in of `email`.
    pub(super) async fn create(
        connection: &mut PgConnection,
        email: &Email,
        expires_at: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        // `DO NOTHING` would return no row for an existing account.
        sqlx::query_as!(
            Self,
            "WITH account AS (
                 INSERT INTO users (email) VALUES ($1)
                 ON CONFLICT (email) DO UPDATE SET email = excluded.email
                 RETURNING id
             )
             INSERT INTO sessions (user_id, expires_at) SELECT id, $2 FROM account
             RETURNING id, user_id",
            email.as_str(),
            expires_at,
        )
        .fetch_one(connection)
        .await
    }

    pub(super) async fn extend(
        self,
        connection: &mut PgConnection,
        expires_at: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        sqlx::query!("UPDATE sessions SET expires_at = $2 WHERE id = $1", self.id, expires_at)
            .execute(connection)
            .await?;
        Ok(())
    }

    pub(super) async fn revoke(self, connection: &mut PgConnection) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM sessions WHERE id = $1", self.id)
            .execute(&mut *connection)
            .await?;
        let event = Event::SessionRevoked { user_id: self.user_id, session_id: self.id };
        publish_event(connection, event).await
    }

    async fn require_active(self, connection: &mut PgConnection) -> ApiResult<Self> {
        sqlx::query_as!(
            Self,
            "SELECT id, user_id FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > now()",
            self.id,
            self.user_id,
        )
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::Unauthorized)
    }
}

impl FromRequestParts<SharedState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let session = parts
            .headers
            .typed_get::<Authorization<Bearer>>()
            .and_then(|authorization| state.keys.decode_token(authorization.token()))
            .ok_or(ApiError::Unauthorized)?;
        tracing::Span::current().record("user_id", tracing::field::display(session.user_id));
        state.database.run(async |connection| session.require_active(connection).await).await
    }
}
