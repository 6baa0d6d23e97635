import { Pressable, StyleSheet } from 'react-native';
import { Pip } from './Pip.jsx';

export function PipButton({ label, onPress }) {
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      {({ pressed }) => <Pip size={42} mood={pressed ? 'wink' : undefined} />}
    </Pressable>
  );
}

// The padding makes a 48 dp target without moving the mascot.
const styles = StyleSheet.create({ button: { padding: 3, margin: -3 } });
