//! HTTP plumbing that every resource uses.

mod client_network;
mod extract;
pub(crate) mod middleware;
pub(crate) mod openapi;

pub use client_network::ClientNetwork;
pub use extract::{ValidJson, ValidPath, ValidQuery};
