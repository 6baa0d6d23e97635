import { MINUTES_PER_HOUR } from '@larkway/domain/calendarTimeline';

/** Returns the frame of a block from `layOutTimeline`, in a column whose top is at `firstHour`. */
export const getBlockStyle = (
  { startMinute, endMinute, columnIndex, columnCount },
  hourHeight,
  firstHour = 0
) => ({
  position: 'absolute',
  top: (startMinute / MINUTES_PER_HOUR - firstHour) * hourHeight,
  height: ((endMinute - startMinute) / MINUTES_PER_HOUR) * hourHeight,
  left: `${(100 * columnIndex) / columnCount}%`,
  width: `${100 / columnCount}%`,
});
