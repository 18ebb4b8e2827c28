import './nativeModuleDoubles';
import { readFileSync } from 'node:fs';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { routes } from '../../../src/navigation/routes';
import { expoFileStore } from '../../../src/platform/expoFileStore';
import { MIN_AVAILABLE_BYTES } from '../../../src/recording/recordingLimits';
import { NOTE_TABS } from '../../../src/screens/NoteDetailScreen/noteTabs';
import { getAppRuntime } from '../../../src/services/appRuntime';
import { installPhone } from '../../support/expoRecorderDouble';
import { synthesizeSignal, transcodeFixture } from '../../support/speechFixtures';
import { ORG_ID, seedLocalAccount } from './seedLocalAccount';

const FAILURE_TEXT_PATTERN = /couldn't be (shown|opened)|no longer (available|have access)/;

/** Each route's link. `expectedText` proves that the screen loaded its record. */
const ROUTE_CASES = {
  Notes: { path: 'notes', expectedText: 'Riverside visit' },
  Clients: { path: 'clients', expectedText: 'Ana Silva' },
  Products: { path: 'products', expectedText: 'Loft' },
  Assistant: { path: 'assistant' },
  Me: { path: 'me' },
  Welcome: { path: 'welcome' },
  SignIn: { path: 'sign-in' },
  Storage: { path: 'storage', expectedText: 'Riverside visit' },
  BusinessCard: { path: 'business-card' },
  Legal: { path: 'legal/licenses' },
  Sync: { path: 'sync' },
  Conflicts: { path: 'sync/conflicts' },
  Recovery: { path: 'recovery', expectedText: 'Nothing to review' },
  Recorder: { path: 'recorder' },
  Devices: { path: 'devices' },
  NoteDetail: { path: 'notes/note', expectedText: 'Riverside visit' },
  NoteEditor: { path: 'note-editor/note' },
  Attachment: { path: 'attachments/attachment', expectedText: 'agenda.txt' },
  Trash: { path: 'trash' },
  Paywall: { path: 'plans' },
  Usage: { path: 'usage' },
  MindMap: { path: 'notes/note/mind-map' },
  Comic: { path: 'notes/note/comic', expectedText: 'Share as image' },
  NoteSkills: { path: 'notes/note/skills' },
  Translation: { path: 'notes/note/translation' },
  Vocabulary: { path: 'vocabulary', expectedText: 'Yours' },
  Skills: { path: 'skills', expectedText: 'Risks' },
  SkillForm: { path: 'skill-form/skill' },
  ClientDetail: { path: 'clients/client', expectedText: 'Ana Silva' },
  ClientForm: { path: 'client-form/client' },
  FollowUpForm: { path: 'clients/client/follow-up' },
  SendFollowUp: { path: 'clients/client/send' },
  Agenda: { path: 'agenda' },
  Pipeline: { path: 'pipeline', expectedText: 'Value by stage' },
  PipelineStages: { path: 'pipeline/stages' },
  TaskForm: { path: 'task-form' },
  ProductDetail: { path: 'products/product', expectedText: 'Loft' },
  ProductForm: { path: 'product-form/product' },
  FindMatches: { path: 'find?clientId=client&mode=find' },
  Templates: { path: 'templates', expectedText: 'Loan' },
  FieldForm: { path: 'field-form/client/field' },
  CsvImport: { path: 'csv-import/client' },
  Organizations: { path: 'organizations' },
  CreateOrganization: { path: 'create-organization' },
  JoinOrganization: { path: 'join' },
  OrganizationAdmin: { path: 'organization-admin', orgId: ORG_ID },
  AssignClients: { path: 'assign-clients', orgId: ORG_ID },
  Dashboard: { path: 'dashboard', orgId: ORG_ID },
  MemberWeek: { path: 'dashboard/local', orgId: ORG_ID },
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
jest.requireActual('../../../index');
const RootComponent = registerComponent.mock.lastCall[1]();

let phone;

const getRuntime = () => getAppRuntime(screen.UNSAFE_getByType(App).props.dependencies);

/** Effects run when `act` ends and can start more asynchronous work, so one round is not enough. */
async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < 3; roundIndex++) await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openLink(path: string, orgId: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`cuemark://${path}`);
  render(<RootComponent />);
  await act(async () => (await getRuntime()).preferences.setState({ selectedOrgId: orgId }));
  await flushUpdates();
}

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Returns the account's services after two seconds of audio are captured. */
async function startRecording() {
  await openLink('recorder');
  await pressControl('button', 'Start recording');
  phone.capture(2000);
  return (await getRuntime()).session.store.getState().services;
}

