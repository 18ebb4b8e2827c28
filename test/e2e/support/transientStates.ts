import { expect, type Page } from '@playwright/test';

/** Expects `action` to show `text`, however briefly. Polling the page can miss a toast or a progress message. */
export async function expectTransientText(
  page: Page,
  text: string | RegExp,
  action: () => Promise<unknown>,
  { timeout }: { timeout?: number } = {},
): Promise<void> {
  const observation = await page.evaluateHandle((text) => {
    const observation = { wasShown: false };
    new MutationObserver((_mutations, observer) => {
      const { innerText } = document.body;
      observation.wasShown = typeof text === 'string' ? innerText.includes(text) : text.test(innerText);
      if (observation.wasShown) observer.disconnect();
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return observation;
  }, text);
  await action();
  await expect
    .poll(() => observation.jsonValue(), { message: `The page shows ${text}`, timeout })
    .toEqual({ wasShown: true });
}

/** Keeps every toast from expiring until the next page load. A pressed toast pauses its timer. */
export async function pauseToastTimers(page: Page): Promise<void> {
  await page.evaluate(() =>
    new MutationObserver(() =>
      document
        .querySelector('[role="region"][aria-live]')
        ?.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true })),
    ).observe(document.body, { subtree: true, childList: true }),
  );
}

/** Makes playback that starts from now on stay at its start position. Returns the function that unfreezes it. */
export async function freezePlayback(page: Page): Promise<() => Promise<void>> {
  const unfreezeHandle = await page.evaluateHandle(() => {
    const { play } = HTMLMediaElement.prototype;
    const frozenElements = new Set<HTMLMediaElement>();
    HTMLMediaElement.prototype.play = function () {
      frozenElements.add(this);
      this.playbackRate = 0;
      return play.call(this);
    };
    return () => {
      HTMLMediaElement.prototype.play = play;
      for (const element of frozenElements) element.playbackRate = 1;
    };
  });
  return () => unfreezeHandle.evaluate((unfreezePlayback) => unfreezePlayback());
}
