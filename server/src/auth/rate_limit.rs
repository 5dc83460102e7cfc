use chrono::TimeDelta;
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};

/// A fixed-window limit, counted in PostgreSQL so that it holds across instances. A subject's
/// window starts at its first hit.
pub struct RateLimit {
    pub name: &'static str,
    pub max_hit_count: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one hit and fails if it exceeds the limit. In a transaction, this also locks the
    /// subject's counter until the commit.
    pub async fn record_hit(
        &self,
        connection: &mut PgConnection,
        subject_hmac: &[u8],
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limit_counters AS counter
                   (limit_name, subject_hmac, hit_count, window_ends_at)
               VALUES ($1, $2, 1, now() + make_interval(secs => $3))
               ON CONFLICT (limit_name, subject_hmac) DO UPDATE SET
                   hit_count = CASE WHEN counter.window_ends_at > now()
                       THEN counter.hit_count + 1 ELSE 1 END,
                   window_ends_at = CASE WHEN counter.window_ends_at > now()
                       THEN counter.window_ends_at ELSE excluded.window_ends_at END
               RETURNING hit_count, window_ends_at, now() AS "now!""#,
            self.name,
            subject_hmac,
            self.window.as_seconds_f64(),
        )
        .fetch_one(connection)
        .await?;
        if counter.hit_count > self.max_hit_count {
            return Err(build_rate_limit_error(counter.window_ends_at - counter.now));
        }
        Ok(())
    }

    /// Reverts one `record_hit`.
    pub async fn revert_hit(
        &self,
        connection: &mut PgConnection,
        subject_hmac: &[u8],
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limit_counters SET hit_count = hit_count - 1
             WHERE limit_name = $1 AND subject_hmac = $2 AND hit_count > 0",
            self.name,
            subject_hmac,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

/// Rounds `remaining_time` up, so that a client that obeys `Retry-After` is not refused again.
pub fn build_rate_limit_error(remaining_time: TimeDelta) -> ApiError {
    ApiError::RateLimited { retry_after_seconds: remaining_time.as_seconds_f64().ceil() as i64 }
}
