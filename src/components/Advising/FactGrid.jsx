import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { FactList } from '../Layout/FactList.jsx';

/** Lays `facts` out in two columns. A fact too long for one takes a whole row. */
export function FactGrid({ facts }) {
  return (
    <View style={styles.grid}>
      {facts.map((fact) => (
        <View key={fact.label} style={styles.cell}>
          <FactList facts={[fact]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
});
