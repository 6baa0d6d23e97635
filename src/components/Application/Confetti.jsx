import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { EntranceView } from '../Layout/EntranceView.jsx';

// Each piece is [x, y, rotation in degrees].
const PIECES = [
  [12, 14, 20],
  [44, 34, -30],
  [70, 8, 55],
  [98, 20, -15],
  [58, 72, 70],
  [172, 10, 35],
  [188, 44, -50],
  [186, 92, 15],
  [76, 104, -40],
  [146, 4, 80],
];

export function Confetti() {
  const { colors } = useTheme();
  const fills = [colors.gold, colors.onGradientMuted, colors.onGradient];
  return (
    <EntranceView aria-hidden animation="fadeInDown" duration={900} style={styles.confetti}>
      <Svg width={200} height={124}>
        {PIECES.map(([x, y, rotation], index) => (
          <Rect
            key={x}
            x={x}
            y={y}
            width={9}
            height={4}
            rx={1}
            fill={fills[index % fills.length]}
            transform={`rotate(${rotation} ${x} ${y})`}
          />
        ))}
      </Svg>
    </EntranceView>
  );
}

const styles = StyleSheet.create({ confetti: { position: 'absolute', top: 0, right: 0 } });
