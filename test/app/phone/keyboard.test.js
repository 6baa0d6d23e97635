import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useInputRevealRef } from '../../../src/components/Layout/useInputRevealRef.js';

/** Opens the keyboard below a scroll view that ends at y = 400, and returns the view's `scrollTo`. */
function showKeyboard({ inputBottom, containsInput = true }) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollRef = renderHook(useInputRevealRef).result.current;
  scrollRef.current = {
    scrollTop: 100,
    scrollTo: jest.fn(),
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShown();
  return scrollRef.current.scrollTo;
}

test('an input that the keyboard hides is scrolled into view, with room for its error', () => {
  expect(showKeyboard({ inputBottom: 450 })).toHaveBeenCalledWith({ y: 182 });
});

test('a visible input is not scrolled', () => {
  expect(showKeyboard({ inputBottom: 200 })).not.toHaveBeenCalled();
});

test('an input outside the scroll view does not scroll it', () => {
  expect(showKeyboard({ inputBottom: 450, containsInput: false })).not.toHaveBeenCalled();
});
