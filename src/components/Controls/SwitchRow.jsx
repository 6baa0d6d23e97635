import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { Icon } from '../Theme/Icon.jsx';

/** The whole row is the switch, so its target is large and a screen reader meets one control. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.primary : colors.muted },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
            {isOn && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
  },
});
