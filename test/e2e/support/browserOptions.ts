import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../dev/scripts/prerequisites';
import { synthesizeSpeech } from '../../support/speechFixtures';

/** What Chromium's microphone says, in a loop. */
export const MICROPHONE_SPEECH =
  'We decided to launch the new website in March. Maria will send the contract by Friday.';

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
};

export function getLaunchOptions(
  microphoneFile = synthesizeSpeech([{ voice: 'slt', text: MICROPHONE_SPEECH }]),
): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Firestore probes www.google.com when its connection fails; tests connect only to localhost.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphoneFile}`,
      '--autoplay-policy=no-user-gesture-required',
    ],
  };
}
