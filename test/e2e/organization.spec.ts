import { readFileSync } from 'node:fs';
import { DAY_MS, MINUTE_MS } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { claimClient } from '../../functions/src/features/organizations/pool';
import { createTestProduct } from '../support/clientRecords';
import { createTestUser, getServerContext } from '../support/emulatorAdmin';
import { synthesizeSignal } from '../support/speechFixtures';
import {
  addFollowUp,
  createClient,
  fillFields,
  getClientRow,
  saveForm,
  selectTemplate,
} from './support/clients';
import { expect, openApp, openTab, setDevSettings, signIn, test } from './support/fixtures';
import { createTextNote, getNoteRow, getPlaybackSeconds, importFiles, openNote } from './support/notes';
import { expectText, openOrganization, pressButton, seedAgency } from './support/organizations';
import { expectTransientText } from './support/transientStates';

const getPastTime = (dayCount: number) => Date.now() - dayCount * DAY_MS;

test('an admin sets up an organisation, and a colleague joins by its link and leaves', async ({
  page,
  createDevice,
}) => {
  await openApp(page, '/organizations');
  await signIn(page);
  await pressButton(page, 'Create an organisation');
  await fillFields(page, { 'Organisation name': 'Harbour Homes', 'Your name': 'Ada Admin' });
  await pressButton(page, /^Create$/);
  await pressButton(page, 'Organisation admin');
  const codeText = page.getByRole('group', { name: 'Invitation code' }).getByText(/^[A-Z0-9]{8}$/);
  const revokedCode = await codeText.innerText();
  await pressButton(page, 'Replace the code');
  await pressButton(page, /^Replace$/);
  await expect(codeText).not.toHaveText(revokedCode);
  const inviteCode = await codeText.innerText();
  await pressButton(page, 'Pool rules');
  await fillFields(page, { 'Claim limit': '5' });
  await saveForm(page);
  await expectText(page, 'up to 5 clients each');
  await page.getByRole('tab', { name: 'Units' }).click();
  await pressButton(page, 'Add a unit to Harbour Homes');
  await fillFields(page, { Name: 'North' });
  await saveForm(page);

  const colleague = await createDevice();
  await openApp(colleague, `/join/${revokedCode}`);
  await signIn(colleague);
  await fillFields(colleague, { 'Your name': 'Noah North' });
  await expectTransientText(colleague, "That code isn't valid", () => pressButton(colleague, /^Join$/));
  await fillFields(colleague, { 'Invitation code': `cuemark://join/${inviteCode}` });
  await pressButton(colleague, /^Join$/);
  await openTab(colleague, 'Me');

  await page.getByRole('tab', { name: 'Members' }).click();
  await pressButton(page, 'Noah North');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await page.getByRole('combobox', { name: 'Unit' }).selectOption({ label: 'North' });
  await saveForm(page);
  await expectText(colleague, "You're a manager");
  await pressButton(colleague, 'Edit your name');
  await fillFields(colleague, { Name: 'Noah Novak' });
  await saveForm(colleague);
  await expectText(page, 'Noah Novak');
  await selectTemplate(page, 'Retail');

  await pressButton(colleague, /^Organisations/);
  await pressButton(colleague, 'Leave Harbour Homes');
  await pressButton(colleague, /^Leave$/);
  await expectText(colleague, 'Work as a team');
});

test('acceptance 6: a private note is hidden from a teammate, who plays it once it is moved', async ({
  page,
  createDevice,
}) => {
  const { admin, member } = await seedAgency();
  await openOrganization(page, member);
  await openTab(page, 'Notes');
  await createTextNote(page, { title: 'Salary review' });
  await pressButton(page, /^Back$/);
  await importFiles(page, {
    name: 'Viewing.wav',
    mimeType: 'audio/wav',
    buffer: readFileSync(synthesizeSignal('anoisesrc', 20_000)),
  });
  await openNote(page, 'Viewing');
  await pressButton(page, /^Workspace/);
  await pressButton(page, 'Harbour Homes');
  await expectText(page, 'Every member will be able to read it');
  await pressButton(page, 'Move note');
  await expectText(page, 'Shared with everyone in Harbour Homes');
  await expect(page.getByRole('button', { name: /^Workspace/ })).toHaveCount(0);

  const teammate = await createDevice();
  await openOrganization(teammate, admin);
  await openTab(teammate, 'Notes');
  await expect(getNoteRow(teammate, 'Viewing')).toBeVisible();
  await expect(teammate.getByText('Salary review')).toHaveCount(0);
  await openNote(teammate, 'Viewing');
  await pressButton(teammate, /^Play$/);
  await expect.poll(() => getPlaybackSeconds(teammate)).toBeGreaterThan(0);
});

