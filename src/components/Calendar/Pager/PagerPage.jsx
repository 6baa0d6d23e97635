import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { MovingView } from '../MovingView.jsx';

/** A page of `usePager`. `offset` is 0 for the current page, and -1 or 1 for an adjacent one. */
export function PagerPage({ pager, offset, children }) {
  const { turnCount, pageWidth, position } = pager;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  // Toggling this restyles the whole page, which can wait until the turn has been painted.
  const isInactive = useDeferredValue(offset !== 0);
  const frame = { left: (turnCount + offset) * pageWidth, width: pageWidth };
  return (
    <MovingView isInactive={isInactive} style={[styles.page, frame, slideStyle]}>
      {children}
    </MovingView>
  );
}

const styles = StyleSheet.create({ page: { position: 'absolute', top: 0, bottom: 0 } });
