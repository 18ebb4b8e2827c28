import {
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
  type Enrollment,
  getClientSearchTexts,
  getInvitationPath,
  getOrganizationPath,
  getPoolSearchPrefix,
  invitationSchema,
  joinOrganizationContract,
  type JoinOrganizationInput,
  listContactedClientsContract,
  MAX_ASSIGNMENT_BATCH_SIZE,
  moveNoteContract,
  type OrganizationChange,
  POOL_SEARCH_FIELD,
  POOL_SORT_FIELD,
} from '@cuemark/domain';
import type { SyncEngine } from '../sync';
import type { NetworkMonitor, ServerConnection } from '../types';
import { createRecordSearch } from '../utils/createRecordSearch';
import { splitIntoBatches } from '../utils/splitIntoBatches';

const POOL_PAGE_SIZE = 50;

const poolSearch = createRecordSearch(getClientSearchTexts);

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
    return this.storeEnrollment(await this.requireServer().functions.call(createOrganizationContract, input));
  }

  async joinOrganization(input: JoinOrganizationInput) {
    return this.storeEnrollment(await this.requireServer().functions.call(joinOrganizationContract, input));
  }

  async applyChange(orgId: string, change: OrganizationChange): Promise<void> {
    await this.requireServer().functions.call(changeOrganizationContract, { orgId, change });
  }

  async claimClient(orgId: string, clientId: string): Promise<void> {
    await this.requireServer().functions.call(claimClientContract, { orgId, clientId });
  }

  /** A null `assigneeId` releases the clients. Each batch is atomic, and repeating one changes nothing. */
  async assignClients(
    orgId: string,
    allClientIds: readonly string[],
    assigneeId: string | null,
  ): Promise<void> {
    const { functions } = this.requireServer();
    for (const clientIds of splitIntoBatches(allClientIds, MAX_ASSIGNMENT_BATCH_SIZE)) {
      // An edit that is still queued when the client changes its owner would become a private copy.
      await Promise.all(clientIds.map((id) => this.sync.flushRecord('clients', id)));
      await functions.call(assignClientsContract, { orgId, clientIds, assigneeId });
    }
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

  async readInviteCode(orgId: string): Promise<string> {
    const invitation = await this.requireServer().documents.getDocument(getInvitationPath(orgId));
    return invitationSchema.parse(invitation?.data).inviteCode;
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
  async readPoolPage(orgId: string, searchText: string, cursor: PoolPage['nextCursor']): Promise<PoolPage> {
    const prefix = getPoolSearchPrefix(searchText);
    const documents = await this.requireServer().documents.queryDocuments({
      collectionPath: `${getOrganizationPath(orgId)}/clients`,
      filters: [
        { field: 'inPool', operator: '==', value: true },
        ...(prefix ? [{ field: POOL_SEARCH_FIELD, operator: 'array-contains', value: prefix } as const] : []),
      ],
      orderBy: [{ field: POOL_SORT_FIELD }, { field: '__name__' }],
      limit: POOL_PAGE_SIZE,
      startAfter: cursor ?? undefined,
    });
    const lastDocument = documents[POOL_PAGE_SIZE - 1];
    const nextCursor = lastDocument ? [lastDocument.data[POOL_SORT_FIELD], lastDocument.id] : null;
    const clients = documents
      .flatMap(({ data }) => clientSchema.safeParse(data).data ?? [])
      .filter(poolSearch.createPredicate(searchText));
    return clients.length === 0 && nextCursor
      ? this.readPoolPage(orgId, searchText, nextCursor)
      : { clients, nextCursor };
  }

  private async storeEnrollment(enrollment: Enrollment): Promise<{ orgId: string; name: string }> {
    await this.sync.applyEnrollment(enrollment);
    return { orgId: enrollment.orgId, name: enrollment.organization.name };
  }
}
