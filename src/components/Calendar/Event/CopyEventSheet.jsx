import { movePeriodToDay } from '@larkway/domain/calendarDays';
import { MAX_EVENT_COPIES } from '@larkway/domain/events';
import { getDayKey } from '@larkway/domain/time';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { copyEvent } from '../../../store/calendar/events.js';
import { Button } from '../../Controls/Button.jsx';
import { BottomSheet } from '../../Dialogs/BottomSheet.jsx';
import { InlineError } from '../../Feedback/InlineError.jsx';
import { useToast } from '../../Feedback/ToastProvider.jsx';
import { Text } from '../../Theme/Text.jsx';
import { MultiDayPicker } from './MultiDayPicker.jsx';

export function CopyEventSheet({ event, onClose }) {
  const { t, translateFieldError } = useTranslation();
  const { timeZone } = useFormatter();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [dayKeys, setDayKeys] = useState([]);
  const count = dayKeys.length;
  const hasTooMany = count > MAX_EVENT_COPIES;

  const { run, isPending, error } = useAsyncAction(async () => {
    const periods = dayKeys.map((dayKey) => movePeriodToDay(event, dayKey, timeZone));
    await dispatch(copyEvent.initiate({ eventId: event.id, periods })).unwrap();
    showToast({ message: t('screens.event.copied', { count }) });
    onClose();
  });

  return (
    <BottomSheet title={t('screens.event.copy')} onClose={onClose}>
      <Text color="muted">{t('screens.event.copyHint')}</Text>
      <MultiDayPicker
        sourceDayKey={getDayKey(event.startAt, timeZone)}
        selectedDayKeys={dayKeys}
        onChange={setDayKeys}
      />
      <InlineError error={error} message={hasTooMany && translateFieldError('too_many_copies')} />
      <Button
        label={t('screens.event.confirmCopy', { count })}
        disabled={count === 0 || hasTooMany}
        isPending={isPending}
        onPress={run}
      />
    </BottomSheet>
  );
}
