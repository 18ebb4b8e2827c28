import { applyCorrections } from '@cuemark/domain';
import {
  createSpeakerLookup,
  flattenMindMap,
  listCollapsiblePaths,
  listNoteSkills,
  regroupViewpoints,
} from '../../../src/analysis';
import { createInput } from '../../support/transcripts';

describe('current speakers', () => {
  const { segments: originalSegments } = createInput('meeting', 'A: One.\nB: Yes.\nC: Three.\nC: Four.');
  const agreement = { text: 'Agreed with One.', startMs: 0, segmentIds: ['s0', 's1'] };
  const viewpoints = originalSegments.slice(0, 3).map(({ id, speaker, text, startMs }) => ({
    speaker,
    startMs,
    positions: [{ text, startMs, segmentIds: [id] }],
    agreements: speaker === 'B' ? [agreement] : [],
    concerns: [],
  }));
  const createTranscript = (speakerNames, corrections = []) => ({
    segments: applyCorrections(originalSegments, corrections, speakerNames),
    originalSegments,
    speakerNames,
  });

  test('an agreement that starts at the proposal stays with the speaker who agreed', () => {
    expect(regroupViewpoints(viewpoints, createTranscript({}))).toMatchObject(viewpoints);
    expect(createSpeakerLookup(originalSegments)({ ...agreement, speaker: 'B' })).toBe('B');
  });

  test('a merge joins viewpoints, and a reassignment changes only the talk shares', () => {
    const transcript = createTranscript({ A: 'Ann', B: 'Ann', C: 'Cy' }, [
      { segmentId: 's2', text: null, speaker: 'A' },
    ]);
    expect(regroupViewpoints(viewpoints, transcript)).toMatchObject([
      { speaker: 'Ann', talkShare: 0.75, positions: [{ text: 'One.' }, { text: 'Yes.' }] },
      { speaker: 'Cy', talkShare: 0.25, positions: [{ text: 'Three.' }] },
    ]);
  });

  test('an output that was generated under an earlier name follows the rename', () => {
    const transcript = createTranscript({ A: 'Anna', B: 'Ann' });
    const [{ positions }] = viewpoints;
    expect(regroupViewpoints([{ ...viewpoints[0], speaker: 'Ann' }], transcript)[0]).toMatchObject({
      speaker: 'Anna',
      positions,
    });
    expect(createSpeakerLookup(transcript.segments)({ ...positions[0], speaker: 'Ann' })).toBe('Anna');
  });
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
