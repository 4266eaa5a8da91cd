import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, TextInput, type View } from "react-native";

/** Leaves room above the input for its label. */
const LABEL_OFFSET = 32;

interface ScrollViewRefs {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Returns the props for a `ScrollView` that scrolls to its focused input when the keyboard opens.
 * `KeyboardAvoidingView` only shrinks the view, which can leave a low input outside it.
 */
export function useScrollToInput(): ScrollViewRefs {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!innerViewRef.current) return;
      // The measurement fails, and nothing scrolls, when the input is on another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_, top) =>
        ref.current?.scrollTo({ y: Math.max(0, top - LABEL_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { ref, innerViewRef: innerViewRef as RefObject<View> };
}
