import { groupBy } from '@cuemark/domain';
import pluralize from 'pluralize';
import { useLocalRows } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { SYNC_NOTICES, type SyncNotice } from '../../sync';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';

const MAX_NAMED_RECORD_COUNT = 2;

function describeNotices(kind: SyncNotice['kind'], notices: SyncNotice[]) {
  const titles = notices.slice(0, MAX_NAMED_RECORD_COUNT).map(({ recordTitle }) => recordTitle);
  const otherCount = notices.length - titles.length;
  const names = otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(' and ');
  const itemCount = pluralize('item', notices.length, true);
  return {
    pooled: {
      title: `${pluralize('new client', notices.length, true)} went to the pool`,
      message: `You've reached your claim limit, so ${names} couldn't be assigned to you.`,
    },
    duplicate: {
      title: pluralize('possible duplicate', notices.length, true),
      message: `Your team seems to have ${names} already. Check before you get in touch.`,
    },
    made_private: {
      title: `${itemCount} kept in Personal`,
      message: `What you wrote or recorded hadn't synced when you lost access. You'll find it in ${names}.`,
    },
    made_comment: {
      title: `${names} changed hands`,
      message: 'Your edits go to the next assignee as a comment.',
    },
    membership_removed: {
      title: `You were removed from ${names}`,
      message:
        'Its clients, products and shared notes have left this device. Your personal ones are untouched.',
    },
    removal_cancelled: {
      title: `${itemCount} not deleted`,
      message: `${names} changed on another device before your deletion had synced.`,
    },
    results_too_large: {
      title: `${pluralize('transcript', notices.length, true)} only on this phone`,
      message: `The restored transcript and AI notes of ${names} are too large for your account. Keep your export.`,
    },
  }[kind];
}

interface SyncNoticesProps {
  inset?: boolean;
  /** Defaults to all. */
  kinds?: readonly SyncNotice['kind'][];
}

/** Tells the user what sync did to their records, one kind at a time, until they dismiss it. Renders nothing otherwise. */
export function SyncNotices({ inset, kinds }: SyncNoticesProps) {
  const { database } = useServices();
  const noticesByKind = groupBy(
    useLocalRows(SYNC_NOTICES).filter(({ kind }) => kinds?.includes(kind) ?? true),
    ({ kind }) => kind,
  );
  const [dismissNotices] = useAsyncAction((notices: SyncNotice[]) =>
    database.runTransaction((transaction) =>
      notices.forEach(({ id }) => transaction.removeLocal(SYNC_NOTICES, id)),
    ),
  );
  return [...noticesByKind]
    .slice(0, 1)
    .map(([kind, notices]) => (
      <Banner
        key={kind}
        {...describeNotices(kind, notices)}
        tone="warning"
        inset={inset}
        onClose={() => dismissNotices(notices)}
      />
    ));
}
