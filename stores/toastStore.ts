import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  onUndo?: () => void;
}

export interface ToastState {
  toast: Toast | null;
  showToast: (message: string, onUndo?: () => void) => Toast;
  /** Does nothing when another toast has replaced `toast`. */
  dismissToast: (toast: Toast) => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (message, onUndo) => {
      const toast = { message, onUndo };
      set({ toast });
      return toast;
    },
    dismissToast: (toast) => {
      if (get().toast === toast) set({ toast: null });
    },
  }));
}
