export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const RESEND_COOLDOWN_SEC = 30;
