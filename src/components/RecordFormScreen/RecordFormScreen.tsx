import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { useDiscardGuard } from '../ConfirmDialog';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { useAsyncAction } from '../useAsyncAction';

interface RecordFormScreenProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  caption?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolving to false keeps the form open and unsaved. */
  confirmSave?: (values: Output) => Promise<boolean>;
  onSave: (values: Output) => Promise<Result>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
}

/** A form screen with a docked Save button, which asks before it discards changes. */
export function RecordFormScreen<Values extends FieldValues, Output, Result>({
  title,
  caption,
  form,
  confirmSave,
  onSave,
  onSaved,
  children,
}: RecordFormScreenProps<Values, Output, Result>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useDiscardGuard(isDirty);
  const [submitForm, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      if (confirmSave && !(await confirmSave(values))) return;
      const result = await onSave(values);
      allowLeave();
      if (onSaved) onSaved(result);
      else navigation.goBack();
    })(),
  );
  return (
    <Screen
      scroll
      header={<Header title={title} caption={caption} onBack={() => navigation.goBack()} />}
      footer={<Button label="Save" busy={isSaving} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
