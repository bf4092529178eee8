use rand::distr::{Alphanumeric, SampleString};

const TOKEN_LENGTH: usize = 22;

/// Returns the secret part of a link: 22 letters and digits, which hold 130 random bits.
pub fn generate_url_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), TOKEN_LENGTH)
}
