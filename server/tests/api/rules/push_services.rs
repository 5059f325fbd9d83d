use burnout_server::push::PushServices;

fn allows(setting: Option<&str>, endpoint: &str) -> bool {
    PushServices::from_setting(setting).unwrap().allowed(endpoint).is_some()
}

#[test]
fn by_default_only_the_known_services_over_https_are_allowed() {
    for endpoint in [
        "https://fcm.googleapis.com/fcm/send/a",
        "https://updates.push.services.mozilla.com/wpush/v2/a",
        "https://web.push.apple.com/a",
        "https://wns2-par02p.notify.windows.com/w/?token=a",
    ] {
        assert!(allows(None, endpoint), "{endpoint}");
    }
    for endpoint in [
        "http://fcm.googleapis.com/a",
        "https://fcm.googleapis.com:8443/a",
        "https://fcm.googleapis.com.example.com/a",
        "https://fcm.googleapis.com@example.com/a",
        "https://example.com\\@fcm.googleapis.com/a",
        "https://notpush.apple.com/a",
        "https://127.0.0.1/a",
        "fcm.googleapis.com",
    ] {
        assert!(!allows(None, endpoint), "{endpoint}");
    }
}

#[test]
fn an_operators_list_replaces_the_known_services() {
    let list = Some("https://push.example.com, http://127.0.0.1:9000");
    assert!(allows(list, "http://127.0.0.1:9000/a"));
    assert!(!allows(list, "http://127.0.0.1:9001/a"));
    assert!(!allows(list, "https://fcm.googleapis.com/a"));
    assert!(!allows(Some("none"), "https://fcm.googleapis.com/a"));
    assert!(PushServices::from_setting(Some("push.example.com")).is_err());
}
