export type AuthorizationResult =
  /** The redirect's query parameters, including any `error`. The caller checks `state`. */
  { status: 'redirected'; parameters: Record<string, string> } | { status: 'cancelled' };

/** The system browser's sign-in session, used for Apple sign-in. */
export interface AuthorizationService {
  /** False if the system cannot verify that the redirect reaches only this app. */
  isSupported: boolean;
  /** The address to which the server's callback must redirect to end the session. */
  getRedirectUri(): string;
  openAuthorizationUrl(url: string): Promise<AuthorizationResult>;
}
