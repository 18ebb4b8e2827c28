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

  test.each([
    [
      'a line added after an edited one',
      'Call the bank on Monday',
      'Call the bank on Monday\nBuy milk',
      'Call the bank on Tuesday',
      'Call the bank on Tuesday\nBuy milk',
    ],
    [
      'a line added before an edited one',
      'Call the bank',
      'Buy milk\nCall the bank',
      'Ring the bank',
      'Buy milk\nRing the bank',
    ],
    [
      'words added after a changed one',
      'Call on Monday',
      'Call on Monday at 5',
      'Call on Tuesday',
      'Call on Tuesday at 5',
    ],
    [
      'a tick beside an inserted item',
      '- [ ] Milk\n- [ ] Eggs',
      '- [ ] Milk\n- [ ] Tea\n- [ ] Eggs',
      '- [ ] Milk\n- [x] Eggs',
      '- [ ] Milk\n- [ ] Tea\n- [x] Eggs',
    ],
    [
      'a tick of an item that was edited below a similar new one',
      '- [ ] Call the bank',
      '- [ ] Call the notary\n- [ ] Call the bank today',
      '- [x] Call the bank',
      '- [ ] Call the notary\n- [x] Call the bank today',
    ],
    [
      'an item inserted between two ticked ones',
      '- [ ] Milk\n- [ ] Eggs',
      '- [ ] Milk\n- [ ] Tea\n- [ ] Eggs',
      '- [x] Milk\n- [x] Eggs',
      '- [x] Milk\n- [ ] Tea\n- [x] Eggs',
    ],
    [
      'a tick beside a removed item',
      '- [ ] Milk\n- [ ] Eggs',
      '- [ ] Eggs',
      '- [ ] Milk\n- [x] Eggs',
      '- [x] Eggs',
    ],
    [
      'an edit of a renumbered item',
      '1. Milk\n2. Eggs',
      '1. Tea\n2. Milk\n3. Eggs',
      '1. Milk\n2. Eggs (six)',
      '1. Tea\n2. Milk\n3. Eggs (six)',
    ],
    [
      'an edit of a paragraph that was split',
      'Call Ana. She is in on Monday.',
      'Call Ana.\nShe is in on Monday.',
      'Ring Ana. She is in on Friday.',
      'Ring Ana.\nShe is in on Friday.',
    ],
    [
      'one edited line of a removed section',
      'Keep\nRent due\nBank call\nKeys',
      'Keep',
      'Keep\nRent due\nBank call today\nKeys',
      'Keep\nBank call today',
    ],
    ['a line that both added', 'List', 'List\nMilk', 'List\nMilk\nEggs', 'List\nMilk\nEggs'],
    [
      'words that both added',
      'Call on Monday',
      'Call on Monday at 5',
      'Call on Tuesday at 5',
      'Call on Tuesday at 5',
    ],
    [
      'different clauses without spaces',
      '周一开会，带合同',
      '周二开会，带合同',
      '周一开会，带钥匙',
      '周二开会，带钥匙',
    ],
  ])('merges %s, whichever side syncs first', (_name, base, first, second, expected) => {
    expect([mergeText(base, first, second), mergeText(base, second, first)]).toEqual([expected, expected]);
  });

  test('applies ticks of one side and edits, insertions and removals of the other exactly once', () => {
    const itemArbitrary = fc.record({
      isTicked: fc.boolean(),
      isEdited: fc.boolean(),
      hasInsertion: fc.boolean(),
      isRemoved: fc.boolean(),
    });
    const property = fc.property(fc.array(itemArbitrary, { maxLength: 12 }), (items) => {
      const formatList = (hasTicks: boolean, hasEdits: boolean) =>
        [
          'Tasks',
          ...items.flatMap(({ isTicked, isEdited, hasInsertion, isRemoved }, index) => [
            hasEdits && hasInsertion && `- [ ] Call the agent${index}`,
            !(hasEdits && isRemoved && !isTicked) &&
              `- [${hasTicks && isTicked ? 'x' : ' '}] Call the bank${index}${hasEdits && isEdited ? ' today' : ''}`,
          ]),
        ]
          .filter(Boolean)
          .join('\n');
      expect(mergeText(formatList(false, false), formatList(true, false), formatList(false, true))).toBe(
        formatList(true, true),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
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

  test("a profile made before sign-in only fills the blanks of the account's", () => {
    const defaults = createSampleRecord('profiles', scope);
    const remote = { ...defaults, currency: 'EUR', businessCard: { ...defaults.businessCard, name: 'Ana' } };
    const local = {
      ...defaults,
      templateId: 'retail',
      businessCard: { ...defaults.businessCard, name: 'Test', phone: '555' },
    };
    expect(mergeRecords('profiles', null, local, remote)).toMatchObject({
      currency: 'EUR',
      templateId: 'general',
      businessCard: { name: 'Ana', phone: '555' },
    });
  });

  test("an unedited starter Skill leaves the account's edited one unchanged", () => {
    const local = createSampleRecord('skills', scope);
    const remote = { ...local, name: 'Dangers', prompt: 'Name each danger', updatedAt: 2000 };
    expect(mergeRecords('skills', null, local, remote)).toBe(remote);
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
