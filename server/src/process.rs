//! Logging, listening and shutdown, shared by the release and development binaries.

use std::io::IsTerminal;
use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::jobs;
use crate::state::AppState;

const DEFAULT_LOG_FILTER: &str = "info,sqlx::postgres::notice=warn";

pub fn init_tracing() {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
}

/// Serves and runs background work until SIGINT or SIGTERM, then finishes the requests and jobs in
/// flight.
pub async fn serve_until_signal(router: Router, state: AppState) -> anyhow::Result<()> {
    let address = state.settings.listen_address;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;
    tracing::info!("listening on {}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let shutdown = CancellationToken::new();
    let workers = tokio::spawn(jobs::run_workers(state, shutdown.clone()));
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
    .await?;
    // Workers stop last, so that they still deliver an alert from a request in flight.
    shutdown.cancel();
    Ok(workers.await?)
}
