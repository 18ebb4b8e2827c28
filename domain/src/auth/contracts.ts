import { z } from 'zod';
import { defineCallable, defineErrors, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import { emailSchema } from '../language';

export const SIGN_IN_CODE_LENGTH = 6;
/** Replaces `SIGN_IN_CODE_LENGTH` for an address that has reached its daily limits. */
export const LONG_SIGN_IN_CODE_LENGTH = 12;
/** One long code is sent per interval, and it lives that much longer. */
export const LONG_CODE_INTERVAL_MS = HOUR_MS;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_LOCK_DURATION_MS = 15 * MINUTE_MS;
export const MAX_SIGN_IN_FAILURE_COUNT = 5;
const SIGN_IN_TIMEOUT_MS = 20 * SECOND_MS;

const createCodeSchema = (codeLength: number) =>
  z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${codeLength}}$`));

export const signInCodeSchema = z.union(
  [createCodeSchema(SIGN_IN_CODE_LENGTH), createCodeSchema(LONG_SIGN_IN_CODE_LENGTH)],
  'Enter the whole code from the e-mail',
);

/** Rejects with `long_code_sent` when the code has `LONG_SIGN_IN_CODE_LENGTH`, which release 1.0 cannot enter. */
export const requestCodeContract = defineCallable({
  name: 'requestCode',
  input: z.object({ email: emailSchema }),
  output: z.null(),
  timeoutMs: SIGN_IN_TIMEOUT_MS,
});

export const verifyCodeContract = defineCallable({
  name: 'verifyCode',
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  output: z.object({ customToken: z.string() }),
  timeoutMs: SIGN_IN_TIMEOUT_MS,
});

export const createAuthError = defineErrors({
  sign_in_unavailable: "Can't sign in now",
  code_incorrect: "That code isn't right. Check the e-mail and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  email_refused: "This address can't receive e-mail. Check it for typos.",
  long_code_sent:
    'This address or network had many sign-in attempts today, so we sent a longer code. Update Cuemark to enter it.',
  email_locked: 'Too many wrong codes. Try again in 15 minutes.',
});
