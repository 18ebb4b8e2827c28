import type { PropsWithChildren } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useAsyncAction } from '../useAsyncAction';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  visible: boolean;
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with a Save button. It stays open after a failure, and asks before it discards changes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  saveLabel = 'Save',
  onSave,
  onClose,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });

  function closeSheet() {
    onClose();
    form.reset();
  }
  const [submitForm, isSaving] = useAsyncAction(() =>
    form.handleSubmit((values) => onSave(values).then(closeSheet))(),
  );

  return (
    <BottomSheet
      {...sheetProps}
      dirty={isDirty}
      onClose={closeSheet}
      footer={<Button label={saveLabel} busy={isSaving} onPress={submitForm} />}
    />
  );
}
