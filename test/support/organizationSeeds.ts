import {
  type Client,
  createId,
  getInvitationPath,
  getOrganizationPath,
  getRootUnitId,
  getUnitPath,
  type Organization,
  type OrgUnit,
  type Role,
  splitIntoBatches,
} from '@cuemark/domain';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { getAssignmentFields } from '../../functions/src/features/organizations/assignments';
import { refreshOrganization } from '../../functions/src/features/organizations/dailyJob';
import { createOrganization } from '../../functions/src/features/organizations/enrollment';
import { stageMembership } from '../../functions/src/features/organizations/members';
import { getOrganizationCollection } from '../../functions/src/data/organizations/membership';
import { createTestClient, TEST_WORKSPACE } from './clientRecords';
import { getServerContext } from './emulatorAdmin';

interface SeedUser {
  userId: string;
  email: string;
}

interface SeededMember extends SeedUser {
  unitPath: string[];
}

/** A user without a Firebase Auth account, which is enough for calling handlers. */
export function createSeedUser(): SeedUser {
  const userId = createId();
  return { userId, email: `${userId}@example.com` };
}

/** Creates "Harbour Homes" with `admin`, named Ada Admin, and returns helpers that write and read its data. */
export async function seedOrganization<Admin extends SeedUser>(admin: Admin) {
  const context = getServerContext();
  const { firestore } = context;
  const { orgId } = await createOrganization(context, admin, {
    requestId: createId(),
    name: 'Harbour Homes',
    displayName: 'Ada Admin',
    templateId: 'real_estate',
    currency: 'USD',
    timeZone: 'UTC',
  });
  const rootUnitId = getRootUnitId(orgId);
  const units: OrgUnit[] = [{ id: rootUnitId, orgId, parentId: null, name: 'Harbour Homes', depth: 1 }];
  const getCollection = (name: string) => getOrganizationCollection(firestore, orgId, name);
  const getWorkspace = ({ userId }: SeedUser) => ({ ...TEST_WORKSPACE, userId, orgId });
  const readOrganization = async () =>
    (await firestore.doc(getOrganizationPath(orgId)).get()).data() as Organization;

  async function addRecords<Row extends { id: string }>(name: string, records: Row[]): Promise<Row[]> {
    for (const page of splitIntoBatches(records, 500)) {
      const batch = firestore.batch();
      for (const record of page) batch.set(getCollection(name).doc(record.id), addSyncStamp(record));
      await batch.commit();
    }
    return records;
  }

  return {
    orgId,
    rootUnitId,
    admin: { ...admin, unitPath: [rootUnitId] },
    getCollection,
    getWorkspace,
    addRecords,
    readOrganization,
    readRecord: async (name: string, id: string) => (await getCollection(name).doc(id).get()).data(),
    readInviteCode: async (): Promise<string> =>
      (await firestore.doc(getInvitationPath(orgId)).get()).get('inviteCode'),
    countClients: async (assignee: SeedUser | null) =>
      (
        await getCollection('clients')
          .where('assigneeId', '==', assignee?.userId ?? null)
          .where('workspace', '==', 'org')
          .get()
      ).size,
    runDailyJob: () => refreshOrganization(context, orgId),

    async addUnit(name: string, parentId = rootUnitId): Promise<string> {
      const unit = { id: createId(), orgId, parentId, name, depth: getUnitPath(units, parentId).length + 1 };
      units.push(...(await addRecords('units', [unit])));
      return unit.id;
    },

    async addMember<User extends SeedUser>(
      user: User,
      displayName: string,
      role: Role = 'member',
      unitId = rootUnitId,
    ) {
      const { userId, email } = user;
      await firestore.runTransaction(async (transaction) =>
        stageMembership({ firestore, transaction }, { userId, email, orgId, displayName, role, unitId }),
      );
      return { ...user, unitPath: getUnitPath(units, unitId) };
    },

    /** A null `assignee` is the pool. A number adds that many clients. */
    addClients(assignee: SeededMember | null, clients: number | Partial<Client>[] = 1): Promise<Client[]> {
      const fieldSets = Array.isArray(clients)
        ? clients
        : Array.from({ length: clients }, (_, index) => ({ name: `Client ${index + 1}` }));
      const records = fieldSets.map((fields) => {
        const client = createTestClient({ createdAt: Date.now(), ...fields }, getWorkspace(admin));
        return {
          ...client,
          ...getAssignmentFields(client, assignee && { ...assignee, remainingCapacity: 1 }),
        };
      });
      return addRecords('clients', records);
    },
  };
}

/** Units North and South. `manager` and `member` are in North; `otherManager` and `otherMember` in South. */
export async function seedTeam() {
  const organization = await seedOrganization(createSeedUser());
  const [northId, southId] = await Promise.all([
    organization.addUnit('North'),
    organization.addUnit('South'),
  ]);
  const [manager, member, otherManager, otherMember] = await Promise.all([
    organization.addMember(createSeedUser(), 'Mia Manager', 'manager', northId),
    organization.addMember(createSeedUser(), 'Noah North', 'member', northId),
    organization.addMember(createSeedUser(), 'Omar Manager', 'manager', southId),
    organization.addMember(createSeedUser(), 'Sara South', 'member', southId),
  ]);
  return { ...organization, northId, southId, manager, member, otherManager, otherMember };
}

export type SeededTeam = Awaited<ReturnType<typeof seedTeam>>;
