import { DAY_MS } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { getInviteCode } from '../../functions/src/features/organizations/invitations';
import { assignClients } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { createTestFollowUp } from '../support/clientRecords';
import { createTestEmail, getServerContext, readSignInCode } from '../support/emulatorAdmin';
import { downloadFile } from './support/account';
import { fillFields, getClientRow, saveForm } from './support/clients';
import { expect, getButton, openApp, openTab, test } from './support/fixtures';
import { getNoteRow, openNote } from './support/notes';
import { expectText, openOrganization, pressButton, seedAgency } from './support/organizations';
import { expectTransientText, pauseToastTimers } from './support/transientStates';

test.describe('first run', () => {
  test.use({ skipsFirstRun: false });

  test('a new hire joins their unit with its code in 6 taps', async ({ page }) => {
    const { orgId, admin, northId, getCollection } = await seedAgency();
    const { inviteCode } = await getInviteCode(getServerContext(), admin.userId, { orgId, unitId: northId });
    const email = createTestEmail();
    const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
    async function typeText(fieldName: string, text: string) {
      await expect(getField(fieldName)).toBeFocused();
      await page.keyboard.insertText(text);
    }

    await openApp(page, '/');
    await getButton(page, 'Join my team').click();
    await getButton(page, 'Continue').click();
    await typeText('Invitation code', inviteCode);
    await getField('Your name').click();
    await typeText('Your name', 'Hana Hire');
    await getButton(page, 'Sign in and join').click();
    await getField('E-mail').click();
    await typeText('E-mail', email);
    await getButton(page, 'Send code').click();
    await expect(getField('Code')).toBeVisible();
    const code = await readSignInCode(email);

    await expectTransientText(page, "You're now in Harbour Homes", () => typeText('Code', code));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const { docs } = await getCollection('memberships').where('email', '==', email).get();
    expect(docs.map((member) => member.get('unitId'))).toEqual([northId]);
  });
});

test('forms that are open while their clients change hands reach the new assignee', async ({
  page,
  createDevice,
}) => {
  const { orgId, admin, member, addClients } = await seedAgency();
  const [maya, omar] = await addClients(member, [{ name: 'Maya Chen' }, { name: 'Omar Haddad' }]);
  async function reassignAndSave(clientId: string, expectedText: string) {
    const detailItem = page.getByText('Merge a duplicate');
    await expect(detailItem).toBeAttached();
    await assignClients(getServerContext(), admin.userId, {
      orgId,
      clientIds: [clientId],
      assigneeId: admin.userId,
    });
    // Client detail, under the form, empties when the client has left the device.
    await expect(detailItem).not.toBeAttached();
    await saveForm(page);
    await expectText(page, expectedText);
    await pressButton(page, /^Back$/);
  }

  await openOrganization(page, member);
  await openTab(page, 'Clients');
  await getClientRow(page, 'Maya Chen').click();
  await pressButton(page, 'Add follow-up');
  await fillFields(page, { Summary: 'Will offer on Friday' });
  await pauseToastTimers(page);
  await reassignAndSave(maya.id, 'Saved for the next assignee');
  await getClientRow(page, 'Omar Haddad').click();
  await pressButton(page, /^Edit$/);
  await fillFields(page, { Company: 'Haddad Imports' });
  await reassignAndSave(omar.id, 'you no longer have access');
  await expectText(page, 'Omar Haddad changed hands');

  const successor = await createDevice();
  await openOrganization(successor, admin);
  await openTab(successor, 'Clients');
  await pressButton(successor, 'Read comments');
  await pressButton(successor, /Company: Haddad Imports/);
  await pressButton(successor, /^Back$/);
  await expect(getButton(successor, 'Read comments')).toHaveCount(0);
  await getClientRow(successor, 'Maya Chen').click();
  await expectText(successor, 'Logged late');
  await expectText(successor, 'Will offer on Friday');
});

