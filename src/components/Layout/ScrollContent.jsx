import { ScrollView } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl.jsx';
import { contentStyles } from './contentStyles.js';
import { useInputRevealRef } from './useInputRevealRef.js';

/** A padded scrolling column. `onRefresh` returns a promise and enables pull to refresh. */
export function ScrollContent({ onRefresh, contentStyle, ...scrollProps }) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useInputRevealRef();
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.scrollContent, contentStyle]}
      refreshControl={onRefresh && refreshControl}
      {...scrollProps}
    />
  );
}
