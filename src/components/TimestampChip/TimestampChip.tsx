import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';
import { formatOffset } from '../../utils/format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './TimestampChip.styles';

interface TimestampChipProps {
  offsetMs: number;
  onPress: (offsetMs: number) => void;
}

export function TimestampChip({ offsetMs, onPress }: TimestampChipProps) {
  const styles = useStyles();
  const timestamp = formatOffset(offsetMs);
  return (
    <Pressable
      role="button"
      aria-label={`Play from ${timestamp}`}
      onPress={() => onPress(offsetMs)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.capsule, pressed && styles.pressed]}>
          <Icon icon={Play} size={9} color={pressed ? 'textOnFill' : 'accent'} solid />
          <Text variant="mono" color={pressed ? 'textOnFill' : 'accent'}>
            {timestamp}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
