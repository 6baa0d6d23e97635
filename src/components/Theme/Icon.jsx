import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a theme token or a color value. */
export function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
