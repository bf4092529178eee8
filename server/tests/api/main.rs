//! Integration tests: the real router on a database per test, with the fakes of `daymark-dev`.
//! They form one binary, because each further binary would link the whole server again.
#![cfg(test)]

mod account_deletion;
mod alerts;
mod apple;
mod auth;
mod authorization;
mod change_times;
mod closures;
mod coalescing;
mod commands;
mod days;
mod dev_routes;
mod entitlements;
mod geometry;
mod guardians;
mod health;
mod inbox;
mod legal;
mod live_data_migration;
mod media;
mod openapi;
mod page_authorization;
mod pages;
mod pals;
mod passive_points;
mod places;
mod points;
mod presence;
mod public_trips;
mod quotas;
mod reels;
mod requests;
mod routes;
mod sessions;
mod shares;
mod smtp;
mod support;
mod trips;
mod uploads;
mod users;
