use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::sync::CancellationToken;
use tokio_util::task::AbortOnDropHandle;

use crate::config::Config;
use crate::live::EventListener;
use crate::purge::schedule_purge;
use crate::router::build_router;
use crate::state::{AppState, SharedState};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(15);

pub struct Server {
    state: SharedState,
    router: Router,
    event_listener: EventListener,
    scheduler: JobScheduler,
}

impl Server {
    /// Validates `config`, connects to PostgreSQL and applies pending migrations.
    pub async fn new(config: &Config) -> anyhow::Result<Self> {
        let state = Arc::new(AppState::new(config).await?);
        Ok(Self {
            router: build_router(state.clone(), &config.cors_allowed_origins),
            event_listener: EventListener::connect(&state.database, state.sockets.clone())
                .await
                .context("cannot LISTEN on DATABASE_URL")?,
            scheduler: schedule_purge(&config.purge_schedule, state.database.pool().clone())
                .await?,
            state,
        })
    }

    /// Serves until `shutdown_signal` resolves, then completes the requests in progress and closes
    /// every WebSocket.
    pub async fn serve(
        mut self,
        listener: TcpListener,
        shutdown_signal: impl Future<Output = ()>,
    ) -> anyhow::Result<()> {
        let _event_task = AbortOnDropHandle::new(tokio::spawn(self.event_listener.run()));
        self.scheduler.start().await?;
        tracing::info!(address = %listener.local_addr()?, "listening");

        let shutdown = CancellationToken::new();
        let graceful_exit = async {
            serve_http(listener, self.router, shutdown.clone()).await?;
            self.state.sockets.close_all().await;
            self.state.database.pool().close().await;
            anyhow::Ok(())
        };
        let shutdown_deadline = async {
            shutdown_signal.await;
            tracing::info!("shutting down");
            shutdown.cancel();
            tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
        };
        tokio::select! {
            result = graceful_exit => result?,
            () = shutdown_deadline => tracing::warn!("shutdown timed out with connections open"),
        }
        Ok(self.scheduler.shutdown().await?)
    }
}

async fn serve_http(
    listener: TcpListener,
    router: Router,
    shutdown: CancellationToken,
) -> std::io::Result<()> {
    // Nagle's algorithm would delay live updates and the last chunk of a compressed response.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await
}
