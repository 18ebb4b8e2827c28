import { flattenMindMap, listCollapsiblePaths, listNoteSkills } from '../../../src/analysis';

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
