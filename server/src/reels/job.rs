use std::convert::Infallible;
use std::time::Duration;

use chrono::TimeDelta;
use daymark_reel::{Encoder, render_reel};
use tokio::sync::watch;
use uuid::Uuid;

use super::get_video_path;
use super::job_queries::{self, ClaimedReel};
use super::tiles::fetch_tiles;
use crate::jobs::JobQueue;
use crate::media::{reserve_directory, retain_directory};
use crate::state::AppState;

const PROGRESS_INTERVAL: Duration = Duration::from_millis(500);
const REEL_LIFETIME: TimeDelta = TimeDelta::days(7);

/// Separate from the alerts' queue, so that a render never delays a message.
pub static RENDER_QUEUE: JobQueue = JobQueue {
    name: "reel_renders",
    concurrency: 1,
    run: |state, id| Box::pin(run_render_job(state, id)),
};

async fn run_render_job(state: AppState, id: Uuid) -> anyhow::Result<()> {
    let Some(reel) = job_queries::claim_reel(&state.pool, id, state.clock.now()).await? else {
        return Ok(());
    };
    let (progress_sender, progress_receiver) = watch::channel(0.0);
    let result = tokio::select! {
        result = produce_video(&state, id, reel, progress_sender) => result,
        never = report_progress(&state, id, progress_receiver) => match never {},
    };
    if let Err(error) = result {
        tracing::error!("reel {id} failed: {error:#}");
        job_queries::mark_failed(&state.pool, id).await?;
    }
    Ok(())
}

/// After a failure or a crash, the directory's reservation expires, which removes any partial file.
async fn produce_video(
    state: &AppState,
    id: Uuid,
    reel: ClaimedReel,
    progress_sender: watch::Sender<f64>,
) -> anyhow::Result<()> {
    let settings = &state.settings.reels;
    let description = reel.description.0;
    let tile_timeout = Duration::from_secs(settings.reel_tile_timeout_s);
    let tiles = fetch_tiles(
        settings.reel_tile_url.as_deref(),
        &description,
        tile_timeout,
    )
    .await?;
    let directory = reserve_directory(state, reel.owner_id, &reel.trip_id.to_string()).await?;
    let output_path = get_video_path(state, &directory);
    let encoder = Encoder {
        ffmpeg_path: settings.ffmpeg_path.clone(),
        timeout: Duration::from_secs(settings.reel_timeout_s),
    };
    tokio::task::spawn_blocking(move || {
        render_reel(
            &description,
            &tiles.images,
            &encoder,
            &output_path,
            |fraction| {
                progress_sender.send_replace(fraction);
            },
        )
    })
    .await??;

    let mut transaction = state.pool.begin().await?;
    if job_queries::mark_ready(&mut *transaction, id, &directory, tiles.is_complete).await? {
        retain_directory(&mut transaction, &directory).await?;
    }
    Ok(transaction.commit().await?)
}

async fn report_progress(state: &AppState, id: Uuid, progress: watch::Receiver<f64>) -> Infallible {
    loop {
        tokio::time::sleep(PROGRESS_INTERVAL).await;
        let (fraction, now) = (*progress.borrow(), state.clock.now());
        if let Err(error) = job_queries::store_progress(&state.pool, id, fraction, now).await {
            tracing::warn!("cannot store the progress of reel {id}: {error}");
        }
    }
}

/// Fails the renders of an instance that has died, and replaces jobs that were lost.
pub async fn recover_interrupted_reels(state: AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let queued_ids = job_queries::expire_leases(&mut *transaction, state.clock.now()).await?;
    (RENDER_QUEUE.enqueue_jobs(&mut transaction, &queued_ids)).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_expired_reels(state: AppState) -> anyhow::Result<()> {
    Ok(job_queries::delete_reels_before(&state.pool, state.clock.now() - REEL_LIFETIME).await?)
}
