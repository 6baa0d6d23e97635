import * as Animatable from 'react-native-animatable';
import { useReducedMotion } from 'react-native-reanimated';

/** Plays a react-native-animatable `animation`, unless the system asks for reduced motion. */
export function EntranceView({ animation, duration = 300, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animatable.View
      {...viewProps}
      useNativeDriver
      animation={isMotionReduced ? undefined : animation}
      duration={duration}
    />
  );
}
