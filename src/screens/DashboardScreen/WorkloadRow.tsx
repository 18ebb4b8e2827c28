import { Stack, Text, Touchable } from '../../components';
import { getMemberName, type MemberWorkload } from '../../organizations';
import { useIsLargeText } from '../../theme';
import { useStyles } from './DashboardScreen.styles';

interface WorkloadRowProps {
  workload: MemberWorkload;
  unitName: string;
  /** Null until the server has answered. */
  followUpCount: number | null;
  onOpenClients: () => void;
  onOpenFollowUps: () => void;
  onOpenRecordings: () => void;
}

export function WorkloadRow({
  workload,
  unitName,
  followUpCount,
  onOpenClients,
  onOpenFollowUps,
  onOpenRecordings,
}: WorkloadRowProps) {
  const { member, clients, resourceUsePercent, recordingMinutes } = workload;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = getMemberName(member);
  const figures = [
    { label: 'Clients', value: clients.length, onPress: onOpenClients },
    {
      label: 'Use',
      value: `${resourceUsePercent}%`,
      onPress: onOpenClients,
      isAtLimit: resourceUsePercent >= 100,
    },
    { label: 'Follow-ups', value: followUpCount ?? '–', onPress: onOpenFollowUps },
    { label: 'Minutes', value: recordingMinutes, onPress: onOpenRecordings },
  ];
  return (
    <Stack role="group" aria-label={name} gap="xs" style={styles.workload}>
      <Text variant="contentTitle" numberOfLines={2} style={styles.memberName}>
        {name}
        <Text variant="supporting" color="textSecondary">{` · ${unitName}`}</Text>
      </Text>
      <Stack direction="row" gap="none" align="stretch" wrap={isLargeText} style={styles.figures}>
        {figures.map(({ label, value, onPress, isAtLimit }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            style={isLargeText ? styles.halfWidth : styles.fill}
            contentStyle={styles.figure}
          >
            <Text variant="title" color={isAtLimit ? 'warning' : 'accent'} style={styles.figureValue}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}
