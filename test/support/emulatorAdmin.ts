import { randomUUID } from 'node:crypto';
import { getServerContext } from '../../dev/demo/serverContext';
import type { ReceivedMail } from '../../dev/devApi';

export { getServerContext };

export interface TestUser {
  userId: string;
  email: string;
  customToken: string;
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
  return mail?.text.match(/\d{6,}/)?.[0];
}

export function getPageUrl(pageName: string): string {
  return `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${process.env.GCLOUD_PROJECT}/us-central1/pages/${pageName}`;
}
