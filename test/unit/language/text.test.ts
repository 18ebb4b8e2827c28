import {
  convertSpokenNumbers,
  emailInputSchema,
  extractKeywords,
  extractTerms,
  findAmounts,
  getPoolIndexFields,
  getPoolSearchPrefix,
  parseSearchQuery,
  phoneInputSchema,
  splitAtSpaces,
  splitSentences,
  splitStems,
  toSearchText,
} from '@cuemark/domain';
import fc from 'fast-check';
import { createClientPredicate } from '../../../src/clients';
import { queryProducts } from '../../../src/products';
import { createTestClient, createTestProduct, maskTestValues } from '../../support/clientRecords';

const EQUIVALENT_FORMS = [
  ['Søren', 'soren'],
  ['Nørrebro', 'Norrebro'],
  ['$300,000', '300000'],
  ['555-0134', '5550134'],
  ['e-mail', 'email'],
  ["O'Brien", 'obrien'],
  ['O’Brien', "o'brien"],
  ['202 555 0102', '+1 202 555 0102'],
  ['(202) 555-0102', '+12025550102'],
  ['07700 900123', '+44 (0)7700 900123'],
  ['ﾌﾟﾛｼﾞｪｸﾄ', 'プロジェクト'],
];

describe.each([
  ...EQUIVALENT_FORMS,
  ...EQUIVALENT_FORMS.map((forms) => forms.toReversed()),
  ['+1 202-555-0134', '5550134'],
  ['我们讨论了项目预算', '项目预算'],
  ['sea-view', 'sea view'],
])('"%s" is found from "%s"', (form, query) => {
  const text = `See ${form}, thanks`;
  const client = createTestClient({ needs: text });

  test('in the note index and by the Assistant', () => {
    const terms = splitAtSpaces(text).flatMap(extractTerms);
    expect(
      parseSearchQuery(query).filter((prefix) => !terms.some((term) => term.startsWith(prefix))),
    ).toEqual([]);
    expect(splitStems(query)).not.toEqual([]);
    expect(splitStems(text)).toEqual(expect.arrayContaining(splitStems(query)));
  });

  test('in clients, products and the pool', () => {
    expect(
      [client, createTestClient({ name: 'Other' })].filter(createClientPredicate(query, maskTestValues)),
    ).toEqual([client]);
    const products = [createTestProduct({ description: text }), createTestProduct({ id: 'other' })];
    expect(
      queryProducts(products, { text: query, filter: 'all', sortOrder: 'name' }, maskTestValues),
    ).toEqual([products[0]]);
    expect(getPoolIndexFields(client, true).searchPrefixes).toContain(getPoolSearchPrefix(query));
  });
});

test.each([
  ['We open 9:30 a.m. to 5:00 p.m. on weekdays.|Come by.'],
  ['We close at 5 p.m.|Then Dr. Lee and J. Smith lock up.'],
  ['It costs 1.5 million.|is that okay?|No.|400,000.'],
  ['She said "no."|Well... maybe No. 5 is.'],
  ['Wir liefern am 3. März.|Das sind 12.|Maike prüft es.'],
  ['我们决定了。|你同意吗？！|「はい。」|好的'],
])('splits the sentences of %s', (markedText) => {
  const text = markedText.replace(/(?<=[ -~])\|/g, ' ').replaceAll('|', '');
  expect(splitSentences(text)).toEqual(markedText.split('|'));
});

test.each([
  [phoneInputSchema, '\u202a+1 202\u2011555\u20110102\u202c', '+1 202-555-0102'],
  [phoneInputSchema, '０３－１２３４－５６７８', '03-1234-5678'],
  [phoneInputSchema, 'call me', undefined],
  [emailInputSchema, ' søren@example.dk ', 'søren@example.dk'],
  [emailInputSchema, 'ana@', undefined],
])('validates contact detail %#', (schema, text, expectedValue) => {
  expect(schema.safeParse(text).data).toBe(expectedValue);
});

const unit = fc.constantFrom(
  ..."..,-'’+()$ \n0011aAé万项。𠀀",
  ', 000',
  'one ',
  'hundred ',
  'and ',
  ' to ',
  'a.m. ',
);

test('sentences keep every character and respect maxLength', () => {
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      const sentences = splitSentences(text, 30);
      expect(sentences.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(sentences.filter((sentence) => sentence.length > 30 || !sentence.isWellFormed())).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('any text is found by itself, also when it is indexed in pieces', () => {
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20, size: 'max' }), (text) => {
      const terms = splitAtSpaces(text).flatMap(extractTerms);
      expect(terms).toEqual(extractTerms(text));
      for (const prefix of parseSearchQuery(text)) {
        expect(terms.some((term) => term.startsWith(prefix))).toBe(true);
        expect(toSearchText(text)).toContain(prefix);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

// Quadratic work on these inputs would take minutes and exceed the test's timeout.
test('output is linear in the length of repetitive input', () => {
  const functions = [
    splitSentences,
    splitStems,
    extractTerms,
    parseSearchQuery,
    findAmounts,
    convertSpokenNumbers,
  ];
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 3 }), (period) => {
      const text = period.repeat(30_000 / period.length);
      for (const processText of functions) expect(processText(text).length).toBeLessThan(8 * text.length);
      expect(extractKeywords(text).length).toBeLessThan(text.length);
      expect(
        emailInputSchema.safeParse(`${text}@`).success || phoneInputSchema.safeParse(`${text}@`).success,
      ).toBe(false);
    }),
    { seed: 1, numRuns: 20, examples: [['.'], ['1'], ['a'], ['a-'], [' ']] },
  );
}, 120_000);