test('acceptance 7: the daily job releases an idle client, who can be claimed and released', async ({
  page,
}) => {
  const agency = await seedAgency();
  const [client] = await agency.addClients(agency.member, [
    { name: 'Maya Chen', createdAt: getPastTime(31) },
  ]);
  await openOrganization(page, agency.member);
  await openTab(page, 'Clients');
  await expectText(page, '1 client will soon return to the pool');

  await agency.runDailyJob();
  await expectText(page, 'No clients yet');
  expect(await agency.readRecord('clients', client.id)).toMatchObject({ inPool: true, assigneeId: null });
  await page.getByRole('tab', { name: 'Pool' }).click();
  await pressButton(page, 'Claim Maya Chen');
  await expectText(page, 'The pool is empty');
  await page.getByRole('tab', { name: 'Assigned' }).click();
  await getClientRow(page, 'Maya Chen').click();
  await expectText(page, 'Claimed by you');
  await expectText(page, 'Returned to the pool without a follow-up');

  await pressButton(page, 'Release to pool');
  await pressButton(page, /^Release$/);
  await expectText(page, 'No clients yet');
  expect(await agency.countClients(null)).toBe(1);
});

test('acceptance 8: a claim is refused at the limit, when it is too late and offline', async ({
  page,
  context,
}) => {
  const agency = await seedAgency();
  await agency.addClients(agency.member, 19);
  const [takenClient, unindexedClient] = await agency.addClients(null, [
    { name: 'Omar Haddad' },
    { name: "Søren O'Brien", phone: '202 555 0102' },
    { name: 'Élise Roy' },
  ]);
  await agency.getCollection('clients').doc(unindexedClient.id).update({ searchPrefixes: null });
  await agency.runDailyJob();
  await agency.addClients(null, 50);
  await openOrganization(page, agency.member);
  await createClient(page, { Name: 'Twentieth' });
  await expectText(page, 'Added by you');
  await openApp(page, '/clients');
  await page.getByRole('tab', { name: 'Pool' }).click();

  for (const searchText of ["O'Brien", 'obrien soren', '+1 202 555 0102']) {
    await page.getByRole('searchbox').fill('client xyz');
    await expectText(page, 'No client in the pool matches');
    await page.getByRole('searchbox').fill(searchText);
    await expectText(page, "Søren O'Brien");
  }
  await page.getByRole('searchbox').fill('omar');
  await expectText(page, 'Omar Haddad');
  await claimClient(getServerContext(), agency.admin.userId, {
    orgId: agency.orgId,
    clientId: takenClient.id,
  });
  await expectTransientText(page, 'Already claimed', () => pressButton(page, 'Claim Omar Haddad'));

  await page.getByRole('searchbox').fill('eli');
  await expectTransientText(page, 'Claim limit reached', () => pressButton(page, 'Claim Élise Roy'));
  expect(await agency.countClients(agency.member)).toBe(20);

  await context.setOffline(true);
  await expectText(page, 'The pool loads when');
  await expectTransientText(page, 'This needs a connection', () => pressButton(page, 'Claim Élise Roy'));
});

