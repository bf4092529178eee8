use serde_json::Value;

use super::images::{MULTIPART_TYPE, build_multipart};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Access {
    /// Needs no session.
    Public,
    /// Needs a session, and names nothing that belongs to another account.
    Account,
    /// Needs the session of the entity's owner. Another account gets 404.
    Owner,
}

/// Who may call an operation, with a request that succeeds for the owner.
pub struct AccessRule {
    pub access: Access,
    /// The method and path template, as in `GET /trips/{id}`.
    pub operation: &'static str,
    pub path: String,
    pub content_type: String,
    pub body: Vec<u8>,
}

impl AccessRule {
    pub fn new(access: Access, operation: &'static str) -> Self {
        let (_, template) = operation.split_once(' ').unwrap();
        Self {
            access,
            operation,
            path: template.to_owned(),
            content_type: "application/json".to_owned(),
            body: Vec::new(),
        }
    }

    pub fn with_path(self, path: &str) -> Self {
        Self {
            path: path.to_owned(),
            ..self
        }
    }

    pub fn with_json(self, body: &Value) -> Self {
        Self {
            body: body.to_string().into_bytes(),
            ..self
        }
    }

    pub fn with_image(self, fields: &Value, file: &[u8]) -> Self {
        Self {
            content_type: MULTIPART_TYPE.to_owned(),
            body: build_multipart(fields, file),
            ..self
        }
    }
}
