import { ACTIVITY_PERIOD_DAYS } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../clients';
import { SettingsItem, Stack, Text, Touchable } from '../../components';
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
  const { member, clientCount, resourceUsePercent, recordingMinutes } = workload;
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const name = getMemberName(member);
  const figures = [
    {
      value: formatCount(clientCount, 'client'),
      caption: `${resourceUsePercent}% of the limit`,
      onPress: onOpenClients,
      isAtLimit: resourceUsePercent >= 100,
    },
    {
      value: followUpCount === null ? '– follow-ups' : formatCount(followUpCount, 'follow-up'),
      caption: `in ${ACTIVITY_PERIOD_DAYS} days`,
      onPress: onOpenFollowUps,
    },
    { value: `${recordingMinutes} min`, caption: 'recorded', onPress: onOpenRecordings },
  ];
  return (
    <Stack role="group" aria-label={name} gap="none" style={styles.workload}>
      <SettingsItem
        title={name}
        description={unitName}
        value="Week"
        onPress={() => navigation.navigate('MemberWeek', { memberId: member.userId })}
      />
      <Stack direction="row" gap="none" align="stretch" wrap={isLargeText} style={styles.figures}>
        {figures.map(({ value, caption, onPress, isAtLimit }, index) => (
          <Touchable
            key={index}
            aria-label={`${value}, ${caption}`}
            onPress={onPress}
            style={isLargeText ? styles.fullWidth : styles.fill}
            contentStyle={styles.figure}
          >
            <Text variant="button" color={isAtLimit ? 'warning' : 'accent'}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}
