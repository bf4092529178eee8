use crate::guardians::support::assert_contains;
use crate::support::TestApp;

pub const PAGE_PATHS: [&str; 5] = [
    "/privacy",
    "/terms",
    "/contact",
    "/delete-account",
    "/credits",
];

#[tokio::test]
async fn each_page_names_the_operator_as_text_and_links_to_the_others() {
    let app = TestApp::start().await;

    for path in PAGE_PATHS {
        let page = app.anonymous.get(path).await;

        assert_eq!(page.status, 200);
        assert_contains(&page.get_text(), &["Example &#38; Co"]);
        assert_contains(&page.get_text(), &PAGE_PATHS);
    }
}

#[tokio::test]
async fn the_pages_that_invite_a_message_link_to_the_contact_address() {
    let app = TestApp::start().await;

    for path in ["/privacy", "/terms", "/contact", "/delete-account"] {
        let page = app.anonymous.get(path).await.get_text();

        assert_contains(&page, &["href=\"mailto:help@daymark.example\""]);
    }
}
