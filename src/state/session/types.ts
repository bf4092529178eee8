import type { Profile, User } from '@core/account/user';
import type { StoreApi } from 'zustand/vanilla';

/**
 * `expired` means that the server refused the token. The sign-in screen is shown, while `user`,
 * the account's data, its queues and an open day are kept.
 */
export type SessionStatus = 'loading' | 'signedOut' | 'needsProfile' | 'signedIn' | 'expired';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
}

export interface SessionService {
  store: StoreApi<SessionState>;
  /** Needs the network. Pass a rejection to `getErrorMessage`. */
  requestCode(email: string): Promise<void>;
  /** Needs the network. Pass a rejection to `getErrorMessage`. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Needs the network. Resolves without a session if the user cancels. */
  signInWithApple(): Promise<void>;
  /** Fetches the user, as it does by itself on foreground. Rejects if the request fails. */
  refreshUser(): Promise<void>;
  /** Applies at once and is queued for upload. */
  updateProfile(changes: Partial<Profile>): Promise<void>;
  /** The number of points and changes that the server has not acknowledged. */
  countUnsentItems(): number;
  /**
   * Ends an open day. Unsent data stays on the phone and uploads when the same account signs in
   * again; if nothing is unsent, the account's data is removed from the phone.
   */
  signOut(): Promise<void>;
  /** Needs the network. The phone's copy is erased only once the server has confirmed. */
  deleteAccount(): Promise<void>;
}
