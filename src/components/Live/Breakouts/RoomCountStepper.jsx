import { MAX_BREAKOUT_ROOMS, MIN_BREAKOUT_ROOMS } from '@larkway/domain/breakouts';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';

export function RoomCountStepper({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={contentStyles.fill}>
        {t('screens.liveRoom.breakouts.roomCount')}
      </Text>
      <IconButton
        icon="minus"
        background="mutedTint"
        label={t('screens.liveRoom.breakouts.fewerRooms')}
        disabled={value === MIN_BREAKOUT_ROOMS}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        background="mutedTint"
        label={t('screens.liveRoom.breakouts.moreRooms')}
        disabled={value === MAX_BREAKOUT_ROOMS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: MIN_TARGET_SIZE - SPACING.sm },
});
