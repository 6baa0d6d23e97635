import { useDispatch } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { setSelection } from '../../../store/calendar/view.js';
import { IconButton } from '../../Controls/IconButton.jsx';

export function TodayButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton
      icon="calendar-today-outline"
      label={t('screens.calendar.today')}
      onPress={() => dispatch(setSelection(null))}
    />
  );
}
