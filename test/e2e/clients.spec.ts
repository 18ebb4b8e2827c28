import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { synthesizeSpeech } from '../support/speechFixtures';
import {
  addFollowUp,
  chooseCsvFile,
  createClient,
  createProduct,
  fillFields,
  getClientRow,
  saveForm,
  selectTemplate,
} from './support/clients';
import { expect, openApp, openTab, setDevSettings, signIn, test } from './support/fixtures';
import { getNoteRow, importFiles, openNote } from './support/notes';
import { processOpenNote } from './support/processing';
import { freezePlayback } from './support/transientStates';

async function exportCsv(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'More actions' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 9: a required custom field blocks saving and is highlighted', async ({ page }) => {
  await openApp(page, '/templates');
  await page.getByRole('button', { name: 'Add client field' }).click();
  await page.getByRole('radio', { name: 'Select', exact: true }).click();
  await fillFields(page, { 'Field name': 'Loan approved', Options: 'Yes, No' });
  await page.getByRole('switch', { name: 'Required' }).click();
  await saveForm(page);
  await expect(page.getByText('Select · Required')).toBeVisible();

  await openApp(page, '/client-form');
  await fillFields(page, { Name: 'Maya Chen' });
  const field = page.getByRole('combobox', { name: 'Loan approved' });
  await expect(field).toBeAttached();
  await expect(field).not.toBeInViewport();
  await saveForm(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Loan approved is required.' })).toBeInViewport();

  await field.selectOption({ label: 'Yes' });
  await saveForm(page);
  await expect(page.getByRole('group', { name: 'Loan approved' })).toContainText('Yes');
});

test('acceptance check 10: a match appears on the client and on the property, offline', async ({
  page,
  context,
}) => {
  await selectTemplate(page, 'Real estate');
  await createProduct(page, { Name: '12 Mill Lane', Area: 'Riverside', Price: '350,000' });
  await createClient(page, {
    Name: 'Maya Chen',
    'Preferred areas': 'Riverside',
    'Minimum budget': '300k',
    'Maximum budget': '$400,000',
  });
  await context.setOffline(true);

  await page
    .getByRole('region', { name: 'Matching properties' })
    .getByRole('button', { name: '12 Mill Lane' })
    .click();
  const matchingClients = page.getByRole('region', { name: 'Matching clients' });
  await expect(matchingClients.getByRole('button', { name: 'Maya Chen' })).toContainText(
    /80% match.*Preferred area.*Within budget/,
  );

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await saveForm(page);
  await expect(page.getByText('Only available properties are matched.')).toBeVisible();
});

test('an overdue follow-up is due until a follow-up is added', async ({ page }) => {
  await createClient(page, { Name: 'Maya Chen', 'Next follow-up': '2020-01-31' });
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Clients');
  await expect(getClientRow(page, 'Maya Chen')).toContainText('Medium risk');
  const dueSummary = page.getByRole('button', { name: /Due.*1 overdue/ });
  await expect(dueSummary).toBeVisible();
  await getClientRow(page, 'Maya Chen').click();
  await expect(page.getByText('The next follow-up is overdue (+30)')).toBeVisible();

  await addFollowUp(page, { Summary: 'Booked a viewing.' });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getClientRow(page, 'Maya Chen')).toContainText('Low risk');
  await expect(dueSummary).toBeHidden();
});

