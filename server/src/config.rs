//! Typed configuration. Every value is an environment variable and a command-line option.

use std::net::SocketAddr;

use clap::{Args, Parser, value_parser};
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

use crate::apple::{AppLinkSettings, AppleConfig};
use crate::entitlements::StoreConfig;
use crate::legal::OperatorSettings;
use crate::media::MediaSettings;
use crate::pages::PageSettings;
use crate::quotas::QuotaSettings;
use crate::reels::ReelSettings;

const MIN_SESSION_SECRET_BYTES: usize = 32;

#[derive(Args)]
pub struct DatabaseConfig {
    /// Address of the database, which needs the postgis extension
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(1..))]
    pub database_max_connections: u32,
}

/// The values that handlers read from `AppState`, in the release and development binaries alike.
#[derive(Parser)]
pub struct Settings {
    /// Socket address to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Address at which browsers reach this server, used in links
    #[arg(long, env, value_parser = parse_http_url)]
    pub public_url: Url,

    /// Networks of the reverse proxies whose X-Forwarded-For header is believed
    #[arg(
        long,
        env,
        value_delimiter = ',',
        default_value = "127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16,::1/128,fc00::/7"
    )]
    pub trusted_proxies: Vec<IpNet>,

    /// Sign-in codes that one e-mail address may be sent in an hour
    #[arg(long, env, default_value_t = 5)]
    pub sign_in_sends_per_address: u32,

    /// Sign-in codes that one client may request in an hour
    #[arg(long, env, default_value_t = 30)]
    pub sign_in_sends_per_client: u32,

    #[command(flatten)]
    pub operator: OperatorSettings,

    #[command(flatten)]
    pub media: MediaSettings,

    #[command(flatten)]
    pub pages: PageSettings,

    #[command(flatten)]
    pub quotas: QuotaSettings,

    #[command(flatten)]
    pub reels: ReelSettings,

    #[command(flatten)]
    pub app_links: AppLinkSettings,
}

/// The secrets and outside services of the release binary.
#[derive(Args)]
pub struct ServicesConfig {
    /// Key that signs session tokens, at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    session_secret: String,

    /// Mail relay, as `smtps://USER:PASSWORD@HOST` or `smtp://HOST:587?tls=required`
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of every e-mail, as an address with an optional name
    #[arg(long, env)]
    pub mail_from: Mailbox,

    #[command(flatten)]
    pub stores: StoreConfig,

    #[command(flatten)]
    pub apple: AppleConfig,
}

impl ServicesConfig {
    /// Checked here because clap would print a refused value.
    pub fn get_session_secret(&self) -> anyhow::Result<&str> {
        let byte_count = self.session_secret.len();
        anyhow::ensure!(
            byte_count >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET must have at least {MIN_SESSION_SECRET_BYTES} bytes, got {byte_count}"
        );
        Ok(&self.session_secret)
    }
}

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    anyhow::ensure!(
        matches!(url.scheme(), "http" | "https"),
        "scheme must be http or https, got {}",
        url.scheme()
    );
    Ok(url)
}
