import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { Platform, View } from 'react-native';
import { useStyles } from './ListViewport.styles';

function MeasuredViewport({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [hasHeight, setHasHeight] = useState(false);
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}>
      {hasHeight && children}
    </View>
  );
}

/**
 * In a browser a covered screen has `display: none`, where FlashList measures rows as 0 high and renders
 * all of them. There, the list is therefore mounted only while it is visible.
 */
export function ListViewport({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return children;
  return isFocused ? <MeasuredViewport>{children}</MeasuredViewport> : null;
}
