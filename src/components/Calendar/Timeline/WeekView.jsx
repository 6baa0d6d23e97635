import { DAYS_PER_WEEK, listWeekDays } from '@larkway/domain/calendarGrid';
import { addDaysToKey } from '@larkway/domain/time';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { selectLocale } from '../../../store/preferences.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';
import { MAX_GRID_FONT_SCALE } from '../Grid/dimensions.js';
import { WeekStrip } from '../Grid/WeekStrip.jsx';
import { DeferredPage } from '../Pager/DeferredPage.jsx';
import { usePager } from '../Pager/usePager.js';
import { SNAP_FRACTIONS } from '../Panel/geometry.js';
import { useHourLabels } from './useHourLabels.js';
import { WeekColumns } from './WeekColumns.jsx';

export const WEEK_GUTTER_WIDTH = 48;
const HOUR_HEIGHT = 38;
const INITIAL_HOUR = 8;

/** The seven-day strip over a time grid. A swipe on either changes the week. */
export function WeekView({ selectedDayKey, today, motion, width, onSelectDay }) {
  const { colors } = useTheme();
  const { firstWeekday } = useSelector(selectLocale);
  const hourLabels = useHourLabels();
  const panelHeight = SNAP_FRACTIONS[useSelector(selectSnapIndex)] * motion.areaHeight;
  const shiftWeek = (weekCount) => addDaysToKey(selectedDayKey, weekCount * DAYS_PER_WEEK);
  const pager = usePager(width - WEEK_GUTTER_WIDTH, (direction) =>
    onSelectDay(shiftWeek(direction))
  );

  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  function scrollToInitialHour() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current.scrollTo({ y: INITIAL_HOUR * HOUR_HEIGHT, animated: false });
  }

  const renderPages = (renderWeek) => (
    <View style={styles.pages}>
      {[-1, 0, 1].map((offset) => (
        <DeferredPage
          key={listWeekDays(shiftWeek(offset), firstWeekday)[0]}
          pager={pager}
          offset={offset}
        >
          {renderWeek(shiftWeek(offset), offset === 0)}
        </DeferredPage>
      ))}
    </View>
  );

  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} style={contentStyles.fill}>
        <View style={styles.strip}>
          {renderPages((dayKey, isOnScreen) => (
            <WeekStrip
              selectedDayKey={dayKey}
              today={today}
              areaHeight={motion.areaHeight}
              isOnScreen={isOnScreen}
              onSelectDay={onSelectDay}
            />
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          testID="week-grid"
          tabIndex={0}
          onContentSizeChange={scrollToInitialHour}
          style={styles.grid}
        >
          <View style={{ paddingBottom: panelHeight + HOUR_HEIGHT }}>
            {hourLabels.map((label) => (
              <View key={label} aria-hidden style={[styles.hour, { borderColor: colors.divider }]}>
                <Text
                  variant="caption"
                  color="muted"
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                  style={styles.hourLabel}
                >
                  {label}
                </Text>
              </View>
            ))}
            {renderPages((dayKey) => (
              <WeekColumns dayKey={dayKey} today={today} hourHeight={HOUR_HEIGHT} />
            ))}
          </View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: MIN_TARGET_SIZE },
  // Leaves sideways touches to the pager.
  grid: { touchAction: 'pan-y' },
  pages: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: WEEK_GUTTER_WIDTH,
    right: 0,
    overflow: 'hidden',
  },
  hour: { height: HOUR_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth },
  hourLabel: { paddingLeft: SPACING.xs, fontSize: 11 },
});
