import { Button, useAsyncAction } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useLivePayerGate } from './useLivePayerGate';

export function AddMinutesButton({ noteId }: { noteId: string }) {
  const payerGate = useLivePayerGate(useRecord('notes', noteId)?.clientId ?? null);
  const [requirePayer] = useAsyncAction(payerGate.requirePayer);
  return (
    <>
      <Button label="Add minutes" variant="tinted" size="small" onPress={requirePayer} />
      {payerGate.dialog}
    </>
  );
}
