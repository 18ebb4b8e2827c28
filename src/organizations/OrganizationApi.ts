import {
  type Actor,
  assignClientsContract,
  type Assignment,
  assignmentSchema,
  changeOrganizationContract,
  claimClientContract,
  type Client,
  clientSchema,
  countFollowUpsContract,
  createCommonError,
  createOrganizationContract,
  createOrganizationError,
  type CreateOrganizationInput,
  type DeletedClient,
  deletePooledClientsContract,
  type Enrollment,
  findDuplicateHoldersContract,
  type FindDuplicateHoldersInput,
  getClientFilter,
  getClientSearchTexts,
  getInviteCodeContract,
  getOrganizationPath,
  getPoolSearchPrefix,
  hasErrorCode,
  joinOrganizationContract,
  type JoinOrganizationInput,
  listContactedClientsContract,
  listDeletedClientsContract,
  listTeamFollowUpsContract,
  MAX_ASSIGNMENT_BATCH_SIZE,
  MEMBER_SUMMARIES,
  type MemberSummary,
  memberSummarySchema,
  mergeClientsContract,
  type MergeClientsInput,
  moveNoteContract,
  type OrganizationChange,
  POOL_SEARCH_FIELD,
  POOL_SORT_FIELD,
  PROFILE_ID,
  restoreClientsContract,
  splitIntoBatches,
  type TeamFollowUp,
  type TeamFollowUpPage,
} from '@cuemark/domain';
import type { SyncEngine } from '../sync';
import type { NetworkMonitor, ServerConnection } from '../types';
import { createRecordSearch } from '../utils/createRecordSearch';

const MAX_CLAIM_ATTEMPT_COUNT = 2;
const POOL_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 500;

const poolSearch = createRecordSearch(getClientSearchTexts);

/** A client as the user saw it when they selected it. */
export type SelectedClient = Pick<Client, 'id' | 'assigneeId'>;

export interface PoolPage {
  clients: Client[];
  /** Null on the last page. */
  nextCursor: readonly unknown[] | null;
}

/** The organisation operations that only the server can perform. Each rejects at once while offline. */
export class OrganizationApi {
  constructor(
    private readonly server: ServerConnection | null,
    private readonly network: NetworkMonitor,
    private readonly sync: Pick<SyncEngine, 'applyEnrollment' | 'flushRecord'>,
  ) {}

  requireServer(): ServerConnection {
    if (!this.server) throw createCommonError('unauthenticated', 'Organisations require an account');
    if (!this.network.getState().isOnline)
      throw createOrganizationError('connection_required', 'isOnline is false');
    return this.server;
  }

  async createOrganization(input: CreateOrganizationInput) {
    return this.enrollUser(({ functions }) => functions.call(createOrganizationContract, input));
  }

  async joinOrganization(input: JoinOrganizationInput) {
    return this.enrollUser(({ functions }) => functions.call(joinOrganizationContract, input));
  }

  async applyChange(orgId: string, change: OrganizationChange): Promise<void> {
    await this.requireServer().functions.call(changeOrganizationContract, { orgId, change });
  }