test('the pool is announced, refreshed, exported and named on a note, and the invitation code stays current', async ({
  page,
}) => {
  const { orgId, admin, member, addClients, readInviteCode } = await seedAgency();
  await addClients(admin, 20);
  const [{ id: clientId }] = await addClients(null, [{ name: 'Élise Roy' }]);
  await seedNote(member.userId, { orgId, clientId, title: 'First call' });
  await seedNote(admin.userId, { orgId, title: 'Inherited', isHandedOver: true });
  await page.clock.install();
  await openOrganization(page, admin);

  await openTab(page, 'Notes');
  await expect(getNoteRow(page, 'First call')).toContainText('Noah North');
  await expect(getNoteRow(page, 'Inherited')).toContainText('Former member');
  await openNote(page, 'First call');
  await expectText(page, 'In the pool');
  await pressButton(page, /^Back$/);

  await openTab(page, 'Clients');
  await pressButton(page, 'Add client');
  await expectText(page, 'This client will go to the pool');
  await fillFields(page, { Name: 'One Too Many' });
  await saveForm(page);
  await expectText(page, '1 new client went to the pool');
  await page.getByRole('tab', { name: 'Pool' }).click();
  await expect(getButton(page, 'Claim One Too Many')).toBeVisible();
  await addClients(null, [{ name: 'Late Arrival' }]);
  await page.clock.fastForward(15_000);
  await expectText(page, 'Late Arrival');
  await pressButton(page, 'More actions');
  const { bytes } = await downloadFile(page, /^Export as CSV/);
  for (const name of ['Client 20', 'Élise Roy', 'One Too Many']) expect(bytes.toString()).toContain(name);

  await openTab(page, 'Me');
  await pressButton(page, 'Organisation admin');
  await expectText(page, await readInviteCode());
  await changeOrganization(getServerContext(), admin.userId, {
    orgId,
    change: { kind: 'rotate_invite_code' },
  });
  await page.clock.fastForward(15_000);
  await expectText(page, await readInviteCode());
});

test('the name entered for a second organisation is not copied to an empty profile', async ({ page }) => {
  const { admin, readRecord } = await seedAgency();
  await openOrganization(page, admin);
  await pressButton(page, /^Organisations/);
  await pressButton(page, 'Create an organisation');
  await fillFields(page, { 'Organisation name': 'Tutors', 'Your name': 'Dr Ada' });
  await expectTransientText(page, "You're now in Tutors", () => pressButton(page, /^Create$/));

  // The form starts with the profile's name.
  await pressButton(page, 'Create an organisation');
  await expect(page.getByRole('textbox', { name: 'Your name', exact: true })).toHaveValue('');
  expect(await readRecord('memberships', admin.userId)).toMatchObject({ displayName: 'Ada Admin' });
});

test('an open dashboard follows new follow-ups, back-dated ones and releases', async ({ page }) => {
  const { orgId, admin, member, addClients } = await seedAgency();
  const [client, releasedClient] = await addClients(member, 2);
  const saveFollowUp = (at: number) =>
    saveOrganizationFollowUps(getServerContext(), member.userId, {
      orgId,
      records: [createTestFollowUp({ clientId: client.id, at })],
    });
  await page.clock.install();
  await openOrganization(page, admin);
  await pressButton(page, 'Manager dashboard');
  await page.getByRole('tab', { name: 'Members' }).click();
  const workload = page.getByRole('group', { name: 'Noah North' });
  await expect(workload).toContainText(/2 clients.*0 follow-ups/);

  await saveFollowUp(Date.now());
  await expect(workload).toContainText('1 follow-up');
  // It leaves `lastFollowUpAt` unchanged, so only polling finds it.
  await saveFollowUp(Date.now() - 2 * DAY_MS);
  await assignClients(getServerContext(), admin.userId, {
    orgId,
    clientIds: [releasedClient.id],
    assigneeId: null,
  });
  await page.clock.fastForward(15_000);
  await expect(workload).toContainText(/1 client.*2 follow-ups/);
});

test('a claimed client is released instead of deleted, and a bulk deletion from the pool can be undone', async ({
  page,
}) => {
  const { admin, addClients, countClients } = await seedAgency();
  await addClients(admin, [{ name: 'Maya Chen', reassignedAt: Date.now() }]);
  await addClients(null, 2);
  await openOrganization(page, admin);
  await openTab(page, 'Clients');
  await getClientRow(page, 'Maya Chen').click();
  await pressButton(page, /^Delete$/);
  await expectTransientText(page, '1 client released to the pool', () => pressButton(page, /^Release$/));

  await openTab(page, 'Me');
  await pressButton(page, 'Organisation admin');
  await pressButton(page, 'Assign clients');
  await page.getByRole('combobox', { name: 'From' }).selectOption({ label: 'The pool' });
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await pressButton(page, /^Delete/);
  await expectTransientText(page, '3 clients deleted', () => pressButton(page, /^Delete clients$/));
  await pressButton(page, /^Back$/);
  await page.getByRole('tab', { name: 'Deleted' }).click();
  await pressButton(page, 'Restore all 3');
  await expectText(page, 'No deleted clients');
  expect(await countClients(null)).toBe(3);
});
