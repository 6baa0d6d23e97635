import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWaitingCount } from '../../store/documents/reviews.js';
import { Text } from '../Theme/Text.jsx';

export function WaitingCount() {
  const { t } = useTranslation();
  const waitingCount = useWaitingCount();
  if (waitingCount === 0) return null;
  return (
    <Text variant="captionStrong" color="muted" maxFontSizeMultiplier={1.3} style={styles.count}>
      {t('screens.review.waitingCount', { waitingCount })}
    </Text>
  );
}

const styles = StyleSheet.create({ count: { maxWidth: '36%', marginHorizontal: SPACING.sm } });
