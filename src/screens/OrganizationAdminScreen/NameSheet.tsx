import { nameInputSchema } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet, FormTextField } from '../../components';

const nameFormSchema = z.object({ name: nameInputSchema });

export interface NameRequest {
  title: string;
  name: string;
  saveName: (name: string) => Promise<void>;
}

/** Open while `request` is set. */
export function NameSheet({ request, onClose }: { request: NameRequest | null; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(nameFormSchema), values: { name: request?.name ?? '' } });
  return (
    <FormSheet
      visible={request !== null}
      title={request?.title ?? ''}
      form={form}
      onSave={async ({ name }) => request?.saveName(name)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        required
        autoFocus
      />
    </FormSheet>
  );
}
