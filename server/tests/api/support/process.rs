//! Runs the release binary.

use std::process::Stdio;

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStderr, Command};

use super::TestDatabase;

pub fn create_command(database: &TestDatabase) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_daymark-server"));
    command
        .env_clear()
        .env("DATABASE_URL", database.get_url())
        .kill_on_drop(true);
    command
}

pub fn create_serve_command(database: &TestDatabase, smtp_url: &str) -> Command {
    let mut command = create_command(database);
    command.arg("serve").envs([
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://daymark.example"),
        ("SESSION_SECRET", "a-session-secret-of-at-least-32-bytes"),
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "Daymark <hello@daymark.example>"),
        ("OPERATOR_NAME", "Example & Co"),
        ("CONTACT_EMAIL", "help@daymark.example"),
        ("RUST_LOG", "daymark_server=debug"),
    ]);
    command
}

pub struct ServerProcess {
    pub base_url: String,
    child: Child,
    stderr: BufReader<ChildStderr>,
}

impl ServerProcess {
    /// Returns once the server is listening.
    pub async fn spawn(mut command: Command) -> Self {
        let mut child = command.stderr(Stdio::piped()).spawn().unwrap();
        let mut stderr = BufReader::new(child.stderr.take().unwrap());
        let mut log = String::new();
        while stderr.read_line(&mut log).await.unwrap() > 0 {
            if let Some((_, address)) = log.split_once("listening on ") {
                return Self {
                    base_url: format!("http://{}", address.trim()),
                    child,
                    stderr,
                };
            }
        }
        panic!("server exited before listening: {log}");
    }

    /// Sends SIGTERM, asserts a clean exit, and returns the log.
    pub async fn terminate(mut self) -> String {
        let kill_command = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &kill_command])
            .status()
            .await
            .unwrap();
        let mut log = String::new();
        self.stderr.read_to_string(&mut log).await.unwrap();
        assert!(self.child.wait().await.unwrap().success(), "log: {log}");
        log
    }
}
