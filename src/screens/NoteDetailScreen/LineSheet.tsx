import {
  type EditTarget,
  findOutput,
  KEY_POINTS_HEADING,
  MAX_NAME_LENGTH,
  MAX_OUTPUT_EDIT_LENGTH,
  type OutputEditKind,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { listSummaryPoints, saveOutputEdit } from '../../analysis';
import { Button, FormChipField, FormSheet, FormTextField, useAsyncAction, useToast } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import type { TargetSheetProps } from '../../hooks/useSheetTarget';
import { capitalize } from '../../utils/capitalize';
import { formatOffset } from '../../utils/format';

export interface LineDraft {
  text: string;
  target: EditTarget;
}

const NOUNS: Record<OutputEditKind, string> = {
  overview: 'gist',
  summary: 'summary line',
  decision: 'decision',
  chapter: 'chapter',
};

const lineFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter some text')
    .max(MAX_OUTPUT_EDIT_LENGTH, `Use at most ${MAX_OUTPUT_EDIT_LENGTH} characters`),
  heading: z.string(),
});

export function LineSheet({
  analysis,
  target: draft,
  ...sheetProps
}: AnalysisProps & TargetSheetProps<LineDraft>) {
  const { database, dependencies } = useServices();
  const { showToast } = useToast();
  const { target } = draft;
  const { kind, originalText } = target;
  const noun = NOUNS[kind];
  const isNew = originalText === null && !target.id;
  const isChapter = kind === 'chapter';
  const defaultHeading =
    findOutput(analysis.outputs, 'summary')?.content.translationByHeading?.[KEY_POINTS_HEADING] ??
    KEY_POINTS_HEADING;
  const headings = [
    ...new Set([defaultHeading, ...listSummaryPoints(analysis).map(({ heading }) => heading)]),
  ];
  const form = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: {
      text: draft.text,
      heading: isNew && kind === 'summary' ? defaultHeading : target.heading,
    },
  });
  const enteredText = useWatch({ control: form.control, name: 'text' });

  const saveLine = ({ text = draft.text, heading = target.heading, isDeleted = false }) =>
    saveOutputEdit(
      database,
      analysis.note,
      { ...target, heading },
      { text, isDeleted },
      dependencies.clock.now(),
    );
  const [restoreLine] = useAsyncAction(() => saveLine({}));
  const [deleteLine] = useAsyncAction(async () => {
    await saveLine({ isDeleted: true });
    sheetProps.onClose();
    showToast(`${capitalize(noun)} deleted`, { label: 'Undo', onPress: restoreLine });
  });

  return (
    <FormSheet {...sheetProps} title={`${isNew ? 'New' : 'Edit'} ${noun}`} form={form} onSave={saveLine}>
      <FormTextField
        control={form.control}
        name="text"
        label={isChapter ? 'Title' : capitalize(noun)}
        hint={
          kind === 'overview'
            ? undefined
            : `${isChapter ? 'Starts at' : 'Linked to'} ${formatOffset(target.startMs)} in the recording`
        }
        multiline={!isChapter}
        maxLength={isChapter ? MAX_NAME_LENGTH : undefined}
        autoFocus={draft.text === ''}
      />
      {isNew && kind === 'summary' && headings.length > 1 && (
        <FormChipField
          control={form.control}
          name="heading"
          label="Section"
          optionLabels={Object.fromEntries(headings.map((heading) => [heading, heading]))}
        />
      )}
      {target.id && originalText && enteredText !== originalText ? (
        <Button
          label="Restore the AI's wording"
          icon={Undo2}
          variant="text"
          onPress={() => form.setValue('text', originalText, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
      {!isNew && <Button label={`Delete ${noun}`} icon={Trash} variant="text" onPress={deleteLine} />}
    </FormSheet>
  );
}
