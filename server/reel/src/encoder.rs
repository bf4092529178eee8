//! Pipes frames to ffmpeg. Its arguments are constants and the path of a temporary file.

use std::ffi::OsString;
use std::io::{self, Read, Seek, Write};
use std::path::{self, Path, PathBuf};
use std::process::{Child, ChildStdin, Command, ExitStatus, Stdio};
use std::sync::mpsc::{channel, sync_channel};
use std::time::{Duration, Instant};
use std::{fs::File, panic, thread};

use anyhow::{Context, Result, bail};
use rustix::process::{Pid, setpriority_process};
use yuv::{
    YuvChromaSubsampling, YuvConversionMode, YuvPlanarImageMut, YuvRange, YuvStandardMatrix,
    rgba_to_yuv420,
};

use crate::theme::{FRAME_HEIGHT, FRAME_WIDTH};
use crate::timeline::{FRAME_COUNT, FRAME_RATE};

const INPUT_OPTIONS: &str = "-hide_banner -loglevel error -y -f rawvideo -pixel_format yuv420p";
/// The rate limit keeps 12 seconds under 12 MB, and the thread count bounds the memory.
const OUTPUT_OPTIONS: &str = "-c:v libx264 -preset veryfast -crf 21 -maxrate 7M -bufsize 7M \
    -threads 6 -pix_fmt yuv420p -movflags +faststart -f mp4";
/// Given for both input and output, so that ffmpeg tags the frames and does not convert them.
const COLOR_OPTIONS: &str =
    "-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709";
const LOWEST_PRIORITY: i32 = 19;
const QUEUED_FRAME_COUNT: usize = 3;
/// The most that Linux allows by default. At 64 KiB, a frame takes about 50 thread switches.
#[cfg(target_os = "linux")]
const PIPE_SIZE_BYTES: usize = 1 << 20;
const MAX_LOG_BYTES: u64 = 2000;
const EXIT_POLL_INTERVAL: Duration = Duration::from_millis(20);

pub struct Encoder {
    pub ffmpeg_path: PathBuf,
    /// ffmpeg is killed if it runs for longer.
    pub timeout: Duration,
}

/// Kills and reaps the process on every early return and panic.
struct ChildGuard(Child);

impl Drop for ChildGuard {
    fn drop(&mut self) {
        if let Err(error) = self.0.kill().and_then(|()| self.0.wait()) {
            tracing::warn!(%error, "cannot stop ffmpeg");
        }
    }
}

/// Calls `draw_frame` with each frame index and an RGBA buffer to fill.
pub fn encode_video(
    encoder: &Encoder,
    output_path: &Path,
    draw_frame: impl FnMut(usize, &mut [u8]) -> Result<()>,
) -> Result<()> {
    let output_path = path::absolute(output_path)?;
    let output_directory = output_path
        .parent()
        .context("output_path must name a file")?;
    let partial_file = tempfile::Builder::new()
        .suffix(".partial")
        .tempfile_in(output_directory)
        .with_context(|| format!("cannot create a file in {}", output_directory.display()))?;
    let mut log_file = tempfile::tempfile_in(output_directory)?;

    let mut ffmpeg = spawn_ffmpeg(
        &encoder.ffmpeg_path,
        partial_file.path(),
        log_file.try_clone()?,
    )?;
    let stdin = ffmpeg
        .0
        .stdin
        .take()
        .context("ffmpeg has no standard input")?;
    #[cfg(target_os = "linux")]
    if let Err(error) = rustix::pipe::fcntl_setpipe_size(&stdin, PIPE_SIZE_BYTES) {
        tracing::debug!(%error, "cannot enlarge the pipe to ffmpeg");
    }
    let (stream_result, exit_result) = thread::scope(|scope| {
        let supervisor = scope.spawn(|| wait_for_exit(ffmpeg, encoder.timeout));
        (stream_frames(stdin, draw_frame), supervisor.join())
    });
    let write_result = stream_result?;

    // A failed write is usually the effect of ffmpeg's own failure, so that is reported first.
    let status = exit_result.unwrap_or_else(|payload| panic::resume_unwind(payload))?;
    if !status.success() {
        let mut log = Vec::new();
        log_file.rewind()?;
        log_file.take(MAX_LOG_BYTES).read_to_end(&mut log)?;
        bail!(
            "ffmpeg failed with {status}: {}",
            String::from_utf8_lossy(&log).trim()
        );
    }
    write_result.context("ffmpeg exited before reading every frame")?;

    partial_file.as_file().sync_all()?;
    partial_file
        .persist(&output_path)
        .map_err(|failure| failure.error)
        .with_context(|| format!("cannot write {}", output_path.display()))?;
    Ok(())
}

