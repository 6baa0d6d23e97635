import { getMonthKey } from '@larkway/domain/calendarGrid';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { useGuardedPress } from '../pressGuard.js';
import { DayCell } from './DayCell.jsx';
import { getNumberSize } from './dimensions.js';

/** Seven days. With `monthKey`, the days of other months are muted. */
export function DayCellRow({
  dayKeys,
  monthKey,
  selectedDayKey,
  today,
  getDay,
  areaHeight,
  hasTestIds,
  onSelectDay,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const selectDay = useGuardedPress(onSelectDay);
  return (
    <View style={styles.row}>
      {dayKeys.map((dayKey) => (
        <DayCell
          key={dayKey}
          dayKey={dayKey}
          day={getDay(dayKey)}
          numberSize={getNumberSize(areaHeight)}
          isSelected={dayKey === selectedDayKey}
          isToday={dayKey === today}
          isMuted={Boolean(monthKey) && getMonthKey(dayKey) !== monthKey}
          hasTestIds={hasTestIds}
          t={t}
          formatter={formatter}
          onSelect={selectDay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
