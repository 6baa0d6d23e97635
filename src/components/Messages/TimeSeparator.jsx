import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { capitalizeText } from '../../utils/format.js';
import { Text } from '../Theme/Text.jsx';

export function TimeSeparator({ instant, hasDay }) {
  const { formatRelativeDay, formatTime } = useFormatter();
  const now = useNow();
  return (
    <View accessible style={styles.separator}>
      {hasDay && (
        <Text variant="captionStrong" color="muted">
          {capitalizeText(formatRelativeDay(instant, now))}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {formatTime(instant)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: SPACING.md,
  },
});
