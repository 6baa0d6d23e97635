import {
  addMonthsToKey,
  getFirstDayKey,
  getMonthKey,
  listMonthWeeks,
} from '@larkway/domain/calendarGrid';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectLocale } from '../../../store/preferences.js';
import { capitalizeText } from '../../../utils/format.js';
import { formatSpokenDate } from '../eventPresentation.js';
import { DayNumber } from '../Grid/DayNumber.jsx';
import { WeekdayRow } from '../Grid/WeekdayRow.jsx';
import { PeriodStepper } from '../PeriodStepper.jsx';
import { useFixedFontScale } from '../textFit.js';

const NUMBER_SIZE = 38;

/** A month of checkboxes. It opens on `sourceDayKey`, which cannot be chosen. */
export function MultiDayPicker({ sourceDayKey, selectedDayKeys, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { firstWeekday } = useSelector(selectLocale);
  const fontScale = useFixedFontScale();
  const [monthKey, setMonthKey] = useState(getMonthKey(sourceDayKey));

  function renderDay(dayKey) {
    const isSelected = selectedDayKeys.includes(dayKey);
    const otherDayKeys = selectedDayKeys.filter((key) => key !== dayKey);
    return (
      <Pressable
        key={dayKey}
        role="checkbox"
        aria-label={formatSpokenDate(dayKey, t, formatter)}
        aria-checked={isSelected}
        disabled={dayKey === sourceDayKey}
        onPress={() => onChange(isSelected ? otherDayKeys : [...otherDayKeys, dayKey])}
        style={styles.day}
      >
        {({ pressed }) => (
          <DayNumber
            dayKey={dayKey}
            size={NUMBER_SIZE}
            fontScale={fontScale}
            isSelected={isSelected}
            isHighlighted={pressed || dayKey === sourceDayKey}
            isMuted={getMonthKey(dayKey) !== monthKey}
          />
        )}
      </Pressable>
    );
  }

  return (
    <View>
      <PeriodStepper
        unit="month"
        label={capitalizeText(formatter.formatDayKey(getFirstDayKey(monthKey), 'monthYear'))}
        onStep={(step) => setMonthKey(addMonthsToKey(monthKey, step))}
      />
      <WeekdayRow />
      {listMonthWeeks(monthKey, firstWeekday).map((dayKeys) => (
        <View key={dayKeys[0]} style={styles.week}>
          {dayKeys.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
