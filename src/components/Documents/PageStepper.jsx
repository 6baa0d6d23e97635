import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Text } from '../Theme/Text.jsx';

/** Calls `onStep(1 or -1)`. It sits on the viewer's dark ground. */
export function PageStepper({ pageNumber, pageCount, onStep }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        color="onGradient"
        label={t('screens.documentViewer.previous')}
        disabled={pageNumber === 1}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="captionStrong"
        color="onGradient"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {t('screens.documentViewer.position', { pageNumber, pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        color="onGradient"
        label={t('screens.documentViewer.next')}
        disabled={pageNumber === pageCount}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', flexGrow: 1, alignItems: 'center' },
});
