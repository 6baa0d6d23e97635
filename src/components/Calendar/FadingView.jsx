import { useAnimatedStyle } from 'react-native-reanimated';
import { getProgress } from './geometry.js';
import { MovingView } from './MovingView.jsx';

/** Fades in as the panel's `fraction` goes from `hiddenAt` to `shownAt`. */
export function FadingView({ fraction, hiddenAt, shownAt, style, ...viewProps }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: getProgress(fraction.get(), hiddenAt, shownAt),
  }));
  return <MovingView style={[style, fadeStyle]} {...viewProps} />;
}
