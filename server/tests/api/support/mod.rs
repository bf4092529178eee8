mod access_rule;
mod app;
mod client;
mod database;
mod directory;
pub mod fixtures;
pub mod images;
mod process;
mod smtp_listener;

pub use access_rule::{Access, AccessRule};
pub use app::{TestApp, extract_code};
pub use client::{Client, Response};
pub use database::TestDatabase;
pub use directory::TestDirectory;
pub use process::{ServerProcess, create_command, create_serve_command};
pub use smtp_listener::SmtpListener;
