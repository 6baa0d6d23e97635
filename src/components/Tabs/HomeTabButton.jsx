import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { BrandMark } from '../Brand/BrandMark.jsx';

const BUTTON_SIZE = 58;

export const HomeTabButton = memo(function HomeTabButton({ isSelected, onSelect }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Pressable
      role="tab"
      testID="tab-home"
      aria-label={t('tabs.home')}
      aria-selected={isSelected}
      onPress={() => onSelect('home')}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.primary },
        pressed && styles.pressed,
      ]}
    >
      <BrandMark size={34} color={colors.onPrimary} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: -SPACING.md,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.raised,
  },
  pressed: { transform: [{ scale: 0.94 }] },
});
