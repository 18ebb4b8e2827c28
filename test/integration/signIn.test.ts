import { once } from 'node:events';
import { MINUTE_MS } from '@cuemark/domain';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createSmtpMailer } from '../../functions/src/features/auth/mailer';
import { issueCode, redeemCode } from '../../functions/src/features/auth/signInCodes';
import { createTestEmail, getServerContext, readSignInCode } from '../support/emulatorAdmin';
import { createEmulatorClient } from '../support/emulatorClient';

const createIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');
const getContextAfter = (minutes: number) => ({
  ...getServerContext(),
  now: () => Date.now() + minutes * MINUTE_MS,
});

async function requestCode(email = createTestEmail()) {
  const { auth } = createEmulatorClient().backend;
  await auth.requestCode(email);
  return { auth, email, code: await readSignInCode(email.trim().toLowerCase()) };
}

test('an e-mailed code signs in once, and any spelling of the address gives the same account', async () => {
  const { auth, email, code } = await requestCode();
  const storedStates = await getServerContext().firestore.collection('signInCodes').get();
  expect(storedStates.docs.flatMap((document) => Object.values(document.data()))).not.toContain(code);

  const account = await auth.verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(account.email).toBe(email);
  await expect(auth.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });

  const second = await requestCode(` ${email.toUpperCase()} `);
  expect(await second.auth.verifyCode(second.email, second.code)).toEqual(account);
});

test("a sign-in stores the default profile of an account with clients, so that a new device's cannot replace it", async () => {
  const email = createTestEmail();
  async function signIn() {
    const { auth, code } = await requestCode(email);
    return getServerContext()
      .firestore.doc(`users/${(await auth.verifyCode(email, code)).userId}`)
      .get();
  }
  const { exists, ref } = await signIn();
  expect(exists).toBe(false);
  await ref.collection('clients').add({});
  expect((await signIn()).data()).toMatchObject({ templateId: 'general', currency: 'USD' });
});

test('a code expires after 10 minutes', async () => {
  const email = createTestEmail();
  const code = await issueCode(getServerContext(), email);
  await expect(redeemCode(getContextAfter(10), email, code)).rejects.toMatchObject({ code: 'code_expired' });
  await expect(redeemCode(getContextAfter(9), email, code)).resolves.toBeUndefined();
});

test('five wrong codes lock the e-mail for 15 minutes, and a new code does not reset the count', async () => {
  const email = createTestEmail();
  const errorCodes = [];
  let code: string;
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    code = await issueCode(getServerContext(), email);
    errorCodes.push(
      await redeemCode(getServerContext(), email, createIncorrectCode(code)).catch((error) => error.code),
    );
  }
  expect(errorCodes).toEqual([...Array(4).fill('code_incorrect'), 'email_locked']);
  await expect(redeemCode(getServerContext(), email, code)).rejects.toMatchObject({ code: 'email_locked' });
  await expect(issueCode(getContextAfter(14), email)).rejects.toMatchObject({ code: 'email_locked' });
  await expect(
    redeemCode(getContextAfter(15), email, await issueCode(getContextAfter(15), email)),
  ).resolves.toBeUndefined();
});

test('concurrent wrong codes are all counted', async () => {
  const email = createTestEmail();
  const code = await issueCode(getServerContext(), email);
  const errorCodes = await Promise.all(
    Array.from({ length: 7 }, () =>
      redeemCode(getServerContext(), email, createIncorrectCode(code)).catch((error) => error.code),
    ),
  );
  expect(errorCodes.sort()).toEqual([...Array(4).fill('code_incorrect'), ...Array(3).fill('email_locked')]);
});

test('the sixth request for one address is refused', async () => {
  const { auth, email } = await requestCode();
  for (let requestIndex = 1; requestIndex < 5; requestIndex++) await auth.requestCode(email);
  await expect(auth.requestCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an address with a line break is refused', async () => {
  await expect(requestCode('a@example.com\r\nBcc: b@example.com')).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test("an account that holds someone's address unverified does not receive their sign-in", async () => {
  const { auth, email, code } = await requestCode();
  const unverifiedUser = await getServerContext().auth.createUser({ email });
  expect((await auth.verifyCode(email, code)).userId).not.toBe(unverifiedUser.uid);
});

describe('SMTP', () => {
  async function sendMail(options: SMTPServerOptions, timeoutMs?: number) {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      ...options,
    });
    const server = smtpServer.on('error', () => undefined).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const environment = jest.replaceProperty(process, 'env', {
      ...process.env,
      SMTP_URL: `smtp://127.0.0.1:${server.address().port}`,
    });
    try {
      await createSmtpMailer(timeoutMs).sendMail({ to: createTestEmail(), subject: 'Code', text: 'Code' });
    } finally {
      environment.restore();
      smtpServer.close();
    }
  }

  test.each([
    [550, '5.1.1 No such user', 'email_refused'],
    [550, '5.7.1 Relaying denied', 'EENVELOPE'],
    [451, '4.3.0 Try again later', 'EENVELOPE'],
  ])('reply %i %s to the recipient gives %s', async (responseCode, message, code) => {
    const onRcptTo = (_address, _session, callback) =>
      callback(Object.assign(new Error(message), { responseCode }));
    await expect(sendMail({ onRcptTo })).rejects.toMatchObject({ code });
  });

  test.each(['onConnect', 'onRcptTo'])('a server that never answers in %s times out', async (handlerName) => {
    await expect(sendMail({ [handlerName]: () => undefined }, 300)).rejects.toMatchObject({
      code: 'ETIMEDOUT',
    });
  });
});
