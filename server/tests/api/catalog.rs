use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::response::{TestResponse, send_request};

const IMMUTABLE: &str = "public, max-age=31536000, immutable";
const PHOTO_PATH: &str = "photos/recipe-daiquiri-1a2b3c4d.jpg";

fn publish_file(app: &TestApp, relative_path: &str, content: impl AsRef<[u8]>) {
    let path = app.catalog_directory.path().join(relative_path);
    std::fs::create_dir_all(path.parent().unwrap()).unwrap();
    std::fs::write(path, content).unwrap();
}

async fn get_with_header(app: &TestApp, path: &str, name: &str, value: &str) -> TestResponse {
    send_request(app.build_request(Method::GET, path).header(name, value)).await
}

#[sqlx::test]
async fn meta_is_json_that_caches_must_revalidate(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    publish_file(&app, "meta.json", r#"{"release":5}"#);

    let response = app.get("/catalog/meta").await;

    assert_eq!(response.json(), json!({ "release": 5 }));
    assert_eq!(response.header("content-type"), "application/json");
    assert_eq!(response.header("cache-control"), "public, no-cache");
}

#[sqlx::test]
async fn unchanged_meta_is_not_sent_again(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    publish_file(&app, "meta.json", r#"{"release":5}"#);
    let etag = app.get("/catalog/meta").await.header("etag").to_owned();

    let response = get_with_header(&app, "/catalog/meta", "if-none-match", &etag).await;

    response.assert_status(304);
}

#[sqlx::test]
async fn new_release_is_offered_without_a_restart(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    publish_file(&app, "meta.json", r#"{"release":9}"#);
    let etag = app.get("/catalog/meta").await.header("etag").to_owned();

    publish_file(&app, "releases/10.json", "{}");
    publish_file(&app, "meta.json", r#"{"release":10}"#);

    let response = get_with_header(&app, "/catalog/meta", "if-none-match", &etag).await;
    assert_eq!(response.json()["release"], 10);
    app.get("/catalog/release/10").await.assert_status(200);
}

#[sqlx::test]
async fn release_is_immutable(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    publish_file(&app, "releases/5.json", r#"{"recipes":[]}"#);

    let response = app.get("/catalog/release/5").await;

    assert_eq!(response.json(), json!({ "recipes": [] }));
    assert_eq!(response.header("cache-control"), IMMUTABLE);
}

#[sqlx::test]
async fn release_is_compressed_on_request(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let release = json!({ "recipes": vec!["daiquiri"; 1000] }).to_string();
    publish_file(&app, "releases/5.json", &release);

    let response = get_with_header(&app, "/catalog/release/5", "accept-encoding", "gzip").await;

    assert_eq!(response.header("content-encoding"), "gzip");
    assert!(response.body.len() < release.len() / 2);
}

#[sqlx::test]
async fn photo_is_immutable_and_sent_uncompressed(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let photo = [0xff; 4096];
    publish_file(&app, PHOTO_PATH, photo);

    let response =
        get_with_header(&app, &format!("/{PHOTO_PATH}"), "accept-encoding", "gzip").await;

    assert_eq!(response.body, photo);
    assert_eq!(response.header("content-type"), "image/jpeg");
    assert_eq!(response.header("cache-control"), IMMUTABLE);
}

#[sqlx::test]
async fn missing_file_is_a_404_that_is_not_cached(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    for path in
        ["/catalog/meta", "/catalog/release/7", "/catalog/release/latest", "/photos/missing.jpg"]
    {
        let response = app.get(path).await;

        response.assert_error(404, "not_found");
        assert_eq!(response.header("cache-control"), "no-store");
    }
}

#[sqlx::test]
async fn photo_route_serves_nothing_outside_the_photo_directory(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    publish_file(&app, PHOTO_PATH, "photo");
    publish_file(&app, "private.txt", "private");

    app.get("/photos/..%2Fprivate.txt").await.assert_error(404, "not_found");
}
