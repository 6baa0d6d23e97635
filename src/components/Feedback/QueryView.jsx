import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { Banner } from './Banner.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Spinner } from './Spinner.jsx';

// After these refusals, data from an earlier response is no longer true.
const REVOKED_CODES = ['not_found', 'forbidden'];

/** Renders a query's loading, failed and offline states, and `children(data)` once it has data. */
export function QueryView({ query, children }) {
  const { t, translateError } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { data, error, isFetching, refetch } = query;
  const hasFailed = Boolean(error) && !isFetching;

  if (data !== undefined && !REVOKED_CODES.includes(error?.code)) {
    return (
      <>
        {hasFailed && isOnline && (
          <Banner
            icon="cloud-alert-outline"
            message={t('states.stale')}
            actionLabel={t('actions.retry')}
            onAction={refetch}
            style={styles.staleBanner}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (isOnline && !hasFailed) return <Spinner />;
  return (
    <ScrollContent>
      <EmptyState
        mood={isOnline ? 'worried' : 'asleep'}
        title={t(isOnline ? 'states.failedTitle' : 'states.youAreOffline')}
        message={isOnline ? translateError(error) : t('states.notStored')}
        actionLabel={t('actions.retry')}
        actionIcon="refresh"
        onAction={refetch}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ staleBanner: { borderRadius: 0 } });
