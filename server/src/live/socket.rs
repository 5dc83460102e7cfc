use std::time::Duration;

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::registry::{Signal, Subscription};
use crate::auth::{Session, SessionErrors};
use crate::error::{ApiResult, ErrorBody};
use crate::state::SharedState;

const CHANGED_MESSAGE: &str = r#"{"type":"changed"}"#;
/// Shorter than the 60 s after which common proxies close an idle connection.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Clients send only control frames. The default read buffer would cost 128 KiB per socket.
const MAX_INCOMING_BYTES: usize = 1024;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(open_live_updates))
}

/// Open a WebSocket that receives `{"type":"changed"}` when a pull may return something new.
///
/// The server closes it with code 1008 when the token is revoked, and 1001 when it shuts down.
#[utoipa::path(
    get,
    path = "/sync/live",
    tag = "sync",
    security(("bearer" = [])),
    responses(
        (status = 101, description = "The WebSocket is open"),
        (status = 400, description = "The request is not a WebSocket upgrade", body = ErrorBody),
        SessionErrors,
    )
)]
async fn open_live_updates(
    State(state): State<SharedState>,
    session: Session,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade?
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES);
    // Subscribe before responding: a client that pulls once its socket is open then misses nothing.
    let subscription = state.sockets.subscribe(session);
    Ok(upgrade.on_upgrade(async |socket| {
        if let Err(error) = serve_socket(socket, subscription).await {
            tracing::debug!(%error, "WebSocket dropped");
        }
    }))
}

async fn serve_socket(mut socket: WebSocket, subscription: Subscription) -> anyhow::Result<()> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_awaiting_pong = false;
    loop {
        let message = tokio::select! {
            signal = subscription.receive_signal() => match signal {
                Signal::RowsChanged => Message::text(CHANGED_MESSAGE),
                Signal::Revoked => build_close_message(close_code::POLICY, "token revoked"),
                Signal::Shutdown => build_close_message(close_code::AWAY, "server shutdown"),
            },
            incoming = socket.recv() => {
                if incoming.transpose()?.is_none() {
                    return Ok(());
                }
                is_awaiting_pong = false;
                continue;
            }
            _ = ping_timer.tick() => {
                anyhow::ensure!(!is_awaiting_pong, "no pong within {PING_INTERVAL:?}");
                is_awaiting_pong = true;
                Message::Ping(Bytes::new())
            }
        };
        let is_closing = matches!(message, Message::Close(_));
        timeout(SEND_TIMEOUT, socket.send(message)).await??;
        if is_closing {
            return Ok(());
        }
    }
}

fn build_close_message(code: CloseCode, reason: &str) -> Message {
    Message::Close(Some(CloseFrame { code, reason: reason.into() }))
}
