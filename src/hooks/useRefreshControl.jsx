import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns the `refreshControl` of a list. It spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { run, isPending } = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
