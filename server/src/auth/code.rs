//! One-time codes and their per-email limits. Nothing here reads `users`, so no response depends
//! on whether an account exists.

use chrono::TimeDelta;
use sqlx::{Connection, PgConnection};

use super::email::Email;
use super::keys::Keys;
use super::rate_limit::{RateLimit, build_rate_limit_error};
use crate::error::{ApiError, ApiResult};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const RESEND_INTERVAL: TimeDelta = TimeDelta::seconds(60);
const MAX_ATTEMPT_COUNT: i32 = 5;
const CODES_PER_EMAIL: RateLimit =
    RateLimit { name: "codes_per_email", max_hit_count: 5, window: TimeDelta::hours(1) };
const FAILURES_PER_EMAIL: RateLimit =
    RateLimit { name: "failures_per_email", max_hit_count: 20, window: TimeDelta::days(1) };

struct StoredCode {
    hmac: Vec<u8>,
    attempt_count: i32,
    age: TimeDelta,
}

/// Creates a code for `email`, replacing the previous one.
pub async fn issue_code(
    connection: &mut PgConnection,
    keys: &Keys,
    email: &Email,
) -> ApiResult<String> {
    let subject_hmac = keys.hash_rate_limit_subject(email.as_str());
    let mut transaction = connection.begin().await?;
    CODES_PER_EMAIL.record_hit(&mut transaction, &subject_hmac).await?;
    if let Some(previous) = lock_code(&mut transaction, email).await?
        && previous.age < RESEND_INTERVAL
    {
        return Err(build_rate_limit_error(RESEND_INTERVAL - previous.age));
    }

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hmac) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET code_hmac = $2, attempt_count = 0, created_at = now()",
        email.as_str(),
        keys.hash_code(email, &code),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(code)
}

/// Deletes a code that could not be sent, so that a mail outage uses up none of the email's limits.
pub async fn cancel_code(
    connection: &mut PgConnection,
    keys: &Keys,
    email: &Email,
) -> sqlx::Result<()> {
    delete_code(connection, email).await?;
    let subject_hmac = keys.hash_rate_limit_subject(email.as_str());
    CODES_PER_EMAIL.revert_hit(connection, &subject_hmac).await
}

/// Deletes the email's code if `code` matches it, and records a failure otherwise.
pub async fn consume_code(
    connection: &mut PgConnection,
    keys: &Keys,
    email: &Email,
    code: &str,
) -> ApiResult<()> {
    let subject_hmac = keys.hash_rate_limit_subject(email.as_str());
    let mut transaction = connection.begin().await?;
    // Counting the attempt before the comparison keeps concurrent attempts within the limit.
    FAILURES_PER_EMAIL.record_hit(&mut transaction, &subject_hmac).await?;

    let result = match lock_code(&mut transaction, email).await? {
        None => Err(ApiError::CodeIncorrect),
        Some(stored) if stored.age > CODE_LIFETIME || stored.attempt_count >= MAX_ATTEMPT_COUNT => {
            Err(ApiError::CodeExpired)
        }
        Some(stored) if keys.verify_code(email, code, &stored.hmac) => {
            delete_code(&mut transaction, email).await?;
            FAILURES_PER_EMAIL.revert_hit(&mut transaction, &subject_hmac).await?;
            Ok(())
        }
        Some(_) => {
            increment_attempt_count(&mut transaction, email).await?;
            Err(ApiError::CodeIncorrect)
        }
    };
    transaction.commit().await?;
    result
}

async fn lock_code(
    connection: &mut PgConnection,
    email: &Email,
) -> sqlx::Result<Option<StoredCode>> {
    sqlx::query!(
        r#"SELECT code_hmac, attempt_count, created_at, clock_timestamp() AS "now!"
           FROM sign_in_codes WHERE email = $1 FOR UPDATE"#,
        email.as_str(),
    )
    .map(|row| StoredCode {
        hmac: row.code_hmac,
        attempt_count: row.attempt_count,
        age: row.now - row.created_at,
    })
    .fetch_optional(connection)
    .await
}

async fn increment_attempt_count(connection: &mut PgConnection, email: &Email) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1",
        email.as_str()
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_code(connection: &mut PgConnection, email: &Email) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE email = $1", email.as_str())
        .execute(connection)
        .await?;
    Ok(())
}
