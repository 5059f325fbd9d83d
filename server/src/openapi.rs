//! The API's description, put together from each module's own.

use std::sync::LazyLock;

use actix_web::{HttpResponse, http::header::ContentType, web};
use utoipa::{
    OpenApi,
    openapi::{
        Content, Ref, ResponseBuilder,
        security::{HttpAuthScheme, HttpBuilder, SecurityScheme},
    },
};

use crate::{account, auth, error::ErrorBody, org, push, status, sync};

#[derive(OpenApi)]
#[openapi(info(title = "Burnout tracker API"), paths(openapi), components(schemas(ErrorBody)))]
struct Api;

static DOCUMENT: LazyLock<String> = LazyLock::new(|| {
    let mut api = Api::openapi();
    api.info.license = None;
    for part in [
        auth::Api::openapi(),
        account::Api::openapi(),
        sync::Api::openapi(),
        org::Api::openapi(),
        push::Api::openapi(),
        status::Api::openapi(),
    ] {
        api.merge(part);
    }

    let components = api.components.get_or_insert_default();
    let bearer = HttpBuilder::new().scheme(HttpAuthScheme::Bearer).bearer_format("JWT").build();
    components.add_security_scheme("bearer", SecurityScheme::Http(bearer));

    let failure = ResponseBuilder::new()
        .description("Any failure.")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in api.paths.paths.values_mut() {
        for operation in
            [&mut path.get, &mut path.post, &mut path.put, &mut path.delete].into_iter().flatten()
        {
            operation.responses.responses.insert("default".into(), failure.clone().into());
            // By default these are the names of Rust modules.
            operation.tags = None;
        }
    }
    api.to_pretty_json().expect("the description is plain data")
});

pub fn document() -> &'static str {
    &DOCUMENT
}

pub(crate) fn routes(config: &mut web::ServiceConfig) {
    config.service(web::resource("/openapi.json").get(openapi));
}

/// This description.
#[utoipa::path(get, path = "/openapi.json", responses((status = 200, description = "OpenAPI 3.1.", body = Object)))]
async fn openapi() -> HttpResponse {
    HttpResponse::Ok().insert_header(ContentType::json()).body(document())
}