test('a recorded visit gives suggestions that change the matches and play their moment', async ({ page }) => {
  const speechPath = synthesizeSpeech([
    { voice: 'rms', text: 'Thank you for coming in today. What is your budget?', pauseMs: 1500 },
    { voice: 'slt', text: 'Our budget is up to four hundred thousand dollars.', pauseMs: 1500 },
    { voice: 'slt', text: 'We would like to live in Riverside. We need a garden.' },
  ]);
  await openApp(page);
  await setDevSettings(page, { billing: 'entitled' });
  await signIn(page);
  await importFiles(page, {
    name: 'First visit.wav',
    mimeType: 'audio/wav',
    buffer: await readFile(speechPath),
  });
  await expect(getNoteRow(page, 'First visit')).toBeVisible();
  await selectTemplate(page, 'Real estate');
  await createProduct(page, {
    Name: '12 Mill Lane',
    Area: 'Riverside',
    Price: '350,000',
    Description: 'A house with a garden.',
  });
  await createClient(page, { Name: 'Maya Chen' });

  await page.getByRole('button', { name: 'Link a note' }).click();
  await getNoteRow(page, 'First visit').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openNote(page, 'First visit');
  await processOpenNote(page);
  await expect(page.getByText(/suggestions for Maya Chen/)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const match = page
    .getByRole('region', { name: 'Matching properties' })
    .getByRole('button', { name: '12 Mill Lane' });
  const budgetSuggestion = page.getByRole('group', { name: 'Suggestion: Budget' });
  await expect(budgetSuggestion).toContainText('Up to $400,000');
  await expect(match).toBeHidden();
  await budgetSuggestion.getByRole('button', { name: 'Edit' }).click();
  const editSheet = page.getByRole('dialog', { name: 'Edit suggestion' });
  await editSheet.getByRole('textbox', { name: 'Budget' }).fill('410k');
  await editSheet.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('group', { name: 'Budget', exact: true })).toContainText('Up to $410,000');
  await page
    .getByRole('group', { name: 'Suggestion: Add preferred area' })
    .getByRole('button', { name: 'Accept' })
    .click();
  await expect(match).toContainText('80% match');
  await page
    .getByRole('group', { name: 'Suggestion: Add to needs' })
    .getByRole('button', { name: 'Accept' })
    .click();
  await expect(match).toContainText('100% match');

  await freezePlayback(page);
  await page
    .getByRole('group', { name: 'Budget', exact: true })
    .getByRole('button', { name: /Play from 0:0[3-6]/ })
    .click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText(/Playing · 0:0[3-6]/);
});

test('a large import leaves the list virtualised', async ({ page }) => {
  await openApp(page, '/clients');
  await chooseCsvFile(
    page,
    ['Name', ...Array.from({ length: 1000 }, (_, index) => `Client ${index}`)].join('\n'),
  );
  await page.getByRole('button', { name: 'Import 1,000 clients' }).click();
  await expect(getClientRow(page, 'Client 0')).toBeVisible();
  expect(await page.getByText('No follow-up planned').count()).toBeLessThan(50);
});

test('an exported CSV file imports unchanged on another device, and adds nothing on this one', async ({
  page,
  createDevice,
}) => {
  await openApp(page, '/clients');
  await chooseCsvFile(
    page,
    'Kunden 2027\nKunde;Phone;Budget\nZoë Müller;0171 234567;350.000\n=Li Wei;+86 10 5555 0100;400k\nNo Budget;;lots',
  );
  await page.getByRole('button', { name: 'Show columns' }).click();
  await page.getByRole('button', { name: /^Kunde/ }).click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await page.getByRole('tab', { name: 'To check' }).click();
  await expect(page.getByText('350.000 could mean 350000').first()).toBeVisible();
  await page
    .getByRole('combobox', { name: 'Number format' })
    .selectOption({ label: '1.234,56 (decimal comma)' });
  await expect(page.getByText('Budget "lots"')).toBeVisible();
  await page.getByRole('button', { name: 'Import 3 clients' }).click();
  const exportedCsv = await exportCsv(page);
  expect(exportedCsv).toContain("Zoë Müller,'0171 234567,,,Lead,,,350000");
  expect(exportedCsv).toContain("'=Li Wei");

  await chooseCsvFile(page, exportedCsv);
  await expect(page.getByRole('heading', { name: 'Unchanged (3)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();

  const otherPage = await createDevice();
  await openApp(otherPage, '/clients');
  await chooseCsvFile(otherPage, exportedCsv);
  await otherPage.getByRole('button', { name: 'Import 3 clients' }).click();
  expect(await exportCsv(otherPage)).toBe(exportedCsv);
});
