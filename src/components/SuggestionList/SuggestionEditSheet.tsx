import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { Suggestion, SuggestionForm } from '../../suggestions';
import { DynamicFields } from '../DynamicFields';
import { FormTextField } from '../FormFields';
import { FormSheet } from '../FormSheet';
import { Text } from '../Text';
import { useStyles } from './SuggestionList.styles';

interface SuggestionEditSheetProps extends SuggestionForm {
  visible: boolean;
  suggestion: Suggestion;
  onAccept: (editedSuggestion: Suggestion) => Promise<void>;
  onClose: () => void;
}

export function SuggestionEditSheet({
  suggestion,
  field,
  schema,
  defaultValues,
  onAccept,
  ...sheetProps
}: SuggestionEditSheetProps) {
  const styles = useStyles();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <FormSheet {...sheetProps} title="Edit suggestion" saveLabel="Accept" form={form} onSave={onAccept}>
      {['followUp', 'needs'].includes(suggestion.fieldKey) ? (
        <FormTextField control={form.control} name={field.key} label={field.label} multiline />
      ) : (
        <DynamicFields
          control={form.control}
          fields={[{ ...field, required: false }]}
          getFieldName={(key) => key}
        />
      )}
      <Text variant="supporting" color="textSecondary" style={styles.quote}>
        “{suggestion.quote}”
      </Text>
    </FormSheet>
  );
}
