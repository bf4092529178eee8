use std::net::TcpListener;
use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::path::PathBuf;
use std::process::{Command, Output};

use uuid::Uuid;

/// `PostgreSQL` refuses to run as root, so root runs it as `nobody`.
const NOBODY_ID: u32 = 65_534;

/// A `PostgreSQL` server on loopback that a test may stop. It is removed with this value.
pub struct TestCluster {
    pub url: String,
    binary_directory: PathBuf,
    data_directory: PathBuf,
    port: u16,
    is_root: bool,
}

impl TestCluster {
    pub fn create() -> Self {
        let pg_config = Command::new("pg_config").arg("--bindir").output();
        let binary_directory = pg_config.expect("pg_config must be on PATH").stdout;
        let data_directory = PathBuf::from(format!("/tmp/daymark_cluster_{}", Uuid::new_v4()));
        std::fs::create_dir(&data_directory).unwrap();
        let is_root = data_directory.metadata().unwrap().uid() == 0;
        if is_root {
            chown(&data_directory, Some(NOBODY_ID), Some(NOBODY_ID)).unwrap();
        }
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let port = listener.local_addr().unwrap().port();
        let cluster = Self {
            url: format!("postgres://postgres@127.0.0.1:{port}/postgres"),
            binary_directory: String::from_utf8(binary_directory).unwrap().trim().into(),
            data_directory,
            port,
            is_root,
        };
        let options = "--username=postgres --auth=trust --encoding=UTF8 --no-sync";
        assert_success(&cluster.run_pg_ctl(&["initdb", "-o", options]));
        drop(listener);
        cluster.start();
        cluster
    }

    pub fn start(&self) {
        let options = format!("-h 127.0.0.1 -p {} -k '' -c fsync=off", self.port);
        assert_success(&self.run_pg_ctl(&["start", "--log=server.log", "-o", &options]));
    }

    pub fn stop(&self) {
        assert_success(&self.run_pg_ctl(&["stop", "--mode=fast"]));
    }

    fn run_pg_ctl(&self, arguments: &[&str]) -> Output {
        let mut command = Command::new(self.binary_directory.join("pg_ctl"));
        command
            .args(arguments)
            .current_dir(&self.data_directory)
            .env_clear()
            .env("LC_ALL", "C")
            .env("PGDATA", &self.data_directory);
        if self.is_root {
            command.uid(NOBODY_ID).gid(NOBODY_ID);
        }
        command.output().unwrap()
    }
}

impl Drop for TestCluster {
    fn drop(&mut self) {
        self.run_pg_ctl(&["stop", "--mode=immediate"]);
        std::fs::remove_dir_all(&self.data_directory).unwrap();
    }
}

fn assert_success(output: &Output) {
    assert!(output.status.success(), "{output:?}");
}
