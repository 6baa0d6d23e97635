import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { useUnreadCount } from '../../store/messaging/index.js';
import { CountBadge } from '../Feedback/CountBadge.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** Four shortcuts in a row, or two by two with large text. */
export function ShortcutRow({ overdueCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const isStudent = useSelector(selectUser).role === 'student';
  const shortcuts = [
    isStudent
      ? { link: 'enrollment', icon: 'school-outline' }
      : { link: 'application', icon: 'text-box-check-outline' },
    { link: 'aid', icon: 'hand-coin-outline' },
    { link: 'deadlines', icon: 'timer-sand', badgeCount: overdueCount },
    { link: 'messages', icon: 'message-text-outline', badgeCount: useUnreadCount() },
  ];

  return (
    <View style={[styles.row, hasLargeText && styles.grid]}>
      {shortcuts.map(({ link, icon, badgeCount }) => {
        const label = t(`screens.home.shortcuts.${link}`);
        return (
          <Pressable
            key={link}
            role="button"
            testID={`shortcut-${link}`}
            aria-label={badgeCount ? t('tabs.withBadge', { label, badgeCount }) : label}
            onPress={() => openLink(link)}
            style={({ pressed }) => [
              styles.shortcut,
              hasLargeText && styles.gridCell,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.tile, { backgroundColor: colors.primaryTint }]}>
              <Icon name={icon} color="primary" />
            </View>
            <Text variant="label" maxFontSizeMultiplier={2}>
              {label}
            </Text>
            <CountBadge count={badgeCount} style={styles.badge} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  shortcut: { alignItems: 'center', gap: SPACING.xs, minWidth: '22%' },
  grid: { flexWrap: 'wrap', rowGap: SPACING.md },
  gridCell: { width: '50%' },
  pressed: { opacity: 0.6 },
  tile: { padding: SPACING.md, borderRadius: RADIUS.card },
  badge: { position: 'absolute', top: -6, left: '50%', marginLeft: SPACING.md },
});
