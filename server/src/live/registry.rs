use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use tokio_util::task::task_tracker::TaskTrackerToken;
use uuid::Uuid;

use super::event::Event;
use crate::auth::Session;

/// The WebSockets that are open on this instance.
#[derive(Default)]
pub struct SocketRegistry {
    subscribers: Mutex<SubscribersByUser>,
    shutdown: CancellationToken,
    open_sockets: TaskTracker,
}

type SubscribersByUser = HashMap<Uuid, Vec<Arc<Subscriber>>>;

struct Subscriber {
    session: Session,
    /// Holds at most one permit, so changes coalesce for a slow client.
    rows_changed: Notify,
    revoked: Notify,
}

pub enum Signal {
    RowsChanged,
    Revoked,
    Shutdown,
}

impl SocketRegistry {
    pub(super) fn subscribe(self: &Arc<Self>, session: Session) -> Subscription {
        let subscriber =
            Arc::new(Subscriber { session, rows_changed: Notify::new(), revoked: Notify::new() });
        self.lock_subscribers().entry(session.user_id).or_default().push(subscriber.clone());
        Subscription { registry: self.clone(), subscriber, _open_socket: self.open_sockets.token() }
    }

    pub(super) fn dispatch_event(&self, event: Event) {
        let subscribers = self.lock_subscribers();
        let find_subscribers = |user_id| subscribers.get(&user_id).into_iter().flatten();
        match event {
            Event::RowsChanged { user_id } => find_subscribers(user_id)
                .for_each(|subscriber| subscriber.rows_changed.notify_one()),
            Event::SessionRevoked { user_id, session_id } => find_subscribers(user_id)
                .filter(|subscriber| subscriber.session.id == session_id)
                .for_each(|subscriber| subscriber.revoked.notify_one()),
            Event::AccountDeleted { user_id } => {
                find_subscribers(user_id).for_each(|subscriber| subscriber.revoked.notify_one())
            }
        }
    }

    /// Tells every socket to sync.
    pub(super) fn broadcast_change(&self) {
        for subscriber in self.lock_subscribers().values().flatten() {
            subscriber.rows_changed.notify_one();
        }
    }

    pub(super) fn list_sessions(&self) -> Vec<Session> {
        self.lock_subscribers().values().flatten().map(|subscriber| subscriber.session).collect()
    }

    /// Signals every socket to close, and waits until each has.
    pub async fn close_all(&self) {
        self.shutdown.cancel();
        self.open_sockets.close();
        self.open_sockets.wait().await;
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, SubscribersByUser> {
        self.subscribers.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// One socket's entry in the registry, which dropping it removes.
pub struct Subscription {
    registry: Arc<SocketRegistry>,
    subscriber: Arc<Subscriber>,
    _open_socket: TaskTrackerToken,
}

impl Subscription {
    pub async fn receive_signal(&self) -> Signal {
        tokio::select! {
            biased;
            () = self.subscriber.revoked.notified() => Signal::Revoked,
            () = self.registry.shutdown.cancelled() => Signal::Shutdown,
            () = self.subscriber.rows_changed.notified() => Signal::RowsChanged,
        }
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let user_id = self.subscriber.session.user_id;
        let mut subscribers = self.registry.lock_subscribers();
        if let Some(user_subscribers) = subscribers.get_mut(&user_id) {
            user_subscribers.retain(|subscriber| !Arc::ptr_eq(subscriber, &self.subscriber));
            if user_subscribers.is_empty() {
                subscribers.remove(&user_id);
            }
        }
    }
}
