import { applyCorrections } from '@cuemark/domain';
import {
  flattenMindMap,
  listCollapsiblePaths,
  listNoteSkills,
  regroupViewpoints,
} from '../../../src/analysis';
import { createInput } from '../../support/transcripts';

test('viewpoints and talk shares follow a merge and a reassignment', () => {
  const { segments } = createInput('meeting', 'A: One.\nB: Two.\nC: Three.\nC: Four.');
  const viewpoints = segments.map(({ id, speaker, text, startMs }) => ({
    speaker,
    positions: [{ text, startMs, segmentIds: [id] }],
    agreements: [],
    concerns: [],
  }));
  const correctedSegments = applyCorrections(segments, [{ segmentId: 's3', text: null, speaker: 'A' }], {
    A: 'Ann',
    B: 'Ann',
  });
  expect(regroupViewpoints(viewpoints, correctedSegments)).toMatchObject([
    { speaker: 'Ann', talkShare: 0.75, positions: [{ text: 'One.' }, { text: 'Two.' }, { text: 'Four.' }] },
    { speaker: 'C', talkShare: 0.25, startMs: 16_000, positions: [{ text: 'Three.' }] },
  ]);
});

test('a collapsed mind map node hides only its descendants', () => {
  const createNode = (text, ...children) => ({ text, startMs: 0, segmentIds: ['s0'], children });
  const root = createNode(
    'root',
    createNode('a', createNode('a1')),
    createNode('b', createNode('b1'), createNode('b2')),
  );
  expect(listCollapsiblePaths(root)).toEqual(['0.0', '0.1']);
  const rows = flattenMindMap(root, new Set(['0.0']));
  expect(rows.map(({ node }) => node.text)).toEqual(['root', 'a', 'b', 'b1', 'b2']);
  expect(rows[3]).toMatchObject({ branchIndex: 1, hasNextSiblingByLevel: [false, true], isExpanded: false });
});

test('the result of a deleted Skill stays listed under its stored name', () => {
  const createOutput = (skillId, skillName) => ({ kind: 'skill', skillId, content: { skillName } });
  const entries = listNoteSkills(
    [
      { id: 'a', name: 'Renamed' },
      { id: 'b', name: 'Unused' },
    ],
    [{ kind: 'summary' }, createOutput('a', 'Original'), createOutput('c', 'Deleted')],
  );
  expect(entries.map(({ name, skill, output }) => [name, Boolean(skill), Boolean(output)])).toEqual([
    ['Deleted', false, true],
    ['Renamed', true, true],
    ['Unused', true, false],
  ]);
});
