import { expect, type Page } from '@playwright/test';
import { getButton } from './app';
import { longPressForDialog } from './notes';
import type { SeededIds } from './seedLongText';

export const RECOVERY_TITLE = "This screen couldn't be shown";

type Name = string | RegExp;
interface ButtonPress {
  name: Name;
  isLongPress?: boolean;
  /** Chosen in the picker that the button opens. */
  file?: { name: string; mimeType: string; buffer: Buffer };
}
type Button = Name | ButtonPress;

export interface RouteCase {
  route: string;
  getParams?: (ids: SeededIds) => object;
  /** Visible only once the screen has loaded its content. */
  expectedText: Name;
  /** Pressed first, to unfold the rest of the screen. */
  revealingButtons?: Button[];
  /** Buttons that open a sheet or a dialog. In a nested list, each is in the overlay that the previous one opens. */
  overlayButtons?: (Button | Button[])[];
  /** When set, every tab of the screen is visited, whether or not it is listed. */
  overlayButtonsByTab?: Record<string, RouteCase['overlayButtons']>;
}

/** Shows `name` above the tabs, or selects it when it is a tab, without restarting the app. */
export async function openRoute(page: Page, name: string, params?: object): Promise<void> {
  await page.evaluate(
    (route) => {
      const { navigation } = globalThis.cuemarkDev;
      const [tabs] = navigation.getRootState().routes;
      const isTab = tabs.state.routeNames.includes(route.name);
      navigation.resetRoot({ routes: isTab ? [tabs] : [tabs, route] } as never);
      if (isTab) navigation.navigate('Tabs', { screen: route.name } as never);
    },
    { name, params },
  );
}

const toButtonPress = (button: Button): ButtonPress =>
  typeof button === 'string' || button instanceof RegExp ? { name: button } : button;

async function pressButton(page: Page, { name, isLongPress, file }: ButtonPress): Promise<void> {
  const fileChooser = file && page.waitForEvent('filechooser');
  const button = getButton(page, name).first();
  await (isLongPress ? longPressForDialog(button) : button.click());
  await (await fileChooser)?.setFiles(file);
}

/** Calls `inspectView` on the route's screen, on each of its tabs and on each of its overlays. */
export async function visitRoute(
  page: Page,
  ids: SeededIds,
  { route, getParams, expectedText, revealingButtons = [], overlayButtons, overlayButtonsByTab }: RouteCase,
  inspectView: (viewName: string) => Promise<void>,
): Promise<void> {
  const inspectedNames = new Set<string>();

  async function visitView(viewName: string, sequences: RouteCase['overlayButtons'] = []) {
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await inspectView(viewName);
    await expect(page.getByText(RECOVERY_TITLE), viewName).toHaveCount(0);
    for (const sequence of sequences) {
      let overlayName = viewName;
      let dialog = page.getByRole('dialog');
      for (const button of [sequence].flat().map(toButtonPress)) {
        await pressButton(page, button);
        overlayName += ` > ${button.name}`;
        await expect(dialog, overlayName).toBeInViewport({ ratio: 0.99 });
        if (!inspectedNames.has(overlayName)) await inspectView(overlayName);
        inspectedNames.add(overlayName);
        const title = JSON.stringify(await dialog.getAttribute('aria-label'));
        dialog = dialog.and(page.locator(`:not([aria-label=${title}])`));
      }
      while ((await page.getByRole('dialog').count()) > 0) await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    }
  }

  await openRoute(page, route, getParams?.(ids));
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  await expect(page.getByText(expectedText).and(exposedElements).first(), route).toBeVisible();
  for (const button of revealingButtons) await pressButton(page, toButtonPress(button));
  await visitView(route, overlayButtons);
  if (!overlayButtonsByTab) return;

  const tabs = page.getByRole('tablist').and(page.locator(':not([aria-label="Sections"])')).getByRole('tab');
  await expect(tabs.first()).toBeVisible();
  const labels = (await tabs.allInnerTexts()).map((text) => text.replace(/\s*\d+$/, ''));
  expect(labels).toEqual(expect.arrayContaining(Object.keys(overlayButtonsByTab)));
  for (const [index, label] of labels.entries()) {
    await tabs.nth(index).click();
    await visitView(`${route} > ${label}`, overlayButtonsByTab[label]);
  }
}