/// Dropping `ffmpeg` at the timeout kills it, which also ends a write that is blocked on its input.
fn wait_for_exit(mut ffmpeg: ChildGuard, timeout: Duration) -> Result<ExitStatus> {
    let start = Instant::now();
    while start.elapsed() < timeout {
        if let Some(status) = ffmpeg.0.try_wait()? {
            return Ok(status);
        }
        thread::sleep(EXIT_POLL_INTERVAL);
    }
    bail!("ffmpeg did not finish within the timeout of {timeout:?}")
}

fn spawn_ffmpeg(ffmpeg_path: &Path, output_path: &Path, log_file: File) -> Result<ChildGuard> {
    let mut output_url = OsString::from("file:");
    output_url.push(output_path);
    let child = Command::new(ffmpeg_path)
        .args(INPUT_OPTIONS.split_whitespace())
        .args(COLOR_OPTIONS.split_whitespace())
        .args(["-video_size", &format!("{FRAME_WIDTH}x{FRAME_HEIGHT}")])
        .args(["-framerate", &FRAME_RATE.to_string(), "-i", "pipe:0"])
        .args(OUTPUT_OPTIONS.split_whitespace())
        .args(COLOR_OPTIONS.split_whitespace())
        .arg(output_url)
        .stdin(Stdio::piped())
        .stdout(Stdio::null())
        .stderr(log_file)
        .spawn()
        .with_context(|| format!("cannot start ffmpeg at {}", ffmpeg_path.display()))?;
    // The encoder's threads start with the first frame, so they inherit this priority.
    if let Err(error) = setpriority_process(Some(Pid::from_child(&child)), LOWEST_PRIORITY) {
        tracing::warn!(%error, "cannot lower the priority of ffmpeg");
    }
    Ok(ChildGuard(child))
}

/// Draws on this thread and writes on another. The inner result is that of the writes.
fn stream_frames(
    mut stdin: ChildStdin,
    mut draw_frame: impl FnMut(usize, &mut [u8]) -> Result<()>,
) -> Result<io::Result<()>> {
    let (width, height) = (u32::from(FRAME_WIDTH), u32::from(FRAME_HEIGHT));
    thread::scope(|scope| {
        let (sender, receiver) = sync_channel::<YuvPlanarImageMut<u8>>(QUEUED_FRAME_COUNT);
        let (spare_sender, spare_images) = channel();
        let writer = scope.spawn(move || {
            for image in receiver {
                for plane in [&image.y_plane, &image.u_plane, &image.v_plane] {
                    stdin.write_all(plane.borrow())?;
                }
                // This fails only once drawing has failed, and that error is the one reported.
                spare_sender.send(image).ok();
            }
            Ok(())
        });

        let mut rgba = vec![0; (width * height * 4) as usize];
        for frame_index in 0..FRAME_COUNT {
            draw_frame(frame_index, &mut rgba)?;
            let mut image = spare_images.try_recv().unwrap_or_else(|_| {
                YuvPlanarImageMut::alloc(width, height, YuvChromaSubsampling::Yuv420)
            });
            let (range, matrix) = (YuvRange::Limited, YuvStandardMatrix::Bt709);
            rgba_to_yuv420(
                &mut image,
                &rgba,
                width * 4,
                range,
                matrix,
                YuvConversionMode::Balanced,
            )?;
            if sender.send(image).is_err() {
                break;
            }
        }
        drop(sender);
        Ok(writer
            .join()
            .unwrap_or_else(|payload| panic::resume_unwind(payload)))
    })
}
