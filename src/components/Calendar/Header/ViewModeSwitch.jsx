import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectViewMode, setViewMode } from '../../../store/calendar/view.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { SegmentedControl } from '../../Controls/SegmentedControl.jsx';

const VIEW_ICONS = { month: 'view-module-outline', week: 'view-week-outline' };
const MIN_SEGMENTED_WIDTH = 320;

/** Switches between month and week. With large text it is one icon, so the header stays one line. */
export function ViewModeSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width, fontScale } = useWindowDimensions();
  const viewMode = useSelector(selectViewMode);

  if (width / fontScale < MIN_SEGMENTED_WIDTH) {
    const otherMode = viewMode === 'month' ? 'week' : 'month';
    return (
      <IconButton
        icon={VIEW_ICONS[otherMode]}
        label={t(`screens.calendar.showView.${otherMode}`)}
        onPress={() => dispatch(setViewMode(otherMode))}
      />
    );
  }
  return (
    <SegmentedControl
      label={t('screens.calendar.viewMode')}
      options={Object.keys(VIEW_ICONS).map((value) => ({
        value,
        label: t(`screens.calendar.views.${value}`),
      }))}
      value={viewMode}
      onChange={(mode) => dispatch(setViewMode(mode))}
    />
  );
}
