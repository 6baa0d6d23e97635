import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** `hasDetail` adds that the screen shows stored data, where that fits on the line. */
export function OfflineBanner({ hasDetail = true }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  if (useSelector(selectIsOnline)) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.text }]}
    >
      <Icon name="cloud-off-outline" size={18} color="surface" />
      <Text variant="captionStrong" color="surface">
        {t('states.offline')}
      </Text>
      {hasDetail && !hasLargeText && (
        <Text variant="caption" color="surface">
          {t('states.offlineDetail')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
