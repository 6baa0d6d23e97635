import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { Text } from '../../Theme/Text.jsx';

export function GridPager({ pageIndex, pageCount, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('screens.liveRoom.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="captionStrong" color="muted" aria-live="polite">
        {t('screens.liveRoom.page', { pageNumber: pageIndex + 1, pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('screens.liveRoom.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -SPACING.sm,
  },
});
