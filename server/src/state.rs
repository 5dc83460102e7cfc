use std::path::PathBuf;
use std::sync::Arc;

use crate::auth::{IpRateLimit, Keys, Mailer};
use crate::config::Config;
use crate::database::Database;
use crate::live::SocketRegistry;

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub keys: Keys,
    pub mailer: Mailer,
    pub ip_rate_limit: IpRateLimit,
    pub catalog_directory: PathBuf,
    pub sockets: Arc<SocketRegistry>,
    pub database: Database,
}

impl AppState {
    pub async fn new(config: &Config) -> anyhow::Result<Self> {
        anyhow::ensure!(
            config.catalog_directory.is_dir(),
            "CATALOG_DIRECTORY {} is not a directory",
            config.catalog_directory.display()
        );
        Ok(Self {
            keys: Keys::new(&config.jwt_secret)?,
            mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
            ip_rate_limit: IpRateLimit::new(
                config.sign_in_requests_per_ip,
                config.trusted_proxy_count,
            ),
            catalog_directory: config.catalog_directory.clone(),
            sockets: Arc::default(),
            database: Database::connect(&config.database_url, config.database_pool_size).await?,
        })
    }
}
