import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { useStyles } from './RecorderScreen.styles';

/** The caption is visual only: the button has its own accessible name. */
export function LabeledControl({ caption, children }: PropsWithChildren<{ caption: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.control}>
      <View style={styles.controlButton}>{children}</View>
      <Text aria-hidden variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}
