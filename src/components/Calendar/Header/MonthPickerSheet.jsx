import {
  addMonthsToKey,
  addWeeksToKey,
  getDefaultDayKey,
  getFirstDayKey,
  getMonthKey,
  getYear,
  listWeekDays,
  MONTHS_PER_YEAR,
} from '@larkway/domain/calendarGrid';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectViewMode } from '../../../store/calendar/view.js';
import { selectLocale } from '../../../store/preferences.js';
import { capitalizeText } from '../../../utils/format.js';
import { Button } from '../../Controls/Button.jsx';
import { BottomSheet } from '../../Dialogs/BottomSheet.jsx';
import { PeriodStepper } from '../PeriodStepper.jsx';
import { useDaySelection } from '../useDaySelection.js';

/** Jumps to any month. In the week view it also steps by week, for those who cannot swipe. */
export function MonthPickerSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const openLink = useOpenLink();
  const { today, selectedDayKey, selectDay } = useDaySelection();
  const viewMode = useSelector(selectViewMode);
  const [weekStartKey] = listWeekDays(selectedDayKey, useSelector(selectLocale).firstWeekday);
  const hasLargeText = useHasLargeText();
  const [year, setYear] = useState(getYear(selectedDayKey));
  const monthKeys = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonthsToKey(`${year}-01`, index)
  );

  const formatName = (monthKey) =>
    capitalizeText(formatDayKey(getFirstDayKey(monthKey), 'monthShort'));

  function getVariant(monthKey) {
    if (monthKey === getMonthKey(selectedDayKey)) return 'primary';
    return monthKey === getMonthKey(today) ? 'tonal' : 'text';
  }

  function selectMonth(monthKey) {
    selectDay(getDefaultDayKey(monthKey, today));
    onClose();
  }

  function openFeed() {
    onClose();
    openLink('calendar-feed');
  }

  return (
    <BottomSheet title={t('screens.calendar.chooseMonth')} onClose={onClose}>
      <PeriodStepper unit="year" label={year} onStep={(step) => setYear(year + step)} />
      <View style={styles.months}>
        {monthKeys.map((monthKey) => (
          <Button
            key={monthKey}
            variant={getVariant(monthKey)}
            label={formatName(monthKey)}
            aria-label={`${formatName(monthKey)} ${year}`}
            onPress={() => selectMonth(monthKey)}
            style={[styles.month, hasLargeText && styles.wideMonth]}
          />
        ))}
      </View>
      {viewMode === 'week' && (
        <PeriodStepper
          unit="week"
          label={t('screens.calendar.weekOf', { date: formatDayKey(weekStartKey, 'monthDay') })}
          onStep={(step) => selectDay(addWeeksToKey(selectedDayKey, step))}
        />
      )}
      <Button
        variant="outlined"
        icon="calendar-export"
        label={t('screens.calendarFeed.open')}
        onPress={openFeed}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
  wideMonth: { flexBasis: '45%' },
});
