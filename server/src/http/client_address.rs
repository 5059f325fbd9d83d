//! Who is asking, as far as rate limits can tell.

use std::{
    fmt,
    future::{Ready, ready},
    net::{IpAddr, Ipv4Addr, SocketAddr},
    sync::Once,
};

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    http::{
        Uri, Version,
        header::{self, HeaderValue},
    },
};
use ipnet::{IpNet, Ipv6Net};

use crate::{config::is_loopback, error::ApiError, state::State};

/// Any of these shows that a proxy is in between. X-Forwarded-For is judged by what it lists.
const PROXY_HEADERS: [&str; 4] = ["forwarded", "via", "x-real-ip", "x-forwarded-host"];

#[derive(Clone, Copy)]
pub struct ClientAddress {
    pub ip: IpAddr,
    /// The client is on this machine, and the server is set up for no other.
    pub is_local: bool,
    /// It is local, and not even behind a local proxy.
    pub is_operator: bool,
}

static UNDECLARED_PROXY: Once = Once::new();
static UNEXPECTED_VISITOR: Once = Once::new();

/// Each proxy appends its own peer to X-Forwarded-For, so the list is believed from the right,
/// for as long as the hop that wrote it is trusted.
pub fn client_ip(peer: IpAddr, forwarded_for: &str, trusted: &[IpNet]) -> IpAddr {
    let mut client = peer.to_canonical();
    for hop in forwarded_for.rsplit(',').map(parse_hop) {
        match hop {
            Some(address) if trusted.iter().any(|network| network.contains(&client)) => client = address,
            _ => break,
        }
    }
    client
}

fn parse_hop(hop: &str) -> Option<IpAddr> {
    let hop = hop.trim();
    let address = hop.parse().or_else(|_| hop.parse().map(|socket: SocketAddr| socket.ip()));
    Some(address.ok()?.to_canonical())
}

/// A proxy or tunnel connects from this machine too, so this looks for the signs of one. nginx adds no
/// header unless it is told to, but has long spoken HTTP/1.0 by default, which no browser does.
fn is_from_this_machine(request: &HttpRequest, forwarded_for: &str) -> bool {
    let headers = request.headers();
    let is_here = |value: &HeaderValue| {
        Uri::try_from(value.as_bytes()).is_ok_and(|uri| uri.host().is_some_and(is_loopback))
    };
    headers.get(header::HOST).is_some_and(is_here)
        && headers.get(header::ORIGIN).is_none_or(|origin| origin == "null" || is_here(origin))
        && forwarded_for.split_terminator(',').all(|hop| parse_hop(hop).is_some_and(|ip| ip.is_loopback()))
        && !PROXY_HEADERS.iter().any(|&name| headers.contains_key(name))
        && request.version() > Version::HTTP_10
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
        let forwarded_for = hops.join(",");
        let is_local = !state.site.is_shared() && is_from_this_machine(request, &forwarded_for);
        if !is_local && !state.site.is_shared() {
            UNEXPECTED_VISITOR.call_once(|| {
                tracing::warn!("a request came from another machine; set BURNOUT_PUBLIC_URL to the address that people use");
            });
        }
        let ip = client_ip(peer, &forwarded_for, &state.trusted_proxies);
        ready(Ok(Self { ip, is_local, is_operator: is_local && hops.is_empty() }))
    }
}
