import { getWallClock, resolveWallClock } from '@larkway/domain/time';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useDevice } from '../../store/services.js';
import { Button } from '../Controls/Button.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';

/**
 * Picks a wall clock `{ dayKey, minuteOfDay }`; `mode` is 'date', 'time' or 'datetime'.
 * The picker runs in UTC, so the device's zone cannot shift the chosen day.
 */
export function DatePickerSheet({ title, mode, initialValue, onConfirm, onClose }) {
  const { DatePicker } = useDevice();
  const { t, language } = useTranslation();
  const { dark } = useTheme();
  const [utcDate, setUtcDate] = useState(() =>
    resolveWallClock(initialValue.dayKey, initialValue.minuteOfDay, 'UTC')
  );

  function confirmValue() {
    onConfirm(getWallClock(utcDate, 'UTC'));
    onClose();
  }

  return (
    <BottomSheet title={title} isContentDraggable={false} onClose={onClose}>
      <DatePicker
        label={title}
        mode={mode}
        language={language}
        isDark={dark}
        utcDate={utcDate}
        onChange={setUtcDate}
      />
      <Button label={t('actions.done')} onPress={confirmValue} />
    </BottomSheet>
  );
}
