import { getNoteTitle, type LedgerEntry, PLANS } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { ListRow, Text } from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecord } from '../../hooks/useRecords';
import { formatDateTime } from '../../utils/format';

const KIND_LABELS: Record<LedgerEntry['kind'], string> = {
  purchase: 'Purchased',
  renewal: 'Renewed',
  charge: 'Transcription',
  refund: 'Minutes returned',
  expiry: 'Unused minutes expired',
  revocation: 'Refunded by the store',
};

export function LedgerRow({
  entry: { kind, isRestoration, minutes, planId, noteId, orgId, memberId, at },
}: {
  entry: LedgerEntry;
}) {
  const navigation = useNavigation();
  const record = useRecord('notes', noteId);
  const note = record?.deletedAt === null ? record : undefined;
  const noteTitle = note ? getNoteTitle(note) : 'Deleted note';
  const memberName = useMemberName(orgId, memberId);
  const details = [memberName, isRestoration ? 'Restored' : KIND_LABELS[kind], formatDateTime(at)];
  return (
    <ListRow
      title={planId ? PLANS[planId].name : noteTitle}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={note && (() => navigation.navigate('NoteDetail', { noteId: note.id }))}
      trailing={
        minutes !== 0 && (
          <Text variant="mono" color={minutes > 0 ? 'success' : 'textSecondary'}>
            {`${minutes > 0 ? '+' : '−'}${Math.abs(minutes).toLocaleString('en')} min`}
          </Text>
        )
      }
    />
  );
}
