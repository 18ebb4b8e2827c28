export { ToastHost } from './ToastHost';
export { useToast } from './useToast';
