/** The web app's own paths; it picks the screen from the address. */
export const APP_PATHS = ["/", "/join", "/join/*", "/app", "/app/*"];

/** Where Google sends the web's popup and a phone's browser back to. Operators register both. */
export const GOOGLE_RETURN_PATHS = {
  web: "/app/google",
  phone: "/auth/google/return",
};

/**
 * Starts a nonce that is the SHA-256 of a secret. An ID token with such a nonce signs in
 * only whoever also sends the secret.
 */
export const HASHED_NONCE_PREFIX = "sha256.";
