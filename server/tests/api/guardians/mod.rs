use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(_app: &TestApp, _owner: &Client) -> Vec<AccessRule> {
    std::future::ready(vec![AccessRule::new(Access::Public, "GET /capabilities")]).await
}
