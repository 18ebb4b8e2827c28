import { DAY_MS } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { seedNote } from '../../dev/demo/serverSeeds';
import { createInput, meeting } from '../support/transcripts';
import { createClient } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import {
  chooseLineAction,
  getGroup,
  getItem,
  getTranscript,
  MEETING_TITLE,
  openMeeting,
  saveSheet,
  seedMeeting,
  selectTab,
} from './support/meetingNote';
import {
  chooseFiles,
  chooseNoteAction,
  createTextNote,
  getNoteRow,
  getPlaybackSeconds,
  openNote,
  readSharedFile,
} from './support/notes';
import {
  openRecorder,
  recordNote,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';

const getBodyInput = (page: Page) => page.getByRole('textbox', { name: 'Note text' });

test('the editor ends bold text, continues a checklist, keeps fast tags whole and drops an emptied note', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'New text note').click();
  await getBodyInput(page).fill('Draft');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await getBodyInput(page).fill('');
  await getButton(page, 'Bold').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await getButton(page, 'New text note').click();
  await getButton(page, 'Bold').click();
  await page.keyboard.type('urgent');
  await getButton(page, 'Bold').click();
  await page.keyboard.type(' plain\n- [ ] Call\nSign\n\nEnd');
  for (let index = 0; index < '\n- [ ] Sign\n\nEnd'.length; index++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('\nVisit');
  await expect(getBodyInput(page)).toHaveValue(
    '**urgent** plain\n- [ ] Call\n- [ ] Visit\n- [ ] Sign\n\nEnd',
  );

  await getButton(page, 'Done').click();
  await getButton(page, /^Tags/).click();
  await page.getByRole('textbox', { name: 'Tags' }).pressSequentially('workshop,kitchen\ntiles');
  await getButton(page, 'Save tags').click();
  await expect(getButton(page, /^Tags/)).toHaveText('Tagsworkshop, kitchen, tiles');
});

test("a photo's chip plays its moment, and Storage and Trash describe the note", async ({ page }) => {
  await openApp(page);
  await openRecorder(page);
  await startRecording(page);
  await waitForRecordedSeconds(page, 2);
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await (await fileChooser).setFiles({ name: 'plan.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('Photo', { exact: true })).toBeVisible();
  await stopRecording(page);

  await getButton(page, /^Play from/).click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual(2);
  await getButton(page, /plan\.png/).click();
  await expect(page.getByRole('heading', { name: 'plan.png' })).toBeVisible();
  await getButton(page, /^Play from/).click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit note').click();
  await getBodyInput(page).fill('Roof survey');
  await getButton(page, 'Done').click();
  await chooseNoteAction(page, 'Delete');
  await getButton(page.getByLabel('Delete this note?'), 'Delete').click();
  const detailsPattern = /\d+ \w+, \d\d:\d\d · \d+\u00a0s/;
  await getButton(page, 'Trash').click();
  await expect(page.getByText(detailsPattern).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Roof survey').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Delete Meeting forever').click();
  await expect(page.getByLabel('Delete “Meeting” forever?')).toContainText(detailsPattern);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Me');
  await getButton(page, /^Storage/).click();
  await expect(getButton(page, /^Meeting.*Roof survey/)).toContainText(detailsPattern);
});

test('a recording survives a double tap, and playback and sign-in ask before they interrupt it', async ({
  page,
}) => {
  await openApp(page);
  await recordNote(page, { scenario: 'Memo' });
  await getButton(page, 'Back').click();
  await openRecorder(page);
  await page.getByRole('radio', { name: 'Lecture' }).click();
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Stop').click({ force: true });
  await waitForRecordedSeconds(page, 1);
  await getButton(page, 'Back').click();

  await openNote(page, 'Memo');
  const recordingBar = page.getByRole('region', { name: 'Active recording' });
  await expect(recordingBar).toContainText('Recording ·');
  await getButton(page, 'Play').click();
  await getButton(page, 'Keep recording').click();
  expect(await getPlaybackSeconds(page)).toBe(0);
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause and play').click();
  await expect(recordingBar).toContainText('Paused ·');
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);

  await getButton(page, 'Back').click();
  await openTab(page, 'Me');
  await getButton(page, /^Sign in/).click();
  await getButton(page, 'Stop and sign in').click();
  await expect(page.getByRole('textbox', { name: /mail/ })).toBeVisible();
});

test('measurements and ranges read as typed in a note, its row and a search result', async ({ page }) => {
  const text = 'Bedroom 3*4 m, kitchen 2*3 m, 300~400k in 2~3 months';
  await openApp(page);
  await createTextNote(page, { title: 'Flat', body: text });
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getNoteRow(page, 'Flat')).toContainText(text);
  await page.getByLabel('Search notes').fill('kitchen');
  await expect(getNoteRow(page, 'Flat').getByText('kitchen', { exact: true })).toBeVisible();
  await expect(getNoteRow(page, 'Flat')).toContainText(text);
});

