//! Serves the directory that the catalog tool publishes. Each request reads the file system, so a
//! new release needs no restart, and none of these routes needs PostgreSQL.

use std::io;

use axum::body::Body;
use axum::extract::{Request, State};
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::Response;
use serde::Serialize;
use tower_http::services::fs::ServeFileSystemResponseBody;
use tower_http::services::{ServeDir, ServeFile};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::extract::Path;
use crate::state::SharedState;
use crate::timestamp::Timestamp;

const REVALIDATE: &str = "public, no-cache";
/// For releases and photos: a release number is never reused, and a photo key has a content hash.
const IMMUTABLE: &str = "public, max-age=31536000, immutable";

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(get_catalog_meta))
        .routes(routes!(get_catalog_release))
        .routes(routes!(get_photo))
}

/// The contents of `meta.json`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CatalogMeta {
    release: u32,
    published_at: Timestamp,
    recipe_count: u32,
    house_count: u32,
}

/// Get the number of the current release.
#[utoipa::path(
    get,
    path = "/catalog/meta",
    tag = "catalog",
    responses(
        (status = 200, description = "The current release", body = CatalogMeta),
        (status = 304, description = "Not modified"),
        (status = 404, description = "Nothing is published", body = ErrorBody),
    )
)]
async fn get_catalog_meta(
    State(state): State<SharedState>,
    request: Request,
) -> ApiResult<Response> {
    let mut file = ServeFile::new(state.catalog_directory.join("meta.json"));
    build_file_response(file.try_call(request).await, REVALIDATE)
}

/// Download a release with all catalog tables.
#[utoipa::path(
    get,
    path = "/catalog/release/{release}",
    tag = "catalog",
    params(("release" = u32, Path, description = "The release number")),
    responses(
        (status = 200, description = "The release file", body = HashMap<String, serde_json::Value>),
        (status = 304, description = "Not modified"),
        (status = 404, description = "No such release", body = ErrorBody),
    )
)]
async fn get_catalog_release(
    State(state): State<SharedState>,
    Path(release): Path<u32>,
    request: Request,
) -> ApiResult<Response> {
    let relative_path = format!("releases/{release}.json");
    let mut file = ServeFile::new(state.catalog_directory.join(relative_path));
    build_file_response(file.try_call(request).await, IMMUTABLE)
}

/// Download a photo.
#[utoipa::path(
    get,
    path = "/photos/{fileName}",
    tag = "catalog",
    params(("fileName" = String, Path, description = "A photoKey followed by `.jpg`")),
    responses(
        (status = 200, description = "The photo", content_type = "image/jpeg"),
        (status = 304, description = "Not modified"),
        (status = 404, description = "No such photo", body = ErrorBody),
    )
)]
async fn get_photo(State(state): State<SharedState>, request: Request) -> ApiResult<Response> {
    let mut directory =
        ServeDir::new(&state.catalog_directory).append_index_html_on_directories(false);
    build_file_response(directory.try_call(request).await, IMMUTABLE)
}

fn build_file_response(
    result: io::Result<Response<ServeFileSystemResponseBody>>,
    cache_control: &'static str,
) -> ApiResult<Response> {
    let mut response = result.map_err(|error| match error.kind() {
        io::ErrorKind::NotFound | io::ErrorKind::NotADirectory => ApiError::NotFound,
        _ => ApiError::Internal(error.into()),
    })?;
    if response.status() == StatusCode::NOT_FOUND {
        return Err(ApiError::NotFound);
    }
    if !response.status().is_client_error() {
        let value = HeaderValue::from_static(cache_control);
        response.headers_mut().insert(header::CACHE_CONTROL, value);
    }
    Ok(response.map(Body::new))
}
