import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';

const MAX_NAME_COUNT = 3;

/** Names the first of the `people` who are already in the room. */
export function PresenceRow({ people }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  const names = people
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const otherCount = people.length - MAX_NAME_COUNT;
  return (
    <View style={styles.row}>
      <Icon name="account-multiple" size={18} color="primary" />
      <Text variant="caption" style={styles.names}>
        {otherCount > 0 ? t('screens.lobby.namesAndMore', { names, otherCount }) : names}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  names: { flexShrink: 1 },
});
