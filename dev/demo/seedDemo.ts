import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createClient,
  createProduct,
  createProfile,
  createWorkspaceRecord,
  DAY_MS,
  deriveId,
  type FollowUp,
  getRootUnitId,
  getStageFields,
  getUserPath,
  toCalendarDate,
} from '@cuemark/domain';
import type { ServerContext } from '../../functions/src/data/common/context';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { createOrganizationClients } from '../../functions/src/features/organizations/createClients';
import { createOrganization } from '../../functions/src/features/organizations/enrollment';
import { stageMembership } from '../../functions/src/features/organizations/members';
import { getOrganizationCollection } from '../../functions/src/data/organizations/membership';
import { assignClients } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { DEMO_NOTES, type DemoNote } from './demoNotes';
import { DEMO_CLIENTS, DEMO_PROPERTIES, DEMO_STAGES, DEMO_UNITS, type DemoClient } from './demoRecords';
import { DEMO_USER_NAMES, DEMO_USERS, type DemoLogins, type DemoUserName } from './demoUsers';
import { getServerContext } from './serverContext';
import { grantPlan, seedProcessedNote } from './serverSeeds';
import { synthesizeConversation } from './synthesizeConversation';

const CLIENT_AGE_DAYS = 35;
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** Derived ids let a second run complete an interrupted one. */
const getDemoId = (...parts: (string | number)[]) => deriveId('demo', ...parts);
const getDate = (day: number) => toCalendarDate(Date.now() + day * DAY_MS, timeZone);
const getUser = (name: DemoUserName) => ({ userId: `demo-${name}`, email: `${name}@harbour-homes.example` });

function getPastContext(ageDays: number): ServerContext {
  return { ...getServerContext(), now: () => Date.now() - ageDays * DAY_MS };
}

async function seedOrganization(): Promise<string> {
  const context = getServerContext();
  const { firestore, auth } = context;
  const admin = getUser('amelia');
  const { orgId } = await createOrganization(context, admin, {
    requestId: 'demo',
    name: 'Harbour Homes',
    displayName: DEMO_USERS.amelia.displayName,
    templateId: 'real_estate',
    currency: 'USD',
    timeZone,
  });
  const settings = { stages: Object.values(DEMO_STAGES) };
  await changeOrganization(context, admin.userId, { orgId, change: { kind: 'update_settings', settings } });
  const getUnitId = (key: string | null) => (key === null ? getRootUnitId(orgId) : getDemoId(key));
  for (const { key, parent, name } of DEMO_UNITS) {
    const change = { kind: 'add_unit', unitId: getUnitId(key), parentId: getUnitId(parent), name } as const;
    await changeOrganization(context, admin.userId, { orgId, change });
  }
  for (const name of DEMO_USER_NAMES) {
    const { userId, email } = getUser(name);
    const { displayName, role, unit } = DEMO_USERS[name];
    const { users } = await auth.getUsers([{ uid: userId }]);
    if (users.length === 0) await auth.createUser({ uid: userId, email, emailVerified: true });
    await firestore.runTransaction(async (transaction) => {
      const profile = { ...createProfile(userId, Date.now()), displayName };
      transaction.set(firestore.doc(getUserPath(userId)), addSyncStamp(profile));
      stageMembership(
        { firestore, transaction },
        { userId, email, orgId, displayName, role, unitId: getUnitId(unit) },
      );
    });
    await grantPlan(userId);
    if (role === 'admin') {
      await preparePurchase(getServerContext(), { userId, orgId });
      await grantPlan(userId, 'minutes_600', orgId);
    }
  }
  return orgId;
}

function getDealFields({ stage, previousStage, budget, closeDay, closeReason }: DemoClient) {
  const dealValue = String((budget[0] + budget[1]) / 2);
  const closeDate = closeDay === undefined ? null : getDate(closeDay);
  const closedOn = closeReason ? closeDate : null;
  return {
    ...getStageFields(DEMO_STAGES[stage]),
    dealValue,
    expectedCloseDate: closeDate,
    closedOn,
    closeReason: closeReason ?? null,
    dealHistory: previousStage
      ? [{ ...getStageFields(DEMO_STAGES[previousStage]), dealValue, date: closedOn ?? getDate(-2) }]
      : [],
  };
}

