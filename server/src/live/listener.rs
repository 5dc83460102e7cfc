use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use tokio::time::{interval, sleep, timeout};
use uuid::Uuid;

use super::event::{CHANNEL, Event};
use super::registry::SocketRegistry;
use crate::database::{ACQUIRE_TIMEOUT, Database, OPERATION_TIMEOUT};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const SESSION_CHECK_INTERVAL: Duration = Duration::from_secs(15);

/// This instance's LISTEN connection.
pub struct EventListener {
    listener: PgListener,
    connect_options: PgConnectOptions,
    sockets: Arc<SocketRegistry>,
}

impl EventListener {
    pub async fn connect(
        database: &Database,
        sockets: Arc<SocketRegistry>,
    ) -> anyhow::Result<Self> {
        let connect_options = PgConnectOptions::clone(&database.pool().connect_options())
            .application_name("second-pour-listener");
        let listener = open_listener(&connect_options).await?;
        Ok(Self { listener, connect_options, sockets })
    }

    /// Forwards events to the sockets, reconnecting as often as needed, until it is dropped.
    pub async fn run(mut self) {
        loop {
            let Err(error) = self.forward_events().await;
            tracing::warn!(%error, "LISTEN connection lost");
            self.reconnect().await;
            tracing::info!("LISTEN connection restored");
            // PostgreSQL does not replay the events that were published in the meantime.
            self.sockets.broadcast_change();
        }
    }

    async fn forward_events(&mut self) -> anyhow::Result<Infallible> {
        let mut session_check = interval(SESSION_CHECK_INTERVAL);
        loop {
            tokio::select! {
                notification = self.listener.try_recv() => {
                    let notification = notification?.context("connection closed")?;
                    match serde_json::from_str(notification.payload()) {
                        Ok(event) => self.sockets.dispatch_event(event),
                        Err(error) => tracing::warn!(%error, "unknown event ignored"),
                    }
                }
                _ = session_check.tick() => {
                    timeout(OPERATION_TIMEOUT, self.close_inactive_sessions()).await??;
                }
            }
        }
    }

    /// Closes sockets whose session expired, or was revoked by an event that this instance missed.
    /// The query runs on the LISTEN connection, so it also detects that connection's silent loss.
    async fn close_inactive_sessions(&mut self) -> sqlx::Result<()> {
        let sessions = self.sockets.list_sessions();
        let (session_ids, user_ids): (Vec<Uuid>, Vec<Uuid>) =
            sessions.iter().map(|session| (session.id, session.user_id)).unzip();
        let inactive_sessions = sqlx::query!(
            r#"SELECT id AS "id!", user_id AS "user_id!"
               FROM unnest($1::uuid[], $2::uuid[]) AS connected (id, user_id)
               WHERE NOT EXISTS (
                   SELECT FROM sessions WHERE sessions.id = connected.id AND expires_at > now()
               )"#,
            &session_ids,
            &user_ids,
        )
        .fetch_all(&mut self.listener)
        .await?;
        for session in inactive_sessions {
            self.sockets.dispatch_event(Event::SessionRevoked {
                user_id: session.user_id,
                session_id: session.id,
            });
        }
        Ok(())
    }

    async fn reconnect(&mut self) {
        self.listener = loop {
            sleep(RECONNECT_DELAY).await;
            match open_listener(&self.connect_options).await {
                Ok(listener) => break listener,
                Err(error) => tracing::debug!(%error, "LISTEN reconnect failed"),
            }
        };
    }
}

/// Each listener has a pool of its own, so a dead connection never occupies the request pool.
async fn open_listener(connect_options: &PgConnectOptions) -> anyhow::Result<PgListener> {
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(connect_options.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    timeout(OPERATION_TIMEOUT, listener.listen(CHANNEL)).await??;
    Ok(listener)
}
