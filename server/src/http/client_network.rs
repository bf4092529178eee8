use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The key of per-client limits: an IPv4 address, or the /64 that one IPv6 subscriber controls.
pub struct ClientNetwork(pub IpNet);

impl FromRequestParts<AppState> for ClientNetwork {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state).await?;
        // Each proxy appends its peer, so entries are read from the right, and only while the
        // party that wrote them is trusted.
        let headers = parts.headers.get_all("x-forwarded-for");
        let forwarded_addresses = headers
            .iter()
            .flat_map(|header| header.as_bytes().split(|&byte| byte == b','))
            .rev()
            .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());
        let mut address = peer.ip().to_canonical();
        for forwarded_address in forwarded_addresses {
            if !state
                .settings
                .trusted_proxies
                .iter()
                .any(|proxy| proxy.contains(&address))
            {
                break;
            }
            address = forwarded_address.to_canonical();
        }
        let prefix_length = if address.is_ipv4() { 32 } else { 64 };
        Ok(Self(IpNet::new(address, prefix_length)?.trunc()))
    }
}
