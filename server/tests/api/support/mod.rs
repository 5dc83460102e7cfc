pub mod app;
pub mod device;
pub mod process;
pub mod proxy;
pub mod response;
pub mod rows;
pub mod smtp;

use std::time::Duration;

use sqlx::{PgPool, PgTransaction};

/// Bounds every wait. It is shorter than the libraries' default timeouts, so a test fails if the
/// server falls back on one of those.
pub const TEST_TIMEOUT: Duration = Duration::from_secs(25);

/// Polls until `poll` returns a value.
pub async fn wait_for<T>(mut poll: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            if let Some(value) = poll().await {
                return value;
            }
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(TEST_TIMEOUT, polling)
        .await
        .expect("the condition should hold within TEST_TIMEOUT")
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    wait_for(async || condition().await.then_some(())).await;
}

pub async fn execute_sql(pool: &PgPool, sql: &'static str) {
    sqlx::raw_sql(sql).execute(pool).await.unwrap();
}

pub async fn count_rows(pool: &PgPool, table: &str) -> i64 {
    sqlx::query_scalar(sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
        .fetch_one(pool)
        .await
        .unwrap()
}

/// Makes a push wait at its last table, after it has written the others.
pub async fn lock_settings_table(pool: &PgPool) -> PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE settings").execute(&mut *transaction).await.unwrap();
    transaction
}

pub async fn wait_for_blocked_query(pool: &PgPool) {
    let sql = "SELECT EXISTS (
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    )";
    wait_until(async || sqlx::query_scalar(sql).fetch_one(pool).await.unwrap()).await;
}
