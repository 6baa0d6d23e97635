import Svg, { Polygon } from 'react-native-svg';

export function BrandMark({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill={color}>
      <Polygon points="4,10 25,27 15,34" opacity={0.72} />
      <Polygon points="17,3 31,22 24,27" opacity={0.86} />
      <Polygon points="3,45 15,32 35,15 41,17 46,22 39,23 33,36 18,39" />
    </Svg>
  );
}
