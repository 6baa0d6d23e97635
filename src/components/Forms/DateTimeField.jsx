import { getWallClock, resolveWallClock } from '@larkway/domain/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { capitalizeText } from '../../utils/format.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { DatePickerSheet } from './DatePickerSheet.jsx';

/** Edits an instant in the device's zone. `value` and the argument of `onChange` are ISO strings. */
export function DateTimeField({ label, value, onChange, errorMessage }) {
  const { colors } = useTheme();
  const { timeZone, formatDate, formatTime } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const text = capitalizeText(
    `${formatDate(value, 'weekdayMonthDayShort')} · ${formatTime(value)}`
  );

  return (
    <View style={styles.container}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, { borderColor: errorMessage ? colors.danger : colors.muted }]}
      >
        <View style={styles.content}>
          <View style={contentStyles.fill}>
            <Text variant="caption" color={errorMessage ? 'danger' : 'muted'}>
              {label}
            </Text>
            <Text variant="lead">{text}</Text>
          </View>
          {!hasLargeText && <Icon name="calendar-clock-outline" color="muted" />}
        </View>
      </TouchableRipple>
      <InlineError message={errorMessage} />
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          mode="datetime"
          initialValue={getWallClock(value, timeZone)}
          onConfirm={({ dayKey, minuteOfDay }) =>
            onChange(resolveWallClock(dayKey, minuteOfDay, timeZone).toISOString())
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: { borderWidth: 1, borderRadius: RADIUS.field },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
});
