import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  applyVocabularyChange,
  createProfile,
  createTerm,
  getTermId,
  MAX_VOCABULARY_SIZE,
  mergeRecords,
  parseTerms,
  termSchema,
} from '@cuemark/domain';
import fc from 'fast-check';
import { readVocabularyFile } from '../../../functions/src/cli/vocabularyFile';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-vocabulary-'));
afterAll(() => rmSync(directory, { recursive: true }));

const listTexts = (terms) => terms.map(({ text }) => text);
const saveTerms = (vocabulary, ...savedTerms) =>
  applyVocabularyChange(vocabulary, { savedTerms, removedIds: [] });
const createNames = (length: number) => Array.from({ length }, (_, index) => `Name ${index}`);

function readContent(content: string | Buffer) {
  const filePath = path.join(directory, 'terms.txt');
  writeFileSync(filePath, content);
  return readVocabularyFile(filePath);
}

describe('a vocabulary file', () => {
  it.each([
    ['one term per line', "Zoë Okonkwo\nO'Neill\n"],
    ['a byte order mark, CRLF and empty rows', "\ufeff\r\nZoë Okonkwo \r\n\r\n  O'Neill"],
    ['UTF-16', Buffer.from("\ufeffZoë Okonkwo\rO'Neill", 'utf16le')],
    ['a spreadsheet column', 'sep=;\n1;"Zoë Okonkwo";\n2;"O\'Neill";\n;;'],
    ['list markers and a comment', "# Clients\n• Zoe\u0308\u00a0Okonkwo\n2. O'Neill"],
    ['one line with a repetition', "Zoë Okonkwo, O'Neill, ZOE OKONKWO"],
  ])('can have %s', async (_, content) => {
    expect(listTexts(await readContent(content))).toEqual(['Zoë Okonkwo', "O'Neill"]);
  });

  it.each([
    [`Okonkwo\n${'x'.repeat(61)}`, /Line 2 has a term of 61 characters/],
    [createNames(501).join('\n'), /Line 501 exceeds the limit of 500 terms/],
    [Buffer.from('Zoë', 'latin1'), /not UTF-8/],
    ['{\\rtf1\\ansi Okonkwo}', /rich text/],
    ['\n'.repeat(300_000), /300000 bytes/],
  ])('is refused with its cause (%#)', async (content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  it('gives valid terms with distinct ids for any text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 12 })), (lines) => {
        const terms = parseTerms([...lines, ...lines].join('\n'));
        expect(saveTerms([], ...terms.map((term) => termSchema.parse(term)))).toHaveLength(terms.length);
      }),
      { seed: 1 },
    );
  });
});

describe('a vocabulary', () => {
  it('respells a term that is added again and keeps its sound, unless that is removed', () => {
    const vocabulary = saveTerms(
      saveTerms([], { text: 'siobhan', soundsLike: 'Shivon' }),
      createTerm('Siobhán'),
    );
    expect(vocabulary).toMatchObject([{ text: 'Siobhán', soundsLike: 'Shivon' }]);
    const change = { savedTerms: [createTerm('Siobhán')], removedIds: [getTermId('Siobhan')] };
    expect(applyVocabularyChange(vocabulary, change)).toMatchObject([{ soundsLike: null }]);
  });

  it('refuses a term past its limit', () => {
    const vocabulary = saveTerms([], ...createNames(MAX_VOCABULARY_SIZE).map(createTerm));
    expect(() => saveTerms(vocabulary, createTerm('Okonkwo'))).toThrow('termCount 501 exceeds 500');
  });

  it("adds the terms from before sign-in to the account's", () => {
    const [local, remote] = ['Okonkwo', 'Thandiwe'].map((text) => ({
      ...createProfile('user', 1),
      vocabulary: saveTerms([], createTerm(text)),
    }));
    expect(listTexts(mergeRecords('profiles', null, local, remote).vocabulary)).toEqual([
      'Thandiwe',
      'Okonkwo',
    ]);
  });
});
