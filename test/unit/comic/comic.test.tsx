import { comicMoodSchema } from '@cuemark/domain';
import { render } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';
import { splitPanelsIntoRows, CHARACTER_COUNT, drawCharacter } from '../../../src/comic';

const drawSpeaker = (characterIndex, mood = 'neutral', isFacingLeft = false) =>
  drawCharacter({ characterIndex, speakerIndex: 0 }, { mood, role: 'speaker', isFacingLeft });
const characterIndexes = Array.from({ length: CHARACTER_COUNT }, (_, index) => index);
const listNodes = (node) => [node, ...(node.children ?? []).flatMap(listNodes)];

afterEach(() => jest.restoreAllMocks());

test('each character and mood has its own deterministic drawing', () => {
  const drawAll = () =>
    characterIndexes.flatMap((index) => comicMoodSchema.options.map((mood) => drawSpeaker(index, mood)));
  expect(new Set([...drawAll(), ...drawAll()]).size).toBe(CHARACTER_COUNT * comicMoodSchema.options.length);
});

test.each(characterIndexes)('react-native-svg maps all of character %i to native views', (index) => {
  // The library reports an unparsable transform or colour only to the console.
  const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const markup = drawSpeaker(index, comicMoodSchema.options[index % comicMoodSchema.options.length], true);
  expect(new Set(markup.match(/<\w+/g))).toEqual(new Set(['<svg', '<g', '<path']));

  const nodes = listNodes(render(<SvgXml xml={markup} width={100} height={100} />).toJSON());
  expect(nodes.filter(({ type }) => type === 'RNSVGPath')).toHaveLength(markup.match(/<path/g).length);
  const matrices = nodes.map(({ props }) => props.matrix).filter(Boolean);
  expect(matrices.flat().every(Number.isFinite)).toBe(true);
  expect(matrices.filter(([scaleX]) => scaleX === -1).map((matrix) => matrix[4])).toEqual([704]);
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});

test.each([
  [4, 2, [[0], [1, 2], [3]]],
  [5, 2, [[0], [1, 2], [3, 4]]],
  [6, 2, [[0], [1, 2], [3, 4], [5]]],
  [4, 1, [[0], [1], [2], [3]]],
])('%i panels fill %i columns in order', (panelCount, columnCount, expectedRows) => {
  expect(splitPanelsIntoRows([...Array(panelCount).keys()], columnCount)).toEqual(expectedRows);
});
