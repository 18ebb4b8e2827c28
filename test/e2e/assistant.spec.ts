import { getScopePath } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import { grantPlan, seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { seedRecord } from '../support/assistantSeeds';
import { createTestClient, createTestProduct, TEST_WORKSPACE } from '../support/clientRecords';
import { createPdf } from '../support/documentFixtures';
import { createTestUser, getServerContext } from '../support/emulatorAdmin';
import { seedOrganization } from '../support/organizationSeeds';
import { synthesizeSignal } from '../support/speechFixtures';
import { SEGMENT_MS, visit } from '../support/transcripts';
import { selectTemplate } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { createTextNote, getNoteRow, getPlaybackSeconds, importFiles, openNote } from './support/notes';
import { openOrganization } from './support/organizations';
import { PROCESSING_TIMEOUT_MS } from './support/processing';
import { expectTransientText } from './support/transientStates';

const getQuestionField = (page: Page) => page.getByRole('textbox', { name: 'Question' });
const getAnswers = (page: Page) => page.getByRole('article', { name: 'Answer' });

async function askQuestion(page: Page, question: string, scope?: string) {
  if (scope) await page.getByRole('radio', { name: scope }).click();
  await getQuestionField(page).fill(question);
  const answer = getAnswers(page).nth(await getAnswers(page).count());
  await getButton(page, 'Send').click();
  await expect(answer).toBeVisible();
  return answer;
}

async function createEntitledUser() {
  const user = await createTestUser();
  await grantPlan(user.userId);
  return user;
}

/** Waits until the device has the entitlement. */
async function openAssistant(page: Page) {
  await openTab(page, 'Assistant');
  await expect(page.getByText(/hear the moment\.$/)).toBeVisible();
}

test('after the Paywall, an answer from a note plays its moment; history reads offline and clears', async ({
  page,
  context,
}) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await seedProcessedNote(userId, visit.segments, {
    title: 'First visit',
    audioPath: synthesizeSignal('anoisesrc', visit.segments.at(-1).endMs),
  });
  await expect(getNoteRow(page, 'First visit')).toBeVisible();
  await openTab(page, 'Assistant');
  await getQuestionField(page).fill('What did Mrs Okafor say about the budget?');
  await getButton(page, 'Send').click();
  await getButton(page, 'Subscribe to AI Basic').click();
  await expect(getAnswers(page)).toContainText('Our budget is between 350,000 and 400,000.');

  await getButton(page, 'Play from 0:32 · First visit').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual((4 * SEGMENT_MS) / 1000);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /^Ask about this/ }).click();
  await expect(page.getByText('Asking about First visit')).toBeVisible();

  await context.setOffline(true);
  await getQuestionField(page).fill('What was decided?');
  await expect(page.getByText('The Assistant needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getAnswers(page)).toContainText('350,000');
  await context.setOffline(false);
  await getButton(page, 'Send').click();
  await expect(getAnswers(page).nth(1)).toContainText('Mill Lane');

  await getButton(page, 'Clear history').click();
  await getButton(page, 'Clear').click();
  await expect(page.getByRole('heading', { name: 'Ask about this note' })).toBeVisible();
});

