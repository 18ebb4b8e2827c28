import { Dialog } from '../Dialog';
import type { ConfirmOptions } from './useConfirm';

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ request }: { request: ConfirmRequest | undefined }) {
  const cancelRequest = () => request?.resolve(false);
  return (
    <Dialog
      visible={request !== undefined}
      title={request?.title ?? ''}
      message={request?.message}
      onClose={cancelRequest}
      actions={[
        {
          label: request?.confirmLabel ?? '',
          variant: request?.destructive ? 'destructive' : 'filled',
          onPress: () => request?.resolve(true),
        },
        { label: request?.cancelLabel ?? 'Cancel', variant: 'outlined', onPress: cancelRequest },
      ]}
    />
  );
}
