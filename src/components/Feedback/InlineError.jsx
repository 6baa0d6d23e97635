import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING, TEXT_VARIANTS } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { useIosAnnouncement } from './useIosAnnouncement.js';

/** Shows `message`, or the translation of a network `error`. Renders nothing without either. */
export function InlineError({ error, message }) {
  const { translateError } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const lineHeight = TEXT_VARIANTS.caption.lineHeight * useWindowDimensions().fontScale;
  const isCausedByOffline = error?.code === 'network' && !isOnline;
  const text =
    message || (error && translateError(isCausedByOffline ? { code: 'offline' } : error));
  useIosAnnouncement(text);
  if (!text) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
