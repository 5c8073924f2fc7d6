export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const MAX_WRONG_TRIES = 5;
export const RESEND_WAIT_SECONDS = 60;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_DEVICE_NAME_LENGTH = 80;
export const SESSION_IDLE_DAYS = 365;

const perHour = (points: number) => ({ points, seconds: 3600 });
const perDay = (points: number) => ({ points, seconds: 86_400 });

// One network's share of an address stays under half of the address's own limit, since two of its
// windows can overlap one of the address's. A network's limit leaves room for a congregation.
export const CODE_SEND_RATES = {
  emailFromNetwork: perHour(6),
  network: perHour(600),
  email: perHour(20),
  overall: perHour(10_000),
};

export const CODE_FAILURE_RATES = {
  emailFromNetwork: perDay(15),
  network: perHour(600),
  email: perDay(50),
  overall: perHour(10_000),
};

/** What one user may send to each route that changes something, in each server process. */
export const WRITE_RATE = { points: 600, seconds: 60 };

/** An account has no name from its first sign-in until profile setup. */
export const hasProfile = (account: { displayName: string }) => account.displayName !== '';
