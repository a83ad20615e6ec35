import { useEffect, useRef } from "react";

import type { Toast } from "@/stores/toastStore";

import { useStores } from "./useAppContext";

/** Returns a function that offers Undo until the calling component, whose state `onUndo` edits, unmounts. */
export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const { toast } = useStores();
  const lastToast = useRef<Toast | null>(null);

  useEffect(
    () => () => {
      if (lastToast.current) toast.getState().dismissToast(lastToast.current);
    },
    [toast],
  );

  return (message, onUndo) => {
    lastToast.current = toast.getState().showToast(message, onUndo);
  };
}
