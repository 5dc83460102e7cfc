//! The scheduled removal of old tombstones and expired sign-in state. Every instance runs it;
//! concurrent runs are safe.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};
use uuid::Uuid;

const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(90);

/// Returns a scheduler that, once started, purges on the cron `schedule`.
pub async fn schedule_purge(schedule: &str, pool: PgPool) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(schedule, move |_, _| {
        let pool = pool.clone();
        Box::pin(async move {
            match purge_expired_rows(&pool).await {
                Ok(()) => {}
                // Each user's purge is a transaction of its own, so the next run completes the rest.
                Err(sqlx::Error::PoolClosed) => tracing::info!("purge interrupted by shutdown"),
                Err(error) => tracing::error!(%error, "purge failed"),
            }
        })
    })
    .with_context(|| format!("PURGE_SCHEDULE {schedule:?} is not a six-field cron expression"))?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    Ok(scheduler)
}

/// Runs the purge once.
pub async fn purge_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    let cutoff = Utc::now() - TOMBSTONE_RETENTION;
    let user_ids = find_users_with_tombstones(pool, cutoff).await?;
    for &user_id in &user_ids {
        purge_tombstones(pool, user_id, cutoff).await?;
    }
    purge_sign_in_state(pool).await?;
    tracing::info!(user_count = user_ids.len(), "purge finished");
    Ok(())
}

async fn find_users_with_tombstones(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM inventory_items WHERE deleted AND changed_at < $1
           UNION SELECT user_id FROM recipe_marks WHERE deleted AND changed_at < $1
           UNION SELECT user_id FROM recipe_lists WHERE deleted AND changed_at < $1
           UNION SELECT user_id FROM recipe_list_items WHERE deleted AND changed_at < $1
           UNION SELECT user_id FROM journal_entries WHERE deleted AND changed_at < $1
           UNION SELECT user_id FROM settings WHERE deleted AND changed_at < $1"#,
        cutoff,
    )
    .fetch_all(pool)
    .await
}

async fn purge_tombstones(pool: &PgPool, user_id: Uuid, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Lock the user first, as a push does, so that the two neither interleave nor deadlock.
    sqlx::query!("SELECT id FROM users WHERE id = $1 FOR UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?;
    sqlx::query!(
        "WITH purged_inventory_items AS (
             DELETE FROM inventory_items
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged_recipe_marks AS (
             DELETE FROM recipe_marks
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged_recipe_lists AS (
             DELETE FROM recipe_lists
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged_recipe_list_items AS (
             DELETE FROM recipe_list_items
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged_journal_entries AS (
             DELETE FROM journal_entries
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged_settings AS (
             DELETE FROM settings
             WHERE user_id = $1 AND deleted AND changed_at < $2 RETURNING changed_at
         ), purged AS (
             SELECT changed_at FROM purged_inventory_items
             UNION ALL SELECT changed_at FROM purged_recipe_marks
             UNION ALL SELECT changed_at FROM purged_recipe_lists
             UNION ALL SELECT changed_at FROM purged_recipe_list_items
             UNION ALL SELECT changed_at FROM purged_journal_entries
             UNION ALL SELECT changed_at FROM purged_settings
         )
         UPDATE users
         SET row_count = row_count - (SELECT count(*) FROM purged),
             purged_through = greatest(purged_through, (SELECT max(changed_at) FROM purged))
         WHERE id = $1",
        user_id,
        cutoff,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

async fn purge_sign_in_state(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at < now()").execute(pool).await?;
    sqlx::query!("DELETE FROM rate_limit_counters WHERE window_ends_at < now()")
        .execute(pool)
        .await?;
    // An expired code is kept for a day, so that it is reported as expired and not as incorrect.
    sqlx::query!("DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'")
        .execute(pool)
        .await?;
    Ok(())
}
