import { randomUUID } from 'node:crypto';
import type { ReceivedMail } from '../../dev/devApi';
import type { ServerContext } from '../../functions/src/common/context';
import { createServerContext } from '../../functions/src/common/createServerContext';

export interface TestUser {
  userId: string;
  email: string;
  customToken: string;
}

let serverContext: ServerContext | undefined;

/** The functions' own context on the running emulators: for seeding, and for calling handlers directly. */
export function getServerContext(): ServerContext {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; run through npm test');
  return (serverContext ??= createServerContext());
}

export function createTestEmail(name = 'user'): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestUser(name?: string): Promise<TestUser> {
  const { auth } = getServerContext();
  const email = createTestEmail(name);
  const { uid } = await auth.createUser({ uid: randomUUID(), email, emailVerified: true });
  return { userId: uid, email, customToken: await auth.createCustomToken(uid) };
}

/** The code in the latest e-mail that the SMTP server received for `email`. */
export async function readSignInCode(email: string): Promise<string | undefined> {
  const response = await fetch(`${process.env.DEV_API_URL}/latest-mail?to=${encodeURIComponent(email)}`);
  const mail: ReceivedMail | null = await response.json();
  return mail?.text.match(/\d{6}/)?.[0];
}