// With an empty cache, the first render includes compiling the whole app.
jest.setTimeout(240_000);

beforeAll(async () => {
  await seedLocalAccount(expoFileStore);
  jest.useFakeTimers();
});

beforeEach(() => {
  const aac = readFileSync(transcodeFixture(synthesizeSignal('anoisesrc', 3000), 'aac'));
  phone = Object.assign(installPhone(Platform.OS, { aac }), { files: expoFileStore });
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.splice(0));
  expect(messages).toEqual([]);
});

afterAll(() => [Paths.document, Paths.cache].forEach((directory) => directory.delete()));

test('the splash screen stays until the first run is on screen, with no server', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  render(<RootComponent />);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await flushUpdates();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(routes.Welcome())).toHaveLength(1);
  expect(screen.UNSAFE_getByType(App).props.dependencies.backend).toBeNull();
});

test.each(Object.keys(routes))('%s opens from its link', async (routeName) => {
  expect(Object.keys(ROUTE_CASES)).toContain(routeName);
  const { path, orgId, expectedText = /\w/ } = ROUTE_CASES[routeName];
  await openLink(path, orgId);

  expect(screen.queryAllByText(FAILURE_TEXT_PATTERN).length).toBe(0);
  expect(
    within(screen.UNSAFE_getByType(routes[routeName]())).getAllByText(expectedText)[0],
  ).toBeOnTheScreen();
});

test('every tab of a processed note renders', async () => {
  await openLink(ROUTE_CASES.NoteDetail.path);
  for (const { label } of Object.values(NOTE_TABS)) {
    await pressControl('tab', label);
    expect(screen.getByRole('tab', { name: label })).toBeSelected();
  }
});

// In development, an element refers to its fiber, so comparing one by value never ends.
test("a client's unchanged next step renders again", async () => {
  await openLink(ROUTE_CASES.ClientDetail.path);
  const { database } = (await getRuntime()).session.store.getState().services;
  for (const update of [
    ['clients', 'client', { status: 'active', nextFollowUpAt: '2040-01-02' }],
    ['notes', 'note', { tags: ['first'] }],
    ['notes', 'note', { tags: [] }],
  ]) {
    await act(() => database.runTransaction((transaction) => transaction.update(...update)));
    await flushUpdates();
    expect(screen.getByRole('checkbox', { name: 'Follow up' })).toBeOnTheScreen();
  }
});

test('a recording continues when Android recreates the activity and remounts the app', async () => {
  const { recorder, database } = await startRecording();
  const { noteId } = recorder.store.getState();
  screen.unmount();

  await openLink('recorder');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressControl('button', 'Stop');
  expect(database.getTable('notes').get(noteId)).toMatchObject({
    status: 'local',
    audio: { extension: 'm4a' },
  });
});

test('a notepad line that is being typed is saved when a limit stops the recording', async () => {
  const { recorder, database } = await startRecording();
  const { noteId } = recorder.store.getState();
  fireEvent.changeText(screen.getByLabelText('Notepad'), 'Ask about parking');

  const availableDiskSpace = jest.replaceProperty(Paths, 'availableDiskSpace', MIN_AVAILABLE_BYTES - 1);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await flushUpdates();
  availableDiskSpace.restore();
  expect(database.getTable('notes').get(noteId)).toMatchObject({
    status: 'local',
    markers: [{ kind: 'text', text: 'Ask about parking' }],
  });
});
