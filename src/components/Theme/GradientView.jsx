import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A View with the brand gradient behind its children. */
export function GradientView({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View
      {...viewProps}
      style={[styles.container, { backgroundColor: colors.gradientStart }, style]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' }, gradient: { zIndex: -1 } });
