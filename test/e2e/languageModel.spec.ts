import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { getServerContext } from '../support/emulatorAdmin';
import type { StubRequest } from '../support/languageModelServer';
import { createClaim, createNotesResponse } from '../support/notesReplies';
import { synthesizeSpeech } from '../support/speechFixtures';
import { createClient, selectTemplate } from './support/clients';
import { expect, getButton, openApp, signIn } from './support/fixtures';
import { test } from './support/languageModelFixtures';
import { getItem, selectTab } from './support/meetingNote';
import { chooseFiles, chooseNoteAction, getPlaybackSeconds, importFiles, openNote } from './support/notes';
import {
  getProcessButton,
  getProcessingPanel,
  PROCESSING_TIMEOUT_MS,
  processOpenNote,
} from './support/processing';
import { expectTransientText, freezePlayback } from './support/transientStates';

const TITLE = 'Viewing';
const SPEECH = [
  'Good morning, my name is Maria.',
  'So, our budget is four hundred thousand dollars, and we need three bedrooms.',
  "Right, let's go with the house near the river, then.",
  'I will send the contract by Friday.',
  'Maybe we could paint the kitchen.',
];
const BROCHURE = 'Weir Cottage, with its own mooring.';
const EMAIL =
  'Dear Sam,\n\nThank you for today. The **contract** will reach you by Friday. [1]\n\nBest wishes,\nMaria';

const CLIENT_VALUES = [
  { field: 'budget', lines: [1], quote: 'So, our budget is', value: { min: null, max: 400000 } },
  { field: 'looking_to', lines: [1], quote: 'go with the house near the river', value: 'Buy' },
  { field: 'financing', lines: [1], quote: 'we are going to pay in cash', value: 'Cash' },
];

function writeNotes(request: StubRequest) {
  return createNotesResponse(request, {
    extraction: {
      names: [{ speaker: 'S1', name: 'Maria' }],
      topics: [{ line: 1, title: 'Choosing a home', summary: 'S1 chose a home.' }],
      decisions: [createClaim(1, 'go with the house near the river', 'The riverside home was chosen.')],
      todos: [
        createClaim(1, 'send the contract by Friday', 'Post the paperwork.', { owner: 'S1', due: 'Friday' }),
        createClaim(1, 'we could paint the kitchen', 'Paint the kitchen.', { owner: null, due: null }),
      ],
      points: [
        createClaim(1, 'and we need three bedrooms', 'They can spend $400,000 on 3 bedrooms.', {
          heading: 'Key points',
        }),
      ],
    },
    verification: { 3: 'not_agreed' },
    outline: { title: 'Riverside home', overview: 'Maria settled on a home by the river.' },
    headings: { 1: 'Kernpunkte' },
  });
}

async function importRecording(page: Page, title: string, lines = SPEECH) {
  const buffer = readFileSync(synthesizeSpeech(lines.map((text) => ({ voice: 'slt', text }))));
  await importFiles(page, { name: `${title}.wav`, mimeType: 'audio/wav', buffer });
  await openNote(page, title);
}

