import { MAX_QUESTION_LENGTH } from '@cuemark/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Stack, Text, TextInput } from '../../components';
import { useStyles } from './AssistantScreen.styles';

interface ComposerProps {
  draft: string;
  canSend: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: (question: string) => void;
}

export function Composer({ draft, canSend, onChangeDraft, onSend }: ComposerProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = draft.trim();
  const isReady = canSend && length > 0 && length <= MAX_QUESTION_LENGTH;
  return (
    <Stack gap="xs" style={styles.composer}>
      <Stack direction="row" align="center" gap="xs">
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <TextInput
            aria-label="Question"
            placeholder="Ask a question"
            value={draft}
            enterKeyHint="send"
            onChangeText={onChangeDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => isReady && onSend(draft)}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          size={44}
          disabled={!isReady}
          onPress={() => onSend(draft)}
        />
      </Stack>
      {length > MAX_QUESTION_LENGTH && (
        <Text role="alert" variant="supporting" color="error">
          {`Shorten your question to ${MAX_QUESTION_LENGTH} characters. It has ${length}.`}
        </Text>
      )}
    </Stack>
  );
}
