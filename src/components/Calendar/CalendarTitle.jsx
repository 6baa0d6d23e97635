import { getYear } from '@larkway/domain/calendarGrid';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { SegmentedControl } from '../Controls/SegmentedControl.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const VIEW_MODES = ['month', 'week'];
const MIN_LONG_NAME_WIDTH = 390;

/** The month's name, which opens the month picker, and the switch between month and week. */
export function CalendarTitle({ dayKey, today, viewMode, onPressMonth, onChangeViewMode }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const monthStyle = width / fontScale < MIN_LONG_NAME_WIDTH ? 'monthShort' : 'month';

  return (
    <View style={styles.row}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${formatDayKey(dayKey, 'monthYear')}, ${t('screens.calendar.chooseMonth')}`}
        onPress={onPressMonth}
        style={styles.button}
      >
        <View style={styles.month}>
          <View>
            <Text variant="title">{capitalizeText(formatDayKey(dayKey, monthStyle))}</Text>
            {getYear(dayKey) !== getYear(today) && (
              <Text variant="label" color="muted">
                {getYear(dayKey)}
              </Text>
            )}
          </View>
          <Icon name="menu-down" size={22} />
        </View>
      </TouchableRipple>
      <SegmentedControl
        label={t('screens.calendar.viewMode')}
        options={VIEW_MODES.map((value) => ({
          value,
          label: t(`screens.calendar.views.${value}`),
        }))}
        value={viewMode}
        onChange={onChangeViewMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { borderRadius: RADIUS.field },
  month: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
});
