import { mergeRecords, mergeText } from '@cuemark/domain';
import fc from 'fast-check';
import { createSampleRecord } from '../../support/sampleRecords';

const scope = { userId: 'ana', orgId: null };

describe('mergeText', () => {
  test.each([
    ['different lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
    [
      'different words of one line',
      'call Ana on Monday',
      'ring Ana on Monday',
      'call Ana on Friday',
      'ring Ana on Friday',
    ],
    ['two appended lines', 'list', 'list\nmilk', 'list\neggs', 'list\neggs\nmilk'],
    ['two appended words', 'buy', 'buy milk', 'buy eggs', 'buy eggs milk'],
    ['a continued line and a new line', 'buy', 'buy milk', 'buy\ncall Ana', 'buy milk\ncall Ana'],
    ['two texts in an empty body', '', 'mine', 'theirs', 'theirs\nmine'],
    ['one word rewritten twice', 'due Monday', 'due Tuesday', 'due Friday', 'due Friday\ndue Tuesday'],
    ['an edit of a deleted line', 'a\nb\nc', 'a\nc', 'a\nb2\nc', 'a\nb2\nc'],
    ['text without spaces', '周一开会', '周二开会', '周五开会', '周五开会\n周二开会'],
  ])('merges %s', (_name, base, local, remote, expected) => {
    expect(mergeText(base, local, remote)).toBe(expected);
  });

  test('keeps every word that either side added', () => {
    const createTextArbitrary = (extraWords: string[]) =>
      fc
        .array(
          fc.tuple(fc.constantFrom('a', 'b', 'c', '', ...extraWords), fc.constantFrom(' ', '\n', '\r\n')),
        )
        .map((pairs) => pairs.flat().join(''));
    const property = fc.property(
      createTextArbitrary([]),
      createTextArbitrary(['L1', 'L2']),
      createTextArbitrary(['R1', 'R2']),
      (base, local, remote) => {
        const merged = mergeText(base, local, remote).split(/\s+/);
        for (const word of `${local} ${remote}`.match(/[LR]\d/g) ?? []) expect(merged).toContain(word);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('merges edits at both ends of a long document with blank lines', () => {
    const base = Array.from({ length: 3000 }, (_, index) => `Paragraph ${index} of the lecture`).join('\n\n');
    expect(mergeText(base, `Intro\n${base}`, `${base}\nOutro`) === `Intro\n${base}\nOutro`).toBe(true);
  });

  test('keeps both edits of a text that repeats one line', () => {
    const base = 'x\n'.repeat(20_000);
    expect(
      mergeText(base, `first\n${base}`, `${base}last`)
        .match(/first|last/g)
        .sort(),
    ).toEqual(['first', 'last']);
  });
});

describe('mergeRecords', () => {
  test('merges sets, markers and maps by item, and takes server fields from the server', () => {
    const createMarker = (id: string) => ({ id, kind: 'text', atMs: 0, text: id });
    const base = createSampleRecord('notes', scope, { tags: ['old', 'kept'], markers: [createMarker('m1')] });
    const local = {
      ...base,
      tags: ['kept', 'mine'],
      markers: [createMarker('m2')],
      speakerNames: { A: 'Ana' },
      status: 'failed',
    };
    const remote = {
      ...base,
      tags: ['old', 'kept', 'theirs'],
      markers: ['m1', 'm3'].map(createMarker),
      speakerNames: { B: 'Ben' },
      status: 'processed',
    };
    expect(mergeRecords('notes', base, local, remote)).toMatchObject({
      tags: ['kept', 'theirs', 'mine'],
      markers: ['m3', 'm2'].map(createMarker),
      speakerNames: { A: 'Ana', B: 'Ben' },
      status: 'processed',
    });
  });

  test("a second device's profile defaults do not overwrite the server's values", () => {
    const defaults = createSampleRecord('profiles', scope);
    const remote = { ...defaults, currency: 'EUR', businessCard: { ...defaults.businessCard, name: 'Ana' } };
    const local = {
      ...defaults,
      templateId: 'retail',
      businessCard: { ...defaults.businessCard, phone: '555' },
    };
    expect(mergeRecords('profiles', null, local, remote)).toMatchObject({
      currency: 'EUR',
      templateId: 'retail',
      businessCard: { name: 'Ana', phone: '555' },
    });
  });

  test('a repeated creation of a derived id leaves the edited record unchanged', () => {
    const local = createSampleRecord('notes', scope);
    const remote = {
      ...local,
      title: 'Visit',
      body: 'Typed',
      clientId: 'c1',
      deletedAt: 5,
      tags: ['a'],
      createdAt: 1,
    };
    expect(mergeRecords('notes', null, local, remote)).toBe(remote);
  });
});
