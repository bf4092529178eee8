use crate::support::{AccessRule, Client, TestApp};

pub async fn list_access_rules(_app: &TestApp, _owner: &Client) -> Vec<AccessRule> {
    std::future::ready(Vec::new()).await
}
