import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';
import { prepareContext } from './app';

export * from './app';
export { expect };

/** expo-audio's web player discards the promise of `play()`, which rejects when a pause follows during a seek. */
const INTERRUPTED_PLAY_MESSAGE = 'The play() request was interrupted';

interface Fixtures {
  skipsFirstRun: boolean;
  uncaughtErrors: string[];
  /** Opens a page with storage of its own: another device. */
  createDevice: () => Promise<Page>;
}

async function prepareDevice(context: BrowserContext, skipsFirstRun: boolean, uncaughtErrors: string[]) {
  context.on('weberror', (webError) => {
    const { message, stack } = webError.error();
    if (!message.startsWith(INTERRUPTED_PLAY_MESSAGE)) uncaughtErrors.push(stack || message);
  });
  await prepareContext(context, { skipsFirstRun });
}

export const test = baseTest.extend<Fixtures>({
  skipsFirstRun: [true, { option: true }],

  uncaughtErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  context: async ({ context, skipsFirstRun, uncaughtErrors }, provide) => {
    await prepareDevice(context, skipsFirstRun, uncaughtErrors);
    await provide(context);
  },

  createDevice: async ({ browser, uncaughtErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareDevice(context, true, uncaughtErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
