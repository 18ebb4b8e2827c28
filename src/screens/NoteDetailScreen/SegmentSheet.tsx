import { MAX_SEGMENT_TEXT_LENGTH, type TranscriptSegment } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import pluralize from 'pluralize';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { correctSegment, createSpeakerLabel } from '../../analysis';
import {
  Button,
  FormChipField,
  FormSheet,
  FormTextField,
  NoteTimestampChip,
  Stack,
  Text,
  useAsyncAction,
  useToast,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import type { TargetSheetProps } from '../../hooks/useSheetTarget';
import { getChangedValues } from '../../utils/getChangedValues';
import { fixEverywhere, type LineFix, type Replacement } from '../../vocabulary';
import { FixEverywhereOffer } from './FixEverywhereOffer';

const segmentFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter what was said')
    .max(MAX_SEGMENT_TEXT_LENGTH, `Use at most ${MAX_SEGMENT_TEXT_LENGTH} characters`),
  speaker: z.string(),
});

export function SegmentSheet({
  analysis,
  target: segment,
  ...sheetProps
}: AnalysisProps & TargetSheetProps<TranscriptSegment>) {
  const { note, originalSegments, speakers } = analysis;
  const { database, dependencies } = useServices();
  const form = useForm({
    resolver: zodResolver(segmentFormSchema),
    defaultValues: { text: segment.text, speaker: segment.speaker },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const originalSegment = originalSegments.find(({ id }) => id === segment.id) ?? segment;
  const newSpeakerLabel = createSpeakerLabel(speakers, note.speakerNames);
  const speakerOptions = {
    ...Object.fromEntries(speakers.map((speaker) => [speaker, speaker])),
    [newSpeakerLabel]: 'Someone else',
  };
  const { showToast } = useToast();
  const [runUndo] = useAsyncAction((undoFixes: () => Promise<void>) => undoFixes());
  const [acceptFixes, isFixing] = useAsyncAction((otherFixes: LineFix[], replacements: Replacement[]) =>
    form.handleSubmit(async (values) => {
      const { clock } = dependencies;
      const fixes = [{ segment, text: values.text }, ...otherFixes];
      const undoFixes = await fixEverywhere(database, clock, analysis, fixes, replacements);
      if (values.speaker !== segment.speaker)
        await correctSegment(database, analysis, segment, { speaker: values.speaker }, clock.now());
      sheetProps.onClose();
      showToast(`Fixed ${pluralize('line', fixes.length, true)} and remembered`, {
        label: 'Undo',
        onPress: () => runUndo(undoFixes),
      });
    })(),
  );

  return (
    <FormSheet
      {...sheetProps}
      title="Correct this line"
      form={form}
      onSave={(values) =>
        correctSegment(
          database,
          analysis,
          segment,
          getChangedValues(segment, values),
          dependencies.clock.now(),
        )
      }
    >
      <Stack direction="row" gap="sm">
        <NoteTimestampChip noteId={note.id} startMs={segment.startMs} />
        <Text variant="supporting" color="textSecondary">
          Listen again
        </Text>
      </Stack>
      <FormTextField control={form.control} name="text" label="What was said" multiline />
      <FixEverywhereOffer
        segments={analysis.segments}
        segment={segment}
        editedText={text}
        isBusy={isFixing}
        onAccept={acceptFixes}
      />
      <FormChipField
        control={form.control}
        name="speaker"
        label="Who said it"
        optionLabels={speakerOptions}
      />
      {segment.text !== originalSegment.text && text !== originalSegment.text && (
        <Button
          label="Restore original text"
          icon={Undo2}
          variant="text"
          onPress={() =>
            form.setValue('text', originalSegment.text, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormSheet>
  );
}
