//! Turning a browser's reminders on and off. A session has at most one subscription.

use chrono::Utc;

use super::{
    RingTimes,
    address::PushAddress,
    ringing::Recipient,
    sender::{Message, Outcome, Ring},
};
use crate::{
    prelude::*,
    rate_limit::{Attempt, Limit},
};

const TESTS: Limit = Limit { name: "push/test", max: 10, minutes: 15 };
/// Past this, the least recently used sessions lose theirs.
const MAX_SUBSCRIPTIONS: i64 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushStatus {
    /// The `applicationServerKey` to subscribe with, or null if the operator has turned push off.
    #[schema(required)]
    public_key: Option<String>,
    /// The push address of this session's subscription, if it has one.
    #[schema(required)]
    endpoint: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    #[garde(dive)]
    address: PushAddress,
    #[garde(skip)]
    ring_times: RingTimes,
}

async fn own(state: &AppState, caller: Caller) -> ApiResult<Option<(Recipient, PushAddress)>> {
    let Caller { user_id, session_id } = caller;
    let sealed = sqlx::query_scalar!(
        "SELECT address FROM push_subscriptions WHERE user_id = $1 AND session_id = $2",
        user_id,
        session_id
    )
    .fetch_optional(&mut *caller.begin(state).await?)
    .await?;
    Ok(sealed.and_then(|sealed_address| {
        let address = PushAddress::open(&state.secret, sealed_address.clone())?;
        Some((Recipient { user_id, session_id, sealed_address }, address))
    }))
}

/// Whether this session's browser rings reminders, and the key that it needs to.
#[utoipa::path(get, path = "/account/push", security(("bearer" = [])),
    responses((status = 200, description = "Its state.", body = PushStatus)))]
pub async fn push_status(state: State, caller: Caller) -> ApiResult<Json<PushStatus>> {
    Ok(Json(PushStatus {
        public_key: (!state.push.services.are_off()).then(|| state.push.public_key.clone()),
        endpoint: own(&state, caller).await?.map(|(_, address)| address.endpoint),
    }))
}

/// Makes this session's browser ring, and sets the ring times of all the account's browsers.
#[utoipa::path(put, path = "/account/push", security(("bearer" = [])), request_body = Subscription,
    responses((status = 204, description = "It will.")))]
pub async fn subscribe(state: State, caller: Caller, body: Body<Subscription>) -> ApiResult<HttpResponse> {
    let Subscription { address, ring_times } = body.0;
    if state.push.services.allowed(&address.endpoint).is_none() {
        let message = "This server doesn’t send to this browser’s push service.";
        return Err(ApiError::invalid("address.endpoint", message));
    }
    let times = ring_times.still_to_come();
    let sealed_times = times.sealed(&state.secret);
    let digest = state.secret.digest("push address", &address.endpoint);
    let mut transaction = caller.begin(&state).await?;
    sqlx::query!(
        "DELETE FROM push_subscriptions WHERE user_id = $1 AND session_id <> $2 AND (
           address_digest = $3 OR session_id NOT IN (
             SELECT id FROM sessions JOIN push_subscriptions other ON other.user_id = $1 AND other.session_id = id
             WHERE sessions.user_id = $1 AND id <> $2 ORDER BY refreshed_at DESC LIMIT $4))",
        caller.user_id,
        caller.session_id,
        digest,
        MAX_SUBSCRIPTIONS - 1,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO push_subscriptions (user_id, session_id, address, address_digest, times)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, session_id) DO UPDATE SET address = $3, address_digest = $4",
        caller.user_id,
        caller.session_id,
        address.sealed(&state.secret),
        digest,
        sealed_times,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("SELECT exchange_ring_times($1, $2, $3)", caller.user_id, sealed_times, times.first())
        .fetch_one(&mut *transaction)
        .await?;
    commit(transaction).await
}

/// Forgets this session's push address and ring times.
#[utoipa::path(delete, path = "/account/push", security(("bearer" = [])),
    responses((status = 204, description = "There are none now.")))]
pub async fn unsubscribe(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    if let Some((recipient, _)) = own(&state, caller).await? {
        recipient.forget(&state).await?;
    }
    no_content()
}

/// Sends this session's browser a test message now.
#[utoipa::path(post, path = "/account/push/test", security(("bearer" = [])),
    responses((status = 204, description = "Its push service took the message.")))]
pub async fn test_push(state: State, caller: Caller) -> ApiResult<HttpResponse> {
    let lapsed = || ApiError::not_found().saying("This browser’s reminders have lapsed. Turn them on again.");
    let (recipient, address) = own(&state, caller).await?.ok_or_else(lapsed)?;
    Attempt::new(&state).count(&TESTS, &caller.user_id.to_string()).await?;
    let message = Message { ring: Ring::Test, at: Utc::now() };
    match state.push.send(address, message).await.map_err(ApiError::internal)? {
        Outcome::Sent => no_content(),
        Outcome::Gone => {
            recipient.forget(&state).await?;
            Err(lapsed())
        }
        Outcome::Paused(_) | Outcome::Failed => Err(ApiError::new(
            ErrorCode::Unavailable,
            "The server couldn’t reach this browser’s push service. Try again later.",
        )),
    }
}
