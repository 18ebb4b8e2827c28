import { findOutput, UNTITLED } from '@cuemark/domain';
import { renameSpeaker, resetSpeakerName, setTodoDone } from '../../../src/analysis';
import { updateNote } from '../../../src/notes';
import { buildNote, buildResolvedNote } from '../../support/noteFixtures';
import { createFixture, createItem, segments, toNode } from './resolveNoteFixture';

describe.each([true, false])('with hasSource %s', (hasSource) => {
  test('a rename reaches every output and outdates none, but changes no spoken word', async () => {
    const { database, getView, getMarkdown, getOutdatedKinds, generateOutputs } = await createFixture({
      hasSource,
    });
    await renameSpeaker(database, getView(), 'Speaker 1', 'May');
    expect(getMarkdown()).not.toMatch(/Speaker 1\b/);
    expect(getView().summary.overview).toBe('May and Speaker 10 plan a fair.');
    await generateOutputs();
    await renameSpeaker(database, getView(), 'May', 'Mae $&');
    expect(findOutput(getView().outputs, 'skill').content.rows[0].cells).toEqual(['Mae $&', 'twelve']);
    expect(findOutput(getView().outputs, 'comic').content.panels[0].speaker).toBe('Mae $&');
    expect(getMarkdown()).toContain('tight in May');
    expect(getOutdatedKinds()).toEqual([]);
  });

  test('a reassigned line takes its decision, to-do, position and talk share along', async () => {
    const { getView, getMarkdown, changeSegment } = await createFixture({ hasSource });
    await changeSegment(1, { speaker: 'Speaker 1' });
    await changeSegment(2, { speaker: 'Speaker 10' });
    const { decisions, todos, outputs } = getView();
    expect([decisions[0].speaker, todos[0].assignee]).toEqual(['Speaker 1', 'Speaker 10']);
    expect(findOutput(outputs, 'speakers').content.speakers).toMatchObject([
      { speaker: 'Speaker 1', talkShare: 0.6, positions: [{ text: 'Prefers renting' }] },
      { speaker: 'Speaker 10', talkShare: 0.4, positions: [] },
    ]);
    expect(getMarkdown()).toMatch(/Speaker 10: Ring Anna[^]*60% of speaking time[^]*40% of speaking time/);
  });

  test('a correction marks the lines that cite it, and a ticked to-do', async () => {
    const { database, getView, getMarkdown, getOutdatedKinds, changeSegment } = await createFixture({
      hasSource,
    });
    await setTodoDone(database, getView().todos[0].id, true);
    expect(getOutdatedKinds()).toEqual([]);
    await changeSegment(2, { text: "I'll ring Hannah about the keys." });
    expect(getOutdatedKinds()).toEqual(expect.arrayContaining(['summary', 'skill', 'comic']));
    expect(getView().todos).toMatchObject([{ done: true, isOutdated: true }]);
    expect(getMarkdown().match(/Anna.*Out of date/g)).toHaveLength(4);
    expect(getMarkdown()).not.toMatch(/warehouse.*Out of date/);
    await changeSegment(2, { text: segments[2].text });
    expect(getOutdatedKinds()).toEqual([]);
  });
});

test('regeneration rewords a ticked to-do whose line was corrected, and keeps the tick', async () => {
  const { database, getView, getOutdatedKinds, changeSegment, generateOutputs } = await createFixture();
  await setTodoDone(database, getView().todos[0].id, true);
  await changeSegment(2, { text: "I'll ring Hannah about the lease." });
  await generateOutputs({ todo: 'Ring Hannah about the lease.' });
  expect(getView().todos).toMatchObject([
    { text: 'Ring Hannah about the lease.', done: true, isOutdated: false },
  ]);
  expect(getOutdatedKinds()).toEqual([]);
});

test('a change of Type outdates the outputs until it is reverted', async () => {
  const { database, getOutdatedKinds } = await createFixture();
  await updateNote(database, 'note', { scenario: 'lecture' });
  expect(getOutdatedKinds()).toEqual(expect.arrayContaining(['summary', 'skill', 'comic']));
  await updateNote(database, 'note', { scenario: 'meeting' });
  expect(getOutdatedKinds()).toEqual([]);
});

test.each(['Speaker 1', 'Ann'])(
  'undoing a merge into %s restores the owners of regenerated lines',
  async (name) => {
    const { database, getView, generateOutputs } = await createFixture();
    await renameSpeaker(database, getView(), 'Speaker 1', name);
    await renameSpeaker(database, getView(), 'Speaker 2', name);
    await generateOutputs();
    expect(getView().todos[0].assignee).toBe(name);
    await resetSpeakerName(database, getView(), name);
    expect([getView().todos[0].assignee, getView().decisions[0].speaker]).toEqual(['Speaker 2', 'Speaker 2']);
  },
);

test.each([
  [UNTITLED, 'Site meeting', 'Site meeting'],
  [UNTITLED, '', UNTITLED],
  ['Fair', 'REC0012', 'Fair'],
])('a mind map and a comic titled %j in a note titled %j show %j', (title, noteTitle, expectedTitle) => {
  const { outputs } = buildResolvedNote({
    note: buildNote({ title: noteTitle }),
    originalSegments: segments,
    originalOutputs: [
      { kind: 'mindmap', content: { root: toNode(createItem(0, title)) }, items: [] },
      { kind: 'comic', content: { title, panels: [] }, items: [] },
    ],
  });
  expect(outputs).toMatchObject([
    { content: { root: { text: expectedTitle } } },
    { content: { title: expectedTitle } },
  ]);
});
