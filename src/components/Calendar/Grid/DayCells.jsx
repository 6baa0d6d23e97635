import { getMonthKey } from '@larkway/domain/calendarGrid';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { useGuardedPress } from '../pressGuard.js';
import { useFixedFontScale } from '../textFit.js';
import { DayCell } from './DayCell.jsx';
import { getNumberSize } from './dimensions.js';

/** The seven cells of a row. With `monthKey`, the days of other months are muted. */
export function DayCells({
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
  const fontScale = useFixedFontScale();
  return dayKeys.map((dayKey) => (
    <DayCell
      key={dayKey}
      dayKey={dayKey}
      day={getDay(dayKey)}
      numberSize={getNumberSize(areaHeight)}
      fontScale={fontScale}
      isSelected={dayKey === selectedDayKey}
      isToday={dayKey === today}
      isMuted={Boolean(monthKey) && getMonthKey(dayKey) !== monthKey}
      hasTestIds={hasTestIds}
      t={t}
      formatter={formatter}
      onSelect={selectDay}
    />
  ));
}
