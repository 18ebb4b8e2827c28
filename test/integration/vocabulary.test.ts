import { createTerm, getTermId, type VocabularyChange } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { readVocabulary } from '../../functions/src/data/notes/readVocabulary';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { createTestClient, createTestProduct, TEST_WORKSPACE } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { type SeededTeam, seedTeam } from '../support/organizationSeeds';

const context = getServerContext();

let team: SeededTeam;

const changeVocabulary = (change: Partial<VocabularyChange>) =>
  changeOrganization(context, team.admin.userId, {
    orgId: team.orgId,
    change: { kind: 'update_vocabulary', savedTerms: [], removedIds: [], ...change },
  });

async function readTermTexts(noteFields: object) {
  const terms = await readVocabulary(context.firestore, await seedNote(team.member.userId, noteFields));
  return terms.map(({ text }) => text);
}

beforeAll(async () => {
  team = await seedTeam();
  const workspace = { ...TEST_WORKSPACE, userId: team.member.userId };
  const documents = {
    '': { vocabulary: [createTerm('Veltrix'), createTerm('Okonkwo'), { text: 7 }] },
    '/clients/private': createTestClient(
      { id: 'private', name: 'Adaeze Okonkwo', preferredAreas: ['Wivenhoe'] },
      workspace,
    ),
    '/products/matching': createTestProduct({ name: '4 Dalrymple Road', area: 'Wivenhoe' }, workspace),
    '/products/other': createTestProduct({ name: 'Calloway House', area: 'Tolworth' }, workspace),
    '/attachmentTexts/slides': {
      id: 'slides',
      noteId: 'visit',
      productId: null,
      pages: ['Welcome To Zentrova'],
    },
  };
  await Promise.all(
    Object.entries(documents).map(([path, fields]) =>
      context.firestore.doc(`users/${workspace.userId}${path}`).set(fields),
    ),
  );
  await changeVocabulary({ savedTerms: ['Lumora', 'Nexora'].map(createTerm) });
  await changeVocabulary({ removedIds: [getTermId('Nexora')] });
});

test('a private note has the valid terms of its owner and their organisation, its client, areas, speakers, matching products and slides', async () => {
  const fields = { id: 'visit', clientId: 'private', speakerNames: { 'Speaker 1': 'Tendai' } };
  expect(await readTermTexts(fields)).toEqual([
    'Veltrix',
    'Okonkwo',
    'Lumora',
    'Adaeze Okonkwo',
    'Wivenhoe',
    'Tendai',
    'Harbour Homes',
    'Dalrymple',
    'Zentrova',
  ]);
});

test("an organisation's note has its list and teammates, and no private client even if linked or listed", async () => {
  const texts = await readTermTexts({ orgId: team.orgId, clientId: 'private' });
  expect(texts).toEqual(expect.arrayContaining(['Veltrix', 'Lumora', 'Mia Manager']));
  expect(texts.join()).not.toMatch(/Okonkwo|Wivenhoe|Dalrymple|Nexora/);
});
