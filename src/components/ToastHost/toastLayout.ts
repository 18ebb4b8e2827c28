import { create } from 'zustand';

interface ToastLayout {
  /** Of the toast that is shown. */
  toast: { id: string | number; height: number } | null;
  /** The page offset of the bottom of the focused screen's `ToastArea`. */
  areaBottom: number | null;
}

export const useToastLayout = create<ToastLayout>(() => ({ toast: null, areaBottom: null }));
