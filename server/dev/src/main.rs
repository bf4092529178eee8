use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use daymark_dev::{FakeClock, Fakes};
use daymark_server::config::{DatabaseConfig, Settings};
use daymark_server::database::{connect_pool, run_migrations};
use daymark_server::{places, process};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

/// Daymark's server with in-memory outside services. Anyone who can reach it can read the outbox
#[derive(Parser)]
#[command(
    name = "daymark-dev",
    mut_arg("media_directory", |arg| arg.default_value("build/media")),
    mut_arg("operator_name", |arg| arg.required(false).default_value("Daymark Development")),
    mut_arg("contact_email", |arg| arg.required(false).default_value("help@daymark.test")),
    mut_arg("sign_in_sends_per_address", |arg| arg.default_value("100000")),
    mut_arg("sign_in_sends_per_client", |arg| arg.default_value("100000")),
)]
struct Config {
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    settings: Settings,
    /// A geonames.org dump, imported if the gazetteer is empty
    #[arg(long, env)]
    places_file: Option<PathBuf>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    process::init_tracing();
    let Config {
        database,
        settings,
        places_file,
    } = Config::parse();

    create_missing_database(&database.database_url)
        .await
        .context("cannot find or create the database at DATABASE_URL")?;
    let pool = connect_pool(&database).await?;
    run_migrations(&pool).await?;
    if let Some(path) = places_file
        && !places::queries::has_places(&pool).await?
    {
        let place_count = places::import_places(&pool, &path).await?;
        tracing::info!("imported {place_count} places");
    }

    let fakes = Fakes::new(FakeClock::default());
    let state = fakes.create_state(pool, settings)?;
    process::serve_until_signal(daymark_dev::build_router(state.clone(), fakes), state).await
}

async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
