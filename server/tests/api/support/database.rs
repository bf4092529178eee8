use std::hash::{DefaultHasher, Hasher};

use daymark_server::config::DatabaseConfig;
use daymark_server::database::{MIGRATOR, connect_pool, run_migrations};
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432";

/// A migrated database that is dropped with this value. It is copied from a template, since
/// installing `PostGIS` takes a second.
pub struct TestDatabase {
    name: String,
    pub pool: PgPool,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let template = ensure_template(&mut connect_to_cluster().await).await;
        Self::copy_template(&template).await
    }

    /// Has only the migrations up to `version`, for testing the later ones on its rows.
    pub async fn create_at_version(version: i64) -> Self {
        let database = Self::copy_template("template1").await;
        MIGRATOR.run_to(version, &database.pool).await.unwrap();
        database
    }

    async fn copy_template(template: &str) -> Self {
        let name = format!("daymark_test_{}", Uuid::new_v4().simple());
        execute_sql(
            &mut connect_to_cluster().await,
            format!("CREATE DATABASE {name} TEMPLATE {template}"),
        )
        .await;
        Self {
            pool: open_pool(&name).await,
            name,
        }
    }

    pub fn get_url(&self) -> String {
        build_url(&self.name)
    }

    /// Returns the rows of every table as text, for asserting that a request changed nothing.
    pub async fn dump_rows(&self) -> String {
        sqlx::query_scalar(
            "SELECT string_agg(query_to_xml(
                 format('SELECT row::text FROM %I AS row ORDER BY 1', tablename), true, true, ''
             )::text, '' ORDER BY tablename)
             FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'",
        )
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and cannot block on the test's runtime from that runtime's thread.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(async {
                execute_sql(&mut connect_to_cluster().await, statement).await;
            });
        });
        assert!(
            thread.join().is_ok() || std::thread::panicking(),
            "cannot drop {}",
            self.name
        );
    }
}

/// Returns the name of the template for the current migrations, creating it on first use.
async fn ensure_template(connection: &mut PgConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR
        .iter()
        .for_each(|migration| hasher.write(&migration.checksum));
    hasher.write(daymark_server::routes::LIBRARY_GEOJSON.as_bytes());
    let name = format!("daymark_template_{:x}", hasher.finish());

    execute_sql(
        connection,
        format!("SELECT pg_advisory_lock(hashtext('{name}'))"),
    )
    .await;
    let template = sqlx::query("SELECT FROM pg_database WHERE datname = $1").bind(&name);
    if template
        .fetch_optional(&mut *connection)
        .await
        .unwrap()
        .is_none()
    {
        // Renamed last, so that an interrupted run leaves no half-migrated template.
        let draft = format!("{name}_draft");
        execute_sql(
            connection,
            format!("DROP DATABASE IF EXISTS {draft} WITH (FORCE)"),
        )
        .await;
        execute_sql(connection, format!("CREATE DATABASE {draft}")).await;
        let pool = open_pool(&draft).await;
        run_migrations(&pool).await.unwrap();
        pool.close().await;
        execute_sql(
            connection,
            format!("ALTER DATABASE {draft} RENAME TO {name}"),
        )
        .await;
    }
    execute_sql(connection, "SELECT pg_advisory_unlock_all()".to_owned()).await;
    name
}

fn build_url(database_name: &str) -> String {
    let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base_url).unwrap();
    url.set_path(database_name);
    url.into()
}

async fn connect_to_cluster() -> PgConnection {
    PgConnection::connect(&build_url("postgres"))
        .await
        .expect("cannot connect to PostgreSQL at DATABASE_URL")
}

async fn open_pool(database_name: &str) -> PgPool {
    let config = DatabaseConfig {
        database_url: build_url(database_name),
        database_max_connections: 4,
    };
    connect_pool(&config).await.unwrap()
}

async fn execute_sql(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}
