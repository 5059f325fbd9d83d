use std::{fs, path::Path};

use uuid::Uuid;

use crate::support::TestServer;

fn serving_a_build(check: impl FnOnce(&TestServer)) {
    let root = Path::new(env!("CARGO_TARGET_TMPDIR")).join(Uuid::new_v4().to_string());
    fs::create_dir_all(root.join("web/assets")).unwrap();
    for (name, content) in [
        ("outside", "private"),
        ("web/index.html", "page"),
        ("web/sw.js", "worker"),
        ("web/assets/app-1a2b.js", "plain"),
        ("web/assets/app-1a2b.js.br", "brotli"),
        ("web/assets/app-1a2b.js.gz", "gzip"),
    ] {
        fs::write(root.join(name), content).unwrap();
    }
    check(&TestServer::start_with(&[("BURNOUT_WEB_DIR", root.join("web").to_str().unwrap())]));
    fs::remove_dir_all(root).unwrap();
}

#[test]
fn every_screen_is_the_page_under_a_strict_policy() {
    serving_a_build(|server| {
        for path in ["/", "/app", "/app/", "/app/day/2026-03-04", "/index.html"] {
            let page = server.client().get(path);
            let policy = page.header("content-security-policy");
            assert!(
                policy.contains("script-src 'self' 'wasm-unsafe-eval';")
                    && policy.contains("frame-ancestors 'none'"),
                "{path}"
            );
            assert_eq!(page.header("cache-control"), "no-cache");
            assert_eq!(page.ok(), "page");
        }
        assert_eq!(server.client().get("/sw.js").header("cache-control"), "no-cache");
        assert_eq!(server.client().get("/config").header("cache-control"), "no-store");
    });
}

#[test]
fn assets_are_immutable_and_compressed_when_accepted() {
    serving_a_build(|server| {
        for (accepted, encoding, content) in
            [("br", "br", "brotli"), ("gzip", "gzip", "gzip"), ("identity", "", "plain")]
        {
            let asset = server.client().with_header("accept-encoding", accepted).get("/assets/app-1a2b.js");
            assert!(asset.header("cache-control").contains("immutable"));
            assert!(asset.header("content-type").contains("javascript"));
            assert!(asset.header("vary").eq_ignore_ascii_case("accept-encoding"), "{accepted}");
            assert_eq!((asset.header("content-encoding"), asset.body.as_str()), (encoding, Some(content)));
        }
    });
}

#[test]
fn nothing_else_is_served_and_a_miss_is_not_cached() {
    serving_a_build(|server| {
        let long = format!("/{}", "x".repeat(5000));
        for path in
            ["/assets/old.js", "/assets/", "/../outside", "/%2e%2e/outside", "/..%2foutside", "/%00", &long]
        {
            let answer = server.client().get(path);
            assert!(matches!(answer.failure().0, 400 | 404), "{path}");
            assert_eq!(answer.header("cache-control"), "no-store");
        }
        assert_eq!(server.client().delete("/index.html").failure(), (404, "not_found"));
    });
}
