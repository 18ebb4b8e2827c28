import {
  type AssistantRequest,
  DEFAULT_POOL_RELEASE_DAYS,
  getFollowUpActivity,
  getScopePath,
  groupBy,
  isResponsibleForClient,
  type Membership,
  organizationSchema,
  PROFILE_DEFAULTS,
  profileSchema,
  type Scope,
  selectDocuments,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { getOrganizationIds } from '../common/findRecord';
import { parseRecord } from '../common/records';
import { requireMembership } from '../organizations/membership';
import { createSources, type Records } from '../../engines/answering/createSources';
import type { Knowledge, WorkspaceSettings } from '../../engines/answering/knowledge';
import type { CachedWorkspace, WorkspaceCache } from './WorkspaceCache';

async function readSettings(
  firestore: Firestore,
  scope: Scope,
  deviceTimeZone: string,
): Promise<WorkspaceSettings> {
  const snapshot = await firestore.doc(getScopePath(scope)).get();
  const { templateId, currency, timeZone, poolReleaseDays, stages } =
    scope.orgId === null
      ? {
          ...(parseRecord(profileSchema, snapshot) ?? PROFILE_DEFAULTS),
          timeZone: deviceTimeZone,
          poolReleaseDays: DEFAULT_POOL_RELEASE_DAYS,
        }
      : organizationSchema.parse(snapshot.data());
  return { templateId, currency, timeZone, poolReleaseDays, stages };
}

/** Pooled clients are only counted: a claim ends access to one without any record of who had read it. */
async function readClientRecords(
  workspace: CachedWorkspace,
  membership: Membership | null,
  { focus }: AssistantRequest,
) {
  if (focus?.kind === 'note')
    return { clients: [], followUps: [], products: [], fieldDefs: [], pooledClientCount: 0, assignees: [] };
  const [allClients, allFollowUps, products, fieldDefs, members] = await Promise.all([
    workspace.readRecords('clients'),
    workspace.readRecords('followUps'),
    workspace.readRecords('products'),
    workspace.readRecords('fieldDefs'),
    membership ? workspace.readRecords('memberships') : [],
  ]);
  const followUpsByClientId = groupBy(allFollowUps, ({ clientId }) => clientId);
  const getFollowUps = ({ id }: { id: string }) => followUpsByClientId.get(id) ?? [];
  const clients = allClients.filter(
    (client) =>
      (!membership || isResponsibleForClient(membership, client)) && (!focus || focus.id === client.id),
  );
  // The server stores no activity for a private client. Assigning it keeps the identity that caches use.
  if (!membership)
    for (const client of clients) Object.assign(client, getFollowUpActivity(getFollowUps(client)));
  const assigneeIds = new Set(clients.map(({ assigneeId }) => assigneeId));
  return {
    clients,
    followUps: clients.flatMap(getFollowUps),
    products,
    fieldDefs,
    pooledClientCount: allClients.filter(({ inPool }) => inPool).length,
    assignees: members
      .filter(({ userId }) => assigneeIds.has(userId))
      .map(({ userId, displayName }) => ({ userId, name: displayName })),
  };
}

/** Applies every permission, on records that are current as of this call, before anything is searched. */
export async function loadKnowledge(
  context: ServerContext,
  cache: WorkspaceCache,
  userId: string,
  request: AssistantRequest,
): Promise<Knowledge> {
  const { firestore } = context;
  const { scope, orgId, focus } = request;
  const now = context.now();
  const getWorkspace = (id: string | null) => cache.getWorkspace({ userId, orgId: id }, now);
  const membership = orgId === null ? null : await requireMembership(firestore, { orgId, userId });
  const [settings, clientRecords, linkedOrgIds] = await Promise.all([
    readSettings(firestore, { userId, orgId }, request.timeZone),
    readClientRecords(getWorkspace(orgId), membership, request),
    scope === 'notes' ? getOrganizationIds(firestore, userId) : [],
  ]);

  // The organisation scope never opens the private workspace.
  const orgIds = new Set(
    scope === 'organization' || scope === 'products' ? [orgId] : [null, orgId, ...linkedOrgIds],
  );
  const selections = await Promise.all(
    [...orgIds].map(getWorkspace).map(async (workspace) => {
      const [notes, attachments, corrections, edits, todos] = await Promise.all([
        scope === 'products' ? [] : workspace.readRecords('notes'),
        workspace.readRecords('attachments'),
        scope === 'products' ? [] : workspace.readRecords('corrections'),
        scope === 'products' ? [] : workspace.readRecords('outputEdits'),
        scope === 'products' ? [] : workspace.readRecords('todos'),
      ]);
      const documents = selectDocuments(request, { ...clientRecords, userId, notes, attachments });
      return {
        workspace,
        notes: documents.notes,
        texts: await workspace.textIndex.readTexts({ ...documents, corrections, edits, todos }),
      };
    }),
  );

  async function readTodos() {
    const todoLists = selections.map(async ({ workspace, notes }) => {
      const noteIds = new Set(notes.map(({ id }) => id));
      return (await workspace.readRecords('todos')).filter(({ noteId }) => noteIds.has(noteId));
    });
    return (await Promise.all(todoLists)).flat();
  }

  const records: Records = {
    ...settings,
    ...clientRecords,
    scope,
    orgId,
    focus,
    userId,
    now,
    notes: selections.flatMap(({ notes }) => notes),
    readTodos,
  };
  return { ...records, sources: createSources(records, new Map(selections.flatMap(({ texts }) => texts))) };
}
