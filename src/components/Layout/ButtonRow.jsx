import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';

/** Lays buttons side by side. The last one is the main action and takes the remaining width. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  const mainStyle = [styles.mainButton, !useHasLargeText() && styles.halfWidth];
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={button === buttons.at(-1) ? mainStyle : styles.sideButton}>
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
  mainButton: { flexGrow: 100, maxWidth: '100%' },
  // A long label wraps inside the button, before the button wraps onto its own line.
  halfWidth: { flexBasis: '50%' },
});
