import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { getEventTone } from '../eventPresentation.js';

const KIND_ICONS = {
  class: 'school-outline',
  live: 'video-outline',
  orientation: 'compass-outline',
  personal: 'calendar-account-outline',
};

export function EventHeading({ event }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const tone = getEventTone(event);
  return (
    <View style={[styles.heading, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.kind}>
        <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
          <Icon name={KIND_ICONS[event.kind]} size={22} color="surface" />
        </View>
        <Text variant="bodyStrong" color={tone}>
          {t(`screens.calendar.kinds.${event.kind}`)}
        </Text>
      </View>
      <Text role="heading" variant="title" style={event.cancelledAt && styles.struck}>
        {event.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  kind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  badge: { padding: SPACING.sm, borderRadius: RADIUS.round },
  struck: { textDecorationLine: 'line-through' },
});
