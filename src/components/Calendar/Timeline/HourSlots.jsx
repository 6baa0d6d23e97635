import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';
import { useHourLabels } from './useHourLabels.js';

/** The hours from `firstHour` to midnight. Pressing one starts a new event at that hour. */
export const HourSlots = memo(function HourSlots({ dayKey, firstHour, hourHeight, labelWidth }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hourLabels = useHourLabels();
  const addEvent = useGuardedPress((hour) => navigation.navigate('event-form', { dayKey, hour }));

  return hourLabels.slice(firstHour).map((label, index) => (
    <Pressable
      key={label}
      role="button"
      aria-label={t('screens.calendar.addEventAt', { time: label })}
      onPress={() => addEvent(firstHour + index)}
      style={({ pressed }) => [
        styles.slot,
        { height: hourHeight, marginLeft: labelWidth, borderColor: colors.divider },
        pressed && { backgroundColor: colors.mutedTint },
      ]}
    >
      <Text
        variant="caption"
        color="muted"
        align="right"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={[styles.label, { width: labelWidth, marginLeft: -labelWidth }]}
      >
        {label}
      </Text>
    </Pressable>
  ));
});

const styles = StyleSheet.create({
  slot: { borderTopWidth: 1 },
  label: { marginTop: -10, paddingRight: SPACING.sm, fontSize: 12 },
});
