import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Leaves room for the hint or error below the input.
const BOTTOM_MARGIN = 32;

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom +
    BOTTOM_MARGIN -
    scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/**
 * Returns a ref for a scroll view that KeyboardAvoidingView shrinks, which does no scrolling itself.
 * Once the keyboard has opened, the focused input is scrolled back into view.
 */
export function useInputRevealRef() {
  const scrollRef = useRef(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current)
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
