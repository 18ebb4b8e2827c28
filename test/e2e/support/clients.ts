import { expect, type Locator, type Page } from '@playwright/test';
import { openApp } from './app';

/** Typed values by field label. Separate several preferred areas with commas. */
type FormValues = { Name: string } & Record<string, string>;

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

export async function saveForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function createRecord(page: Page, formPath: string, values: FormValues): Promise<string> {
  await openApp(page, formPath);
  await fillFields(page, values);
  await saveForm(page);
  await expect(page.getByRole('heading', { name: values.Name, exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/(clients|products)\/./);
  return page.url().split('/').at(-1)!;
}

/** Restarts the app, adds a client to the selected workspace and ends on Client detail. Returns its id. */
export function createClient(page: Page, values: FormValues): Promise<string> {
  return createRecord(page, '/client-form', values);
}

/** Restarts the app, adds a product to the selected workspace and ends on Product detail. Returns its id. */
export function createProduct(page: Page, values: FormValues): Promise<string> {
  return createRecord(page, '/product-form', values);
}

/** Restarts the app and ends on Template and fields. */
export async function selectTemplate(page: Page, name: string): Promise<void> {
  await openApp(page, '/templates');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

/** Starts and ends on Client detail. */
export async function addFollowUp(page: Page, values: Record<string, string>): Promise<void> {
  await page.getByRole('button', { name: 'Add follow-up' }).click();
  await fillFields(page, values);
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

/** The row of a lead or an active client on the Clients tab. */
export function getClientRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name }).filter({ hasText: /(Low|Medium|High) risk/ });
}

/** Starts on the Clients or Products tab and ends on the preview of the import. */
export async function chooseCsvFile(page: Page, content: string | Buffer): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Import / })
    .click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'contacts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
