import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { CountBadge } from '../Feedback/CountBadge.jsx';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const BOUNCE = { 0: { scale: 1 }, 0.4: { scale: 1.22 }, 1: { scale: 1 } };

const useNoBadge = () => 0;

export const SideTabButton = memo(function SideTabButton({ tab, isSelected, onSelect }) {
  const { name, icon, selectedIcon, useBadgeCount = useNoBadge } = tab;
  const { t } = useTranslation();
  const badgeCount = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'muted';

  return (
    <Pressable
      role="tab"
      testID={`tab-${name}`}
      aria-label={badgeCount ? t('tabs.withBadge', { label, badgeCount }) : label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <EntranceView animation={isSelected ? BOUNCE : undefined}>
        <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
      </EntranceView>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
  pressed: { opacity: 0.6 },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 2 },
});
