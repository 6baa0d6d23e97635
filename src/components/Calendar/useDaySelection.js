import { getDayKey } from '@larkway/domain/time';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter.js';
import { selectSelectedDayKey, setSelection } from '../../store/calendar/view.js';
import { useClockSelector } from './useClockSelector.js';

/** Returns `{ today, selectedDayKey, selectDay }`. */
export function useDaySelection() {
  const dispatch = useDispatch();
  const { timeZone } = useFormatter();
  const today = useClockSelector((now) => getDayKey(now, timeZone));
  const selectedDayKey = useSelector((state) => selectSelectedDayKey(state, today));
  const selectDay = useCallback(
    (dayKey) => dispatch(setSelection({ dayKey, today })),
    [dispatch, today]
  );
  return { today, selectedDayKey, selectDay };
}
