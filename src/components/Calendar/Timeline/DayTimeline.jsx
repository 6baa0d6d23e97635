import { layOutTimeline, MINUTES_PER_HOUR } from '@larkway/domain/calendarTimeline';
import { getWallClock } from '@larkway/domain/time';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Button } from '../../Controls/Button.jsx';
import { PanelScrollView } from '../Panel/PanelScrollView.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { useClockSelector } from '../useClockSelector.js';
import { getBlockStyle } from './blockStyle.js';
import { HourSlots } from './HourSlots.jsx';
import { NowLine } from './NowLine.jsx';
import { PinnedDeadlines } from './PinnedDeadlines.jsx';
import { TimelineEvent } from './TimelineEvent.jsx';

const HOUR_HEIGHT = 60;
const LABEL_WIDTH = 60;
const FREE_DAY_FIRST_HOUR = 8;
// A later start would leave the bottom of the panel blank.
const MAX_FIRST_HOUR = 14;

const toHour = (minuteOfDay) => Math.floor(minuteOfDay / MINUTES_PER_HOUR);

/** Empty early hours are left out, so that raising the panel shows the day's events unscrolled. */
function getFirstHour(blocks, currentHour) {
  const eventHour = blocks.length > 0 ? toHour(blocks[0].startMinute) : FREE_DAY_FIRST_HOUR;
  return Math.min(eventHour, currentHour ?? Infinity, MAX_FIRST_HOUR);
}

export const DayTimeline = memo(function DayTimeline({ dayKey, day, motion, hasOwnScrolling }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const hourHeight = HOUR_HEIGHT * Math.max(1, fontScale);
  const labelWidth = LABEL_WIDTH * Math.max(1, fontScale);
  const blocks = useMemo(
    () => layOutTimeline(day.events, dayKey, timeZone),
    [day, dayKey, timeZone]
  );
  const currentHour = useClockSelector((now) => {
    const wallClock = getWallClock(now, timeZone);
    return wallClock.dayKey === dayKey ? toHour(wallClock.minuteOfDay) : null;
  });
  const [fullDayKey, setFullDayKey] = useState(null);
  const showEarlierHours = useGuardedPress(() => setFullDayKey(dayKey));
  const firstHour = fullDayKey === dayKey ? 0 : getFirstHour(blocks, currentHour);

  return (
    <>
      <PinnedDeadlines deadlines={day.deadlines} />
      <PanelScrollView
        testID="panel-timeline"
        isLinked
        motion={motion}
        scrollEnabled={hasOwnScrolling}
      >
        {firstHour > 0 && (
          <Button
            variant="text"
            icon="chevron-up"
            label={t('screens.calendar.earlierHours')}
            onPress={showEarlierHours}
            style={styles.earlierButton}
          />
        )}
        <View style={[styles.hours, { paddingBottom: hourHeight + SPACING.lg }]}>
          <HourSlots
            dayKey={dayKey}
            firstHour={firstHour}
            hourHeight={hourHeight}
            labelWidth={labelWidth}
          />
          <View style={[styles.events, { left: labelWidth }]}>
            {blocks.map((block) => (
              <TimelineEvent
                key={block.entry.id}
                block={block}
                dayKey={dayKey}
                style={getBlockStyle(block, hourHeight, firstHour)}
              />
            ))}
            {currentHour !== null && <NowLine hourHeight={hourHeight} firstHour={firstHour} />}
          </View>
        </View>
      </PanelScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  earlierButton: { alignSelf: 'center', marginBottom: -SPACING.md },
  hours: { marginTop: SPACING.md, marginRight: SPACING.md },
  events: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
