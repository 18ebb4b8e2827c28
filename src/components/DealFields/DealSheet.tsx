import { type Client, createDealFormSchema, getDealFormInput } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useClientUpdate } from '../../hooks/useClientUpdate';
import type { Workspace } from '../../workspaces';
import { FormSheet } from '../FormSheet';
import { DealFields } from './DealFields';

interface DealSheetProps {
  /** The record as it was when the sheet opened. The sheet is open while this is set. */
  client: Client | null;
  workspace: Workspace;
  onClose: () => void;
}

export function DealSheet({ client, workspace, onClose }: DealSheetProps) {
  // `form` keeps its identity when its `formState` changes, which `FormProvider` must receive.
  'use no memo';
  const updateClient = useClientUpdate(workspace);
  const form = useForm({
    resolver: zodResolver(createDealFormSchema(workspace.currency)),
    defaultValues: getDealFormInput(),
    values: client ? getDealFormInput(client) : undefined,
  });
  return (
    <FormSheet
      visible={client !== null}
      title={client?.name ?? ''}
      form={form}
      onSave={async (values) => client && updateClient(client, values)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <DealFields workspace={workspace} />
      </FormProvider>
    </FormSheet>
  );
}
