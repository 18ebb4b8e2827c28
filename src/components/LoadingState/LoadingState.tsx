import { View } from 'react-native';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { useStyles } from './LoadingState.styles';

export function LoadingState({ label }: { label?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Spinner label={label ?? 'Loading'} size="large" />
      {label ? (
        <Text color="textSecondary" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}
