//! Who is asking, as far as rate limits can tell.

use std::{
    fmt,
    future::{Ready, ready},
    net::{IpAddr, Ipv4Addr, SocketAddr},
    sync::Once,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};
use ipnet::{IpNet, Ipv6Net};

use crate::{error::ApiError, state::State};

#[derive(Clone, Copy)]
pub struct ClientAddress {
    ip: IpAddr,
    is_operator: bool,
}

static UNDECLARED_PROXY: Once = Once::new();

impl ClientAddress {
    /// Each proxy appends its own peer to X-Forwarded-For, so the list is believed from the right,
    /// for as long as the hop that wrote it is trusted.
    fn resolve(peer: IpAddr, forwarded_for: &str, trusted: &[IpNet]) -> Self {
        let mut client = peer.to_canonical();
        for hop in forwarded_for.rsplit(',').map(str::trim) {
            let address =
                hop.parse::<IpAddr>().or_else(|_| hop.parse::<SocketAddr>().map(|socket| socket.ip()));
            match address {
                Ok(address) if trusted.iter().any(|network| network.contains(&client)) => {
                    client = address.to_canonical();
                }
                _ => break,
            }
        }
        Self { ip: client, is_operator: false }
    }

    /// Whether the request comes straight from this machine, to a server that no other can reach.
    pub fn is_operator(&self) -> bool {
        self.is_operator
    }
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self.ip {
            IpAddr::V4(address) => address.fmt(formatter),
            // One IPv6 customer holds a whole /64.
            IpAddr::V6(address) => Ipv6Net::new_assert(address, 64).trunc().fmt(formatter),
        }
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let state = request.app_data::<State>().expect("the app has its state");
        let peer = request.peer_addr().map_or(Ipv4Addr::UNSPECIFIED.into(), |socket| socket.ip());
        let lines = request.headers().get_all(header::X_FORWARDED_FOR);
        let hops: Vec<_> = lines.map(|line| String::from_utf8_lossy(line.as_bytes())).collect();
        if !hops.is_empty() && state.trusted_proxies.is_empty() {
            UNDECLARED_PROXY.call_once(|| {
                tracing::warn!("a request came through a proxy; until BURNOUT_TRUSTED_PROXIES names it, everyone behind it shares one address's limits");
            });
        }
        let client = Self::resolve(peer, &hops.join(","), &state.trusted_proxies);
        ready(Ok(Self { is_operator: hops.is_empty() && !state.site.is_shared(), ..client }))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn client(peer: &str, forwarded_for: &str) -> String {
        ClientAddress::resolve(peer.parse().unwrap(), forwarded_for, &["10.0.0.0/8".parse().unwrap()])
            .to_string()
    }

    #[test]
    fn the_header_of_an_untrusted_peer_is_ignored() {
        assert_eq!(client("192.0.2.1", "198.51.100.7"), "192.0.2.1");
    }

    #[test]
    fn hops_that_the_client_wrote_itself_are_ignored() {
        assert_eq!(client("10.0.0.1", "203.0.113.9, 198.51.100.7, 10.0.0.2"), "198.51.100.7");
    }

    #[test]
    fn an_ipv6_network_counts_as_one_client() {
        assert_eq!(client("2001:db8::1", ""), client("2001:db8::ffff", ""));
    }
}
