//! HTTP plumbing that every resource uses.

mod client_network;
pub(crate) mod extract;
pub(crate) mod middleware;
pub(crate) mod openapi;
pub(crate) mod uploader;
mod url_token;

pub use client_network::ClientNetwork;
pub use extract::{ValidJson, ValidPath, ValidQuery};
pub use uploader::Uploader;
pub use url_token::generate_url_token;
