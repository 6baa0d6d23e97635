import { listWeekDays } from '@larkway/domain/calendarGrid';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { selectLocale } from '../../../store/preferences.js';
import { capitalizeText } from '../../../utils/format.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';

const ANY_DAY_KEY = '2001-01-01';

/** Hidden from screen readers, because each day speaks its own weekday. */
export const WeekdayRow = memo(function WeekdayRow({ leftInset = 0 }) {
  const { formatDayKey } = useFormatter();
  const { firstWeekday } = useSelector(selectLocale);
  return (
    <View aria-hidden style={[styles.row, { paddingLeft: leftInset }]}>
      {listWeekDays(ANY_DAY_KEY, firstWeekday).map((dayKey) => (
        <Text
          key={dayKey}
          variant="label"
          color="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={contentStyles.fill}
        >
          {capitalizeText(formatDayKey(dayKey, 'weekdayShort'))}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingVertical: 3 } });
