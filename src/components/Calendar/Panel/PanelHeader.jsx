import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectSnapIndex, setExpandedMode } from '../../../store/calendar/view.js';
import { capitalizeText } from '../../../utils/format.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { SheetHandle } from '../../Dialogs/SheetHandle.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';
import { listDayCounts } from '../eventPresentation.js';
import { EXPANDED_INDEX, SNAP_FRACTIONS } from '../geometry.js';
import { useGuardedPress } from '../pressGuard.js';
import { MAX_FIXED_FONT_SCALE, useFixedFontScale, useTextChooser } from '../textFit.js';
import { PanelHandle } from './PanelHandle.jsx';

const MODE_ICONS = { list: 'format-list-bulleted', timeline: 'clock-outline' };
const BUTTONS_WIDTH = 2 * (MIN_TARGET_SIZE + SPACING.lg);
// The title, the summary and a CompactRow: their text, and their padding down to the Home button.
const THREE_LINES_HEIGHT = 61;
const THREE_LINES_PADDING = 42;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE };

/** The day's title, which is also the handle, and its buttons. Remaining props go to PanelHandle. */
export function PanelHeader({
  dayKey,
  day,
  isToday,
  isFetching,
  mode,
  areaHeight,
  onLayout,
  ...handleProps
}) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const chooseText = useTextChooser('heading');
  const minSummaryPanelHeight = THREE_LINES_HEIGHT * useFixedFontScale() + THREE_LINES_PADDING;
  const snapIndex = useSelector(selectSnapIndex);
  const otherMode = mode === 'list' ? 'timeline' : 'list';
  const addEvent = useGuardedPress(() => navigation.navigate('event-form', { dayKey }));
  const toggleMode = useGuardedPress(() => dispatch(setExpandedMode(otherMode)));

  const titles = isToday
    ? ['monthDay', 'short'].map((style) => `${t('time.today')}, ${formatDayKey(dayKey, style)}`)
    : ['weekdayMonthDay', 'weekdayMonthDayShort'].map((style) => formatDayKey(dayKey, style));
  const isLoading = !day && isFetching;
  const summary = isLoading ? t('states.loading') : listDayCounts(day, t).join(' · ');
  // On a very short panel, the summary gives way to the row below it, if there is one.
  const hasRow = day ? day.events.length + day.deadlines.length > 0 : !isLoading;
  const hasSummary = !hasRow || SNAP_FRACTIONS[snapIndex] * areaHeight >= minSummaryPanelHeight;

  return (
    <View onLayout={onLayout} style={[contentStyles.column, styles.header]}>
      <View style={[StyleSheet.absoluteFill, styles.passive]}>
        <SheetHandle />
      </View>
      <View style={contentStyles.fill}>
        <PanelHandle {...handleProps} />
        <View style={[styles.texts, styles.passive]}>
          <Text role="heading" variant="heading" {...LINE_PROPS}>
            {capitalizeText(chooseText(titles, BUTTONS_WIDTH))}
          </Text>
          {hasSummary && (
            <Text variant="caption" color="muted" {...LINE_PROPS}>
              {capitalizeText(summary)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.buttons}>
        {snapIndex === EXPANDED_INDEX && (
          <IconButton
            icon={MODE_ICONS[otherMode]}
            color="muted"
            label={t(`screens.calendar.showMode.${otherMode}`)}
            onPress={toggleMode}
          />
        )}
        <IconButton
          icon="plus"
          color="primary"
          background="primaryTint"
          label={t('screens.calendar.addEvent')}
          onPress={addEvent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  texts: { paddingTop: 18, paddingBottom: SPACING.sm, paddingLeft: SPACING.lg },
  buttons: { flexDirection: 'row', paddingTop: 6, paddingBottom: 2, paddingRight: SPACING.lg },
});
