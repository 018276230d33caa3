/** Limits that end-to-end runs, tests and benchmarks do not reach. */
export const RELAXED_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '1000000',
  SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '1000000',
  SIGN_IN_CODES_PER_IP_PER_HOUR: '1000000',
  INVITATIONS_PER_USER_PER_DAY: '1000000',
};
