import { createId } from '@cuemark/domain';
import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { seedProcessedNote } from '../../dev/demo/serverSeeds';
import { createInput, meeting, visit } from '../support/transcripts';
import './noteReading/relatedScreens';
import './noteReading/search';
import { createClient } from './support/clients';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import {
  chooseLineAction,
  getGroup,
  getItem,
  getTranscript,
  MEETING_TITLE,
  openMeeting,
  saveSheet,
  selectTab,
} from './support/meetingNote';
import { getPlaybackSeconds, readSharedFile } from './support/notes';
import { freezePlayback, pauseToastTimers } from './support/transientStates';
import { openRoute } from './support/visitRoute';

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

test('a recap that has only its headline refers to the other tabs', async ({ page }) => {
  const { segments } = createInput(
    'meeting',
    "Ines: We decided to repair the roof in the Easter holiday.\nKofi: I'll call the roofer by Monday.",
  );
  await openMeeting(page, segments);
  await selectTab(page, 'Recap');
  await expect(page.getByRole('heading', { name: '1 decision and 1 to-do' })).toBeVisible();
  await expect(page.getByText('The other tabs have all of its points.')).toBeVisible();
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
    await freezePlayback(page);
    await getTranscript(page).getByText(text).click();
    await getButton(page, 'Pause').click();
    await expect(getTranscript(page).locator('[aria-current=true]')).toHaveText(text);

    await pauseToastTimers(page);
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
  // One paragraph that is taller than the screen.
  const body = `${'The caretaker showed us around the site. '.repeat(50)}Ask about the **Tram** pass`;
  await openMeeting(page, meeting.segments, { body });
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

const expectLeftAligned = (first: Locator, second: Locator) =>
  expect.poll(async () => (await second.boundingBox()).x - (await first.boundingBox()).x).toBe(0);

test('in the large-text layout, a row puts its chip below its text and its buttons wrap', async ({
  page,
}) => {
  // A browser has no font scale, so a narrow window stands in for it.
  await page.setViewportSize({ width: 230, height: 640 });
  await openApp(page);
  const { userId } = await signIn(page);
  const clientId = await createClient(page, { Name: 'Ana Ruiz' });
  const markers = [{ id: createId(), atMs: 61_000, kind: 'text' as const, text: 'Insurance' }];
  const { id: noteId } = await seedProcessedNote(userId, visit.segments, {
    clientId,
    scenario: 'visit',
    markers,
  });
  await openRoute(page, 'NoteDetail', { noteId });

  // The Markers group is below the lines that can quote the marker.
  await expectLeftAligned(
    page.getByText('Insurance', { exact: true }).last(),
    getButton(page, 'Play from 1:01').last(),
  );
  await getButton(page, 'Review').click();
  const suggestion = getGroup(page, 'Suggestion: Budget');
  await expectLeftAligned(getButton(suggestion, 'Dismiss'), getButton(suggestion, 'Accept'));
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
  await expect.poll(getHeight).toBeGreaterThan(2 * compactHeight);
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
  expect([zoomedImage.width, zoomedImage.height]).toEqual([fittedImage.width, fittedImage.height]);

  await getButton(page, 'Fit to screen').click();
  await leaf.click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual(40);
  await map.getByRole('button', { expanded: true }).first().click();
  await expect(map.getByRole('button')).toHaveCount(1);
});
