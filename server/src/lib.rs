//! Daymark's HTTP API. Each resource is a directory whose `router()` is merged in [`app`].

pub mod app;
pub mod auth;
pub mod clock;
pub mod config;
pub mod database;
pub mod days;
pub mod error;
pub mod geometry;
pub mod health;
pub mod http;
pub mod mail;
pub mod places;
pub mod points;
pub mod process;
pub mod state;
pub mod tombstones;
pub mod trips;
pub mod users;
pub mod validation;
