import { DAY_MS } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import axe, { type RunOptions } from 'axe-core';
import { grantPlan, seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { deleteAccount } from '../../functions/src/features/account/deleteAccount';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { linkingConfig } from '../../src/navigation/linking';
import { getServerContext } from '../support/emulatorAdmin';
import { SAMPLE_AUDIO } from '../support/sampleRecords';
import { visit } from '../support/transcripts';
import { fillFields, saveForm } from './support/clients';
import { expect, getButton, openApp, openWithDefaultPreferences, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutChecks';
import { openOrganization, seedAgency } from './support/organizations';
import {
  getRecordedSeconds,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';
import { ROUTE_CASES_BY_AREA } from './support/routeCases';
import { LONG_NAME, seedLongText } from './support/seedLongText';
import { openRoute, RECOVERY_TITLE, visitRoute } from './support/visitRoute';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

// Colours do not depend on the width, nor layout on the scheme, so two passes cover all four pairs.
const DISPLAYS = [
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
] as const;
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

// Injected once per page load: parsing axe for every check costs more than the checks.
test.beforeEach(async ({ context }) => {
  await context.addInitScript(axe.source);
});

async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  const options: RunOptions = {
    resultTypes: ['violations'],
    preload: false,
    selectors: false,
    ...(ruleIds && { runOnly: ruleIds }),
  };
  const violations = await page.evaluate(async (options) => {
    // The screen behind a dialog is inspected separately.
    const dialog = document.querySelector('[role="dialog"]:not([aria-hidden="true"] *)');
    return (await window.axe.run(dialog ?? document, options)).violations;
  }, options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
    );
}

async function expectAccessibleView(page: Page, viewName: string): Promise<void> {
  for (const { colorScheme, viewport } of DISPLAYS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      // Paper fades a touchable's background for 150 ms, and axe would measure an intermediate colour.
      for (const animation of document.getAnimations())
        if (animation instanceof CSSTransition) animation.finish();
    });
    const ruleIds = colorScheme === 'dark' ? COLOR_RULE_IDS : undefined;
    const message = `${viewName}, ${colorScheme}, ${viewport.width} dp`;
    expect.soft(await findAxeViolations(page, ruleIds), message).toEqual([]);
    // A list lays its rows out again some time after a resize.
    await expect.poll(() => page.evaluate(findLayoutProblems), { message }).toEqual([]);
  }
}

/** Waits for the overlay named `title`, inspects it and closes it. */
async function expectAccessibleOverlay(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('dialog', { name: title })).toBeInViewport({ ratio: 0.99 });
  await expectAccessibleView(page, title);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

test('every route has a case', () => {
  const { Tabs: tabs, ...stackScreens } = linkingConfig.screens;
  const expectedRoutes = Object.keys({ ...stackScreens, ...(tabs as { screens: object }).screens });
  const coveredRoutes = Object.values(ROUTE_CASES_BY_AREA).flatMap((cases) =>
    cases.map(({ route }) => route),
  );
  expect(new Set(coveredRoutes)).toEqual(new Set(expectedRoutes));
});

for (const [area, routeCases] of Object.entries(ROUTE_CASES_BY_AREA)) {
  test(`the ${area} screens pass axe, have 48 dp targets and fit 320 and 430 dp`, async ({ page }) => {
    test.slow();
    const ids = await seedLongText();
    await openOrganization(page, ids.user);
    for (const routeCase of routeCases)
      await visitRoute(page, ids, routeCase, (viewName) => expectAccessibleView(page, viewName));
  });
}

test("the overlays that depend on the account's and the server's state pass the same checks", async ({
  page,
}) => {
  test.slow();
  const { orgId, admin, member, addClients } = await seedAgency();
  await preparePurchase(getServerContext(), { userId: admin.userId, orgId });
  const [unprocessedNote, processedNote] = await Promise.all([
    seedNote(member.userId, { audio: SAMPLE_AUDIO, durationMs: 60_000 }),
    seedProcessedNote(member.userId, visit.segments),
    grantPlan(admin.userId, 'minutes_120', orgId),
    addClients(member, [{ name: LONG_NAME, createdAt: Date.now() - 29 * DAY_MS }]),
  ]);
  await page.route('**/getServerCapabilities', (route) =>
    route.fulfill({ json: { result: { languages: ['en'], canWrite: true } } }),
  );
  await openOrganization(page, member);

  await openRoute(page, 'Clients');
  await getButton(page, 'Review').click();
  await expectAccessibleOverlay(page, 'Returning to the pool');

  await openRoute(page, 'NoteDetail', { noteId: processedNote.id });
  await getButton(page, /^Details/).click();
  await getButton(page, /^Language of the notes/).click();
  await expectAccessibleOverlay(page, 'Language of the notes');

  await openRoute(page, 'NoteDetail', { noteId: unprocessedNote.id });
  // Shown once the organisation's minutes have synced.
  await expect(getButton(page, 'Share to use team minutes')).toBeVisible();
  await getButton(page, 'Process with AI').click();
  await expectAccessibleOverlay(page, 'Use team minutes?');

  await openRoute(page, 'ClientForm');
  await fillFields(page, { Name: LONG_NAME });
  await saveForm(page);
  await expectAccessibleOverlay(page, 'Is this a duplicate?');

  await openWithDefaultPreferences(page, '/notes');
  await expectAccessibleOverlay(page, 'Back up your recordings?');

  await getServerContext().auth.updateUser(member.userId, { disabled: true });
  await openApp(page);
  await expectAccessibleOverlay(page, "You've been signed out");

  await deleteAccount(getServerContext(), member.userId, []);
  await expectAccessibleOverlay(page, 'Your account was deleted');
});

test('a sheet holds the keyboard focus, closes on Escape and returns the focus', async ({ page }) => {
  await openApp(page);
  const importButton = page.getByRole('button', { name: 'Import', exact: true });
  await importButton.press('Enter');
  const dialog = page.getByRole('dialog', { name: 'Import' });
  const focusedDialog = dialog.and(page.locator(':focus-within'));
  await expect(focusedDialog).toBeVisible();
  for (const key of ['Shift+Tab', 'Tab', 'Tab', 'Tab', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(focusedDialog).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(importButton).toBeFocused();
});

test('a rendering error shows the recovery view and the recording continues', async ({ page }) => {
  await openApp(page, '/recorder');
  await startRecording(page);
  await expectAccessibleView(page, 'Recorder while recording');
  await getButton(page, 'Add photo').click();
  await expectAccessibleOverlay(page, 'Photo at');
  const secondsBeforeError = await getRecordedSeconds(page);

  // The screen destructures its required params, so it throws while rendering without them.
  await openRoute(page, 'Legal');
  await expect(page.getByText(RECOVERY_TITLE)).toBeVisible();
  await expectAccessibleView(page, 'Recovery view');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessibleView(page, 'Notes while recording');

  await openRoute(page, 'Recorder');
  await waitForRecordedSeconds(page, Math.max(secondsBeforeError, await getRecordedSeconds(page)) + 1);
  await stopRecording(page);
  const scrubber = page.getByRole('slider', { name: 'Playback position' });
  await expect
    .poll(async () => Number(await scrubber.getAttribute('aria-valuemax')))
    .toBeGreaterThan(secondsBeforeError);

  // Storage lists only the files on the device, which a seeded account lacks.
  const storageCase = { route: 'Storage', expectedText: 'Meeting', overlayButtons: [/^Meeting/] };
  await visitRoute(page, null, storageCase, (viewName) => expectAccessibleView(page, viewName));
});
