use std::net::SocketAddr;
use std::path::PathBuf;

use axum::http::HeaderValue;
use clap::{Parser, value_parser};
use lettre::message::Mailbox;

// No `Debug`, and no clap parser on a secret: both would print its value.
#[derive(Parser)]
#[command(version, about)]
pub struct Config {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// IP address and port to listen on, such as 0.0.0.0:3000
    #[arg(long, env)]
    pub bind_address: SocketAddr,

    /// Key for tokens and sign-in codes, at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Mail server URL: smtps://USER:PASSWORD@HOST, or smtp://...?tls=required for STARTTLS
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of sign-in mail, such as "Second Pour <codes@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Directory that the catalog tool publishes to
    #[arg(long, env)]
    pub catalog_directory: PathBuf,

    /// Comma-separated origins of web apps that may call the API
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Number of reverse proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Code requests and verifications that one IP address may make in an hour
    #[arg(long, env, default_value_t = 300, value_parser = value_parser!(i32).range(1..))]
    pub sign_in_requests_per_ip: i32,

    /// Size of the connection pool; live updates use one more connection
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u32).range(1..))]
    pub database_pool_size: u32,

    /// When to purge expired rows: a six-field cron expression, seconds first, in UTC
    #[arg(long, env, default_value = "0 17 * * * *")]
    pub purge_schedule: String,

    /// Log filter, in the syntax of tracing-subscriber's EnvFilter
    #[arg(long, env, default_value = "info,sqlx=warn,tokio_cron_scheduler=warn")]
    pub rust_log: String,
}

fn parse_origin(value: &str) -> anyhow::Result<HeaderValue> {
    let origin = value.trim();
    anyhow::ensure!(
        origin.split_once("://").is_some_and(|(_, host)| !host.contains('/')),
        "expected an origin without a path, such as https://app.example.com"
    );
    Ok(origin.parse()?)
}
