export { ConfirmDialog, type ConfirmRequest } from './ConfirmDialog';
export { ConfirmContext, useConfirm, type ConfirmOptions } from './useConfirm';
export { DISCARD_CONFIRMATION, useDiscardGuard } from './useDiscardGuard';
