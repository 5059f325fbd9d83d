use burnout_server::http::{ClientAddress, client_ip};

fn client(peer: &str, forwarded_for: &str) -> String {
    let ip = client_ip(peer.parse().unwrap(), forwarded_for, &["10.0.0.0/8".parse().unwrap()]);
    ClientAddress { ip, is_local: false, is_operator: false }.to_string()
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
