import { type Priority, prioritySchema, sumBy } from '@cuemark/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Icon, SettingsGroup, Stack, Text, Touchable } from '../../components';
import type { PriorityGroups } from '../../organizations';
import { type ColorToken, useTheme } from '../../theme';
import { capitalize } from '../../utils/capitalize';
import { useStyles } from './DashboardScreen.styles';

const BAR_COLORS: Record<Priority, ColorToken> = { high: 'riskHigh', medium: 'riskMedium', low: 'riskLow' };

interface PriorityChartProps {
  title: string;
  /** Follows the level in each bar's label. */
  noun: 'risk' | 'priority';
  groups: PriorityGroups;
  onOpen: (label: string, clientIds: string[]) => void;
}

/** One bar per level, as a share of all clients in `groups`. */
export function PriorityChart({ title, noun, groups, onOpen }: PriorityChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const totalCount = sumBy(Object.values(groups), (group) => group.length);

  function renderBar(priority: Priority) {
    const group = groups[priority];
    const label = `${capitalize(priority)} ${noun}`;
    const percent = totalCount === 0 ? 0 : (100 * group.length) / totalCount;
    return (
      <Touchable
        key={priority}
        aria-label={`${label}: ${Math.round(percent)}%, ${pluralize('client', group.length, true)}`}
        contentStyle={styles.bar}
        onPress={() =>
          onOpen(
            label,
            group.map(({ client }) => client.id),
          )
        }
      >
        <Stack direction="row" gap="sm">
          <Text variant="rowTitle" style={styles.fill}>
            {label}
          </Text>
          <Text variant="mono" color="textTertiary">{`${Math.round(percent)}%`}</Text>
          <Text variant="title" style={styles.figureValue}>
            {group.length}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </Stack>
        <View style={styles.track}>
          <View
            style={[styles.track, { width: `${percent}%`, backgroundColor: colors[BAR_COLORS[priority]] }]}
          />
        </View>
      </Touchable>
    );
  }

  return <SettingsGroup title={title}>{prioritySchema.options.map(renderBar)}</SettingsGroup>;
}
