//! The parts of the API description that all routes share.

use utoipa::OpenApi as _;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ApiError;

/// Every operation needs a session, unless it declares `security(())`.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Daymark API", description = "The API that the Daymark app calls."),
    components(schemas(ApiError)),
    security(("session" = [])),
)]
struct BaseDocument;

pub fn create_base_document() -> OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

/// Declares `ApiError` as each operation's default response, so handlers list only their success.
pub fn add_error_responses(mut document: OpenApi) -> OpenApi {
    let response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.put,
            &mut item.post,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
    document
}