test('answers about clients and products have editable conditions and open their records', async ({
  page,
}) => {
  const user = await createEntitledUser();
  const workspace = { ...TEST_WORKSPACE, userId: user.userId };
  await seedRecord(
    workspace,
    'clients',
    createTestClient(
      { preferredAreas: ['Riverside'], budgetMax: '400000', nextFollowUpAt: '2020-01-06' },
      workspace,
    ),
  );
  await seedRecord(
    workspace,
    'products',
    createTestProduct({ area: 'Riverside', price: '350000' }, workspace),
  );
  await seedRecord(
    workspace,
    'products',
    createTestProduct({ name: 'Clocktower Loft', price: '820000' }, workspace),
  );
  await openApp(page);
  await signIn(page, user);
  await selectTemplate(page, 'Real estate');
  const profileReference = getServerContext().firestore.doc(getScopePath(workspace));
  await expect.poll(async () => (await profileReference.get()).get('templateId')).toBe('real_estate');
  await openApp(page);
  await openAssistant(page);

  const productAnswer = await askQuestion(page, 'Which products are under 400k?', 'Products');
  const productRows = productAnswer.getByRole('button', { name: /Lane|Loft/ });
  await expect(productRows).toHaveText([/12 Mill Lane/]);
  await getButton(page, 'Price: under $400,000').click();
  await page.getByRole('textbox', { name: 'Value' }).fill('900k');
  await getButton(page, 'Save').click();
  await expect(productRows).toHaveText([/12 Mill Lane/, /Clocktower Loft/]);
  await getButton(page, 'Add condition').click();
  await page.getByRole('combobox', { name: 'Field' }).selectOption('Area');
  await page.getByRole('combobox', { name: 'Comparison' }).selectOption('Is not');
  await page.getByRole('checkbox', { name: 'Riverside' }).click();
  await getButton(page, 'Save').click();
  await expect(productRows).toHaveText([/Clocktower Loft/]);

  const partialAnswer = await askQuestion(page, 'Which products under 400k have a moat?');
  await expect(partialAnswer).toContainText("I didn't understand “moat”");
  await getButton(page, 'Search without it').click();
  await expect(partialAnswer).toContainText('12 Mill Lane');
  await productRows.click();
  await expect(page).toHaveURL(/\/products\/./);
  await getButton(page, 'Back').click();

  const clientAnswer = await askQuestion(page, 'Who is overdue for a follow-up?', 'Clients');
  await expect(await askQuestion(page, 'What is her budget?')).toContainText('Up to $400,000');
  await clientAnswer.getByRole('button', { name: /Maya Chen/ }).click();
  await getButton(page, 'Ask about this client').click();
  await getButton(page, 'Which properties fit?').click();
  await expect(getAnswers(page).last()).toContainText(/Fits: Maya Chen.*1 property:.*12 Mill Lane/);
});

test("a private note is in no Organisation answer, not even its owner's (acceptance check 6)", async ({
  page,
  createDevice,
}) => {
  const [owner, colleague] = await Promise.all([createEntitledUser(), createEntitledUser()]);
  const { orgId, addMember } = await seedOrganization(owner);
  await addMember(colleague, 'Ben Member');
  await seedNote(owner.userId, { orgId, title: 'Team rates', body: 'The standard commission is 2 percent.' });
  await openOrganization(page, owner);
  await openTab(page, 'Notes');
  await createTextNote(page, { title: 'My rates', body: 'My commission is sentinelprivate.' });
  await getButton(page, 'Back').click();
  await openAssistant(page);
  await expect(await askQuestion(page, 'What is the commission?')).toContainText('sentinelprivate');

  const colleaguePage = await createDevice();
  await openOrganization(colleaguePage, colleague);
  await openAssistant(colleaguePage);
  await expect(await askQuestion(colleaguePage, 'What is the commission?')).toHaveText(
    /^I couldn't find that in your notes\.Report$/,
  );
  for (const device of [page, colleaguePage]) {
    const answer = await askQuestion(device, 'What is the commission?', 'Organisation');
    await expect(answer).toContainText('2 percent');
    await expect(answer).not.toContainText('sentinelprivate');
  }
});

test('a private document is read once included, then cited by page and found by search', async ({ page }) => {
  const buffer = createPdf([
    'A survey of the building, prepared for the buyer.',
    'The boiler was replaced in March and has a warranty of seven years.',
  ]);
  // The import rejects a file without the trailer, so only the server can detect this one's damage.
  const corruptBuffer = Buffer.concat([buffer.subarray(0, 60), Buffer.from('\n%%EOF\n')]);
  await openApp(page);
  await signIn(page, await createEntitledUser());
  await importFiles(page, [
    { name: 'Survey.pdf', mimeType: 'application/pdf', buffer },
    { name: 'Lease.pdf', mimeType: 'application/pdf', buffer: corruptBuffer },
  ]);
  await openAssistant(page);
  await expect(page.getByText('2 files are only on this device')).toBeVisible();
  await expect(await askQuestion(page, 'When was the boiler replaced?')).toContainText(
    "I couldn't find that",
  );

  await expectTransientText(page, 'Reading your files…', () => getButton(page, 'Include').click());
  await expect(page.getByText('Reading your files…')).toBeHidden({ timeout: PROCESSING_TIMEOUT_MS });
  await expect(await askQuestion(page, 'When was the boiler replaced?')).toContainText('in March');
  await getButton(page, 'Open Page 2 · Survey.pdf').click();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Notes');
  await page.getByRole('searchbox').fill('warranty');
  await expect(getNoteRow(page, 'Survey')).toContainText('warranty of seven years');
  await page.getByRole('searchbox').fill('');
  await openNote(page, 'Lease');
  await expect(page.getByText("This file is damaged, so its text can't be searched.")).toBeVisible();
});
