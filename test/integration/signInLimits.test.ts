import { createId, DAY_MS, HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { getNetworkKey } from '../../functions/src/features/auth/network';
import { requestCode, verifyCode } from '../../functions/src/features/auth/signIn';
import {
  NETWORK_FAILURE_LIMIT,
  NETWORK_REQUEST_LIMITS,
} from '../../functions/src/features/auth/signInLimits';
import { createTestEmail, getServerContext } from '../support/emulatorAdmin';

jest.mock('firebase-functions/logger');

const INCORRECT_CODE = 'incorrect';
const getContextAt = (now: number) => ({ ...getServerContext(), now: () => now });

afterEach(() => jest.restoreAllMocks());

/** A client on a clock that the test advances. Each call comes from a new network unless it names one. */
function createSignInClient(startedAt = Date.now()) {
  const clock = { now: startedAt };
  const mailer = { sendMail: jest.fn(async (_message) => undefined) };
  return {
    clock,
    getMailCount: () => mailer.sendMail.mock.calls.length,
    getLatestCode: (): string => mailer.sendMail.mock.lastCall[0].text.match(/\d+/)[0],
    requestCode: (email: string, networkKey = createId()) =>
      requestCode(getContextAt(clock.now), mailer, email, networkKey),
    verifyCode: (email: string, code: string, networkKey = createId()) =>
      verifyCode(getContextAt(clock.now), email, code, networkKey).then(
        () => 'accepted',
        (error) => error.code,
      ),
  };
}

test('an address allows 15 guesses of a short code a day, and its owner can still sign in', async () => {
  const [client, email] = [createSignInClient(), createTestEmail()];
  async function guessCode(guessCount: number) {
    const results = [];
    while (results.length < guessCount) results.push(await client.verifyCode(email, INCORRECT_CODE));
    return results.at(-1);
  }
  for (let lockIndex = 0; lockIndex < 3; lockIndex++) {
    expect(await client.requestCode(email)).toBe(6);
    expect(await guessCode(5)).toBe('email_locked');
    client.clock.now += 15 * MINUTE_MS;
  }
  expect(await client.requestCode(email)).toBe(12);
  expect(await guessCode(6)).toBe('code_incorrect');
  expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
  expect(await client.requestCode(email)).toBe(6);
});

test('after 10 codes in a day an address gets one an hour, which further requests do not replace', async () => {
  const [client, email] = [createSignInClient(), createTestEmail()];
  for (let requestIndex = 0; requestIndex < 20; requestIndex++) {
    client.clock.now += 4 * MINUTE_MS;
    await client.requestCode(email);
  }
  expect(client.getMailCount()).toBe(11);
  client.clock.now += HOUR_MS;
  for (let requestIndex = 0; requestIndex < 6; requestIndex++) await client.requestCode(email);
  expect(client.getMailCount()).toBe(12);
  expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
});

test("a network's hourly limit covers a whole IPv6 prefix and no other network", async () => {
  jest.replaceProperty(NETWORK_REQUEST_LIMITS.hourly, 'maxCount', 2);
  const [client, email] = [createSignInClient(), createTestEmail()];
  const prefix = `fd00:${createId().slice(0, 4)}:${createId().slice(0, 4)}`;
  await client.requestCode(createTestEmail(), getNetworkKey(`${prefix}:1::1`));
  await client.requestCode(createTestEmail(), getNetworkKey(`${prefix}:ffff::2`));
  await expect(client.requestCode(email, getNetworkKey(`${prefix.toUpperCase()}::3`))).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^Too many sign-in attempts from this network\. .* in 1 hour\.$/),
  });
  expect(await client.requestCode(email)).toBe(6);
  expect(getNetworkKey('::ffff:192.0.2.1')).toBe(getNetworkKey('192.0.2.1'));
});

test('past its daily request limit a network gets 5 codes in 15 minutes', async () => {
  jest.replaceProperty(NETWORK_REQUEST_LIMITS.daily, 'maxCount', 2);
  const [client, email, networkKey] = [createSignInClient(), createTestEmail(), createId()];
  for (let requestIndex = 0; requestIndex < 2 + 5; requestIndex++)
    await client.requestCode(createTestEmail(), networkKey);
  await expect(client.requestCode(email, networkKey)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/^Too many sign-in attempts from this network\. .* in 15 minutes\.$/),
  });
  client.clock.now += 15 * MINUTE_MS;
  expect(await client.requestCode(email, networkKey)).toBe(6);
});

test('past its daily limit of wrong codes a network cannot guess a short code, and signs in with a long one', async () => {
  jest.replaceProperty(NETWORK_FAILURE_LIMIT, 'maxCount', 1);
  const [client, email, networkKey] = [createSignInClient(), createTestEmail(), createId()];
  await client.requestCode(email, networkKey);
  expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('accepted');
  expect(await client.requestCode(email, networkKey)).toBe(6);
  expect(await client.verifyCode(email, INCORRECT_CODE, networkKey)).toBe('code_incorrect');
  expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('rate_limited');
  expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');

  expect(await client.requestCode(email, networkKey)).toBe(12);
  expect(await client.verifyCode(email, client.getLatestCode(), networkKey)).toBe('accepted');
});

test('the global mail limit lasts an hour, and one network cannot exhaust it for another', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, SIGN_IN_MAILS_PER_HOUR: '12' });
  // Later than the windows that other tests have opened.
  const [client, networkKey] = [createSignInClient(Date.now() + 30 * DAY_MS), createId()];
  for (let mailIndex = 0; mailIndex < 11; mailIndex++)
    await client.requestCode(createTestEmail(), networkKey);
  const refusal = { userMessage: "We can't send more sign-in e-mails right now. Try again in 1 hour." };
  await expect(client.requestCode(createTestEmail(), networkKey)).rejects.toMatchObject(refusal);

  const email = createTestEmail();
  await client.requestCode(email);
  await expect(client.requestCode(email)).rejects.toMatchObject(refusal);
  expect(client.getMailCount()).toBe(12);
  expect(await client.verifyCode(email, client.getLatestCode())).toBe('accepted');
  client.clock.now += HOUR_MS;
  expect(await client.requestCode(email)).toBe(6);
});
