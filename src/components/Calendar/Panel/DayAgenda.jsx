import { findNextItem, listAgendaItems } from '@larkway/domain/calendarDays';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Pip } from '../../Brand/Pip.jsx';
import { Card } from '../../Layout/Card.jsx';
import { EventRow } from '../EventRow.jsx';
import { useClockSelector } from '../useClockSelector.js';
import { DeadlineAgendaRow } from './DeadlineAgendaRow.jsx';
import { COLLAPSED_FRACTION, getProgress, HALF_FRACTION } from './geometry.js';
import { PanelScrollView } from './PanelScrollView.jsx';

function FreeDayCard({ holiday }) {
  const { t } = useTranslation();
  return (
    <Card
      leading={<Pip mood="asleep" size={44} />}
      title={holiday ? t('screens.calendar.noClasses') : t('screens.calendar.freeDay')}
      subtitle={t('screens.calendar.freeDayHint')}
    />
  );
}

/** The day's events and deadlines. As the panel collapses, the list slides up to its next item. */
export const DayAgenda = memo(function DayAgenda({
  dayKey,
  day,
  motion,
  isLinked,
  hasOwnScrolling,
}) {
  const items = useMemo(() => listAgendaItems(day), [day]);
  const nextIndex = useClockSelector((now) => items.indexOf(findNextItem(items, now)));
  const pastItemsHeight = useSharedValue(0);

  const { fraction } = motion;
  const slideStyle = useAnimatedStyle(() => {
    const progress = hasOwnScrolling
      ? 0
      : getProgress(fraction.get(), HALF_FRACTION, COLLAPSED_FRACTION);
    return { transform: [{ translateY: -pastItemsHeight.get() * progress }] };
  });

  const renderItem = ({ id, event, deadline, isOverlapping }) => (
    <Card key={id} style={styles.card}>
      {event ? (
        <EventRow event={event} dayKey={dayKey} isOverlapping={isOverlapping} />
      ) : (
        <DeadlineAgendaRow deadline={deadline} />
      )}
    </Card>
  );

  return (
    <PanelScrollView
      testID="panel-list"
      motion={motion}
      isLinked={isLinked}
      scrollEnabled={hasOwnScrolling}
    >
      <Animated.View style={[styles.list, slideStyle]}>
        <View onLayout={({ nativeEvent }) => pastItemsHeight.set(nativeEvent.layout.height)}>
          {items.slice(0, nextIndex).map(renderItem)}
        </View>
        {items.slice(nextIndex).map(renderItem)}
        {items.length === 0 && <FreeDayCard holiday={day.holidays[0]} />}
      </Animated.View>
    </PanelScrollView>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: MIN_TARGET_SIZE },
  card: { marginBottom: SPACING.sm },
});
