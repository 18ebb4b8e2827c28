import { expect, type Page } from '@playwright/test';
import { getButton } from './app';
import { LONG_PRESS_MS } from './notes';
import type { SeededIds } from './seedLongText';

export const RECOVERY_TITLE = "This screen couldn't be shown";

type Name = string | RegExp;
interface ButtonSequence {
  name: Name;
  isHeld?: boolean;
  /** A button of the first sheet, and the sheet that replaces it. */
  next?: { name: Name; dialogName: string };
}
type OverlayButton = Name | ButtonSequence;

interface RouteCase {
  route: string;
  getParams?: (ids: SeededIds) => object;
  /** Visible only once the screen has loaded its content. */
  expectedText: Name;
  /** Pressed first, to unfold the rest of the screen. */
  revealingButtons?: Name[];
  /** Buttons that open a sheet or a dialog. */
  overlayButtons?: OverlayButton[];
  /** When set, every tab of the screen is visited, whether or not it is listed. */
  overlayButtonsByTab?: Record<string, OverlayButton[]>;
}

const getNoteParams = ({ noteId }: SeededIds) => ({ noteId });
const getClientParams = ({ clientId }: SeededIds) => ({ clientId });
const getProductParams = ({ productId }: SeededIds) => ({ productId });

export const ROUTE_CASES_BY_AREA: Record<string, RouteCase[]> = {
  notes: [
    {
      route: 'Notes',
      expectedText: 'Quarterly planning',
      overlayButtons: ['Import', 'Switch workspace', /^Filter by type/, /^Filter by date/],
    },
    {
      route: 'NoteDetail',
      getParams: getNoteParams,
      expectedText: 'Full summary',
      revealingButtons: [/^Details/, 'Expand player'],
      overlayButtons: [
        'More actions',
        { name: 'More actions', next: { name: 'Share', dialogName: 'Share' } },
        'All tabs',
        'Chapters',
      ],
      overlayButtonsByTab: {
        Overview: [/^Tags/, /^Link to a client/],
        Transcript: [
          { name: /good morning everyone/, isHeld: true },
          {
            name: /good morning everyone/,
            isHeld: true,
            next: { name: 'Share clip', dialogName: 'Share a clip' },
          },
        ],
        Summary: ['Add a line'],
        'To-dos': ['Add to-do'],
        Speakers: [/^Rename or merge/],
      },
    },
    {
      route: 'NoteDetail',
      getParams: (ids) => ({ noteId: ids.unprocessedNoteId }),
      expectedText: 'Process with AI',
    },
    {
      route: 'NoteDetail',
      getParams: (ids) => ({ noteId: ids.textNoteId }),
      expectedText: 'Garden and parking',
      revealingButtons: ['Find in this note'],
    },
    { route: 'NoteEditor', getParams: (ids) => ({ noteId: ids.textNoteId }), expectedText: 'Done' },
    { route: 'Attachment', getParams: ({ attachmentId }) => ({ attachmentId }), expectedText: '.txt' },
    { route: 'MindMap', getParams: getNoteParams, expectedText: '0:40' },
    { route: 'Comic', getParams: getNoteParams, expectedText: 'Share as image' },
    { route: 'NoteSkills', getParams: getNoteParams, expectedText: 'Run again' },
    { route: 'Translation', getParams: getNoteParams, expectedText: 'Translated into German' },
    { route: 'Trash', expectedText: 'Quarterly planning' },
    { route: 'Recorder', expectedText: 'Lecture' },
  ],
  clients: [
    {
      route: 'Clients',
      expectedText: 'Maximiliane',
      overlayButtons: ['Filter and sort'],
      overlayButtonsByTab: { Pool: [] },
    },
    {
      route: 'ClientDetail',
      getParams: getClientParams,
      expectedText: 'Timeline',
      overlayButtons: ['Delete', /^Deal worth/, 'Add comment', /^Merge a duplicate/],
    },
    { route: 'ClientForm', getParams: getClientParams, expectedText: 'Preferred areas' },
    { route: 'Agenda', expectedText: 'Maximiliane', overlayButtons: [/^Plan /] },
    {
      route: 'Pipeline',
      expectedText: 'Value by stage',
      overlayButtons: [/^Open pipeline/],
      overlayButtonsByTab: {},
    },
    { route: 'PipelineStages', expectedText: 'Counts as Lead', overlayButtons: ['Add stage'] },
    { route: 'TaskForm', getParams: getClientParams, expectedText: 'Appointment' },
    { route: 'SendFollowUp', getParams: getClientParams, expectedText: 'to include' },
    { route: 'FollowUpForm', getParams: getClientParams, expectedText: 'Summary' },
    {
      route: 'FindMatches',
      getParams: ({ clientId }) => ({ clientId, mode: 'find' }),
      expectedText: 'Quarterly planning',
    },
    { route: 'Products', expectedText: 'Quarterly planning', overlayButtons: ['More actions'] },
    {
      route: 'ProductDetail',
      getParams: getProductParams,
      expectedText: 'Maximiliane',
      overlayButtons: ['Share'],
    },
    { route: 'ProductForm', getParams: getProductParams, expectedText: 'Bedrooms' },
    { route: 'Templates', expectedText: 'Real estate' },
    { route: 'FieldForm', getParams: () => ({ scope: 'client' }), expectedText: 'Required' },
    { route: 'CsvImport', getParams: () => ({ scope: 'client' }), expectedText: 'Choose a file' },
    { route: 'Assistant', expectedText: '14 euros', overlayButtons: ['Report'] },
    { route: 'Vocabulary', expectedText: 'Only you see this list', overlayButtons: ['Add'] },
    { route: 'Skills', expectedText: 'Maximiliane' },
    { route: 'SkillForm', getParams: ({ skillId }) => ({ skillId }), expectedText: 'Delete Skill' },
  ],
  account: [
    {
      route: 'Me',
      expectedText: 'Manager dashboard',
      overlayButtons: ['Edit your name', /^Appearance/, /^Delete account/],
    },
    { route: 'Welcome', expectedText: 'Cuemark' },
    { route: 'SignIn', expectedText: 'Send code' },
    { route: 'Storage', expectedText: 'Storage' },
    { route: 'Recovery', expectedText: 'Nothing to review' },
    { route: 'BusinessCard', expectedText: 'Business card' },
    { route: 'Legal', getParams: () => ({ page: 'privacy' }), expectedText: 'Privacy policy' },
    { route: 'Sync', expectedText: 'Sync' },
    { route: 'Conflicts', expectedText: 'Nothing left to choose' },
    { route: 'Devices', expectedText: 'Devices' },
    { route: 'Paywall', expectedText: 'Comic pack' },
    { route: 'Usage', expectedText: 'AI Basic' },
    { route: 'Organizations', expectedText: 'Harbour Homes' },
    { route: 'CreateOrganization', expectedText: 'Organisation name' },
    { route: 'JoinOrganization', expectedText: 'Invitation code' },
    {
      route: 'OrganizationAdmin',
      expectedText: /^[A-Z0-9]{8}$/,
      overlayButtons: [/^Pool rules/],
      overlayButtonsByTab: { Members: [/^Maximiliane/] },
    },
    { route: 'AssignClients', expectedText: 'From' },
    {
      route: 'Dashboard',
      expectedText: 'Value by member',
      overlayButtons: ['Reports'],
      overlayButtonsByTab: { Risk: [/^High risk: /] },
    },
    { route: 'MemberWeek', getParams: ({ memberId }) => ({ memberId }), expectedText: 'Shared recordings' },
  ],
};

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

