import { PNG } from 'pngjs';
import { createClient } from '../support/clients';
import { expect, getButton, openApp, openTab, test } from '../support/fixtures';
import { chooseNoteAction, getPlaybackSeconds, openNote } from '../support/notes';
import {
  openRecorder,
  recordNote,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from '../support/recording';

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
  await page.getByRole('textbox', { name: 'Note text' }).fill('Roof survey');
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
  // The second tap comes from the page, because a Playwright click can arrive after `STOP_DELAY_MS`.
  await getButton(page, 'Start recording').evaluate((button: HTMLElement) => {
    new MutationObserver((_mutations, observer) => {
      if (button.ariaLabel !== 'Stop' || button.querySelector('[role="progressbar"]')) return;
      observer.disconnect();
      button.click();
      button.dataset.tapCount = '2';
    }).observe(button, { attributes: true, childList: true, subtree: true });
  });
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Stop')).toHaveAttribute('data-tap-count', '2');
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

test('the editor ends bold text, continues a checklist, keeps fast tags whole and drops an emptied note', async ({
  page,
}) => {
  const bodyInput = page.getByRole('textbox', { name: 'Note text' });
  await openApp(page);
  await getButton(page, 'New text note').click();
  await bodyInput.fill('Draft');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await bodyInput.fill('');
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
  await expect(bodyInput).toHaveValue('**urgent** plain\n- [ ] Call\n- [ ] Visit\n- [ ] Sign\n\nEnd');

  await getButton(page, 'Done').click();
  await getButton(page, /^Tags/).click();
  await page.getByRole('textbox', { name: 'Tags' }).pressSequentially('workshop,kitchen\ntiles');
  await getButton(page, 'Save tags').click();
  await expect(getButton(page, /^Tags/)).toHaveText('Tagsworkshop, kitchen, tiles');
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
