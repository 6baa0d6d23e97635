import { getInitials } from '@larkway/domain/names';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** Shows the image at `url`, else the initials of `name`, else `icon`. */
export function Avatar({ name, url, icon = 'account-outline', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      {name ? (
        <Text
          variant={size > 48 ? 'heading' : 'bodyStrong'}
          color="primary"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name={icon} size={size * 0.55} color="primary" />
      )}
      {url && <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