async function seedClient(orgId: string, demoClient: DemoClient, index: number): Promise<void> {
  const { name, needs, area, budget, nextFollowUpDay } = demoClient;
  const { userId } = getUser(demoClient.owner);
  const workspace = { userId, orgId, templateId: 'real_estate' } as const;
  const values = {
    name,
    ...getDealFields(demoClient),
    needs,
    phone: `+1 202 555 01${10 + index}`,
    email: null,
    otherPhones: [],
    otherEmails: [],
    company: null,
    notes: '',
    preferredAreas: [area],
    budgetMin: String(budget[0]),
    budgetMax: String(budget[1]),
    customFields: { intent: 'Buy' },
    nextFollowUpAt: nextFollowUpDay === undefined ? null : getDate(nextFollowUpDay),
  };
  const client = createClient(getDemoId(name), workspace, values, Date.now());
  await createOrganizationClients(getPastContext(CLIENT_AGE_DAYS), userId, { orgId, records: [client] });

  const records = demoClient.followUps.map(([ageDays, outcome, summary]): FollowUp => {
    const at = Date.now() - ageDays * DAY_MS;
    return {
      ...createWorkspaceRecord(getDemoId(name, ageDays), workspace, at),
      clientId: client.id,
      replacedDate: null,
      authorId: userId,
      noteId: null,
      kind: 'call',
      outcome,
      summary,
      at,
      nextAt: null,
    };
  });
  if (records.length > 0) await saveOrganizationFollowUps(getServerContext(), userId, { orgId, records });
  if (demoClient.isReleased)
    await assignClients(getPastContext(1), userId, { orgId, clientIds: [client.id], assigneeId: null });
}

async function seedProperties(orgId: string): Promise<void> {
  const products = getOrganizationCollection(getServerContext().firestore, orgId, 'products');
  for (const { owner, ...values } of DEMO_PROPERTIES) {
    const product = createProduct(
      getDemoId(values.name),
      { userId: getUser(owner).userId, orgId, templateId: 'real_estate' },
      { ...values, category: 'For sale', availability: 'available', notes: '' },
      Date.now(),
    );
    await products.doc(product.id).set(addSyncStamp(product));
  }
}

async function seedDemoNote(
  orgId: string,
  { title, owner, scenario, isShared, clientName, speakers, turns }: DemoNote,
): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuemark-demo-'));
  try {
    const { audioPath, segments } = await synthesizeConversation(turns, speakers.length, outputDirectory);
    await seedProcessedNote(getUser(owner).userId, segments, {
      id: getDemoId(title),
      title,
      scenario,
      audioPath,
      timeZone,
      orgId: isShared ? orgId : null,
      clientId: clientName ? getDemoId(clientName) : null,
      speakerNames: Object.fromEntries(speakers.map((name, index) => [`Speaker ${index + 1}`, name])),
    });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Seeds the demo organisation on first use, and returns a sign-in token for each of its members. */
export async function createDemoLogins(): Promise<DemoLogins> {
  const { firestore, auth } = getServerContext();
  const stateReference = firestore.doc('devState/demo');
  let orgId = (await stateReference.get()).get('orgId') as string | undefined;
  if (!orgId) {
    orgId = await seedOrganization();
    for (const [index, client] of DEMO_CLIENTS.entries()) await seedClient(orgId, client, index);
    await seedProperties(orgId);
    for (const note of DEMO_NOTES) await seedDemoNote(orgId, note);
    await stateReference.set({ orgId });
  }
  const entries = await Promise.all(
    DEMO_USER_NAMES.map(async (name) => [name, await auth.createCustomToken(getUser(name).userId)]),
  );
  return { orgId, customTokenByUserName: Object.fromEntries(entries) as DemoLogins['customTokenByUserName'] };
}
