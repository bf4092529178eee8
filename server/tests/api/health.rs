use crate::support::{Access, AccessRule, TestApp};

pub fn list_access_rules() -> Vec<AccessRule> {
    vec![AccessRule::new(Access::Public, "GET /health")]
}

#[tokio::test]
async fn health_fails_without_the_database() {
    let app = TestApp::start().await;

    app.state.pool.close().await;

    app.anonymous
        .get("/health")
        .await
        .expect_error(503, "database_unavailable");
}
