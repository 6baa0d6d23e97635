import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT_FAMILIES, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../Theme/Icon.jsx';
import { IconButton } from './IconButton.jsx';

const MAX_QUERY_LENGTH = 100;
// The limit of Paper's inputs, at which the one-line placeholder still fits.
const MAX_FONT_SCALE = 1.5;

export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }, style]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
