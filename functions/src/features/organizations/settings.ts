import {
  applyVocabularyChange,
  canEditPoolRules,
  type FieldDef,
  getOrganizationPath,
  getRootUnitId,
  type Membership,
  type Organization,
  type OrganizationChangeOf,
  type PoolRules,
  type VocabularyChange,
} from '@cuemark/domain';
import { addSyncStamp, createTombstone } from '../../data/common/records';
import { assertPermitted } from '../../data/organizations/membership';
import { type OrganizationSession, readMember, readUnits } from './session';
import { readSubmissions, type SubmittedRecord } from './submissions';

function stageOrganizationUpdate(
  { firestore, transaction, organization }: OrganizationSession,
  changes: Partial<Organization>,
): void {
  transaction.update(firestore.doc(getOrganizationPath(organization.id)), addSyncStamp(changes));
}

/** Keeps `Organization.ownerId` an admin, because it receives the products that have no other recipient. */
export function stageOwnerChange(session: OrganizationSession, member: Membership, admin: Membership): void {
  if (session.organization.ownerId === member.userId)
    stageOrganizationUpdate(session, { ownerId: admin.userId });
}

/** The root unit follows the organisation's name, unless it was given one of its own. */
export async function updateSettings(
  session: OrganizationSession,
  settings: Partial<Organization>,
): Promise<void> {
  const { transaction, organization } = session;
  const { name } = settings;
  const rootUnit = await transaction.get(session.getCollection('units').doc(getRootUnitId(organization.id)));
  if (name && rootUnit.get('name') === organization.name)
    transaction.update(rootUnit.ref, addSyncStamp({ name }));
  stageOrganizationUpdate(session, settings);
}

export async function updatePoolRules(
  session: OrganizationSession,
  actor: Membership,
  rules: PoolRules,
): Promise<void> {
  assertPermitted(
    canEditPoolRules(actor, await readUnits(session)),
    actor,
    `change the pool rules of orgId ${actor.orgId}`,
  );
  stageOrganizationUpdate(session, rules);
}

export function updateVocabulary(session: OrganizationSession, change: VocabularyChange): void {
  stageOrganizationUpdate(session, {
    vocabulary: applyVocabularyChange(session.organization.vocabulary, change),
  });
}

export async function setMinuteCap(
  session: OrganizationSession,
  { memberId, capMinutes }: OrganizationChangeOf<'set_minute_cap'>,
): Promise<void> {
  await readMember(session, memberId);
  const caps = new Map(Object.entries(session.organization.minuteCapByUserId ?? {}));
  if (capMinutes === null) caps.delete(memberId);
  else caps.set(memberId, capMinutes);
  stageOrganizationUpdate(session, { minuteCapByUserId: Object.fromEntries(caps) });
}

export async function saveFieldDefs(
  session: OrganizationSession,
  { userId, orgId }: Membership,
  fieldDefs: readonly SubmittedRecord<'fieldDefs'>[],
): Promise<void> {
  for (const { record: fieldDef, snapshot } of await readSubmissions(session, 'fieldDefs', fieldDefs)) {
    const record: FieldDef = {
      ...fieldDef,
      ownerId: userId,
      workspace: 'org',
      orgId,
      updatedAt: session.now,
    };
    session.transaction.set(snapshot.ref, addSyncStamp(record));
  }
}

export function removeFieldDef(session: OrganizationSession, id: string): void {
  session.transaction.set(session.getCollection('fieldDefs').doc(id), createTombstone({ id }));
}
