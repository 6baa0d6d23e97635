import { useWindowDimensions } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/theme.js';

/** The limit for text in a space that cannot grow. The day's list repeats it at full scale. */
export const MAX_FIXED_FONT_SCALE = 1.3;
const AVERAGE_CHARACTER_EMS = 0.56;

/** Returns a function that picks the first of `texts` that fits beside `reservedWidth`, or the last. */
export function useTextChooser(variant) {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  return (texts, reservedWidth) =>
    texts.find((text) => text.length * AVERAGE_CHARACTER_EMS * fontSize <= width - reservedWidth) ??
    texts.at(-1);
}