  /** A claim is idempotent, so repeating it reveals the outcome of one whose reply was lost. */
  async claimClient(orgId: string, clientId: string): Promise<void> {
    const { functions } = this.requireServer();
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        await functions.call(claimClientContract, { orgId, clientId });
        return;
      } catch (error) {
        if (!hasErrorCode(error, 'network_unavailable')) throw error;
        if (attemptCount === MAX_CLAIM_ATTEMPT_COUNT)
          throw createOrganizationError('claim_unconfirmed', `No reply for clientId ${clientId}`, {
            cause: error,
          });
      }
    }
  }

  /** A null `assigneeId` releases the clients. Each batch is atomic, and repeating one changes nothing. */
  async assignClients(
    orgId: string,
    clients: readonly SelectedClient[],
    assigneeId: string | null,
  ): Promise<void> {
    const { functions } = this.requireServer();
    for (const batch of splitIntoBatches(clients, MAX_ASSIGNMENT_BATCH_SIZE)) {
      const clientIds = batch.map(({ id }) => id);
      const expectedAssigneeIds = Object.fromEntries(batch.map((client) => [client.id, client.assigneeId]));
      // An edit that is still queued when the client changes its owner would become a comment.
      await Promise.all(clientIds.map((id) => this.sync.flushRecord('clients', id)));
      await functions.call(assignClientsContract, { orgId, clientIds, assigneeId, expectedAssigneeIds });
    }
  }

  /** Resolves to the number of clients that were still in the pool. */
  deletePooledClients(orgId: string, clientIds: readonly string[]): Promise<number> {
    return this.changeClients(deletePooledClientsContract, orgId, clientIds);
  }

  /** Resolves to the number of clients that were restored. */
  restoreClients(orgId: string, clientIds: readonly string[]): Promise<number> {
    return this.changeClients(restoreClientsContract, orgId, clientIds);
  }

  async listDeletedClients(orgId: string): Promise<DeletedClient[]> {
    return (await this.requireServer().functions.call(listDeletedClientsContract, { orgId })).clients;
  }

  async findDuplicateHolders(input: FindDuplicateHoldersInput): Promise<(string | null)[]> {
    return (await this.requireServer().functions.call(findDuplicateHoldersContract, input)).assigneeIds;
  }

  async mergeClients(input: MergeClientsInput): Promise<void> {
    await this.requireServer().functions.call(mergeClientsContract, input);
  }

  async moveNote(orgId: string, noteId: string): Promise<void> {
    await this.requireServer().functions.call(moveNoteContract, { orgId, noteId });
  }

  async countFollowUps(orgId: string): Promise<Record<string, number>> {
    return (await this.requireServer().functions.call(countFollowUpsContract, { orgId })).countByMemberId;
  }

  async listContactedClientIds(orgId: string, memberId: string): Promise<string[]> {
    return (await this.requireServer().functions.call(listContactedClientsContract, { orgId, memberId }))
      .clientIds;
  }

  /** Oldest first. A null `memberId` is the caller's whole subtree. */
  async listTeamFollowUps(orgId: string, memberId: string | null, since: number): Promise<TeamFollowUp[]> {
    const { functions } = this.requireServer();
    const followUps: TeamFollowUp[] = [];
    let cursor: TeamFollowUpPage['nextCursor'] = null;
    do {
      const page: TeamFollowUpPage = await functions.call(listTeamFollowUpsContract, {
        orgId,
        memberId,
        since,
        cursor,
      });
      followUps.push(...page.followUps);
      cursor = page.nextCursor;
    } while (cursor);
    return followUps;
  }

  /** Empty until the daily job has run for the organisation. */
  async readMemberSummaries(orgId: string, actor: Actor): Promise<MemberSummary[]> {
    const summaries = await this.requireServer().documents.queryDocuments({
      collectionPath: `${getOrganizationPath(orgId)}/${MEMBER_SUMMARIES}`,
      filters: actor.role === 'admin' ? [] : [getClientFilter(actor)],
    });
    return summaries.map(({ data }) => memberSummarySchema.parse(data));
  }

  async readInviteCode(orgId: string, unitId: string): Promise<string> {
    return (await this.requireServer().functions.call(getInviteCodeContract, { orgId, unitId })).inviteCode;
  }

  /** Newest first. */
  async readAssignments(orgId: string, clientId: string): Promise<Assignment[]> {
    const entries = await this.requireServer().documents.queryDocuments({
      collectionPath: `${getOrganizationPath(orgId)}/assignments`,
      filters: [{ field: 'clientId', operator: '==', value: clientId }],
    });
    return entries.map(({ data }) => assignmentSchema.parse(data)).sort((left, right) => right.at - left.at);
  }

  /** The server narrows a search by one prefix and the device applies the rest, so pages without a match are skipped. */
  async readPoolPage(
    orgId: string,
    searchText: string,
    cursor: PoolPage['nextCursor'],
    pageSize = POOL_PAGE_SIZE,
  ): Promise<PoolPage> {
    const prefix = getPoolSearchPrefix(searchText);
    const documents = await this.requireServer().documents.queryDocuments({
      collectionPath: `${getOrganizationPath(orgId)}/clients`,
      filters: [
        { field: 'inPool', operator: '==', value: true },
        ...(prefix ? [{ field: POOL_SEARCH_FIELD, operator: 'array-contains', value: prefix } as const] : []),
      ],
      orderBy: [{ field: POOL_SORT_FIELD }, { field: '__name__' }],
      limit: pageSize,
      startAfter: cursor ?? undefined,
    });
    const lastDocument = documents[pageSize - 1];
    const nextCursor = lastDocument ? [lastDocument.data[POOL_SORT_FIELD], lastDocument.id] : null;
    const clients = documents
      .flatMap(({ data }) => clientSchema.safeParse(data).data ?? [])
      .filter(poolSearch.createPredicate(searchText));
    return clients.length === 0 && nextCursor
      ? this.readPoolPage(orgId, searchText, nextCursor, pageSize)
      : { clients, nextCursor };
  }

  async readWholePool(orgId: string): Promise<Client[]> {
    const clients: Client[] = [];
    let cursor: PoolPage['nextCursor'] = null;
    do {
      const page: PoolPage = await this.readPoolPage(orgId, '', cursor, EXPORT_PAGE_SIZE);
      clients.push(...page.clients);
      cursor = page.nextCursor;
    } while (cursor);
    return clients;
  }

  /** Where a client is that this device does not hold. */
  async locateClient(orgId: string, clientId: string): Promise<'pooled' | 'assigned' | 'deleted'> {
    try {
      const client = await this.requireServer().documents.getDocument(
        `${getOrganizationPath(orgId)}/clients/${clientId}`,
      );
      if (!client || client.data.isTombstone) return 'deleted';
      return client.data.inPool ? 'pooled' : 'assigned';
    } catch (error) {
      if (hasErrorCode(error, 'permission_denied')) return 'assigned';
      throw error;
    }
  }

  private async changeClients(
    contract: typeof restoreClientsContract,
    orgId: string,
    allClientIds: readonly string[],
  ): Promise<number> {
    const { functions } = this.requireServer();
    let changedCount = 0;
    for (const clientIds of splitIntoBatches(allClientIds, MAX_ASSIGNMENT_BATCH_SIZE))
      changedCount += (await functions.call(contract, { orgId, clientIds })).changedCount;
    return changedCount;
  }

  private async enrollUser(
    sendRequest: (server: ServerConnection) => Promise<Enrollment>,
  ): Promise<{ orgId: string; name: string }> {
    const server = this.requireServer();
    // A profile name that arrived later would count as a rename.
    await this.sync.flushRecord('profiles', PROFILE_ID);
    const enrollment = await sendRequest(server);
    await this.sync.applyEnrollment(enrollment);
    return { orgId: enrollment.orgId, name: enrollment.organization.name };
  }
}
