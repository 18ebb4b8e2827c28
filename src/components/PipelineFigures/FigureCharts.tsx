import { formatMoney } from '@cuemark/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { formatChange, formatCount, type OpenRow } from '../../clients';
import { type ColorToken, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { PagedGroup } from '../PagedGroup';
import { ScrollContainer } from '../ScrollContainer';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PipelineFigures.styles';

const INITIAL_BAR_COUNT = 15;

/** Scrolls groups of figures below a screen's tabs or banner. */
export function FigureScrollView({ children }: PropsWithChildren) {
  return <ScrollContainer contentStyle={useStyles().content}>{children}</ScrollContainer>;
}

interface FigureBarProps {
  label: string;
  value: string;
  description: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
  onPress: () => void;
}

export function FigureBar({
  label,
  value,
  description,
  fraction,
  color = 'accent',
  onPress,
}: FigureBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`${label}: ${value}, ${description}`} contentStyle={styles.bar} onPress={onPress}>
      <Stack direction="row" gap="sm">
        <Stack direction="row" gap="none" justify="space-between" wrap style={styles.barTitle}>
          <Text variant="rowTitle" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="button">{value}</Text>
        </Stack>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Stack>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${100 * fraction}%`, backgroundColor: colors[color] }]} />
      </View>
      <Text variant="supporting" color="textSecondary">
        {description}
      </Text>
    </Touchable>
  );
}

interface ValueChartProps {
  title: string;
  footnote?: string;
  rows: readonly OpenRow[];
  currency: string;
  onOpen: (row: OpenRow) => void;
}

/** One bar per row, relative to the highest value. Until a deal has a value, the bars show the counts. */
export function ValueChart({ rows, currency, onOpen, ...groupProps }: ValueChartProps) {
  const hasValues = rows.some(({ value }) => Number(value) > 0);
  const getSize = ({ value, count }: OpenRow) => (hasValues ? Number(value) : count);
  const maxSize = Math.max(0, ...rows.map(getSize));

  function renderBar(row: OpenRow) {
    const changeText = !row.change.isZero() && `${formatChange(row.change, currency)} since last week`;
    return (
      <FigureBar
        key={row.key}
        label={row.label}
        value={formatMoney(row.value, currency)}
        description={[formatCount(row.count, 'deal'), changeText].filter(Boolean).join(' · ')}
        fraction={maxSize && getSize(row) / maxSize}
        onPress={() => onOpen(row)}
      />
    );
  }

  return <PagedGroup {...groupProps} items={rows} initialCount={INITIAL_BAR_COUNT} renderItem={renderBar} />;
}
