import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { CountBadge } from '../Feedback/CountBadge.jsx';

/** Floats over a message list. The count sits above the icon, which a wide one would cover. */
export function JumpButton({ unreadCount, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-double-down"
        label={t('screens.chat.jumpToNewest')}
        color="primary"
        background="primaryTint"
        onPress={onPress}
        style={styles.button}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, alignItems: 'center' },
  button: { borderRadius: RADIUS.round, boxShadow: SHADOWS.raised },
  badge: { position: 'absolute', top: -SPACING.md },
});
