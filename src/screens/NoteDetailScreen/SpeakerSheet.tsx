import { foldText, MAX_NAME_LENGTH } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Contact from 'lucide-react-native/icons/contact';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { findSuggestedName, renameSpeaker, resetSpeakerName } from '../../analysis';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  FormSheet,
  FormTextField,
  Stack,
  useAsyncAction,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import type { TargetSheetProps } from '../../hooks/useSheetTarget';
import { useSpeakerChoices } from './useSpeakerChoices';

const MAX_CHOICE_COUNT = 8;
const CHOICE_ICONS = { owner: User, client: Contact, teammate: Users };

const speakerFormSchema = z.object({ newName: z.string().trim().min(1, 'Enter a name') });

export function SpeakerSheet({
  analysis,
  target: name,
  ...sheetProps
}: AnalysisProps & TargetSheetProps<string>) {
  const { note, speakers } = analysis;
  const { database } = useServices();
  const suggestedName = findSuggestedName(analysis, name)?.text;
  const form = useForm({ resolver: zodResolver(speakerFormSchema), defaultValues: { newName: name } });
  const enteredName = useWatch({ control: form.control, name: 'newName' }).trim();
  const otherSpeakers = speakers.filter((speaker) => speaker !== name);
  const enterName = (speaker: string) =>
    form.setValue('newName', speaker, { shouldDirty: true, shouldValidate: true });
  const query = enteredName === name ? '' : foldText(enteredName);
  const choices = useSpeakerChoices(note)
    .filter(
      (choice) =>
        choice.name !== name && (choice.kind !== 'teammate' || foldText(choice.name).includes(query)),
    )
    .slice(0, MAX_CHOICE_COUNT);
  const [saveName] = useAsyncAction((newName: string) =>
    renameSpeaker(database, analysis, name, newName).then(sheetProps.onClose),
  );
  const [resetName] = useAsyncAction(() =>
    resetSpeakerName(database, analysis, name).then(sheetProps.onClose),
  );

  return (
    <FormSheet
      {...sheetProps}
      title="Edit speaker"
      form={form}
      onSave={({ newName }) => renameSpeaker(database, analysis, name, newName)}
    >
      <FormTextField
        control={form.control}
        name="newName"
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        selectTextOnFocus
      />
      {(suggestedName || choices.length > 0) && (
        <Stack direction="row" gap="sm" wrap>
          {suggestedName && (
            <Chip label={`Use “${suggestedName}”`} onPress={() => enterName(suggestedName)} />
          )}
          {choices.map((choice, index) => (
            <Chip
              key={index}
              label={choice.kind === 'owner' ? 'Me' : choice.name}
              icon={CHOICE_ICONS[choice.kind]}
              onPress={() => saveName(choice.name)}
            />
          ))}
        </Stack>
      )}
      {otherSpeakers.length > 0 && (
        <Field
          label="Merge with"
          hint={
            otherSpeakers.includes(enteredName)
              ? `Every line by ${name} will be shown as ${enteredName}.`
              : 'For one person who was heard as two speakers.'
          }
        >
          <ChipGroup
            label="Merge with"
            options={otherSpeakers.map((speaker) => ({ value: speaker, label: speaker }))}
            value={enteredName}
            onChange={enterName}
          />
        </Field>
      )}
      {Object.values(note.speakerNames).includes(name) && (
        <Button label="Undo renaming and merging" icon={Undo2} variant="text" onPress={resetName} />
      )}
    </FormSheet>
  );
}
