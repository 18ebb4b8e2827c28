import { PRIVACY_POLICY, reportAiContentContract, TERMS_OF_USE } from '@cuemark/domain';
import escapeHtml from 'escape-html';
import { seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import {
  createTestEmail,
  createTestUser,
  getPageUrl,
  getServerContext,
  readSignInCode,
} from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { SAMPLE_AUDIO } from '../support/sampleRecords';
import { meeting } from '../support/transcripts';

const { auth, firestore } = getServerContext();

test.each([
  ['privacy', PRIVACY_POLICY],
  ['terms', TERMS_OF_USE],
])("the public %s page has the app's whole text", async (pageName, { sections }) => {
  const page = await (await fetch(getPageUrl(pageName))).text();
  for (const paragraph of sections.flatMap(({ paragraphs }) => paragraphs))
    expect(page).toContain(escapeHtml(paragraph));
});

describe('the account-deletion page', () => {
  const submitForm = async (fields: Record<string, string>) =>
    (await fetch(getPageUrl('delete-account'), { method: 'POST', body: new URLSearchParams(fields) })).text();
  const hasAccount = async (uid: string) => (await auth.getUsers([{ uid }])).users.length > 0;

  async function requestDeletion(email: string) {
    await submitForm({ email });
    return submitForm({ email, code: await readSignInCode(email) });
  }

  test('deletes the account and its data only with the e-mailed code', async () => {
    const { userId, email } = await createTestUser();
    await seedNote(userId, { audio: SAMPLE_AUDIO });
    await submitForm({ email });
    expect(await submitForm({ email, code: '0'.repeat(12) })).toContain(escapeHtml("That code isn't right."));
    expect(await hasAccount(userId)).toBe(true);

    expect(await requestDeletion(email)).toContain('Your account was deleted');
    expect(await hasAccount(userId)).toBe(false);
    expect((await firestore.collection(`users/${userId}/notes`).get()).size).toBe(0);
  });

  test("keeps an organisation's last admin, and an account that holds the address unverified", async () => {
    const admin = await createTestUser();
    await (await seedOrganization(admin)).addMember(createSeedUser(), 'Mia');
    expect(await requestDeletion(admin.email)).toMatch(/role="alert">[^<]*admin/);
    const unverifiedUser = await auth.createUser({ email: createTestEmail() });
    expect(await requestDeletion(unverifiedUser.email)).toContain('No account found');
    expect([await hasAccount(admin.userId), await hasAccount(unverifiedUser.uid)]).toEqual([true, true]);
  });

  test('shows an invalid address again as text', async () => {
    const page = await submitForm({ email: '"><b>Ana' });
    expect(page).toContain('Enter an e-mail address like');
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;Ana"');
  });
});

test("a report stores the AI's text once, and only for a reader of the note", async () => {
  const [{ userId, server }, otherUser] = [await connectTestUser(), await connectTestUser()];
  const note = await seedProcessedNote(userId, meeting.segments);
  await firestore.collection(`users/${userId}/extendedAiOutputs`).add({
    noteId: note.id,
    kind: 'translation',
    content: { language: 'de', lines: [{ text: 'Guten Tag' }] },
  });
  const report = { kind: 'note', recordId: note.id, reason: 'incorrect', comment: 'Nobody said that.' };
  await server.functions.call(reportAiContentContract, report);
  await server.functions.call(reportAiContentContract, report);
  const { docs } = await firestore.collection(`users/${userId}/aiReports`).get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { ...report, content: expect.stringContaining('startMs') },
  ]);
  expect(docs[0].get('content')).toContain('Guten Tag');
  await expect(otherUser.server.functions.call(reportAiContentContract, report)).rejects.toMatchObject({
    code: 'not_found',
  });
});
