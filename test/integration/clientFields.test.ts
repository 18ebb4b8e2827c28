import { createId, createWorkspaceRecord, getOrganizationPath } from '@cuemark/domain';
import { collection, getDocs, setDoc } from 'firebase/firestore';
import { grantPlan, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { createAnalyzer } from '../../functions/src/engines/analysis';
import { generateOutputs } from '../../functions/src/features/processing/generateOutputs';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { startLanguageModelServer } from '../support/languageModelServer';
import { buildSegments } from '../support/noteFixtures';
import { seedOrganization } from '../support/organizationSeeds';

const SPEECH = 'Biscuit is the Labrador, and he is an escape artist.';

let server: Awaited<ReturnType<typeof startLanguageModelServer>>;
beforeAll(async () => {
  const values = [{ field: 'pet', lines: [1], quote: 'Biscuit is the Labrador', value: 'Dog' }];
  server = await startLanguageModelServer(() => ({ content: { values } }));
});
afterAll(() => server.close());

test("a private note's values for an organisation's fields are the server's to write and its owner's to read", async () => {
  const [admin, member] = await Promise.all([connectTestUser(), connectTestUser()]);
  const organization = await seedOrganization(admin);
  const { orgId } = organization;
  const [client] = await organization.addClients(await organization.addMember(member, 'Member'));
  const [otherClient] = await organization.addClients(organization.admin);
  const context = {
    ...getServerContext(),
    getAnalyzer: () => createAnalyzer({ languageModel: server.configuration }),
  };
  const fieldId = createId();
  await organization
    .getCollection('fieldDefs')
    .doc(fieldId)
    .set({
      ...createWorkspaceRecord(fieldId, { userId: admin.userId, orgId }, 1),
      scope: 'client',
      templateId: (await context.firestore.doc(getOrganizationPath(orgId)).get()).get('templateId'),
      key: 'k1',
      label: 'Pet',
      type: 'select',
      options: ['Dog', 'Cat'],
      required: false,
      order: 0,
    });
  await grantPlan(member.userId);
  async function generateFields(clientId: string) {
    const note = await seedProcessedNote(member.userId, buildSegments([SPEECH]), { clientId });
    return generateOutputs(context, member.userId, { kind: 'clientFields', noteId: note.id });
  }
  const readOutputs = async ({ clients }, path: string) =>
    (await getDocs(collection(clients.firestore, path, 'extendedAiOutputs'))).docs;

  await expect(generateFields(otherClient.id)).rejects.toMatchObject({ code: 'client_missing' });
  await generateFields(client.id);

  const [output] = await readOutputs(member, `users/${member.userId}`);
  expect(output.get('content.values')).toEqual([
    { fieldKey: 'customFields.k1', value: 'Dog', quote: SPEECH, startMs: 0 },
  ]);
  expect(await readOutputs(admin, getOrganizationPath(orgId))).toEqual([]);
  const denial = { code: 'permission-denied' };
  await expect(readOutputs(admin, `users/${member.userId}`)).rejects.toMatchObject(denial);
  await expect(setDoc(output.ref, output.data())).rejects.toMatchObject(denial);
});
