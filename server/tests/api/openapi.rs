use serde_json::Value;

fn build_document() -> Value {
    serde_json::to_value(daymark_server::app::build_openapi()).unwrap()
}

/// Returns each operation under a name such as `GET /trips/{id}`.
pub fn list_operations() -> Vec<(String, Value)> {
    let mut operations = Vec::new();
    for (path, item) in build_document()["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.push((
                format!("{} {path}", method.to_uppercase()),
                operation.clone(),
            ));
        }
    }
    operations
}

#[test]
fn the_committed_description_matches_the_code() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    assert!(
        committed == build_document(),
        "openapi.json is stale: run `cargo run -q -- openapi > openapi.json` in server/"
    );
}

#[test]
fn operation_ids_are_unique() {
    let mut operation_ids = std::collections::HashSet::new();

    for (name, operation) in list_operations() {
        assert!(
            operation_ids.insert(operation["operationId"].to_string()),
            "{name} repeats an id"
        );
    }
}
