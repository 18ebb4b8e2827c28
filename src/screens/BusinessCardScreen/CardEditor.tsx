import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  businessCardDetailsSchema,
  MAX_CARD_FIELD_LENGTHS,
  saveBusinessCardDetails,
  setBusinessCardPhoto,
} from '../../businessCard';
import {
  Button,
  DISCARD_CONFIRMATION,
  FormTextField,
  Header,
  Screen,
  useAsyncAction,
  useConfirm,
  useDiscardGuard,
} from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../types';
import { CardPreview, type CardContent } from './CardPreview';
import { PhotoButton } from './PhotoButton';

const FIELDS = [
  { name: 'name', label: 'Name', required: true, autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'title', label: 'Job title', autoComplete: 'organization-title', autoCapitalize: 'words' },
  { name: 'company', label: 'Company', autoComplete: 'organization', autoCapitalize: 'words' },
  { name: 'phone', label: 'Phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'email', label: 'E-mail', autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
] as const;

interface CardEditorProps extends CardContent {
  onSaved: () => void;
  /** Returns to the saved card; when undefined, Back leaves the screen. */
  onCancel?: () => void;
}

export function CardEditor({ details, photoUri, onSaved, onCancel }: CardEditorProps) {
  const navigation = useNavigation();
  const services = useServices();
  const confirm = useConfirm();
  const { displayName } = useProfile();
  const defaultValues = details.name
    ? details
    : { ...details, name: displayName, email: services.account?.email ?? '' };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(businessCardDetailsSchema),
    defaultValues,
  });
  const draft = useWatch({ control });
  const [photoChange, setPhotoChange] = useState<{ pickedFile: PickedFile | null }>();
  const draftPhotoUri = photoChange ? (photoChange.pickedFile?.uri ?? null) : photoUri;
  const isDirty = formState.isDirty || photoChange !== undefined;
  useDiscardGuard(isDirty);

  const [saveCard, isSaving] = useAsyncAction(() =>
    handleSubmit(async (values) => {
      if (photoChange) await setBusinessCardPhoto(services, photoChange.pickedFile);
      await saveBusinessCardDetails(services, values);
      onSaved();
    })(),
  );
  const [cancelEditing] = useAsyncAction(async () => {
    if (!onCancel) navigation.goBack();
    else if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onCancel();
  });

  return (
    <Screen
      scroll
      header={<Header title={onCancel ? 'Edit business card' : 'New business card'} onBack={cancelEditing} />}
      footer={<Button label="Save" busy={isSaving} onPress={saveCard} />}
    >
      <CardPreview details={{ ...defaultValues, ...draft }} photoUri={draftPhotoUri} />
      <PhotoButton
        hasPhoto={draftPhotoUri !== null}
        onChange={(pickedFile) => setPhotoChange({ pickedFile })}
      />
      {FIELDS.map((field) => (
        <FormTextField
          key={field.name}
          {...field}
          control={control}
          maxLength={MAX_CARD_FIELD_LENGTHS[field.name]}
          autoCorrect={false}
        />
      ))}
    </Screen>
  );
}
