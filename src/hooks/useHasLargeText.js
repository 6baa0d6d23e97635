import { useWindowDimensions } from 'react-native';

const MIN_COLUMNS_WIDTH = 260;

/** Returns whether the user's text is too large for this window to hold columns side by side. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COLUMNS_WIDTH;
}
