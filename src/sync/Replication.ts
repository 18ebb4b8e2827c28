import { getRecordPath, hasErrorCode } from '@cuemark/domain';
import { getQueueEntryId, SYNC_QUEUE } from '../storage';
import type { Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { evictOrganization } from './eviction';
import type { Feed } from './feedCursor';
import { FeedReader } from './FeedReader';
import { createClientChildFeeds, createLinkFeed, createOrganizationFeeds, createPrivateFeeds } from './feeds';
import type { SyncContext } from './syncContext';
import { REPLICATED_ORGANIZATIONS } from './syncTables';

export type PullStatus = 'pulling' | 'current' | 'failed';

export interface WatchedClient {
  id: string;
  orgId: string;
}

interface ActiveFeed {
  status: PullStatus;
  stop(): void;
}

const getFeedKey = ({ id, selection }: Feed) => `${id}?${selection}`;

/** Keeps the feeds running that the account's organisations and open screens need, until `stop`. */
export class Replication {
  private readonly reader: FeedReader;
  private readonly activeFeeds = new Map<string, ActiveFeed>();
  private readonly evictionTask = createSerialTask('Organisation eviction', () =>
    this.evictUnlinkedOrganizations(),
  );
  private readonly abortController = new AbortController();
  private readonly unsubscribers: Unsubscribe[];

  constructor(
    private readonly context: SyncContext,
    private readonly watchedClients: ReadonlySet<WatchedClient>,
    private readonly onStatus: (status: PullStatus) => void,
  ) {
    const { database } = context;
    this.reader = new FeedReader(context);
    this.unsubscribers = [
      database.getTable('organizationLinks'),
      database.getLocalTable(REPLICATED_ORGANIZATIONS),
    ].map((table) => table.subscribe(() => this.updateFeeds()));
    this.updateFeeds();
  }

  updateFeeds(): void {
    const feedByKey = new Map(this.selectFeeds().map((feed) => [getFeedKey(feed), feed]));
    for (const [key, activeFeed] of this.activeFeeds) {
      if (feedByKey.has(key)) continue;
      activeFeed.stop();
      this.activeFeeds.delete(key);
    }
    for (const [key, feed] of feedByKey) {
      if (!this.activeFeeds.has(key)) this.activeFeeds.set(key, this.startFeed(feed));
    }
    this.evictionTask.schedule();
    this.reportStatus();
  }

  isFeedCurrent(feed: Feed): boolean {
    return this.activeFeeds.get(getFeedKey(feed))?.status === 'current';
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    for (const activeFeed of this.activeFeeds.values()) activeFeed.stop();
    this.evictionTask.stop();
    this.abortController.abort();
  }

  private selectFeeds(): Feed[] {
    const { context, reader } = this;
    const { database } = context;
    const isOnServer = (clientId: string) =>
      database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId('clients', clientId))?.base !== null;
    const organizationFeeds = database
      .getLocalTable(REPLICATED_ORGANIZATIONS)
      .getAll()
      .flatMap(({ id: orgId, linkSyncedAt }) => {
        const link = database.getTable('organizationLinks').get(orgId);
        if (!link || linkSyncedAt === null) return [];
        const childFeeds = [...this.watchedClients]
          .filter((client) => client.orgId === orgId && isOnServer(client.id))
          .flatMap((client) => createClientChildFeeds(context, orgId, client.id));
        return [...createOrganizationFeeds(context, reader, link, linkSyncedAt), ...childFeeds];
      });
    return [...createPrivateFeeds(context), ...organizationFeeds];
  }

  private startFeed(feed: Feed): ActiveFeed {
    const controller = new AbortController();
    const setStatus = (status: PullStatus) => {
      activeFeed.status = status;
      if (!controller.signal.aborted) this.reportStatus();
    };
    const task = createSerialTask(`Pulling ${feed.id}`, () =>
      this.reader
        .watchFeed(feed, controller.signal, () => setStatus('current'))
        .catch(async (error: unknown) => {
          setStatus('failed');
          if (feed.orgId !== null && hasErrorCode(error, 'permission_denied')) await this.pullLinks();
          throw error;
        }),
    );
    const activeFeed: ActiveFeed = {
      status: 'pulling',
      stop() {
        task.stop();
        controller.abort();
      },
    };
    task.schedule();
    return activeFeed;
  }

  /**
   * A refusal can mean that a membership ended, so it does not wait for the link's listener: once the rules refuse
   * one listener, the Firestore emulator withholds the others' changes.
   */
  private pullLinks(): Promise<void> {
    return this.reader.pullFeed(createLinkFeed(this.context), this.abortController.signal);
  }

  private reportStatus(): void {
    const statuses = new Set([...this.activeFeeds.values()].map(({ status }) => status));
    this.onStatus((['failed', 'pulling'] as const).find((status) => statuses.has(status)) ?? 'current');
  }

  private async evictUnlinkedOrganizations(): Promise<void> {
    const { database, server } = this.context;
    const isLinked = (orgId: string) => database.getTable('organizationLinks').get(orgId) !== undefined;
    for (const { id: orgId } of database.getLocalTable(REPLICATED_ORGANIZATIONS).getAll()) {
      if (isLinked(orgId)) continue;
      // A moved note can arrive before the link, so only the server can confirm that there is none.
      const link = await server.documents.getDocument(
        getRecordPath({ userId: database.ownerId, orgId: null }, 'organizationLinks', orgId),
      );
      if ((!link || link.data.isTombstone) && !isLinked(orgId))
        await evictOrganization(this.context, orgId, {
          isRemovedByManager: link?.data.isRemovedByManager === true,
        });
    }
  }
}
