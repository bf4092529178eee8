//! Integration tests: the real router on a database per test, with the fakes of `daymark-dev`.
//! They form one binary, because each further binary would link the whole server again.
#![cfg(test)]

mod auth;
mod authorization;
mod commands;
mod days;
mod dev_routes;
mod geometry;
mod health;
mod openapi;
mod places;
mod points;
mod requests;
mod sessions;
mod smtp;
mod support;
mod trips;
mod users;
