import { useEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Leaves the field above its error message in view. */
const SCROLL_MARGIN = 180;

interface ErrorScrolling {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  registerErrorView: (view: View) => () => void;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** Scrolls to the topmost registered error each time `failureCount` increases. */
export function useErrorScrolling(failureCount: number): ErrorScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (failureCount === 0 || content === null || errorViews.size === 0) return;
    // The scroll view restores its own offset while the keyboard closes.
    void KeyboardController.dismiss()
      .then(() =>
        Promise.all([...errorViews].map((view) => measureTop(view, content))),
      )
      .then((tops) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(...tops) - SCROLL_MARGIN),
        }),
      );
  }, [failureCount, errorViews]);

  function registerErrorView(view: View): () => void {
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }

  return { scrollViewRef, contentRef, registerErrorView };
}
