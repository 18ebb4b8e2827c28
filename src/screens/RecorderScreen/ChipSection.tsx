import { View } from 'react-native';
import { ChipGroup, type Option, SectionHeading, Stack } from '../../components';
import { useStyles } from './RecorderScreen.styles';

interface ChipSectionProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One scrolling row, so that the timer stays in view on a narrow phone. */
export function ChipSection<Value extends string>(props: ChipSectionProps<Value>) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <SectionHeading title={props.label} />
      <View style={styles.chips}>
        <ChipGroup {...props} scroll />
      </View>
    </Stack>
  );
}
