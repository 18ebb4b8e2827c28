import { createProfile, PROFILE_ID } from '@cuemark/domain';
import { correctSegment, listSpeakerChoices, toggleHighlight } from '../../../src/analysis';
import { findLineFixes, findReplacements, fixEverywhere } from '../../../src/vocabulary';
import { createTestClient } from '../../support/clientRecords';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildNote, buildResolvedNote } from '../../support/noteFixtures';
import { createInput } from '../../support/transcripts';

const clock = { now: () => 2, getTimeZone: () => 'UTC' };
const OKONKWO = { original: 'Okonko', spelling: 'Okonkwo' };

const createSegments = (...texts: string[]) =>
  createInput('meeting', texts.map((text) => `Speaker 1: ${text}`).join('\n')).segments;

describe('findReplacements', () => {
  it.each([
    ["so um Okonko's flat", "so um Okonkwo's flat", ['Okonko>Okonkwo']],
    ['ask tandy way and, uh, Okonko.', 'ask Thandiwe and Okonko.', ['tandy way>Thandiwe']],
    ['yeah Zoe met Okonko', 'oh yeah Zoë met Okonkwo', ['Zoe>Zoë', 'Okonko>Okonkwo']],
    ['请联系张三先生', '请联系章珊先生', ['张三>章珊']],
    ['there flat is 15 metres', 'their flat is 50 metres', []],
    ['we can meet', "we can't meet, sadly.", []],
  ])('reads %s as corrected to %s', (originalText, editedText, expected) => {
    const replacements = findReplacements(originalText, editedText);
    expect(replacements.map(({ original, spelling }) => `${original}>${spelling}`)).toEqual(expected);
  });
});

describe('findLineFixes', () => {
  const listFixes = (replacement, ...texts: string[]) =>
    findLineFixes(createSegments(...texts), [replacement]).map(({ text }) => text);

  it('finds the misspelling and others that sound like it, but no right spelling', () => {
    expect(
      listFixes(OKONKWO, "Okonko, uh, Okonko's son", "so O'Conquo rang", 'a Okonkwo said', 'the Congo trip'),
    ).toEqual(["Okonkwo, uh, Okonkwo's son", 'so Okonkwo rang']);
  });

  it('leaves ordinary words, parts of words and similar short names', () => {
    expect(listFixes({ original: 'Will', spelling: 'Wil' }, 'Will will call William or Walt')).toEqual([
      'Wil will call William or Walt',
    ]);
  });
});

describe('fixEverywhere', () => {
  it('corrects lines and highlights and remembers the spelling; its undo keeps later edits', async () => {
    const database = await createTestDatabase();
    const note = buildNote({ ownerId: database.ownerId, createdAt: 1 });
    const originalSegments = createSegments('Hi Okonko.', 'Okonko agreed.', 'Bye Okonko.');
    await database.runTransaction((transaction) => transaction.create('notes', note));
    const getResolvedNote = () =>
      buildResolvedNote({
        note: database.getTable('notes').get(note.id),
        originalSegments,
        corrections: database.getTable('corrections').getAll(),
      });
    const listTexts = () =>
      [...getResolvedNote().segments, ...getResolvedNote().note.markers].map(({ text }) => text);
    const getVocabulary = () => database.getTable('profiles').get(PROFILE_ID).vocabulary;
    for (const segment of originalSegments.slice(0, 2)) await toggleHighlight(database, note.id, segment);

    const fixes = findLineFixes(originalSegments, [OKONKWO]);
    const undoFixes = await fixEverywhere(database, clock, getResolvedNote(), fixes, [OKONKWO]);
    expect(listTexts()).toEqual([
      'Hi Okonkwo.',
      'Okonkwo agreed.',
      'Bye Okonkwo.',
      'Hi Okonkwo.',
      'Okonkwo agreed.',
    ]);
    expect(getVocabulary()).toMatchObject([{ text: 'Okonkwo', soundsLike: 'Okonko' }]);

    await correctSegment(database, getResolvedNote(), originalSegments[2], { text: 'Goodbye.' }, 3);
    await undoFixes();
    expect(listTexts()).toEqual(['Hi Okonko.', 'Okonko agreed.', 'Goodbye.', 'Hi Okonko.', 'Okonko agreed.']);
    expect(getVocabulary()).toEqual([]);
  });
});

describe('listSpeakerChoices', () => {
  const records = {
    profile: { ...createProfile('owner', 1), displayName: 'Ana' },
    client: createTestClient({ name: 'Private Client' }),
    members: [
      { userId: 'other', unitId: 'south', displayName: 'Bea' },
      { userId: 'owner', unitId: 'north', displayName: 'Ana Ruiz' },
      { userId: 'peer', unitId: 'north', displayName: 'Zed' },
    ],
  };
  const listNames = (orgId) =>
    listSpeakerChoices({ ownerId: 'owner', orgId }, records).map(({ name }) => name);

  it("offers a private client for a private note only, and the owner's unit first", () => {
    expect(listNames(null)).toEqual(['Ana', 'Private Client', 'Zed', 'Bea']);
    expect(listNames('acme')).toEqual(['Ana Ruiz', 'Zed', 'Bea']);
  });
});
