import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, TEXT_VARIANTS } from '../../constants/theme.js';

/** The limit for text in a space that cannot grow. The day's list repeats it at full scale. */
export const MAX_FIXED_FONT_SCALE = 1.3;
const AVERAGE_CHARACTER_EMS = 0.56;
const PHONE_LABEL_STYLE = { fontSize: 10, lineHeight: 15 };
const TABLET_LABEL_STYLE = { fontSize: 13, lineHeight: 20 };

export const useFixedFontScale = () =>
  Math.min(useWindowDimensions().fontScale, MAX_FIXED_FONT_SCALE);

/** Returns the `{ fontSize, lineHeight }` of a label in one of the grid's seven columns. */
export const useGridLabelStyle = () =>
  useWindowDimensions().width > MAX_CONTENT_WIDTH ? TABLET_LABEL_STYLE : PHONE_LABEL_STYLE;

/** Returns a function that picks the first of `texts` that fits beside `reservedWidth`, or the last. */
export function useTextChooser(variant) {
  const { width } = useWindowDimensions();
  const fontSize = TEXT_VARIANTS[variant].fontSize * useFixedFontScale();
  return (texts, reservedWidth) =>
    texts.find((text) => text.length * AVERAGE_CHARACTER_EMS * fontSize <= width - reservedWidth) ??
    texts.at(-1);
}
