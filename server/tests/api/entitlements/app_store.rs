//! The release verifier, against a generated certificate chain with Apple's marker extensions.

use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    KeyUsagePurpose, PKCS_ECDSA_P256_SHA256,
};
use serde_json::{Value, json};

use super::{DAY_MS, build_fake_receipt, install_release_verifier, post_receipt};
use crate::support::fixtures::{START_TIME_MS, override_fields};
use crate::support::{Client, TestApp};

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113_635, 100, 6, 2, 1];
const LEAF_OID: &[u64] = &[1, 2, 840, 113_635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];

struct SigningChain {
    root_der: Vec<u8>,
    header: Header,
    key: EncodingKey,
}

fn build_parameters(
    name: &str,
    is_authority: bool,
    marker_oid: Option<&[u64]>,
) -> CertificateParams {
    let mut parameters = CertificateParams::default();
    parameters.distinguished_name.push(DnType::CommonName, name);
    parameters.use_authority_key_identifier_extension = true;
    (parameters.is_ca, parameters.key_usages) = if is_authority {
        (
            IsCa::Ca(BasicConstraints::Unconstrained),
            vec![KeyUsagePurpose::KeyCertSign],
        )
    } else {
        (IsCa::ExplicitNoCa, vec![KeyUsagePurpose::DigitalSignature])
    };
    let marker = marker_oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.to_vec()));
    parameters.custom_extensions.extend(marker);
    parameters
}

impl SigningChain {
    fn generate() -> Self {
        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let root =
            CertifiedIssuer::self_signed(build_parameters("Root", true, None), generate_key())
                .unwrap();
        let parameters = build_parameters("Intermediate", true, Some(INTERMEDIATE_OID));
        let intermediate = CertifiedIssuer::signed_by(parameters, generate_key(), &root).unwrap();
        let leaf_key = generate_key();
        let leaf = build_parameters("Leaf", false, Some(LEAF_OID))
            .signed_by(&leaf_key, &intermediate)
            .unwrap();

        let mut header = Header::new(Algorithm::ES256);
        let base64_chain = [leaf.pem(), intermediate.pem(), root.pem()]
            .map(|pem| pem.lines().filter(|line| !line.starts_with('-')).collect());
        header.x5c = Some(base64_chain.into());
        Self {
            root_der: root.der().to_vec(),
            header,
            key: EncodingKey::from_ec_der(&leaf_key.serialize_der()),
        }
    }

    /// Signs a 30-day transaction with the top-level fields of `overrides`.
    fn sign_receipt(&self, overrides: &Value) -> Value {
        let transaction = json!({
            "originalTransactionId": "1000",
            "bundleId": "app.daymark.mobile",
            "environment": "Production",
            "productId": "pro_monthly",
            "purchaseDate": START_TIME_MS,
            "signedDate": START_TIME_MS,
            "expiresDate": START_TIME_MS + 30 * DAY_MS,
        });
        let claims = override_fields(transaction, overrides);
        let token = jsonwebtoken::encode(&self.header, &claims, &self.key).unwrap();
        json!({ "store": "appStore", "token": token })
    }
}

async fn start_with_chain(extra_options: &[&str]) -> (TestApp, Client, SigningChain) {
    let (mut app, chain) = (TestApp::start().await, SigningChain::generate());
    let path = app.directory.path.join("root.cer");
    std::fs::write(&path, &chain.root_der).unwrap();
    let options = [
        "--app-store-bundle-id=app.daymark.mobile",
        "--app-store-app-id=1",
        "--app-store-root-certificate",
        path.to_str().unwrap(),
    ];
    let client = install_release_verifier(&mut app, &[&options, extra_options].concat()).await;
    (app, client, chain)
}

#[tokio::test]
async fn a_transaction_signed_under_the_root_grants_pro() {
    let (_app, client, chain) = start_with_chain(&[]).await;

    let entitlements = post_receipt(&client, chain.sign_receipt(&json!({})))
        .await
        .expect_ok();

    assert_eq!(entitlements["proExpiresAt"], "2026-05-31T06:00:00Z");
}

#[tokio::test]
async fn a_fake_receipt_another_root_and_another_key_are_refused() {
    let (_app, client, chain) = start_with_chain(&["--app-store-accept-sandbox"]).await;
    let other_key = SigningChain {
        key: SigningChain::generate().key,
        ..chain
    };

    for receipt in [
        build_fake_receipt("pro_monthly", "fake", 30),
        SigningChain::generate().sign_receipt(&json!({})),
        SigningChain::generate().sign_receipt(&json!({ "environment": "Xcode" })),
        SigningChain::generate().sign_receipt(&json!({ "environment": "Sandbox" })),
        other_key.sign_receipt(&json!({})),
    ] {
        post_receipt(&client, receipt)
            .await
            .expect_error(422, "invalid_receipt");
    }
}

#[tokio::test]
async fn another_app_product_or_environment_is_refused() {
    let (_app, client, chain) = start_with_chain(&[]).await;

    for overrides in [
        json!({ "bundleId": "com.example.other" }),
        json!({ "productId": "coins" }),
        json!({ "environment": "Sandbox" }),
        json!({ "environment": "Xcode" }),
        json!({ "environment": "LocalTesting" }),
    ] {
        post_receipt(&client, chain.sign_receipt(&overrides))
            .await
            .expect_error(422, "invalid_receipt");
    }
}

#[tokio::test]
async fn a_sandbox_transaction_is_accepted_once_enabled() {
    let (_app, client, chain) = start_with_chain(&["--app-store-accept-sandbox"]).await;

    let receipt = chain.sign_receipt(&json!({ "environment": "Sandbox" }));

    assert_eq!(
        post_receipt(&client, receipt).await.expect_ok()["isPro"],
        true
    );
}

#[tokio::test]
async fn an_older_transaction_undoes_neither_a_renewal_nor_a_refund() {
    let (_app, client, chain) = start_with_chain(&[]).await;
    let refund = json!({ "signedDate": START_TIME_MS + 1000, "revocationDate": START_TIME_MS });
    let renewal = json!({
        "purchaseDate": START_TIME_MS + 30 * DAY_MS,
        "expiresDate": START_TIME_MS + 60 * DAY_MS,
    });

    for (overrides, expected_expiry) in [
        (&refund, "2026-05-01T06:00:00Z"),
        (&json!({}), "2026-05-01T06:00:00Z"),
        (&renewal, "2026-06-30T06:00:00Z"),
        (&refund, "2026-06-30T06:00:00Z"),
    ] {
        let entitlements = post_receipt(&client, chain.sign_receipt(overrides))
            .await
            .expect_ok();
        assert_eq!(entitlements["proExpiresAt"], expected_expiry);
    }
}