test('a language model writes for a recording, and the built-in notes stand in while it is down', async ({
  page,
  model,
}) => {
  test.slow();
  await openApp(page);
  const { userId } = await signIn(page);
  await grantPlan(userId);

  // Each step up to the fallback starts and ends on this note.
  await test.step('the transcript arrives while the model is still writing', async () => {
    let releaseModel: () => void;
    const released = new Promise<void>((resolve) => (releaseModel = resolve));
    await model.respondWith((request) => released.then(() => writeNotes(request)));
    await importRecording(page, TITLE);
    await getButton(page, 'Add attachment').click();
    await chooseFiles(page, { name: 'Brochure.txt', mimeType: 'text/plain', buffer: Buffer.from(BROCHURE) });
    await expect(page.getByRole('button', { name: 'Brochure.txt' })).toBeVisible();
    await expect(getProcessingPanel(page)).toContainText(/minutes? left/);
    await getProcessButton(page).click();
    await selectTab(page, 'Transcript');
    await expect(page.getByText(/send the contract/i)).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
    await selectTab(page, 'Summary');
    await expect(getProcessingPanel(page)).toContainText('Finding what matters');
    releaseModel();
  });

  await test.step('written notes play their quotations, mark a doubtful to-do and offer a name', async () => {
    await expect(page.getByText('Maria settled on a home by the river.')).toBeVisible();
    expect(model.getRequests()[0].data.slides).toEqual([BROCHURE]);
    await expect(getItem(page, '$400,000')).not.toContainText('Check this');
    await freezePlayback(page);
    await getButton(getItem(page, 'The riverside home was chosen.'), /^Play from /).click();
    await getButton(page, 'Pause').click();
    expect(await getPlaybackSeconds(page)).toBeGreaterThan(6);

    await selectTab(page, 'To-dos');
    await expect(getItem(page, 'Post the paperwork.')).toContainText(/Maria.*Due/);
    await expect(getItem(page, 'Check this')).toContainText('Paint the kitchen.');
    await page.getByRole('checkbox', { name: 'Paint the kitchen.' }).click();
    await expect(page.getByText('Check this')).toHaveCount(0);

    await selectTab(page, 'Speakers');
    await getButton(page, 'Use name').click();
    await expect(page.getByRole('heading', { name: 'Maria' })).toBeVisible();
    await expect(getButton(page, 'Regenerate')).toHaveCount(0);
  });

  await test.step('a Skill drafts one e-mail that is ready to paste', async () => {
    await model.respondWith(() => ({ content: EMAIL }));
    await chooseNoteAction(page, 'Run a Skill');
    await getButton(page, 'New Skill').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Follow-up');
    await page.getByRole('textbox', { name: 'Prompt' }).fill('Draft a follow-up e-mail');
    await page.getByRole('radio', { name: 'Markdown' }).click();
    await getButton(page, /^Save/).click();
    const card = page.getByRole('group', { name: 'Follow-up', exact: true });
    await getButton(card, 'Run').click();
    await expect(card).toContainText('Dear Sam,');
    await expect(getButton(card, /^Play from /)).toHaveCount(1);
    await getButton(card, 'Copy result').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(
        'Dear Sam,\n\nThank you for today. The contract will reach you by Friday.\n\nBest wishes,\nMaria',
      );
    await getButton(page, 'Back').click();
  });

  await test.step('the transcript is translated line by line', async () => {
    await model.respondWith(({ replyKeys }) => ({
      content: Object.fromEntries(replyKeys.map((number) => [number, `Esta es la línea ${number}.`])),
    }));
    await chooseNoteAction(page, 'Translate transcript');
    await page.getByRole('combobox', { name: 'Translate into' }).selectOption('Spanish');
    await getButton(page, 'Translate').click();
    await expect(page.getByText('Translated into Spanish')).toBeVisible();
    await expect(page.getByText('Esta es la línea 3.')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the model suggests client fields, each with a quotation that occurs', async () => {
    await openApp(page, '/clients');
    await selectTemplate(page, 'Real estate');
    const clientId = (await createClient(page, { Name: 'Sam Reed' })).split('/').at(-1);
    const { docs } = await getServerContext().firestore.collection(`users/${userId}/notes`).get();
    await docs[0].ref.update(addSyncStamp({ clientId }));
    await openApp(page);
    await openNote(page, TITLE);
    await model.respondWith(() => ({ content: { values: CLIENT_VALUES } }));
    await getButton(page, 'Review').click();
    await getButton(page, /Find more with AI/).click();
    const getSuggestion = (label: string) => page.getByRole('group', { name: `Suggestion: ${label}` });
    await expect(getSuggestion('Looking to')).toContainText(/Buy.*house near the river/i);
    await expect(getSuggestion('Budget')).toContainText('Up to $400,000');
    await expect(getSuggestion('Financing')).toHaveCount(0);
    await expect(getButton(page, /Find more with AI/)).toHaveCount(0);
    await getButton(page, /Accept all/).click();
    await expect(page.getByText("You've reviewed every suggestion")).toBeVisible();
    await getButton(page, 'Open client').click();
    await expect(page.getByRole('group', { name: 'Looking to', exact: true })).toContainText('Buy');
    await getButton(page, 'Back').click();
  });

  await test.step("the Assistant streams an answer that cites the note's moment", async () => {
    let releaseStream: () => void;
    const released = new Promise<void>((resolve) => (releaseStream = resolve));
    async function* streamAnswer({ data }: StubRequest) {
      yield 'They can go up to';
      await released;
      yield ` $400,000 ${/(\[\d+\])[^[]*budget/i.exec(data.sources[0].text.join())[1]}.`;
    }
    await model.respondWith((request) => ({ fragments: streamAnswer(request) }));
    await chooseNoteAction(page, 'Ask about this');
    await page.getByRole('textbox', { name: 'Question' }).fill('How far can they stretch?');
    await getButton(page, 'Send').click();
    await expect(page.getByText('They can go up to', { exact: true })).toBeVisible();
    releaseStream();
    const answer = page.getByRole('article', { name: 'Answer' });
    await expect(answer).toContainText('They can go up to $400,000.');
    await freezePlayback(page);
    await getButton(answer, /^Play from /).click();
    await getButton(page, 'Pause').click();
  });

  await test.step('with the model server down, the notes are the built-in ones until Regenerate', async () => {
    await model.stop();
    await openApp(page);
    await importRecording(page, 'Second viewing', SPEECH.slice(1));
    await getButton(page, /Detect speakers/).click();
    await page.getByRole('combobox', { name: 'Language of the notes' }).selectOption('German');
    await processOpenNote(page);
    await selectTab(page, 'Summary');
    await expect(page.getByText(/These are basic notes/)).toBeVisible();
    await expect(page.getByText(/send the contract by Friday/i)).toBeVisible();
    await expectTransientText(page, /The AI service isn't responding/, () =>
      getButton(page, 'Regenerate').click(),
    );

    await model.respondWith(writeNotes);
    await getButton(page, 'Regenerate').click();
    await expect(getItem(page, 'The riverside home was chosen.')).toBeVisible();
    await expect(page.getByText(/These are basic notes/)).toHaveCount(0);
    expect(model.getRequests()[0].body.messages[0].content).toContain('Write in German');
    await expect(page.getByRole('heading', { name: 'Kernpunkte' })).toBeVisible();
  });
});
