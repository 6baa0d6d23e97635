import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { Avatar } from '../../Feedback/Avatar.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useRoomLabels } from '../useRoomLabels.js';

/** Denser than a ListRow, so that a panel shows more of a class. Children are the row's controls. */
export function PersonRow({ person, subtitle, children }) {
  const { getPersonLabel } = useRoomLabels();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={person.name} size={36} />}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Text>{getPersonLabel(person)}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: {
    flexGrow: 1,
    flexBasis: '35%',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
  wideTexts: { flexBasis: '58%' },
  controls: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
