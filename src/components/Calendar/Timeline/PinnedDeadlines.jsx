import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { setExpandedMode } from '../../../store/calendar/view.js';
import { Button } from '../../Controls/Button.jsx';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { useDeadlineStatus } from '../useDeadlineStatus.js';

const MAX_ROW_COUNT = 3;

function PinnedDeadline({ deadline }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const openLink = useOpenLink();
  const openTask = useGuardedPress(() => openLink(deadline.link));
  const { name, tone, icon } = useDeadlineStatus(deadline);
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={openTask}
      style={[styles.row, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {deadline.title}
          </Text>
          <Text variant="caption" color={tone}>
            {t(`screens.calendar.deadlineStatus.${name}`, { time: formatTime(deadline.dueAt) })}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

/** Stays above the timeline as it scrolls. Deadlines that do not fit are a press away, in the list. */
export function PinnedDeadlines({ deadlines }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showList = useGuardedPress(() => dispatch(setExpandedMode('list')));
  const maxRowCount = useHasLargeText() ? 1 : MAX_ROW_COUNT;
  const hasOverflow = deadlines.length > maxRowCount;
  const pinnedDeadlines = [...deadlines]
    .sort((a, b) => a.done - b.done)
    .slice(0, hasOverflow ? maxRowCount - 1 : maxRowCount);

  return (
    <View style={styles.list}>
      {pinnedDeadlines.map((deadline) => (
        <PinnedDeadline key={deadline.id} deadline={deadline} />
      ))}
      {hasOverflow && (
        <Button
          variant="tonal"
          label={t('screens.calendar.showAllDeadlines', { count: deadlines.length })}
          onPress={showList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  row: { marginBottom: SPACING.xs, borderRadius: RADIUS.field },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
