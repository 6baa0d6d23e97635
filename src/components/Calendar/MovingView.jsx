import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

/** A view that follows a finger. While `isInactive`, touch, keyboard and screen readers skip it. */
export function MovingView({ isInactive, style, ...viewProps }) {
  return (
    <Animated.View
      aria-hidden={isInactive}
      inert={isInactive}
      style={[isInactive && styles.inactive, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });
