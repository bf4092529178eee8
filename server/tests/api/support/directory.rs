use std::fs;
use std::path::{Path, PathBuf};

use uuid::Uuid;

/// A temporary directory that is removed with this value.
pub struct TestDirectory {
    pub path: PathBuf,
}

impl TestDirectory {
    pub fn create() -> Self {
        let path = std::env::temp_dir().join(format!("daymark-test-{}", Uuid::new_v4()));
        fs::create_dir(&path).unwrap();
        Self { path }
    }

    /// Counts the files at any depth.
    pub fn count_files(&self) -> usize {
        count_files(&self.path)
    }
}

impl Drop for TestDirectory {
    fn drop(&mut self) {
        assert!(fs::remove_dir_all(&self.path).is_ok() || std::thread::panicking());
    }
}

fn count_files(path: &Path) -> usize {
    if path.is_file() {
        return 1;
    }
    fs::read_dir(path)
        .unwrap()
        .map(|entry| count_files(&entry.unwrap().path()))
        .sum()
}
