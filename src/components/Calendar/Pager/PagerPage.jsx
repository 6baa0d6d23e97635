import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getInactiveProps } from '../inactiveProps.js';

/** A page of `usePager`. `offset` is 0 for the current page, and -1 or 1 for an adjacent one. */
export function PagerPage({ pager, offset, children }) {
  const { pageIndex, pageWidth, position } = pager;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  return (
    <Animated.View
      {...getInactiveProps(offset !== 0)}
      style={[
        styles.page,
        { left: (pageIndex + offset) * pageWidth, width: pageWidth },
        slideStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { position: 'absolute', top: 0, bottom: 0 } });
