import { readFileSync } from 'node:fs';
import { getPrivateScope, type Scope } from '@cuemark/domain';
import { grantPlan, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { readAllowances } from '../../functions/src/data/ledgers/allowances';
import { issueCode } from '../../functions/src/features/auth/signInCodes';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { createTestUser, getServerContext, readSignInCode } from '../support/emulatorAdmin';
import { readActivePlans } from '../support/processingSeeds';
import { meeting } from '../support/transcripts';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { openOrganization, seedAgency } from './support/organizations';
import { expectTransientText } from './support/transientStates';

function addUsage(scope: Scope, counts: object) {
  const context = getServerContext();
  return context.firestore.runTransaction(async (transaction) =>
    (await readAllowances(context, transaction, scope)).stageCounts(counts),
  );
}

test('Subscribe before a sign-in with a long code stops when the account has a plan', async ({ page }) => {
  const { userId, email } = await createTestUser();
  await grantPlan(userId, 'ai_pro_monthly');
  for (let codeIndex = 0; codeIndex < 10; codeIndex++) await issueCode(getServerContext(), email);
  await openApp(page);
  await openTab(page, 'Me');
  await getButton(page, /^Free plan/).click();
  await getButton(page, 'Subscribe to AI Basic').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('We sent a 12-digit code')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).pressSequentially(await readSignInCode(email));
  await expect(page.getByText('This account already has AI Pro')).toBeVisible();
  expect(await readActivePlans(userId)).toEqual(['ai_pro 2400']);
});

test('an upgrade keeps the minutes, and a downgrade shows its start', async ({ page }) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await openTab(page, 'Me');
  await getButton(page, /^Free plan/).click();
  for (const label of ['Subscribe to AI Basic', 'Switch to AI Pro', 'Switch to AI Basic'])
    await getButton(page, label).click();
  await expect(page.getByRole('group', { name: 'AI Basic' })).toContainText('Your plan from');
  expect(await readActivePlans(userId)).toEqual(['ai_pro 3000']);
  await openApp(page, '/usage');
  await expect(page.getByText(/^3,000 minutes until .+, then AI Basic$/)).toBeVisible();
});

test("the warning of a shared limit opens the organisation's usage", async ({ page }) => {
  const { orgId, admin, member } = await seedAgency();
  await preparePurchase(getServerContext(), { userId: admin.userId, orgId });
  await grantPlan(admin.userId, 'minutes_120', orgId);
  await addUsage({ userId: member.userId, orgId }, { extraction: 270 });
  await openOrganization(page, member);
  await expect(
    page.getByText('Your organisation has reached 270 of 300 document and photo scans'),
  ).toBeVisible();
  await getButton(page, 'See usage').click();
  await expect(page.getByRole('progressbar', { name: 'Document and photo scans' })).toHaveAttribute(
    'aria-valuenow',
    '90',
  );
});

test('a limit warns before it is reached, a report survives a failure, and the log omits its text', async ({
  page,
  context,
}) => {
  const serverContext = getServerContext();
  const user = await createTestUser();
  await grantPlan(user.userId);
  await seedProcessedNote(user.userId, meeting.segments);
  await addUsage(getPrivateScope(user.userId), { question: 799 });
  await serverContext.firestore
    .doc(`users/${user.userId}/usage/personal`)
    .update({ storedBytes: 17 * 1024 ** 3 });
  await openApp(page);
  await signIn(page, user);
  await openTab(page, 'Assistant');
  await page.getByRole('textbox', { name: 'Question' }).fill('What did we decide?');
  await getButton(page, 'Send').click();
  await expect(page.getByText("You've reached 800 of 1,000 Assistant questions")).toBeVisible();
  await expect(getButton(page, 'Report')).toBeVisible();

  await getButton(page, 'Report').click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Nobody said that');
  await context.setOffline(true);
  await expectTransientText(page, "Can't reach the server", () => getButton(page, 'Send report').click());
  await context.setOffline(false);
  await getButton(page, 'Send report').click();
  await getButton(page, 'See usage').click();
  await expect(page.getByRole('progressbar', { name: 'Assistant questions' })).toHaveAttribute(
    'aria-valuenow',
    '80',
  );
  const { docs } = await serverContext.firestore.collection(`users/${user.userId}/aiReports`).get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { kind: 'answer', comment: 'Nobody said that' },
  ]);

  await openApp(page);
  await openTab(page, 'Me');
  await expect(page.getByText("You've used 17 GB of 20 GB of cloud storage")).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Share error log/).click(),
  ]);
  const log = readFileSync(await download.path(), 'utf8');
  expect(log).toContain('reportAiContent: AppError network_unavailable');
  expect(log).not.toContain('Nobody');
});