/** Calls `inspectView` on the route's screen, on each of its tabs and on each of its overlays. */
export async function visitRoute(
  page: Page,
  ids: SeededIds,
  { route, getParams, expectedText, revealingButtons = [], overlayButtons, overlayButtonsByTab }: RouteCase,
  inspectView: (viewName: string) => Promise<void>,
): Promise<void> {
  async function visitView(viewName: string, buttons: OverlayButton[] = []) {
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await inspectView(viewName);
    await expect(page.getByText(RECOVERY_TITLE), viewName).toHaveCount(0);
    for (const button of buttons) {
      const { name, isHeld, next }: ButtonSequence =
        typeof button === 'string' || button instanceof RegExp ? { name: button } : button;
      await getButton(page, name)
        .first()
        .click({ delay: isHeld ? LONG_PRESS_MS : 0 });
      if (next) await getButton(page.getByRole('dialog'), next.name).click();
      await expect(page.getByRole('dialog', { name: next?.dialogName, exact: true })).toBeInViewport({
        ratio: 0.99,
      });
      await inspectView(`${viewName} > ${next?.name ?? name}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    }
  }

  await openRoute(page, route, getParams?.(ids));
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  await expect(page.getByText(expectedText).and(exposedElements).first(), route).toBeVisible();
  for (const name of revealingButtons) await page.getByRole('button', { name }).click();
  await visitView(route, overlayButtons);
  if (!overlayButtonsByTab) return;

  const tabs = page.getByRole('tablist').and(page.locator(':not([aria-label="Sections"])')).getByRole('tab');
  const labels = (await tabs.allInnerTexts()).map((text) => text.replace(/\s*\d+$/, ''));
  expect(labels).toEqual(expect.arrayContaining(Object.keys(overlayButtonsByTab)));
  for (const [index, label] of labels.entries()) {
    await tabs.nth(index).click();
    await visitView(`${route} > ${label}`, overlayButtonsByTab[label]);
  }
}
