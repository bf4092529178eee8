use std::sync::OnceLock;

use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::Value;

/// Generating an RSA key is slow, so each is generated on first use and shared by the process.
static KEYS: [OnceLock<EncodingKey>; 2] = [const { OnceLock::new() }; 2];

fn get_key(index: usize) -> &'static EncodingKey {
    KEYS[index].get_or_init(|| {
        let pair = KeyPair::generate_for(&PKCS_RSA_SHA256).expect("cannot generate an RSA key");
        EncodingKey::from_rsa_pem(pair.serialize_pem().as_bytes()).expect("invalid generated key")
    })
}

pub fn build_public_key(index: usize) -> jsonwebtoken::errors::Result<Jwk> {
    let mut key = Jwk::from_encoding_key(get_key(index), Algorithm::RS256)?;
    key.common.key_id = Some(index.to_string());
    Ok(key)
}

/// `key_id_index` gives the `kid` of the header, which a forged token takes from another key.
pub fn sign_token(
    index: usize,
    key_id_index: usize,
    claims: &Value,
) -> jsonwebtoken::errors::Result<String> {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(key_id_index.to_string());
    jsonwebtoken::encode(&header, claims, get_key(index))
}
