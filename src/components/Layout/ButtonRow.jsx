import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** Lays buttons side by side. The last one is the main action and takes the remaining width. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View
          key={button.key}
          style={button === buttons.at(-1) ? styles.mainButton : styles.sideButton}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // A side button grows noticeably only after it has wrapped onto its own line.
  sideButton: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 100, flexBasis: '50%' },
});
