import { DAY_MS, getSourceChecksum } from '@cuemark/domain';
import { grantPlan, seedNote, seedProcessedNote } from '../../../dev/demo/serverSeeds';
import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { addComments } from '../../../functions/src/features/organizations/comments';
import { generateOutputs } from '../../../functions/src/features/processing/generateOutputs';
import { createAssistantInstance, seedRecord } from '../../support/assistantSeeds';
import { createTestFollowUp, createTestProduct } from '../../support/clientRecords';
import { createTestUser, getServerContext } from '../../support/emulatorAdmin';
import { createSeedUser, seedOrganization } from '../../support/organizationSeeds';
import { createSampleRecord, SAMPLE_AUDIO } from '../../support/sampleRecords';
import { meeting, visit } from '../../support/transcripts';

export const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausenbergerdorff-Παπαδοπούλου';
const LONG_TITLE = 'Quarterly planning 第三季度产品规划会议 with Grundstücksverkehrsgenehmigungsbehörde';
const LONG_TEXT = `Garden and parking. 靠近学校和地铁站，安静的街道。 https://example.com/${'listing'.repeat(9)}`;
const ARABIC_NAME = 'عبد الرحمن بن محمد الهاشمي';

async function seedNotes(userId: string) {
  const scope = { userId, orgId: null };
  const speakerNames = { Tom: LONG_NAME, Maria: '山田 花子' };
  const segments = meeting.segments.map((segment) => ({
    ...segment,
    speaker: speakerNames[segment.speaker] ?? segment.speaker,
  }));
  const recording = { audio: SAMPLE_AUDIO, durationMs: 5_400_000 };
  const [note, unprocessedNote, textNote, skill] = await Promise.all([
    seedProcessedNote(userId, segments, {
      title: LONG_TITLE,
      audio: SAMPLE_AUDIO,
      tags: ['预算', 'planning'],
    }),
    seedNote(userId, { ...recording, title: ARABIC_NAME, scenario: 'visit' }),
    seedNote(userId, {
      title: 'Заметки о встрече',
      scenario: 'memo',
      body: `# ${LONG_TITLE}\n\n- ${LONG_TEXT}`,
    }),
    seedRecord(
      scope,
      'skills',
      createSampleRecord('skills', scope, { name: LONG_NAME, outputFormat: 'table' }),
    ),
    seedNote(userId, { ...recording, title: '経済学の講義', scenario: 'lecture', status: 'processing' }),
    seedNote(userId, { title: LONG_TITLE, deletedAt: Date.now() }),
    grantPlan(userId).then(() => grantPlan(userId, 'comic_pack')),
  ]);
  const noteId = note.id;
  const translateTranscript = async ({ segments }, language: string) => {
    const lines = segments.map(({ id, text }) => ({
      segmentId: id,
      sourceChecksum: getSourceChecksum(text),
      text: LONG_TEXT,
    }));
    return [{ kind: 'translation', content: { language, lines }, items: [] }];
  };
  const context = {
    ...getServerContext(),
    getAnalyzer: () => ({ ...extractiveAnalyzer, translateTranscript }),
  };
  await generateOutputs(context, userId, { kind: 'translation', noteId, language: 'de' });
  await generateOutputs(context, userId, { kind: 'comic', noteId });
  await generateOutputs(context, userId, { kind: 'skill', noteId, skillId: skill.id });
  const askQuestion = createAssistantInstance();
  await askQuestion({ userId }, 'How many lectures do I have?');
  await askQuestion({ userId }, 'What did we decide about the ticket prices?');
  const attachment = createSampleRecord('attachments', scope, { noteId, fileName: `${LONG_TITLE}.txt` });
  await seedRecord(scope, 'attachments', attachment);
  return {
    noteId,
    unprocessedNoteId: unprocessedNote.id,
    textNoteId: textNote.id,
    attachmentId: attachment.id,
    skillId: skill.id,
  };
}

async function seedClients(admin: { userId: string; email: string }) {
  const organization = await seedOrganization(admin);
  const workspace = organization.getWorkspace(admin);
  const unitId = await organization.addUnit('Северо-западный региональный отдел продаж');
  const member = await organization.addMember(createSeedUser(), LONG_NAME, 'manager', unitId);
  const overdueFields = { createdAt: Date.now() - 28 * DAY_MS, nextFollowUpAt: '2020-01-01' };
  const productFields = {
    name: LONG_TITLE,
    category: 'For sale',
    area: '浦东新区',
    price: '123456789',
    description: LONG_TEXT,
    attributes: { address: LONG_TITLE, bedrooms: '4' },
  };
  const [[client], [product]] = await Promise.all([
    organization.addClients(organization.admin, [
      {
        ...overdueFields,
        name: LONG_NAME,
        company: LONG_TITLE,
        phone: '+442079460123',
        email: 'maximiliane.wolfeschlegelsteinhausen@example.com',
        needs: LONG_TEXT,
        preferredAreas: ['浦东新区', 'Llanfairpwllgwyngyllgogerychwyrndrobwll'],
        budgetMin: '100000000',
        budgetMax: '150000000',
        dealValue: '12345678900.5',
        expectedCloseDate: '2020-01-01',
      },
      { name: ARABIC_NAME, status: 'active' },
    ]),
    organization.addRecords('products', [createTestProduct(productFields, workspace)]),
    organization.addClients(member, [{ ...overdueFields, name: '김민준' }]),
    organization.addClients(null, [{ name: LONG_TITLE }]),
  ]);
  const followUp = { clientId: client.id, summary: LONG_TEXT, at: client.createdAt };
  await organization.addRecords('followUps', [createTestFollowUp(followUp, workspace)]);
  const { orgId } = organization;
  const commentFields = { clientId: client.id, text: LONG_TEXT, mentionedIds: [admin.userId] };
  const author = await organization.addMember(createSeedUser(), ARABIC_NAME, 'manager');
  const records = [createSampleRecord('clientComments', { userId: author.userId, orgId }, commentFields)];
  await addComments(getServerContext(), author.userId, 'clientComments', { orgId, records });
  const visitNote = await seedProcessedNote(admin.userId, visit.segments, {
    orgId,
    scenario: 'visit',
    clientId: client.id,
    createdAt: client.createdAt,
  });
  return {
    orgId,
    clientId: client.id,
    productId: product.id,
    memberId: member.userId,
    visitNoteId: visitNote.id,
  };
}

/** Creates an organisation's admin with records of every kind, all with long or non-Latin text. */
export async function seedLongText() {
  const user = await createTestUser();
  const [noteIds, clientIds] = await Promise.all([seedNotes(user.userId), seedClients(user)]);
  return { user, ...noteIds, ...clientIds };
}

export type SeededIds = Awaited<ReturnType<typeof seedLongText>>;
