import { readFileSync } from 'node:fs';
import { DAY_MS, getOrganizationPath, MINUTE_MS, toCalendarDate } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import { parse } from 'papaparse';
import { seedNote } from '../../dev/demo/serverSeeds';
import { assignClients } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { PAGE_SIZE } from '../../src/sync/readPages';
import { createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { synthesizeSignal, synthesizeSpeech } from '../support/speechFixtures';
import { MICROPHONE_SPEECH } from './support/browserOptions';
import { addFollowUp, createClient, fillFields, getClientRow, saveForm } from './support/clients';
import { expect, getButton, openApp, openTab, test } from './support/fixtures';
import { getPlaybackSeconds, importFiles, openNote, readSharedFile } from './support/notes';
import { expectText, openOrganization, pressButton, seedAgency } from './support/organizations';
import { getProcessingPanel, PROCESSING_TIMEOUT_MS } from './support/processing';
import { expectTransientText } from './support/transientStates';

const getPastTime = (dayCount: number) => Date.now() - dayCount * DAY_MS;
const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const expectFigure = (page: Page, name: string | RegExp) =>
  expect(page.getByRole('button', { name })).toBeVisible();

async function readCsvReport(page: Page, name: string) {
  const { content } = await readSharedFile(page, () => pressButton(page, name));
  return parse(content.toString(), { header: true, skipEmptyLines: true }).data;
}

test('a personal pipeline gets a stage of its own, and keeps its deals when that is deleted', async ({
  page,
}) => {
  await createClient(page, { Name: 'Maya Chen', 'Deal value': '12,500' });
  await openApp(page, '/clients');
  await pressButton(page, /^Pipeline$/);
  await pressButton(page, 'Stages');
  await pressButton(page, 'Add stage');
  await fillFields(page, { 'Stage name': 'Proposal' });
  await saveForm(page);
  await expectFigure(page, 'Move Proposal up');
  await pressButton(page, /^Back$/);

  await pressButton(page, /^Lead: \$12,500/);
  await pressButton(page, 'Update the deal with Maya Chen');
  await page.getByRole('radio', { name: 'Proposal' }).click();
  await saveForm(page);
  await selectTab(page, 'Proposal, 1');
  await expectText(page, '1 deal worth $12,500');

  await pressButton(page, 'Stages');
  await pressButton(page, /^Proposal$/);
  await pressButton(page, 'Delete stage');
  await pressButton(page, /^Delete$/);
  await pressButton(page, /^Back$/);
  await expectFigure(page, /^Active: \$12,500/);
});

test("a manager reviews the pipeline and a member's week, and shares the reports", async ({
  page,
  createDevice,
}) => {
  const agency = await seedAgency();
  const { orgId, member, admin } = agency;
  const stages = [
    { id: 'active', name: 'Viewing', status: 'active' },
    { id: 'offer', name: 'Offer', status: 'active' },
  ];
  await getServerContext().firestore.doc(getOrganizationPath(orgId)).update({ stages });
  const deal = { createdAt: getPastTime(20), status: 'active' } as const;
  const contactTime = getPastTime(2);
  const [maya] = await agency.addClients(member, [
    { ...deal, name: 'Maya Chen', dealValue: '350000', lastFollowUpAt: contactTime },
    { ...deal, name: 'Omar Haddad', dealValue: '200000' },
  ]);
  await agency.addClients(admin, [{ name: 'Hana Sato', dealValue: '150000' }]);
  await agency.addClients(null, [{ name: '=Pooled', dealValue: '999' }]);
  await agency.addRecords('followUps', [
    createTestFollowUp(
      { clientId: maya.id, at: contactTime, summary: 'Ready to offer' },
      agency.getWorkspace(member),
    ),
  ]);
  await seedNote(member.userId, { orgId, title: 'Second viewing', durationMs: 12 * MINUTE_MS });
  await seedNote(admin.userId, { title: 'Private memo', durationMs: 60 * MINUTE_MS });

  const memberDevice = await createDevice();
  await Promise.all([openOrganization(page, admin), openOrganization(memberDevice, member)]);
  await pressButton(page, 'Manager dashboard');
  await expectFigure(page, 'Open pipeline: $700,000, 3 deals · Up $150,000 since last week');

  await openTab(memberDevice, 'Clients');
  await pressButton(memberDevice, /^Pipeline$/);
  await selectTab(memberDevice, 'Viewing');
  await pressButton(memberDevice, 'Update the deal with Maya Chen');
  await memberDevice.getByRole('radio', { name: 'Offer' }).click();
  await fillFields(memberDevice, { 'Deal value': '340000' });
  await saveForm(memberDevice);
  await pressButton(memberDevice, 'Update the deal with Omar Haddad');
  await memberDevice.getByRole('radio', { name: 'Lost' }).click();
  await memberDevice.getByRole('radio', { name: 'Chose a competitor' }).click();
  await saveForm(memberDevice);

  await expectFigure(page, 'Open pipeline: $490,000, 2 deals · Down $60,000 since last week');
  await expectFigure(page, 'Offer: $340,000, 1 deal · Up $340,000 since last week');
  await pressButton(page, /^Chose a competitor/);
  await expectFigure(page, /Omar Haddad.*\$200,000 · Lost/);
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Noah North: $340,000, 1 deal · Down $210,000 since last week');
  await expectText(page, 'Ready to offer');
  await expectText(page, 'Second viewing');
  await expectFigure(page, /^Changed stage/);
  await pressButton(page, /^Back$/);

  await pressButton(page, /^Reports$/);
  const contactDate = toCalendarDate(contactTime, 'UTC');
  expect(await readCsvReport(page, 'Clients as CSV')).toMatchObject([
    { Name: "'=Pooled", Assignee: 'Pool' },
    { Name: 'Hana Sato', Assignee: 'Ada Admin', Stage: 'Lead', 'Last contact': '' },
    { Name: 'Maya Chen', Assignee: 'Noah North', Stage: 'Offer', Risk: 'Low', 'Last contact': contactDate },
    { Name: 'Omar Haddad', Stage: 'Lost', Risk: '', 'Win or loss reason': 'Chose a competitor' },
  ]);
  expect(await readCsvReport(page, 'Activity as CSV')).toMatchObject([
    { Member: 'Noah North', Activity: 'Recording', Minutes: '12', Summary: 'Second viewing' },
    { Date: contactDate, Client: 'Maya Chen', Activity: 'Call', Summary: 'Ready to offer' },
  ]);
  const pdf = await readSharedFile(page, () => pressButton(page, 'The week as a PDF'));
  expect([pdf.fileName, pdf.content.toString('latin1', 0, 4)]).toEqual([
    expect.stringMatching(/^Harbour Homes.*\.pdf$/),
    '%PDF',
  ]);
});

test('a new phone shows the whole dashboard and the top of the list before its download ends', async ({
  page,
}) => {
  const agency = await seedAgency();
  await agency.addClients(agency.member, Array(PAGE_SIZE).fill({ name: 'Zoe Young', dealValue: '1000' }));
  await agency.addClients(agency.member, [{ name: 'Aaron Abbot', dealValue: '5' }]);
  await agency.runDailyJob();
  let resumeDownload: () => void;
  const resumption = new Promise<void>((resolve) => (resumeDownload = resolve));
  // Only a later page of a feed has a start cursor.
  await page.route(/:runQuery/, async (route) => {
    if (route.request().postData()?.includes('"startAt"')) await resumption;
    await route.continue();
  });

  await openOrganization(page, agency.admin);
  await openTab(page, 'Clients');
  await expect(getClientRow(page, 'Aaron Abbot')).toBeVisible();
  await agency.addClients(agency.member, [{ name: 'Nina Late', dealValue: '20' }]);
  await openTab(page, 'Me');
  await pressButton(page, 'Manager dashboard');
  await expectFigure(page, 'Open pipeline: $200,005, 201 deals');
  await expectText(page, 'Figures as of');

  resumeDownload();
  await expectFigure(page, 'Open pipeline: $200,025, 202 deals');
  await expect(page.getByText('Figures as of')).toBeHidden();
});

test('a comment at a moment of a shared note reaches the member, and plays that moment', async ({
  page,
  createDevice,
}) => {
  const { orgId, admin, member } = await seedAgency();
  const audioPath = synthesizeSignal('anoisesrc', 60_000);
  await seedNote(admin.userId, { orgId, title: 'Model pitch', audioPath, durationMs: 60_000 });
  await openOrganization(page, admin);
  await openTab(page, 'Notes');
  await openNote(page, 'Model pitch');
  await page.getByRole('slider', { name: 'Playback position' }).click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(25);
  await pressButton(page, 'Add comment');
  await fillFields(page, { Comment: 'Ask about the budget here @No' });
  await pressButton(page, 'Mention Noah North');
  await getButton(page, 'Post').click();

  const memberDevice = await createDevice();
  await openOrganization(memberDevice, member);
  await openTab(memberDevice, 'Notes');
  await pressButton(memberDevice, 'Read comments');
  await pressButton(memberDevice, /Ada Admin mentioned you · at 0?0:(29|30)/);
  await expectText(memberDevice, 'Ask about the budget here @Noah North');
  await expect.poll(() => getPlaybackSeconds(memberDevice)).toBeGreaterThan(0);
  // Playback from the start would have reached 1 second only.
  expect(await getPlaybackSeconds(memberDevice)).toBeGreaterThan(25);
});

test("shared minutes pay for a new hire's shared note, up to their cap", async ({ page, createDevice }) => {
  test.slow();
  const { orgId, admin, member } = await seedAgency();
  await openOrganization(page, admin);
  await pressButton(page, 'Shared minutes');
  await pressButton(page, 'Buy minutes');
  await expectTransientText(page, '120-minute pack added', () => pressButton(page, 'Buy 120-minute pack'));
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Noah North');
  await fillFields(page, { 'Minutes a month': '1' });
  await saveForm(page);
  await expectText(page, '0 of 1 minute used');

  const memberDevice = await createDevice();
  await openOrganization(memberDevice, member);
  await openTab(memberDevice, 'Notes');
  const buffer = readFileSync(synthesizeSpeech([{ voice: 'slt', text: MICROPHONE_SPEECH }]));
  await importFiles(memberDevice, { name: 'Visit.wav', mimeType: 'audio/wav', buffer });
  await openNote(memberDevice, 'Visit');
  await expect(getButton(memberDevice, 'Share to use team minutes')).toBeVisible();
  await pressButton(memberDevice, 'Process with AI');
  await pressButton(memberDevice, 'Share and process');
  await expectText(memberDevice, 'Shared with everyone in Harbour Homes');
  await expect(getProcessingPanel(memberDevice)).toBeHidden({ timeout: PROCESSING_TIMEOUT_MS });
  await expectText(page, '119 minutes left');
  await expectText(page, '1 of 1 minute used');

  const audioPath = synthesizeSignal('anoisesrc', 20_000);
  await seedNote(member.userId, { orgId, title: 'Second visit', audioPath, durationMs: 20_000 });
  await pressButton(memberDevice, /^Back$/);
  await openNote(memberDevice, 'Second visit');
  await pressButton(memberDevice, 'Process with AI');
  await expectText(memberDevice, 'Your cap leaves you 0 minutes this month');
});

test("a duplicate's warning names only its holder, and a merge keeps both timelines", async ({ page }) => {
  const { orgId, admin, member, addClients } = await seedAgency();
  const [{ id: clientId }] = await addClients(admin, [
    { name: 'Robert Hale', phone: '+1 202 555 0142', email: 'rob@example.com', company: 'Hale Timber' },
  ]);
  const records = [createTestFollowUp({ clientId, summary: 'Met at the fair', at: Date.now() })];
  await saveOrganizationFollowUps(getServerContext(), admin.userId, { orgId, records });
  await openOrganization(page, member);
  await openTab(page, 'Clients');
  await pressButton(page, 'Add client');
  await fillFields(page, { Name: 'Bob Hale', Phone: '(202) 555-0142', Company: 'Hale & Sons' });
  await saveForm(page);
  const warning = page.getByRole('dialog', { name: 'Is this a duplicate?' });
  await expect(warning).toContainText('A client of Ada Admin');
  await expect(warning).not.toContainText('Robert');
  await pressButton(page, 'Save anyway');
  await addFollowUp(page, { Summary: 'Wants a quote' });

  await assignClients(getServerContext(), admin.userId, {
    orgId,
    clientIds: [clientId],
    assigneeId: member.userId,
  });
  await pressButton(page, 'Merge a duplicate');
  await expectText(page, 'Same phone number');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Robert Hale.*Same phone number/ })
    .click();
  await expectTransientText(page, 'Merged into Bob Hale', () => pressButton(page, 'Merge clients'));
  for (const text of ['Met at the fair', 'Wants a quote', 'rob@example.com', /merged client:.*Hale Timber/s])
    await expectText(page, text);
  await pressButton(page, /^Back$/);
  await expect(getClientRow(page, 'Hale')).toHaveCount(1);
});

test('a client saved offline is checked for duplicates once the phone is online', async ({
  page,
  context,
}) => {
  const { admin, member, addClients } = await seedAgency();
  await addClients(admin, [{ name: 'Katarzyna Nowak', email: 'k.nowak@example.com' }]);
  await openOrganization(page, member);
  await pressButton(page, 'Shared minutes');
  await expectText(page, 'Noah North');
  await pressButton(page, /^Back$/);
  await openTab(page, 'Clients');
  await context.setOffline(true);
  await pressButton(page, 'Add client');
  await fillFields(page, { Name: 'Kasia Nowak', 'E-mail': 'K.Nowak@example.com' });
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Kasia Nowak' })).toBeVisible();
  await pressButton(page, /^Back$/);
  await context.setOffline(false);
  await expectText(page, 'Your team seems to have Kasia Nowak (with Ada Admin) already');
});
