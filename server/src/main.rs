use std::path::PathBuf;
use std::sync::Arc;

use clap::{Parser, Subcommand};
use daymark_server::auth::TokenSigner;
use daymark_server::clock::{Clock, SystemClock};
use daymark_server::config::{DatabaseConfig, ServicesConfig, Settings};
use daymark_server::database::{connect_pool, run_migrations};
use daymark_server::entitlements::StoreVerifier;
use daymark_server::inbox::InboxPushSender;
use daymark_server::mail::SmtpMailer;
use daymark_server::state::{AppState, Coalescers};
use daymark_server::{app, moderation, places, process, routes, users};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Daymark's server
#[derive(Parser)]
#[command(name = "daymark-server", version)]
enum Command {
    /// Apply pending migrations, then serve the API and run background jobs
    Serve(Box<ServeConfig>),
    /// Apply pending migrations
    Migrate(DatabaseConfig),
    /// Review reports, remove content and suspend accounts
    Moderation {
        #[command(subcommand)]
        command: moderation::ModerationCommand,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the API description as JSON
    Openapi,
    /// Delete an account whose owner has asked by e-mail
    DeleteAccount {
        email: String,
        #[command(flatten)]
        config: Box<ServeConfig>,
    },
    /// Manage the gazetteer
    #[command(subcommand)]
    Places(PlacesCommand),
    /// Manage the route library
    #[command(subcommand)]
    Routes(RoutesCommand),
}

#[derive(Subcommand)]
enum RoutesCommand {
    /// Add or update library routes from a GeoJSON file
    #[expect(clippy::doc_markdown, reason = "the comment is help text")]
    Import {
        file: PathBuf,
        #[command(flatten)]
        options: Box<routes::ImportOptions>,
        #[command(flatten)]
        database: DatabaseConfig,
    },
}

#[derive(Subcommand)]
enum PlacesCommand {
    /// Add or update places from a geonames.org dump, such as cities500.txt
    Import {
        file: PathBuf,
        #[command(flatten)]
        database: DatabaseConfig,
    },
}

#[derive(clap::Args)]
struct ServeConfig {
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    settings: Settings,
    #[command(flatten)]
    services: ServicesConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    process::init_tracing();
    match Command::parse() {
        Command::Serve(config) => {
            let state = create_state(*config).await?;
            run_migrations(&state.pool).await?;
            process::serve_until_signal(app::build_router(state.clone()), state).await?;
        }
        Command::DeleteAccount { email, config } => {
            users::delete_account_by_email(&create_state(*config).await?, &email).await?;
            println!("deleted the account");
        }
        Command::Migrate(database) => run_migrations(&connect_pool(&database).await?).await?,
        Command::Moderation { command, database } => {
            let pool = connect_pool(&database).await?;
            for line in moderation::run_command(&pool, command, SystemClock.now()).await? {
                println!("{line}");
            }
        }
        Command::Openapi => println!("{}", app::build_openapi().to_pretty_json()?),
        Command::Routes(RoutesCommand::Import {
            file,
            options,
            database,
        }) => {
            let pool = connect_pool(&database).await?;
            routes::import_file(&pool, &file, &options, |line| println!("{line}")).await?;
        }
        Command::Places(PlacesCommand::Import { file, database }) => {
            let place_count = places::import_places(&connect_pool(&database).await?, &file).await?;
            println!("imported {place_count} places");
        }
    }
    Ok(())
}

async fn create_state(config: ServeConfig) -> anyhow::Result<AppState> {
    let ServeConfig {
        database,
        settings,
        services,
    } = config;
    let token_signer = Arc::new(TokenSigner::new(services.get_session_secret()?)?);
    let mailer = Arc::new(SmtpMailer::new(&services.smtp_url, services.mail_from)?);
    let pool = connect_pool(&database).await?;
    let clock = Arc::new(SystemClock);
    let receipt_verifier = Arc::new(StoreVerifier::new(&services.stores)?);
    Ok(AppState {
        apple: services.apple.create_client()?.map(Arc::new),
        receipt_verifier,
        token_signer,
        mailer,
        sms_sender: None,
        push_sender: Arc::new(InboxPushSender {
            pool: pool.clone(),
            clock: clock.clone(),
        }),
        clock,
        settings: Arc::new(settings),
        coalescers: Arc::new(Coalescers::spawn(&pool)),
        pool,
    })
}
