import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** Lays buttons side by side. The last one is the main action and takes the remaining width. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.slice(0, -1)}
      <View style={styles.mainButton}>{buttons.at(-1)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  mainButton: { flexGrow: 1, flexBasis: '50%' },
});
