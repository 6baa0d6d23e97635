import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Pip } from '../../Brand/Pip.jsx';
import { Card } from '../../Layout/Card.jsx';
import { FadingView } from '../FadingView.jsx';
import { COLLAPSED_FADE, COLLAPSED_FRACTION, getProgress, HALF_FRACTION } from '../geometry.js';
import { MovingView } from '../MovingView.jsx';
import { AgendaItem } from './AgendaItem.jsx';
import { PanelScrollView } from './PanelScrollView.jsx';

function FreeDayCard({ isHoliday }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card
      leading={!hasLargeText && <Pip mood="asleep" size={44} />}
      title={isHoliday ? t('screens.calendar.noClasses') : t('screens.calendar.freeDay')}
      subtitle={t('screens.calendar.freeDayHint')}
    />
  );
}

const AgendaCard = memo(function AgendaCard({ item, dayKey }) {
  return (
    <Card style={styles.card}>
      <AgendaItem item={item} dayKey={dayKey} />
    </Card>
  );
});

/**
 * The day's `items`. As the panel collapses, the list slides to the one at `nextIndex`, which
 * `fadesLaterItems` leaves alone on it.
 */
export const DayAgenda = memo(function DayAgenda({
  dayKey,
  items,
  nextIndex,
  isHoliday,
  isCollapsed,
  fadesLaterItems,
  motion,
  isLinked,
  hasOwnScrolling,
}) {
  const pastItemsHeight = useSharedValue(0);
  const { fraction, scrollOffset, maxScrollOffset } = motion;
  const slideStyle = useAnimatedStyle(() => {
    const offset = isLinked ? Math.min(scrollOffset.get(), maxScrollOffset.get()) : 0;
    const distance = offset - pastItemsHeight.get();
    const progress = getProgress(fraction.get(), HALF_FRACTION, COLLAPSED_FRACTION);
    return { transform: [{ translateY: hasOwnScrolling ? 0 : distance * progress }] };
  });

  const renderItem = (item) => <AgendaCard key={item.id} item={item} dayKey={dayKey} />;
  const laterCards = items.slice(nextIndex + 1).map(renderItem);

  return (
    <PanelScrollView
      testID="panel-list"
      motion={motion}
      isLinked={isLinked}
      scrollEnabled={hasOwnScrolling}
    >
      <MovingView style={[styles.list, slideStyle]}>
        <View onLayout={({ nativeEvent }) => pastItemsHeight.set(nativeEvent.layout.height)}>
          {items.slice(0, nextIndex).map(renderItem)}
        </View>
        {items.length > 0 ? renderItem(items[nextIndex]) : <FreeDayCard isHoliday={isHoliday} />}
        {fadesLaterItems ? (
          <FadingView
            isInactive={isCollapsed}
            fraction={fraction}
            hiddenAt={COLLAPSED_FRACTION}
            shownAt={COLLAPSED_FADE.hiddenAt}
          >
            {laterCards}
          </FadingView>
        ) : (
          laterCards
        )}
      </MovingView>
    </PanelScrollView>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: MIN_TARGET_SIZE },
  card: { marginBottom: SPACING.sm },
});
