/** The preview's keys in localStorage. Browser tests write the first two before the app starts. */
export const SWITCHES_KEY = "preview.switches";
export const PENDING_SEED_KEY = "preview.pendingSeed";
export const TOKEN_KEY = "preview.token";
