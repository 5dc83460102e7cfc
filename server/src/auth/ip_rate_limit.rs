use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use chrono::TimeDelta;

use super::rate_limit::RateLimit;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

/// The hourly limit on sign-in requests from one IP address.
pub struct IpRateLimit {
    limit: RateLimit,
    trusted_proxy_count: usize,
}

impl IpRateLimit {
    pub fn new(requests_per_hour: i32, trusted_proxy_count: usize) -> Self {
        let limit = RateLimit {
            name: "sign_in_requests_per_ip",
            max_hit_count: requests_per_hour,
            window: TimeDelta::hours(1),
        };
        Self { limit, trusted_proxy_count }
    }

    /// Returns the address that the outermost trusted proxy appended to `X-Forwarded-For`. Entries
    /// to its left come from the client.
    fn find_forwarded_ip(&self, headers: &HeaderMap) -> Option<IpAddr> {
        let entry = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
            .nth_back(self.trusted_proxy_count.checked_sub(1)?)?;
        str::from_utf8(entry).ok()?.trim().parse().ok()
    }
}

/// An extractor that counts the request against [`IpRateLimit`] and rejects it past the limit.
pub struct WithinIpRateLimit;

impl FromRequestParts<SharedState> for WithinIpRateLimit {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(anyhow::Error::from)?;
        let forwarded_ip = state.ip_rate_limit.find_forwarded_ip(&parts.headers);
        let network = mask_interface_id(forwarded_ip.unwrap_or(peer.ip()));
        let subject_hmac = state.keys.hash_rate_limit_subject(&network.to_string());
        let limit = &state.ip_rate_limit.limit;
        state
            .database
            .run(async |connection| limit.record_hit(connection, &subject_hmac).await)
            .await?;
        Ok(Self)
    }
}

/// An IPv6 client chooses freely within its /64, so the whole prefix counts as one address.
fn mask_interface_id(ip: IpAddr) -> IpAddr {
    match ip.to_canonical() {
        IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() & (u128::MAX << 64)).into(),
        ip @ IpAddr::V4(_) => ip,
    }
}
