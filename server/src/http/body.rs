//! JSON bodies: limited in size, validated, and refused with the name of the field at fault.

use std::{fmt, pin::Pin, time::Duration};

use actix_web::{
    FromRequest, HttpRequest, dev,
    http::header,
    web::{Bytes, Payload},
};
use garde::Validate;
use serde::{Deserialize, de::DeserializeOwned};

use super::separate_wait;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_BODY_BYTES: usize = 16 * 1024;
const READ_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_PROBLEM_CHARS: usize = 200;

/// A small JSON object that has passed its `garde` rules. An empty body counts as `{}`.
pub struct Body<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for Body<T> {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = ApiResult<Self>>>>;

    fn from_request(request: &HttpRequest, payload: &mut dev::Payload) -> Self::Future {
        let (request, payload) = (request.clone(), Payload::from_request(request, payload).into_inner());
        Box::pin(async move {
            let bytes = read_body(&request, payload.map_err(ApiError::internal)?, MAX_BODY_BYTES).await?;
            Ok(Self(parse_valid(&bytes)?))
        })
    }
}

pub async fn read_body(request: &HttpRequest, payload: Payload, limit: usize) -> ApiResult<Bytes> {
    let too_large =
        || ApiError::new(ErrorCode::TooLarge, format!("This request may hold at most {} KiB.", limit / 1024));
    let declared =
        request.headers().get(header::CONTENT_LENGTH).and_then(|value| value.to_str().ok()?.parse().ok());
    if declared.is_some_and(|length: usize| length > limit) {
        return Err(too_large());
    }
    match separate_wait(READ_TIMEOUT, payload.to_bytes_limited(limit)).await {
        Ok(Ok(Ok(bytes))) if bytes.is_empty() => Ok(Bytes::from_static(b"{}")),
        Ok(Ok(Ok(bytes))) => Ok(bytes),
        Ok(Err(_)) => Err(too_large()),
        _ => Err(ApiError::new(ErrorCode::InvalidRequest, "The request did not arrive whole.")),
    }
}

/// What is wrong with a JSON object, and in which field.
#[derive(Debug)]
pub struct Fault {
    field: Option<String>,
    problem: String,
}

impl Fault {
    pub fn new(field: &str, problem: impl Into<String>) -> Self {
        Self { field: Some(field.to_owned()), problem: problem.into() }
    }

    fn from_serde(path: Option<String>, error: &serde_json::Error) -> Self {
        let text = error.to_string();
        let text = text.rsplit_once(" at line ").map_or(text.as_str(), |(problem, _)| problem);
        // serde reports a missing field at the object that lacks it.
        if let Some(name) = text.strip_prefix("missing field `").and_then(|rest| rest.strip_suffix('`')) {
            return Self::new(&path.map_or(name.to_owned(), |path| format!("{path}.{name}")), "is required");
        }
        // The text can quote the input, which can be long.
        let problem = text.chars().take(MAX_PROBLEM_CHARS).collect();
        Self { field: path, problem }
    }
}

impl fmt::Display for Fault {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match &self.field {
            Some(field) => write!(formatter, "{field}: {}", self.problem),
            None => formatter.write_str(&self.problem),
        }
    }
}

impl From<Fault> for ApiError {
    fn from(fault: Fault) -> Self {
        // Rules that people meet in forms are worded as whole sentences.
        let message = match fault.problem.ends_with('.') {
            true => fault.problem.clone(),
            false => format!("The request is not valid ({fault})."),
        };
        let mut error = ApiError::new(ErrorCode::InvalidRequest, message);
        error.field = fault.field;
        error
    }
}

pub fn parse<'a, T: Deserialize<'a>>(json: &'a [u8]) -> Result<T, Fault> {
    // serde would also read an array into a struct, by position.
    if !json.trim_ascii_start().starts_with(b"{") {
        return Err(Fault { field: None, problem: "expected a JSON object".into() });
    }
    serde_json::from_slice(json).map_err(|error| {
        // Tracking the path is slow, so it is only done for input that has failed.
        let tracked =
            serde_path_to_error::deserialize::<_, T>(&mut serde_json::Deserializer::from_slice(json));
        let path = tracked.err().map(|error| error.path().to_string());
        Fault::from_serde(path.filter(|path| path != "." && path != "?"), &error)
    })
}

fn parse_valid<T: DeserializeOwned + Validate<Context = ()>>(json: &[u8]) -> Result<T, Fault> {
    let value: T = parse(json)?;
    match value.validate().err().as_ref().and_then(|report| report.iter().next()) {
        Some((path, error)) => Err(Fault::new(&camel_case(&path.to_string()), error.message())),
        None => Ok(value),
    }
}

/// garde names fields as Rust does, and the API as JavaScript does.
fn camel_case(name: &str) -> String {
    let mut words = name.split('_');
    let first = words.next().unwrap_or_default().to_owned();
    words.fold(first, |name, word| {
        let (initial, rest) = word.split_at(word.len().min(1));
        name + &initial.to_uppercase() + rest
    })
}
