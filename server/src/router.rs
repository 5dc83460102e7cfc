use std::time::Duration;

use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderValue, Method, header};
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::cors::CorsLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{ComponentsBuilder, InfoBuilder, OpenApi, OpenApiBuilder};
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::state::SharedState;
use crate::{account, auth, catalog, health, live, sync};

const MIN_COMPRESSED_BYTES: u64 = 1024;

pub fn build_openapi() -> OpenApi {
    build_routes().into_openapi()
}

pub fn build_router(state: SharedState, cors_allowed_origins: &[HeaderValue]) -> Router {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES)));
    let default_cache_control = SetResponseHeaderLayer::if_not_present(
        header::CACHE_CONTROL,
        HeaderValue::from_static("no-store"),
    );
    let request_log = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());

    Router::from(build_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer((
            request_log,
            build_cors_layer(cors_allowed_origins),
            default_cache_control,
            compression,
        ))
        .with_state(state)
}

/// The one registration from which both the router and the OpenAPI document come.
fn build_routes() -> OpenApiRouter<SharedState> {
    let info = InfoBuilder::new()
        .title("Second Pour API")
        .description(Some(env!("CARGO_PKG_DESCRIPTION")))
        .version(env!("CARGO_PKG_VERSION"));
    let components = ComponentsBuilder::new()
        .security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)))
        .build();
    let document = OpenApiBuilder::new().info(info).components(Some(components));

    OpenApiRouter::with_openapi(document.build())
        .merge(account::build_routes())
        .merge(auth::build_routes())
        .merge(catalog::build_routes())
        .merge(health::build_routes())
        .merge(live::build_routes())
        .merge(sync::build_routes())
}

fn build_cors_layer(allowed_origins: &[HeaderValue]) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(allowed_origins.to_vec())
        .allow_methods([Method::GET, Method::POST, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(Duration::from_hours(1))
}

/// Records the route's pattern instead of the URI, which holds text that the client chose.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>();
    tracing::info_span!(
        "request",
        method = %request.method(),
        route = route.map(MatchedPath::as_str),
        user_id = tracing::field::Empty,
    )
}