test("a card's note names its device", async ({ page }) => {
  await openApp(page, '/devices');
  await getButton(page, 'Pair Slate Card').click();
  await getButton(page.getByRole('dialog'), 'Recorder card').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Meeting.*Slate Card/)
    .first()
    .click();
  await expect(page.getByText('Recorded onSlate Card')).toBeVisible();
});

const getPlayer = (page: Page) => page.getByRole('region', { name: 'Player' });

/** The names of the controls that are visible under the toast with `message`. */
function listCoveredControls(page: Page, message: string): Promise<string[]> {
  return page
    .getByText(message, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(({ parentElement: toast }) => {
      const { left, top, width, height } = toast.getBoundingClientRect();
      return [0, 0.5, 1]
        .flatMap((fraction) =>
          [top, top + height].flatMap((y) => document.elementsFromPoint(left + fraction * width, y)),
        )
        .filter(
          (element) =>
            element.matches('button, input, [role="tab"], [role="slider"]') && !toast.contains(element),
        )
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

test('a note opens on its gist, decisions and to-dos, and lists every tab with its count', async ({
  page,
}) => {
  await openMeeting(page);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Overview');
  await expect(getGroup(page, 'In short')).toContainText(/food festival/i);
  await expect(getItem(getGroup(page, 'Decisions'), 'harbour warehouse')).toBeInViewport();
  await page.getByRole('checkbox', { name: /rental agreement/ }).click();
  await expect(getButton(page, /^Tags/)).toHaveCount(0);
  await getButton(page, /^Details/).click();
  await expect(getButton(page, /^Tags/)).toBeVisible();

  await expect(page.getByRole('tab', { name: 'Speakers, 3' })).toBeAttached();
  await getButton(page, 'All tabs').click();
  await expect(page.getByRole('radio')).toHaveCount(9);
  await page.getByRole('radio', { name: /^To-dos.*\d$/ }).click();
  await expect(page.getByRole('heading', { name: /^1 of \d done$/ })).toBeVisible();

  await getButton(page, 'More actions').click();
  await expect(page.getByRole('dialog')).toContainText(/Share.*Generate comic/);
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a sentence plays on a tap, and its sliding sheets copy, highlight and correct it and make a to-do and a clip', async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openMeeting(page);
    await selectTab(page, 'Transcript');
    const [, firstSegment, { text }] = meeting.segments;
    await expect(getButton(getTranscript(page), /^Tom/).first()).toHaveText(
      `Tom 0:08 ${firstSegment.text} ${text}`,
    );
    await getTranscript(page).getByText(text).click();
    await getButton(page, 'Pause').click();
    await expect(getTranscript(page).locator('[aria-current=true]')).toHaveText(text);

    await chooseLineAction(page, text, 'Copy');
    await expect.poll(() => listCoveredControls(page, 'Copied')).toEqual([]);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
    await chooseLineAction(page, text, 'Highlight');
    await expect(page.getByLabel('Marker at 0:16')).toBeVisible();
    await chooseLineAction(page, text, 'To-do');
    await saveSheet(page, 'Price a marquee');
    await chooseLineAction(page, text, 'Share clip');
    await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue('0:16');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await chooseLineAction(page, text, 'Correct');
    await saveSheet(page, '5,000 euros for the weekend.');

    await selectTab(page, 'Overview');
    await expect(getItem(page, 'Price a marquee')).toContainText('0:16');
    await expect(page.getByText('5,000 euros for the weekend.')).toBeVisible();
  });
});

test('find counts its matches and steps through the transcript and the other tabs', async ({ page }) => {
  await openMeeting(page, meeting.segments, { body: 'Ask about the **Tram** pass' });
  await getButton(page, 'Find in this note').click();
  const [count, currentMatch] = [page.getByRole('status'), page.getByTestId('current-match')];
  await page.getByRole('searchbox').fill('see you');
  await expect(count).toHaveText('1 of 1');
  await expect(currentMatch).toHaveText('see you');
  await expect(currentMatch).toBeInViewport();

  await page.getByRole('searchbox').fill('tram');
  await expect(currentMatch).toHaveText('tram');
  await expect(currentMatch).toBeInViewport();
  await getButton(page, 'Next match').click();
  await expect(count).toHaveText(/^2 of \d$/);
  await expect(currentMatch).toHaveText('Tram');
  await expect(currentMatch).toBeInViewport();
  await getButton(page, 'Previous match').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Transcript');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(count).toHaveText('No matches');
  await getButton(page, 'Close find').click();
  await expect(page.getByRole('heading', { name: MEETING_TITLE, exact: true })).toBeVisible();
});

test('the player shows chapters, skips silence and shrinks while reading', async ({ page }) => {
  // Without a skip, the silence outlasts the assertion's timeout.
  const silenceMs = 60_000;
  await openMeeting(
    page,
    meeting.segments.map((segment) => ({
      ...segment,
      startMs: segment.startMs + silenceMs,
      endMs: segment.endMs + silenceMs,
    })),
  );
  const getHeight = async () => (await getPlayer(page).boundingBox()).height;
  const compactHeight = await getHeight();
  await getButton(page, 'Expand player').click();
  expect(await getHeight()).toBeGreaterThan(2 * compactHeight);
  await page.getByRole('checkbox', { name: 'Skip silence' }).click();
  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual(59);

  await getButton(getPlayer(page), 'Chapters').click();
  await page.getByRole('radio', { name: /^ticket/i }).click();
  await expect(getPlayer(page)).toContainText(/ticket/i);
  await getGroup(page, 'In short').hover();
  await page.mouse.wheel(0, 100);
  await expect.poll(getHeight).toBe(compactHeight);
});

test('the full-screen mind map zooms, pans, collapses, plays and is shared whole', async ({ page }) => {
  await openMeeting(page);
  await selectTab(page, 'Mind map');
  await getButton(page, 'Full screen').click();
  const map = page.getByRole('figure', { name: 'Mind map' });
  const leaf = getButton(map, /harbour warehouse.*0:40/i).first();
  await expect(leaf).toBeInViewport({ ratio: 1 });
  const shareMap = async () =>
    PNG.sync.read((await readSharedFile(page, () => getButton(page, 'Share as image').click())).content);
  const fittedImage = await shareMap();
  const fittedBox = await leaf.boundingBox();

  await getButton(page, 'Zoom in').click();
  await expect.poll(async () => (await leaf.boundingBox()).width).toBeCloseTo(1.5 * fittedBox.width, 0);
  const { x } = await leaf.boundingBox();
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(120, 300, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await leaf.boundingBox()).x).toBeLessThan(x - 10);
  const zoomedImage = await shareMap();
  expect(zoomedImage.width / zoomedImage.height).toBeCloseTo(fittedImage.width / fittedImage.height, 1);

  await getButton(page, 'Fit to screen').click();
  await leaf.click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual(40);
  await map.getByRole('button', { expanded: true }).first().click();
  await expect(map.getByRole('button')).toHaveCount(1);
});

test("a search with a typo finds a to-do and an attachment's name", async ({ page }) => {
  await openApp(page);
  await recordNote(page, { scenario: 'Memo' });
  await getButton(page, 'Add attachment').click();
  await chooseFiles(page, {
    name: 'boiler_warranty.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('2 years'),
  });
  await expect(getButton(page, /boiler_warranty/)).toBeVisible();
  await selectTab(page, 'To-dos');
  await getButton(page, 'Add to-do').click();
  await saveSheet(page, 'Call the plumber');
  await getButton(page, 'Back').click();

  await page.getByLabel('Search notes').fill('plumbre');
  await expect(getNoteRow(page, 'Memo')).toContainText('Call the plumber');
  await page.getByLabel('Search notes').fill('waranty');
  await expect(getNoteRow(page, 'Memo')).toContainText('boiler_warranty.txt');
});

test('the filter icon on Clients filters the list', async ({ page }) => {
  await createClient(page, { Name: 'Ana Ruiz' });
  await openApp(page, '/clients');
  const row = page.getByText('Ana Ruiz');
  for (const [filterName, expectedCount] of [
    ['Won', 0],
    ['Lead', 1],
  ] as const) {
    await getButton(page, 'Filter and sort').click();
    await page.getByRole('dialog').getByRole('radio', { name: filterName }).click();
    await getButton(page, 'Done').click();
    await expect(row).toHaveCount(expectedCount);
  }
});

test('notes are filtered by date and client, the filters scroll away, and a note shows one banner at a time', async ({
  page,
}) => {
  await openApp(page);
  const { userId } = await signIn(page);
  const clientId = await createClient(page, { Name: 'Ana Ruiz' });
  const { segments } = createInput(
    'visit',
    "Speaker 1: And what's your budget?\nSpeaker 2: Um, our budget is 400,000 dollars.",
  );
  await Promise.all([
    seedMeeting(userId, { clientId, scenario: 'visit', createdAt: Date.now() }, segments),
    seedNote(userId, { title: 'First call', clientId, createdAt: Date.UTC(2020, 4, 15, 12) }),
    ...Array.from({ length: 12 }, (_, index) =>
      seedNote(userId, { title: `Lecture ${index}`, createdAt: Date.now() - (10 + index) * DAY_MS }),
    ),
  ]);
  await openApp(page);
  const rows = page.getByRole('button').filter({ hasText: 'Private' });
  await getNoteRow(page, 'Lecture 2').hover();
  await page.mouse.wheel(0, 400);
  await expect(getButton(page, 'Filter by date')).not.toBeInViewport();

  await getButton(page, 'Filter by client').click();
  await page.getByRole('radio', { name: 'Ana Ruiz 2 notes' }).click();
  await expect(rows).toHaveCount(2);
  await getButton(page, 'Filter by date').click();
  await page.getByLabel('To', { exact: true }).fill('2020-05-31');
  await getButton(page, 'Done').click();
  await expect(rows).toHaveText([/First call/]);
  await getButton(page, 'Filter by date: Until 31 May 2020').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await expect(rows).toHaveText([new RegExp(MEETING_TITLE)]);

  await openNote(page, MEETING_TITLE);
  await expect(getButton(page, 'Review')).toBeVisible();
  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'our budget is', 'Correct');
  await saveSheet(page, 'Our budget is 450,000 dollars.');
  await expect(getButton(page, /^(Review|Regenerate)$/)).toHaveText(['Regenerate']);
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, /^(Review|Regenerate)$/)).toHaveText(['Review']);
});
