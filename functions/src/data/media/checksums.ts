import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { getReservationReference } from '../ledgers/storageQuota';

// A file's CRC-32 is stored with its reservation, which follows the file through a move and ends with it.

/** Reads, then writes. An upload that release 1.0 authorised has no reservation. */
export async function storeChecksum(
  firestore: Firestore,
  transaction: Transaction,
  remoteUrl: string,
  crc32: number,
): Promise<void> {
  const reference = getReservationReference(firestore, remoteUrl);
  if ((await transaction.get(reference)).exists) transaction.update(reference, { crc32 });
}

/** Null unless the stored file differs from the one that was confirmed. Release 1.0 stored no checksums. */
export async function findFileDamage(
  { firestore, mediaServer }: ServerContext,
  remoteUrl: string,
): Promise<{ expectedCrc32: number } | null> {
  const expectedCrc32: unknown = (await getReservationReference(firestore, remoteUrl).get()).get('crc32');
  return typeof expectedCrc32 === 'number' && (await mediaServer.computeCrc32(remoteUrl)) !== expectedCrc32
    ? { expectedCrc32 }
    : null;
}
