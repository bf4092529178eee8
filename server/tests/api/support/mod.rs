mod access_rule;
mod app;
mod client;
mod database;
pub mod fixtures;
mod process;
mod smtp_listener;

pub use access_rule::{Access, AccessRule};
pub use app::{TestApp, extract_code};
pub use client::Client;
pub use database::TestDatabase;
pub use process::{ServerProcess, create_command, create_serve_command};
pub use smtp_listener::SmtpListener;
