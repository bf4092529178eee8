use std::net::SocketAddr;

use axum::Router;
use axum::body::{Body, Bytes};
use axum::extract::ConnectInfo;
use axum::http::{HeaderMap, Request, StatusCode};
use serde_json::Value;
use tower::ServiceExt;

/// Calls the router in process, with no socket.
#[derive(Clone)]
pub struct Client {
    router: Router,
    headers: HeaderMap,
    peer: SocketAddr,
}

impl Client {
    pub fn new(router: Router) -> Self {
        let client = Self {
            router,
            headers: HeaderMap::new(),
            peer: ([127, 0, 0, 1], 1).into(),
        };
        client.with_header("content-type", "application/json")
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    /// Sets the address that the server sees as the connection's peer.
    pub fn with_peer(&self, address: &str) -> Self {
        Self {
            peer: SocketAddr::new(address.parse().unwrap(), 1),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        self.send("GET", path, Body::empty()).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        self.send("DELETE", path, Body::empty()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        self.send("POST", path, body.to_string()).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        self.send("PUT", path, body.to_string()).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Response {
        self.send("PATCH", path, body.to_string()).await
    }

    pub async fn send(&self, method: &str, path: &str, body: impl Into<Body>) -> Response {
        let builder = Request::builder()
            .method(method)
            .uri(path)
            .extension(ConnectInfo(self.peer));
        let mut request = builder.body(body.into()).unwrap();
        request.headers_mut().clone_from(&self.headers);
        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        Response {
            status: parts.status,
            headers: parts.headers,
            body: axum::body::to_bytes(body, usize::MAX).await.unwrap(),
        }
    }
}

#[must_use = "assert on the response"]
pub struct Response {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl Response {
    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Asserts status 200 and returns the JSON body.
    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        self.expect_json(200)
    }

    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) {
        assert_eq!(self.expect_json(status)["code"], code);
    }

    #[track_caller]
    pub fn expect_invalid_field(&self, field: &str) {
        self.expect_error(422, "invalid_field");
        assert_eq!(self.expect_json(422)["field"], field);
    }

    #[track_caller]
    pub fn expect_json(&self, status: u16) -> Value {
        assert_eq!(self.status, status, "body: {}", self.get_text());
        serde_json::from_slice(&self.body).unwrap()
    }
}
