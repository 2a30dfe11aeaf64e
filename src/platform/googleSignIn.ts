export interface GoogleSignIn {
  /** Resolves with a Google ID token, or with null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}
