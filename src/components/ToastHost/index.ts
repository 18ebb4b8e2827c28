export { ToastArea } from './ToastArea';
export { ToastHost } from './ToastHost';
export { useToast } from './useToast';
