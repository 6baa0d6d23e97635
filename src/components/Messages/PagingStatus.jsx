import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';

/** The end of a list that has more pages. `paging` is the async action that loads the next one. */
export function PagingStatus({ paging }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <InlineError error={paging.error} />
      <Button
        variant="text"
        label={t(paging.error ? 'actions.retry' : 'screens.messages.showOlder')}
        isPending={paging.isPending}
        onPress={paging.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center', width: '80%' } });
