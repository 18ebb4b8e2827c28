import { parseSearchQuery, tokenizeText, toTerm } from '@cuemark/domain';
import fc from 'fast-check';
import { SourceIndex } from '../../../src/search/SourceIndex';
import { SLOT_COUNT } from '../../../src/search/vocabulary';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const createIndex = (files = new MemoryFileStore()) => new SourceIndex({ name: 'body', weight: 1 }, files);

/** An undefined text is a removal. */
function applyChanges(index, changes) {
  for (const [noteId, text] of changes) {
    if (text === undefined) index.removeText(noteId);
    else
      index.setText(
        noteId,
        text,
        text.split('\n').map((line) => ({ text: line })),
      );
  }
}

async function mergeBlocks(index) {
  while (index.needsMerge) await index.mergeBlock(new TimeSlicer());
}

function getScores(index, prefix) {
  const scoreByNoteId = new Map();
  index.addScores(prefix, scoreByNoteId);
  return Object.fromEntries(scoreByNoteId);
}

function scoreByLinearScan(textById, prefix) {
  const entries = [...textById].flatMap(([noteId, text = '']) => {
    const terms = tokenizeText(text).map((token) => toTerm(token.text));
    return terms.some((term) => term.startsWith(prefix)) ? [[noteId, terms.includes(prefix) ? 1 : 0.6]] : [];
  });
  return Object.fromEntries(entries);
}

test('matches like a linear scan, before and after merging, through additions, edits and removals', async () => {
  const unit = fc.constantFrom(..."aaabbAé110ßﷺ项目𠀀{}\\,.'-(   \t\n");
  const text = fc.option(fc.string({ unit, maxLength: 120, size: 'max' }), { nil: undefined });
  const changes = fc.array(fc.tuple(fc.nat(2 * SLOT_COUNT).map(String), text), {
    maxLength: 300,
    size: 'max',
  });
  const queries = fc.array(fc.string({ unit, maxLength: 5 }), { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(changes, queries), { maxLength: 4 }), async (steps) => {
      const files = new MemoryFileStore();
      const index = createIndex(files);
      let textById = new Map();
      for (const [stepChanges, stepQueries] of steps) {
        applyChanges(index, stepChanges);
        textById = new Map([...textById, ...stepChanges]);
        const prefixes = stepQueries.flatMap((query) => parseSearchQuery(query));
        const expectedScores = prefixes.map((prefix) => scoreByLinearScan(textById, prefix));
        expect(prefixes.map((prefix) => Object.keys(getScores(index, prefix)))).toEqual(
          expectedScores.map(Object.keys),
        );
        await mergeBlocks(index);
        expect(prefixes.map((prefix) => getScores(index, prefix))).toEqual(expectedScores);
      }
      for (const noteId of textById.keys()) index.removeText(noteId);
      await mergeBlocks(index);
      await index.saveBlocks(new TimeSlicer());
      const savedBlocks = await createIndex(files).loadBlocks(new TimeSlicer());
      expect(savedBlocks.filter(({ vocabulary }) => vocabulary)).toEqual([]);
    }),
    { seed: 1, numRuns: 20 },
  );
}, 60_000);

test('finds any text by itself', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const index = createIndex();
      const findMissingTerms = () => parseSearchQuery(text).filter((term) => !index.hasMatch('note', term));
      applyChanges(index, [['note', text]]);
      expect(findMissingTerms()).toEqual([]);
      await mergeBlocks(index);
      expect(findMissingTerms()).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([' ', '  ', ' -', '\u00a0 ', ') '])(
  'finds a number whose groups %j separates',
  async (separator) => {
    const index = createIndex();
    applyChanges(index, [['note', `call 555${separator}0142 today`]]);
    expect(index.hasMatch('note', '5550142')).toBe(true);
    await mergeBlocks(index);
    expect(index.hasMatch('note', '5550142')).toBe(true);
  },
);

test('can delimit with braces, because no character of a word folds to one', () => {
  const characters = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint));
  const braceLikeText = characters.filter((character) => /[{}]/.test(character.normalize('NFKD'))).join('');
  expect([braceLikeText.length > 2, tokenizeText(braceLikeText)]).toEqual([true, []]);
});
