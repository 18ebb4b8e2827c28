import { createId, createWorkspaceRecord, type PlanId } from '@cuemark/domain';
import { grantPlan, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { extractiveAnalyzer } from '../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { generateOutputs } from '../../functions/src/features/processing/generateOutputs';
import { getServerContext } from '../support/emulatorAdmin';
import { readLedger, readNoteChildren } from '../support/processingSeeds';
import { meeting } from '../support/transcripts';

async function createFixture(planId: PlanId) {
  const userId = createId();
  await grantPlan(userId, planId);
  const note = await seedProcessedNote(userId, meeting.segments);
  const context = { ...getServerContext(), getAnalyzer: () => extractiveAnalyzer };
  const getReference = (collection: string, id: string) =>
    context.firestore.doc(`users/${userId}/${collection}/${id}`);
  return {
    userId,
    note,
    getReference,
    createRecord: (collection: string, id: string, fields: object) =>
      getReference(collection, id).set({
        ...createWorkspaceRecord(id, { userId, orgId: null }, 1),
        ...fields,
      }),
    requestOutputs: (request) => generateOutputs(context, userId, { noteId: note.id, ...request }),
  };
}

test('regeneration uses corrections and speaker names, keeps ticked and edited to-dos, and is free', async () => {
  const { userId, note, getReference, createRecord, requestOutputs } =
    await createFixture('ai_basic_monthly');
  const todos = await readNoteChildren(note, 'todos');
  const [tickedTodo, editedTodo] = todos.filter(({ text }) => !text.includes('ticket shop'));
  await getReference('todos', tickedTodo.id).update({ done: true });
  await getReference('todos', editedTodo.id).update({ text: 'Something else entirely', origin: 'user' });
  const segment = meeting.segments.find(({ text }) => text.includes('ticket shop'));
  await createRecord('corrections', 'correction', {
    noteId: note.id,
    segmentId: segment.id,
    text: segment.text.replace('ticket shop', 'price list'),
    speaker: null,
  });
  await getReference('notes', note.id).update({ speakerNames: { Priya: 'Priya Raman' } });

  expect((await requestOutputs({ kind: 'analysis' })).outputsVersion).toBeGreaterThan(note.outputsVersion);

  const newTodos = await readNoteChildren(note, 'todos');
  expect(newTodos).toHaveLength(todos.length);
  expect(newTodos).toContainEqual(expect.objectContaining({ id: tickedTodo.id, done: true }));
  expect(newTodos).toContainEqual(
    expect.objectContaining({ id: editedTodo.id, text: 'Something else entirely' }),
  );
  expect(newTodos).toContainEqual(expect.objectContaining({ text: expect.stringContaining('price list') }));
  const outputs = await readNoteChildren(note, 'aiOutputs');
  expect(outputs).toHaveLength(7);
  expect(
    outputs.find(({ kind }) => kind === 'speakers').content.speakers.map(({ speaker }) => speaker),
  ).toContain('Priya Raman');
  expect(await readLedger(userId)).toEqual(['purchase 600']);
});

test('running a Skill again replaces its output, and an AI plan does not cover comics', async () => {
  const { note, createRecord, requestOutputs } = await createFixture('ai_basic_monthly');
  await createRecord('skills', 'skill', {
    name: 'Volunteers',
    prompt: 'What was said about volunteers?',
    outputFormat: 'list',
  });
  const runSkill = async () => (await requestOutputs({ kind: 'skill', skillId: 'skill' })).outputsVersion;
  expect(await runSkill()).toBeLessThan(await runSkill());
  const outputs = (await readNoteChildren(note, 'aiOutputs')).filter(({ kind }) => kind === 'skill');
  expect(outputs).toMatchObject([{ skillId: 'skill', content: { format: 'list', skillName: 'Volunteers' } }]);
  await expect(requestOutputs({ kind: 'skill', skillId: 'missing' })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(requestOutputs({ kind: 'comic' })).rejects.toMatchObject({ code: 'entitlement_required' });
});

test('comic_pack covers comics and nothing else', async () => {
  const { note, requestOutputs } = await createFixture('comic_pack');
  await requestOutputs({ kind: 'comic' });
  const comic = (await readNoteChildren(note, 'aiOutputs')).find(({ kind }) => kind === 'comic');
  expect(comic.content.panels.length).toBeGreaterThanOrEqual(4);
  await expect(requestOutputs({ kind: 'analysis' })).rejects.toMatchObject({ code: 'entitlement_required' });
});
