import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { IconButton, SearchField, Text } from '../../components';
import { useStyles } from './NoteDetailScreen.styles';
import type { FindState } from './useFind';

/** Replaces the header. */
export function FindField({ find: { query, setQuery, moveBy } }: { find: FindState }) {
  const styles = useStyles();
  return (
    <View style={styles.findField}>
      <IconButton icon={ChevronLeft} label="Close find" size={44} onPress={() => setQuery(null)} />
      <View style={styles.fill}>
        <SearchField
          autoFocus
          label="Find in this note"
          value={query ?? ''}
          onChangeText={setQuery}
          onSubmitEditing={() => moveBy(1)}
        />
      </View>
    </View>
  );
}

/** Docked above the keyboard, within reach of the thumb. */
export function FindControls({ find: { context, matchIndex, matchCount, moveBy } }: { find: FindState }) {
  const styles = useStyles();
  if (context.terms.length === 0) return null;
  return (
    <View style={styles.findControls}>
      <Text role="status" aria-live="polite" variant="label" color="textSecondary" style={styles.fill}>
        {matchCount > 0 ? `${matchIndex + 1} of ${matchCount}` : 'No matches'}
      </Text>
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        disabled={matchCount < 2}
        onPress={() => moveBy(-1)}
      />
      <IconButton icon={ChevronDown} label="Next match" disabled={matchCount < 2} onPress={() => moveBy(1)} />
    </View>
  );
}
