use std::io;
use std::net::SocketAddr;

use sqlx::{ConnectOptions, PgPool};
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes open and new connections, as a stopped service does.
    Disconnect,
    /// Leaves open and new connections unanswered forever, as a lost host does.
    Stall,
}

/// Simulates the outage of a service without stopping it.
pub struct TcpProxy {
    pub address: SocketAddr,
    mode: watch::Sender<ProxyMode>,
}

impl TcpProxy {
    pub async fn start(target_address: String) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(
                    client,
                    target_address.clone(),
                    mode_receiver.clone(),
                ));
            }
        });
        Self { address, mode }
    }

    /// Returns a proxy for the database of `pool`, and the URL that connects through it.
    pub async fn start_for_database(pool: &PgPool) -> (Self, String) {
        let options = pool.connect_options().as_ref().clone();
        let proxy = Self::start(format!("{}:{}", options.get_host(), options.get_port())).await;
        let options = options.host("127.0.0.1").port(proxy.address.port());
        (proxy, options.to_url_lossy().into())
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    target_address: String,
    mut mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let forwarding = async {
        let mut target = TcpStream::connect(target_address).await?;
        copy_bidirectional(&mut client, &mut target).await
    };
    let is_stalled = tokio::select! {
        biased;
        mode = mode.wait_for(|&mode| mode != ProxyMode::Forward) => {
            mode.is_ok_and(|mode| *mode == ProxyMode::Stall)
        }
        result = forwarding => return result.map(drop),
    };
    if is_stalled {
        std::future::pending::<()>().await;
    }
    Ok(())
}
