use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub const CHANNEL: &str = "second_pour_events";

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Event {
    RowsChanged { user_id: Uuid },
    SessionRevoked { user_id: Uuid, session_id: Uuid },
    AccountDeleted { user_id: Uuid },
}

/// Sends `event` to every instance, this one included.
///
/// Call it after the commit: a transaction that contains NOTIFY holds a global lock while it
/// flushes, which serializes all writers.
pub async fn publish_event(connection: &mut PgConnection, event: Event) -> sqlx::Result<()> {
    let payload = serde_json::json!(event).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload).execute(connection).await?;
    Ok(())
}
