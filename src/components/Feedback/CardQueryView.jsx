import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from './InlineError.jsx';
import { Spinner } from './Spinner.jsx';

/** The loading and failed states of a query that fills one card of a screen. */
export function CardQueryView({ query: { data, error, isFetching, refetch }, children }) {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!error || isFetching) return <Spinner />;
  return (
    <View style={styles.failure}>
      <InlineError error={error} />
      <Button variant="text" icon="refresh" label={t('actions.retry')} onPress={refetch} />
    </View>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: SPACING.md } });
