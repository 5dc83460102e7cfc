use std::time::Duration;

use anyhow::Context;
use scopeguard::ScopeGuard;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool};

pub const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
pub const OPERATION_TIMEOUT: Duration = Duration::from_secs(5);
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
            // If this host is lost during a push, PostgreSQL must release the lock on the user.
            .after_connect(|connection, _| {
                Box::pin(async move {
                    connection.execute("SET idle_in_transaction_session_timeout = '15s'").await?;
                    Ok(())
                })
            })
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
        sqlx::migrate!().run(&pool).await.context("cannot migrate the database")?;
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
        // After a timeout or a cancelled request, discard the connection. The pool would wait for
        // the interrupted query without a timeout, and so fill up with connections to a lost host.
        let mut connection =
            scopeguard::guard(self.pool.acquire().await?, |connection| drop(connection.detach()));
        let result = tokio::time::timeout(OPERATION_TIMEOUT, operation(&mut connection))
            .await
            .map_err(|elapsed| sqlx::Error::Io(elapsed.into()))?;
        ScopeGuard::into_inner(connection);
        result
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
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| SQLSTATE_PREFIXES.iter().any(|prefix| code.starts_with(prefix))),
        _ => false,
    }
}
