import { type AssistantScope, assistantScopeSchema, type AssistantSelection } from '@cuemark/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { ChipGroup, Icon, IconButton, Stack, Text } from '../../components';
import { useStyles } from './AssistantScreen.styles';
import { SCOPE_LABELS, useSelectionLabel } from './useSelection';

const SCOPE_OPTIONS = assistantScopeSchema.options.map((value) => ({ value, label: SCOPE_LABELS[value] }));

interface ScopeBarProps {
  selection: AssistantSelection;
  onChangeScope: (scope: AssistantScope) => void;
  onClearFocus: () => void;
}

export function ScopeBar({ selection, onChangeScope, onClearFocus }: ScopeBarProps) {
  const styles = useStyles();
  const label = useSelectionLabel(selection);
  const { scope, focus } = selection;
  return (
    <View style={styles.scopeBar}>
      {focus ? (
        <Stack direction="row" align="center" gap="sm" style={styles.focusBar}>
          <Icon icon={focus.kind === 'note' ? NotebookText : User} size={18} color="accent" />
          <Text
            variant="rowTitle"
            color="accent"
            numberOfLines={1}
            style={styles.fill}
          >{`Asking about ${label}`}</Text>
          <IconButton
            icon={X}
            label={`Stop asking about this ${focus.kind}`}
            color="textSecondary"
            onPress={onClearFocus}
          />
        </Stack>
      ) : (
        <ChipGroup label="Scope" options={SCOPE_OPTIONS} value={scope} onChange={onChangeScope} scroll />
      )}
    </View>
  );
}
