import { buildSync } from 'esbuild';
import { PNG } from 'pngjs';
import { EXPECTED_CAPTURE_BEHAVIOR } from '../support/audioCaptureContract';
import { expect, openApp, openTab, setDevSettings, test } from './support/fixtures';
import {
  getRecordedSeconds,
  openRecorder,
  recordNote,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';

test('the AudioWorklet adapter meets the AudioCapture contract', async ({ page }) => {
  await openApp(page);
  const entryPoints = [require.resolve('../support/audioCaptureContract')];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, globalName: 'contract', write: false });
  await page.addScriptTag({ content: outputFiles[0].text });
  const behavior = await page.evaluate(`contract.observeAudioCapture(
    cuemarkDev.dependencies.audioCapture, 'wav', () => new Promise((resolve) => setTimeout(resolve, 100)))`);
  expect(behavior).toEqual(EXPECTED_CAPTURE_BEHAVIOR);
});

test('a marker and a photo keep their moment', async ({ page }) => {
  await openApp(page, '/recorder');
  await startRecording(page, { scenario: 'Lecture' });
  await expect(page.getByRole('progressbar', { name: 'Input level' })).toHaveAttribute(
    'aria-valuenow',
    /^[3-9]\d$/,
  );
  await waitForRecordedSeconds(page, 1);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  const position = await page.getByRole('timer').innerText();

  await page.getByRole('button', { name: 'Add marker' }).click();
  await page.getByRole('button', { name: /Tap to add text/ }).click();
  await page
    .getByRole('dialog', { name: `Marker at ${position}` })
    .getByLabel('Marker text')
    .fill('Exam topic 考试');
  await page.getByRole('button', { name: 'Save marker' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await (await fileChooser).setFiles({ name: 'whiteboard.png', mimeType: 'image/png', buffer });
  // The timer, the marker and the photo.
  await expect(page.getByText(position, { exact: true })).toHaveCount(3);

  await page.getByRole('button', { name: 'Resume' }).click();
  await waitForRecordedSeconds(page, (await getRecordedSeconds(page)) + 2);
  await stopRecording(page);
  await expect(page.getByText('Exam topic 考试')).toBeVisible();
  // The marker's and the photo's.
  await expect(page.getByRole('button', { name: `Play from ${position}` })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /whiteboard\.png/ }).first()).toBeVisible();
});

test('recording pauses the player, and continues across tabs under its bar', async ({ page }) => {
  await openApp(page);
  await recordNote(page, { scenario: 'Memo', durationSeconds: 5 });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Play Memo' }).click();
  await openRecorder(page);
  await startRecording(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  expect(await page.getByRole('button', { name: 'Pause Memo' }).count()).toBe(0);

  await openTab(page, 'Me');
  const bar = page.getByRole('region', { name: 'Active recording' });
  await expect(bar).toContainText(/Recording · 0:(?!00)/);
  await bar.getByRole('button', { name: 'Pause recording' }).click();
  await bar.getByRole('button', { name: / · \d+:\d\d/ }).click();
  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('radio', { name: 'Client visit' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await bar.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page).toHaveURL(/\/notes\/.+/);
  await expect(page.getByRole('heading', { name: 'Client visit' }).first()).toBeVisible();
});

test('a call gives one note with both parts and a marker', async ({ page }) => {
  await openApp(page, '/recorder');
  await setDevSettings(page, { capture: 'adts' });
  await startRecording(page);
  await waitForRecordedSeconds(page, 2);
  await setDevSettings(page, { microphone: 'call' });
  await expect(page.getByText('The microphone is in use')).toBeVisible();
  const interruptedAtSeconds = await getRecordedSeconds(page);

  await setDevSettings(page, { microphone: 'working' });
  await waitForRecordedSeconds(page, interruptedAtSeconds + 2);
  await stopRecording(page);
  await expect(page.getByText('Recording interrupted')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const row = page.getByRole('button', { name: /^Meeting/ });
  await expect
    .poll(async () => Number(/· (\d+)\ss/.exec(await row.innerText())?.[1]))
    .toBeGreaterThan(interruptedAtSeconds);
});

test('a silent microphone shows a warning until sound returns', async ({ page }) => {
  await openApp(page, '/recorder');
  await setDevSettings(page, { capture: 'adts', microphone: 'silent' });
  await startRecording(page);
  await expect(page.getByRole('alert')).toContainText('No sound from the microphone');
  await setDevSettings(page, { microphone: 'working' });
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a connected headset is offered, and the phone records until it is chosen', async ({ page }) => {
  await openApp(page, '/recorder');
  await setDevSettings(page, { capture: 'adts', microphone: 'headset' });
  await startRecording(page);
  await expect(page.getByRole('radio', { name: 'Phone' })).toBeChecked();
  await page.getByRole('radio', { name: 'Wireless earbuds' }).click();
  await expect(page.getByRole('radio', { name: 'Wireless earbuds' })).toBeChecked();
});
