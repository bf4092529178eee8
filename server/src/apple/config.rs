use std::path::PathBuf;

use anyhow::Context;
use jsonwebtoken::EncodingKey;
use url::Url;

use super::{AppleClient, AppleOptions, ISSUER};

const INVALID_KEY_MESSAGE: &str = "APPLE_PRIVATE_KEY_FILE must hold a P-256 private key as PEM";

/// Apple sign-in is off without these, and needs all four.
#[derive(clap::Args)]
#[group(requires_all = ["client_id", "team_id", "key_id", "private_key_file"])]
pub struct AppleConfig {
    /// Services ID that is configured for Sign in with Apple
    #[arg(
        long = "apple-client-id",
        env = "APPLE_CLIENT_ID",
        value_name = "APPLE_CLIENT_ID"
    )]
    client_id: Option<String>,

    /// ID of the Apple developer team
    #[arg(
        long = "apple-team-id",
        env = "APPLE_TEAM_ID",
        value_name = "APPLE_TEAM_ID"
    )]
    team_id: Option<String>,

    /// ID of the Sign in with Apple key
    #[arg(
        long = "apple-key-id",
        env = "APPLE_KEY_ID",
        value_name = "APPLE_KEY_ID"
    )]
    key_id: Option<String>,

    /// Path of that key's .p8 file
    #[arg(
        long = "apple-private-key-file",
        env = "APPLE_PRIVATE_KEY_FILE",
        value_name = "APPLE_PRIVATE_KEY_FILE"
    )]
    private_key_file: Option<PathBuf>,
}

impl AppleConfig {
    pub fn create_client(self) -> anyhow::Result<Option<AppleClient>> {
        let (Some(client_id), Some(team_id), Some(key_id), Some(key_file)) = (
            self.client_id,
            self.team_id,
            self.key_id,
            self.private_key_file,
        ) else {
            return Ok(None);
        };
        let pem = std::fs::read(key_file).context("cannot read APPLE_PRIVATE_KEY_FILE")?;
        let private_key = EncodingKey::from_ec_pem(&pem).context(INVALID_KEY_MESSAGE)?;
        let api_url = Url::parse(ISSUER)?;
        let options = AppleOptions {
            client_id,
            team_id,
            key_id,
            private_key,
            authorization_url: api_url.join("auth/authorize")?,
            api_url,
            is_any_redirect_uri_allowed: false,
        };
        let client = AppleClient::new(options, reqwest::Client::builder())?;
        client.sign_client_secret().context(INVALID_KEY_MESSAGE)?;
        Ok(Some(client))
    }
}
