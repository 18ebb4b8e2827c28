import {
  FOLLOW_UP_EMAIL_SKILL,
  MAX_SKILL_PROMPT_LENGTH,
  planSkill,
  QUIZ_SKILL,
  type Skill,
  type SkillOutputFormat,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { removeSkill, saveSkill, SKILL_FORMAT_LABELS, skillFormSchema } from '../../analysis';
import {
  Button,
  FormChipField,
  FormTextField,
  RecordFormScreen,
  Screen,
  Stack,
  Text,
  UnavailableScreen,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { SkillPlanBanner } from './SkillPlanBanner';

const FORMAT_HINTS: Record<SkillOutputFormat, string> = {
  markdown: 'A short document with headings.',
  list: 'One point after another.',
  table: 'One row for each finding.',
};

function SkillForm({ skill }: { skill: Skill | undefined }) {
  const navigation = useNavigation();
  const { database, dependencies } = useServices();
  const { canWrite } = useServerCapabilities();
  const confirm = useConfirm();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    resolver: zodResolver(skillFormSchema),
    defaultValues: {
      name: skill?.name ?? '',
      prompt: skill?.prompt ?? '',
      outputFormat: skill?.outputFormat ?? 'list',
    },
  });
  const { control } = form;
  const [name, prompt, outputFormat] = useWatch({ control, name: ['name', 'prompt', 'outputFormat'] });
  const promptLength = prompt.trim().length;
  const planKind = canWrite ? null : planSkill(prompt.slice(0, MAX_SKILL_PROMPT_LENGTH)).kind;

  const [deleteSkill, isDeleting] = useAsyncAction(async ({ id }: Skill) => {
    if (
      !(await confirm({
        title: 'Delete this Skill?',
        message: 'Its results stay on your notes.',
        confirmLabel: 'Delete',
        destructive: true,
      }))
    )
      return;
    await removeSkill(database, id);
    setIsDeleted(true);
  });
  // The form unmounts first, so that its discard guard does not intercept this navigation.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (isDeleted) return <Screen />;

  return (
    <RecordFormScreen
      title={skill ? 'Edit Skill' : 'New Skill'}
      form={form}
      onSave={(values) => saveSkill(database, skill, values, dependencies.clock.now())}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={canWrite ? 'Follow-up e-mail' : 'Objections'}
        required
      />
      <FormTextField
        control={control}
        name="prompt"
        label="Prompt"
        placeholder={
          canWrite
            ? 'Draft a short e-mail to the client with what we agreed.'
            : 'List the concerns and objections that the client raised.'
        }
        multiline
        required
      >
        <Text
          variant="mono"
          color={promptLength > MAX_SKILL_PROMPT_LENGTH ? 'error' : 'textTertiary'}
          align="right"
        >
          {`${promptLength.toLocaleString('en')} / ${MAX_SKILL_PROMPT_LENGTH.toLocaleString('en')}`}
        </Text>
      </FormTextField>
      {planKind && <SkillPlanBanner kind={planKind} />}
      {planKind !== 'email' && planKind !== 'quiz' && (
        <FormChipField
          control={control}
          name="outputFormat"
          label="Output format"
          optionLabels={SKILL_FORMAT_LABELS}
          hint={FORMAT_HINTS[outputFormat]}
        />
      )}
      {!skill && !name && !prompt && (
        <Stack gap="sm">
          <Text role="heading" variant="sectionHeading" color="textTertiary">
            Or start from
          </Text>
          <Stack direction="row" gap="sm" wrap>
            {[FOLLOW_UP_EMAIL_SKILL, QUIZ_SKILL].map((starter) => (
              <Button
                key={starter.name}
                label={starter.name}
                variant="tinted"
                size="small"
                onPress={() => form.reset(starter, { keepDefaultValues: true })}
              />
            ))}
          </Stack>
        </Stack>
      )}
      {skill && (
        <Button
          label="Delete Skill"
          icon={Trash}
          variant="outlined"
          busy={isDeleting}
          onPress={() => deleteSkill(skill)}
        />
      )}
    </RecordFormScreen>
  );
}

export function SkillFormScreen({ route }: ScreenProps<'SkillForm'>) {
  const skillId = route.params?.skillId;
  // The record as of the first render, so that sync cannot change or close an open form.
  const [skill] = useState(useRecord('skills', skillId));
  return skillId && !skill ? <UnavailableScreen noun="Skill" /> : <SkillForm skill={skill} />;
}