test('removing a member hands their work over and clears the organisation from their device', async ({
  page,
  createDevice,
}) => {
  const agency = await seedAgency();
  const [client] = await agency.addClients(agency.member, [{ name: 'Maya Chen' }]);
  await agency.addRecords('products', [createTestProduct({}, agency.getWorkspace(agency.member))]);
  for (const deletedAt of [null, Date.now()])
    await seedNote(agency.member.userId, { orgId: agency.orgId, deletedAt });
  const memberDevice = await createDevice();
  await openOrganization(memberDevice, agency.member);
  await openTab(memberDevice, 'Clients');
  await getClientRow(memberDevice, 'Maya Chen').click();
  await addFollowUp(memberDevice, { Summary: 'Wants a second viewing' });
  await expect
    .poll(async () => (await agency.readRecord('clients', client.id)).lastFollowUpAt)
    .not.toBeNull();

  await openOrganization(page, agency.admin);
  await pressButton(page, 'Organisation admin');
  await page.getByRole('tab', { name: 'Members' }).click();
  await pressButton(page, 'Noah North');
  await pressButton(page, 'Remove from organisation');
  await page.getByRole('combobox', { name: 'Hand over to' }).selectOption({ label: 'Ada Admin' });
  await expectText(page, '1 client will go to Ada Admin 1 property will go to Ada Admin');
  await expectText(page, '1 shared note will go to Ada Admin');
  await expectTransientText(page, 'Noah North was removed', () => pressButton(page, 'Remove member'));
  await openApp(page, `/clients/${client.id}`);
  await expectText(page, 'Handed over to you');
  await expectText(page, 'Wants a second viewing');

  await expectText(memberDevice, 'you no longer have access');
  await openApp(memberDevice, '/organizations');
  await expectText(memberDevice, 'Work as a team');
  await openApp(memberDevice, '/clients');
  await expectText(memberDevice, 'No clients yet');
  await expectText(memberDevice, 'You were removed from Harbour Homes');
});

test('a manager assigns many clients, and the dashboard shows only their subtree', async ({ page }) => {
  const agency = await seedAgency();
  const { orgId, member } = agency;
  const manager = await agency.addMember(await createTestUser(), 'Mia Manager', 'manager', agency.northId);
  const highRiskFields = { createdAt: getPastTime(25), nextFollowUpAt: '2020-01-01' };
  await agency.addClients(member, [{ name: 'Maya Chen', ...highRiskFields }]);
  await agency.addClients(agency.admin, [{ name: 'Outside the subtree', ...highRiskFields }]);
  await agency.addClients(null, 3);
  await seedNote(member.userId, { orgId, durationMs: 12 * MINUTE_MS });
  await seedNote(member.userId, { durationMs: 60 * MINUTE_MS });

  await openOrganization(page, manager);
  await openApp(page, '/assign-clients');
  await page.getByRole('combobox', { name: 'From' }).selectOption({ label: 'The pool' });
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await pressButton(page, 'Assign to');
  await expectTransientText(page, '3 clients assigned to Noah North', () => pressButton(page, 'Noah North'));

  await openApp(page, '/dashboard');
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByRole('group', { name: 'Noah North' }).getByRole('button')).toHaveText([
    /^Noah North/,
    '4 clients20% of the limit',
    '0 follow-upsin 30 days',
    '12 minrecorded',
  ]);
  await expect(page.getByRole('group', { name: 'Ada Admin' })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Risk' }).click();
  await pressButton(page, 'High risk: 1 client, 25% of open clients');
  await getClientRow(page, 'Maya Chen').click();
  await addFollowUp(page, { Summary: 'Called on behalf of Noah' });
  await expect.poll(async () => (await agency.getCollection('followUps').get()).size).toBe(1);

  await openApp(page, '/dashboard');
  await page.getByRole('tab', { name: 'Risk' }).click();
  await expectText(page, 'Nothing is overdue');
  await page.getByRole('tab', { name: 'Members' }).click();
  await page
    .getByRole('group', { name: 'Mia Manager' })
    .getByRole('button', { name: '1 follow-up,' })
    .click();
  await expect(getClientRow(page, 'Maya Chen')).toBeVisible();
});

test('the dev panel opens the demo organisation in one tap', async ({ page }) => {
  await openApp(page);
  await setDevSettings(page, { isPanelVisible: true });
  await pressButton(page, 'Open dev panel');
  await pressButton(page, 'Priya Nair');
  await expect(getClientRow(page, 'Maya Chen')).toBeVisible({ timeout: 90_000 });
  await openTab(page, 'Notes');
  await openNote(page, 'Viewing at Mill Lane');
  await page
    .getByRole('button', { name: /^Play from/ })
    .first()
    .click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
});
