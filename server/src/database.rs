use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool};

pub const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
pub const OPERATION_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_IDLE_WITHOUT_PING: Duration = Duration::from_secs(1);

pub struct Database {
    pool: PgPool,
}

impl Database {
    /// Opens the pool and applies pending migrations.
    pub async fn connect(url: &str, pool_size: u32) -> anyhow::Result<Self> {
        let pool = PgPoolOptions::new()
            .max_connections(pool_size)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            // A ping on every acquire costs a busy server a round trip per operation.
            .test_before_acquire(false)
            .before_acquire(|connection, metadata| {
                Box::pin(async move {
                    if metadata.idle_for > MAX_IDLE_WITHOUT_PING {
                        connection.ping().await?;
                    }
                    Ok(true)
                })
            })
            .connect(url)
            .await
            .context("cannot connect to DATABASE_URL")?;
        sqlx::migrate!()
            .run(&pool)
            .await
            .context("cannot migrate the database")?;
        Ok(Self { pool })
    }

    pub fn pool(&self) -> &PgPool {
        &self.pool
    }

    /// Runs `operation` on a pooled connection, and fails if PostgreSQL stops responding.
    pub async fn run<T, E: From<sqlx::Error>>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> Result<T, E>,
    ) -> Result<T, E> {
        let mut connection = self.pool.acquire().await?;
        match tokio::time::timeout(OPERATION_TIMEOUT, operation(&mut connection)).await {
            Ok(result) => result,
            Err(elapsed) => {
                // Released normally, the connection would occupy the pool until TCP times out.
                drop(connection.detach());
                Err(sqlx::Error::from(io::Error::from(elapsed)).into())
            }
        }
    }
}

/// Whether `error` means that PostgreSQL is unavailable, as opposed to a defect in a query.
pub fn is_outage(error: &sqlx::Error) -> bool {
    // Connection exception, read-only standby, insufficient resources, operator intervention.
    const SQLSTATE_PREFIXES: [&str; 4] = ["08", "25006", "53", "57"];

    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
