import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsOnline } from '../../../store/connection.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { Spinner } from '../../Feedback/Spinner.jsx';

/** The states of QueryView, small enough for the collapsed panel. */
export function MonthStatus({ query }) {
  const { t, translateError } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { data, error, isFetching, refetch } = query;

  if (!isOnline) {
    return data ? null : (
      <Banner
        icon="cloud-off-outline"
        message={t('screens.calendar.monthNotStored')}
        style={styles.banner}
      />
    );
  }
  if (error && !isFetching) {
    return (
      <Banner
        icon="cloud-alert-outline"
        message={data ? t('states.stale') : translateError(error)}
        actionLabel={t('actions.retry')}
        onAction={refetch}
        style={styles.banner}
      />
    );
  }
  return data ? null : (
    <View>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
