import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectSnapIndex } from '../../../store/calendar/view.js';
import { selectIsOnline } from '../../../store/connection.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { Spinner } from '../../Feedback/Spinner.jsx';
import { COLLAPSED_INDEX, HALF_INDEX } from '../geometry.js';
import { CompactRow } from './CompactRow.jsx';

/**
 * The states of QueryView, for the panel. They do not scroll, so large text gets shorter messages,
 * and a collapsed panel without room for a row gets one line.
 */
export function MonthStatus({ query, hasRoomForRow, onSnap }) {
  const { t, translateError } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isOnline = useSelector(selectIsOnline);
  const isCompact = useSelector(selectSnapIndex) === COLLAPSED_INDEX && !hasRoomForRow;
  const { data, error, isFetching, refetch } = query;

  if (!isOnline && !data) {
    return isCompact ? (
      <CompactRow
        tone="warning"
        title={t('screens.calendar.goOnline')}
        onPress={() => onSnap(HALF_INDEX)}
      />
    ) : (
      <Banner
        icon="cloud-off-outline"
        message={t(hasLargeText ? 'screens.calendar.goOnline' : 'screens.calendar.monthNotStored')}
        style={styles.banner}
      />
    );
  }
  if (isOnline && error && !isFetching) {
    const failureMessage = hasLargeText ? t('states.failedTitle') : translateError(error);
    const wouldHideEvents = hasLargeText && Boolean(data);
    return isCompact || wouldHideEvents ? (
      <CompactRow
        tone="warning"
        icon="refresh"
        title={`${t('states.failedTitle')} · ${t('actions.retry')}`}
        onPress={refetch}
      />
    ) : (
      <Banner
        icon="cloud-alert-outline"
        message={data ? t('states.stale') : failureMessage}
        actionLabel={t('actions.retry')}
        onAction={refetch}
        style={styles.banner}
      />
    );
  }
  return data || isCompact ? null : (
    <View>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
