import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildSegments } from '../support/noteFixtures';
import { createClient, createProduct, fillFields, saveForm, selectTemplate } from './support/clients';
import { expect, getButton, openApp, test } from './support/fixtures';
import { getGroup, MEETING_TITLE, openMeeting, saveSheet } from './support/meetingNote';
import { openNote } from './support/notes';
import { pauseToastTimers } from './support/transientStates';
import { openRoute } from './support/visitRoute';

const VISIT_SEGMENTS = buildSegments([
  'Thanks for coming, Maya. Let me show you round. So what do you think?',
  'Oh, we really love the kitchen, but the second bedroom is too small.',
  "That's fair. I will send you the floor plan tomorrow.",
  'Our budget is up to four hundred and twenty thousand.',
  'Okay, and have you got the mortgage agreed?',
  'Nearly. I will get the mortgage letter from the bank.',
  'Good. How about a second viewing on Saturday at 10:30?',
  'Yeah, that works.',
]).map((segment, index) => ({ ...segment, speaker: `Speaker ${(index % 2) + 1}` }));

const getRegion = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

async function readDownload(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'latin1');
}

test("a recorded visit leads to an appointment, a sent follow-up and the next visit's brief", async ({
  page,
}) => {
  test.slow();
  await openMeeting(page, VISIT_SEGMENTS, { scenario: 'visit' });
  await selectTemplate(page, 'Real estate');
  const listing = {
    Area: 'Riverside',
    Price: '350,000',
    Bedrooms: '4',
    Description: 'A house with a garden.',
  };
  const productId = await createProduct(page, { ...listing, Name: '12 Mill Lane' });
  await createProduct(page, { ...listing, Name: '3 Quay Street' });
  await createProduct(page, { ...listing, Name: 'Wharf studio', Bedrooms: '1', Description: 'No garden.' });
  const clientId = await createClient(page, {
    Name: 'Maya Chen',
    'E-mail': 'maya@example.com',
    'Preferred areas': 'Riverside',
    'Maximum budget': '400k',
    Bedrooms: '4',
    Needs: 'Garden',
  });

  await test.step('the note offers its client and its appointment', async () => {
    await openRoute(page, 'Notes');
    await openNote(page, MEETING_TITLE);
    await expect(page.getByText('Is this note about Maya Chen?')).toBeVisible();
    await getButton(page, 'Link client').click();
    await getButton(page, /^Details/).click();
    await getButton(page, /^Properties/).click();
    await getButton(page, /12 Mill Lane/).click();
    await getButton(page, 'Done').click();
    await getButton(page, /Add to agenda.*Sat .*10:30/).click();
    await expect(getGroup(page, 'Suggested appointment')).toBeHidden();
  });

  await test.step('the follow-up keeps an edit, and is logged only once it has gone', async () => {
    await page.evaluate(() => {
      globalThis.cuemarkDev.dependencies.system.openUrl = async (url) => void (globalThis.openedUrl = url);
    });
    await openRoute(page, 'ClientDetail', { clientId });
    await getButton(getGroup(page, 'Suggestion: Budget'), 'Accept').click();
    await getButton(page, 'Send follow-up').click();
    const message = page.getByRole('textbox', { name: 'Message' });
    await message.fill((await message.inputValue()).replace('Hello Maya Chen', 'Dear Maya'));
    await page.getByRole('checkbox', { name: '3 Quay Street' }).click();
    await getButton(page, 'E-mail').click();
    await getButton(page, 'Not yet').click();
    await getButton(page, 'E-mail').click();
    await getButton(page, 'Yes, log it').click();
    expect(decodeURIComponent(await page.evaluate(() => globalThis.openedUrl))).toMatch(
      /^mailto:maya@example.com.*Dear Maya.*To recap.*“Our budget.*You liked: “We really love the kitchen.*My next steps.*floor plan.*Your next steps.*mortgage letter.*10:30.*3 Quay Street: \$350,000 · 4 bed/s,
    );
    await expect(page.getByText('Sent 3 Quay Street')).toHaveCount(1);
  });

  await test.step('the brief prepares the next visit', async () => {
    await createProduct(page, { ...listing, Name: '8 Orchard Close' });
    await openRoute(page, 'ClientDetail', { clientId });
    await expect(getGroup(page, 'Meet Maya Chen')).toBeInViewport();
    await expect(getGroup(page, 'Follow up')).toBeInViewport();
    await expect(getRegion(page, 'Brief')).toContainText(/Message on.*Budget: Up to \$420,000/);
    await expect(getRegion(page, 'They owe')).toContainText('mortgage letter');
    await expect(getRegion(page, 'Liked')).toContainText('love the kitchen');
    await expect(getRegion(page, 'Objected to')).toContainText('The second bedroom is too small');
    await expect(getRegion(page, 'New matches').getByRole('button')).toHaveText([/8 Orchard Close/]);
    await expect(getRegion(page, 'Property history')).toContainText(/3 Quay StreetSent.*12 Mill LaneViewed/);
    await expect(getButton(getRegion(page, 'Matching properties'), /% match/).last()).toContainText(
      /Wharf studio.*80% match.*Wants 4\+ bed/,
    );
    await getButton(getRegion(page, 'I owe'), /^Play from/)
      .first()
      .click();
    await expect(getRegion(page, 'Now playing')).toBeVisible();
  });

  await test.step("the property has the feedback, the owner's report and an image", async () => {
    await openRoute(page, 'ProductDetail', { productId });
    await expect(getRegion(page, 'Liked')).toContainText(/Maya Chen.*love the kitchen/);
    expect(await readDownload(page, /^Report for the owner/)).toMatch(/^%PDF/);
    await getButton(page, 'Share').click();
    expect(await readDownload(page, 'Share as image')).toMatch(/^.PNG/);
    await page.keyboard.press('Escape');
  });

  await test.step('recording the appointment links the note and completes it', async () => {
    await openRoute(page, 'Notes');
    await getButton(page, 'Agenda').click();
    await getButton(page, 'Record Meet Maya Chen').click();
    await getButton(page, 'Start recording').click();
    await expect(getButton(page, /^Stop/)).toBeVisible();
    await expect(page.getByText('With Maya Chen', { exact: true })).toBeVisible();
    await openRoute(page, 'ProductDetail', { productId });
    await expect(page.getByText('Meet Maya Chen').filter({ visible: true }).first()).toBeVisible();
    await openRoute(page, 'Agenda');
    await expect(getGroup(page, 'Follow up with Maya Chen')).toBeVisible();
    await expect(getGroup(page, 'Meet Maya Chen')).toBeHidden();
  });
});

test('a task is added, rescheduled, put in the calendar and ticked, offline', async ({ page, context }) => {
  await openApp(page, '/clients');
  await getButton(page, 'Agenda').click();
  await context.setOffline(true);
  await getButton(page, 'Add a task or appointment').click();
  await fillFields(page, { Title: 'Collect the keys', Date: '2020-01-31', Time: '16:45' });
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();

  await getButton(page, 'Plan Collect the keys').click();
  await getButton(page, 'Move to tomorrow').click();
  await expect(getGroup(page, 'Collect the keys')).toContainText('Tomorrow, 16:45');
  await getButton(page, 'Plan Collect the keys').click();
  await getButton(page, 'Choose a date and time').click();
  await fillFields(page, { Time: '09:15' });
  await saveSheet(page);

  const alertMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await getButton(page, 'Plan Collect the keys').click();
  await getButton(page, 'Add to calendar').click();
  expect(await alertMessage).toMatch(/Collect the keys\n.*09:15/);

  await pauseToastTimers(page);
  await page.getByRole('checkbox', { name: 'Collect the keys' }).click();
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getGroup(page, 'Collect the keys')).toBeVisible();
});
