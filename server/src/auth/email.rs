use askama::Template;

use crate::mail::Email;

#[derive(Template)]
#[template(path = "email/sign_in_code.html")]
struct HtmlBody<'a> {
    code: &'a str,
    validity_min: i64,
}

#[derive(Template)]
#[template(path = "email/sign_in_code.txt")]
struct TextBody<'a> {
    code: &'a str,
    validity_min: i64,
}

pub fn render_code_email(to: &str, code: &str, validity_min: i64) -> askama::Result<Email> {
    Ok(Email {
        to: to.to_owned(),
        subject: format!("{code} is your Daymark code"),
        text: TextBody { code, validity_min }.render()?,
        html: HtmlBody { code, validity_min }.render()?,
    })
}
