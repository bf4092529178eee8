/** The path on the server to which Apple sign-in returns. The system verifies the app's claim to it. */
export const SIGN_IN_RETURN_PATH = '/auth/apple/return';
