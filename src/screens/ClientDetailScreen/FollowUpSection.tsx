import {
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  type FollowUp,
  sortFollowUpsNewestFirst,
} from '@cuemark/domain';
import Trash from 'lucide-react-native/icons/trash';
import { removeFollowUp } from '../../clients';
import {
  DetailItem,
  IconButton,
  PagedGroup,
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { isFollowUpEvidence } from '../../suggestions';
import { capitalize } from '../../utils/capitalize';
import { formatDate } from '../../utils/format';
import { EvidenceChips } from './EvidenceChips';
import type { ClientSectionProps } from './types';
import { useClientRisk } from './useClientRisk';

function FollowUpRow({ followUp }: { followUp: FollowUp }) {
  const { database } = useServices();
  const confirm = useConfirm();
  const authorName = useMemberName(followUp.orgId, followUp.authorId);
  const evidence = useRecordsBy('suggestionDecisions', 'clientId', followUp.clientId).filter((decision) =>
    isFollowUpEvidence(decision, followUp),
  );
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this follow-up?',
      message: "This can't be undone.",
      confirmLabel: 'Delete follow-up',
      destructive: true,
    });
    if (isConfirmed) await removeFollowUp(database, followUp);
  });
  const outcome = FOLLOW_UP_OUTCOME_LABELS[followUp.outcome];
  const details = [
    FOLLOW_UP_KIND_LABELS[followUp.kind],
    formatDate(followUp.at),
    followUp.summary && followUp.outcome === 'no_reply' && outcome,
    authorName,
    followUp.isLate && 'Logged late',
  ];
  return (
    <DetailItem
      label={details.filter(Boolean).join(' · ')}
      value={followUp.summary || outcome}
      trailing={
        <>
          <EvidenceChips decisions={evidence} />
          {followUp.ownerId === database.ownerId && (
            <IconButton
              icon={Trash}
              label="Remove follow-up"
              size={32}
              color="textTertiary"
              onPress={confirmDeletion}
            />
          )}
        </>
      }
    />
  );
}

export function FollowUpSection({ client, workspace }: ClientSectionProps) {
  const followUps = sortFollowUpsNewestFirst(useRecordsBy('followUps', 'clientId', client.id));
  const { riskScore, priority, reasons } = useClientRisk({ client, workspace });
  return (
    <>
      {followUps.length > 0 && (
        <PagedGroup
          title="Timeline"
          items={followUps}
          renderItem={(followUp) => <FollowUpRow key={followUp.id} followUp={followUp} />}
        />
      )}
      <SettingsGroup>
        <SettingsItem
          title={`Risk ${riskScore} of 100 · ${capitalize(priority)} priority`}
          description={
            reasons.map(({ text, points }) => `${text} (+${points})`).join('\n') ||
            'Nothing is overdue or unanswered.'
          }
        />
      </SettingsGroup>
    </>
  );
}
