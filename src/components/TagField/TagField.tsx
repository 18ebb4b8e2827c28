import { foldText } from '@cuemark/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import type { FieldProps } from '../Field';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';
import { appendTags, CERTAIN_SEPARATOR, includesTag } from './appendTags';
import { useStyles } from './TagField.styles';

const MAX_SUGGESTION_COUNT = 6;
const EMPTY_DRAFT = { text: '', tags: [] as string[] };

export interface TagFieldProps
  extends FieldProps, Pick<TextFieldProps, 'keyboardType' | 'autoCapitalize' | 'autoCorrect'> {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  suggestions?: readonly string[];
  placeholder?: string;
  /** Maximum length of one tag. */
  maxLength?: number;
}

/** The text being typed is already at the end of `value`, so submitting the form never drops it. */
export function TagField({ value, onChange, suggestions = [], ...fieldProps }: TagFieldProps) {
  const styles = useStyles();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const query = draft.text.trim();
  const committedTags = value.filter((tag) => !draft.tags.includes(tag));
  const matchingSuggestions = suggestions
    .filter((tag) => !includesTag(committedTags, tag) && foldText(tag).includes(foldText(query)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const commitDraft = () => setDraft(EMPTY_DRAFT);

  function changeDraft(text: string) {
    const tags = appendTags(committedTags, text);
    setDraft(CERTAIN_SEPARATOR.test(text) ? EMPTY_DRAFT : { text, tags: tags.slice(committedTags.length) });
    onChange(tags);
  }

  function addSuggestion(tag: string) {
    onChange([...committedTags, tag]);
    commitDraft();
  }

  return (
    <TextField
      {...fieldProps}
      value={draft.text}
      onChangeText={changeDraft}
      onSubmitEditing={commitDraft}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="done"
      trailing={query !== '' && <IconButton icon={Plus} label="Add" color="accent" onPress={commitDraft} />}
    >
      {committedTags.length + matchingSuggestions.length > 0 && (
        <View style={styles.chips}>
          {committedTags.map((tag) => (
            <Chip
              key={tag}
              selected
              role="button"
              label={tag}
              aria-label={`Remove ${tag}`}
              trailingIcon={X}
              disabled={fieldProps.disabled}
              onPress={() => onChange(value.filter((otherTag) => otherTag !== tag))}
            />
          ))}
          {matchingSuggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Add ${tag}`}
              icon={Plus}
              disabled={fieldProps.disabled}
              onPress={() => addSuggestion(tag)}
            />
          ))}
        </View>
      )}
    </TextField>
  );
}
