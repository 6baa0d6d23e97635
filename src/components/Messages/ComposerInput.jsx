import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT_FAMILIES, MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = (MIN_TARGET_SIZE - LINE_HEIGHT) / 2;
const MAX_HEIGHT = 5 * LINE_HEIGHT + 2 * VERTICAL_PADDING;

/** Grows with its text up to five lines, then scrolls. It has no `maxLength`, which would cut a paste. */
export function ComposerInput({ value, onChangeText }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <TextInput
      multiline
      aria-label={t('screens.chat.message')}
      placeholder={t('screens.chat.message')}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, { color: colors.text, backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: MIN_TARGET_SIZE / 2,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
