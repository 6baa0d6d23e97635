import { getNextRotation } from '@larkway/domain/documentPages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getPageSource } from '../../store/documents/localFiles.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Text } from '../Theme/Text.jsx';
import { ZoomablePage } from './ZoomablePage.jsx';

/** Shows a stored document one page at a time, with zoom and rotation. */
export function PageViewer({ document: { id, pageCount }, initialPageNumber = 1, tools }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [rotation, setRotation] = useState(0);
  const label = t('screens.documentViewer.page', { pageNumber, pageCount });
  const turnPage = (step) => setPageNumber(Math.min(Math.max(pageNumber + step, 1), pageCount));

  return (
    <View style={styles.viewer}>
      <ZoomablePage
        key={pageNumber}
        source={getPageSource(id, pageNumber)}
        label={label}
        rotation={rotation}
        onSwipe={turnPage}
        tools={
          <>
            {tools}
            <IconButton
              icon="rotate-right"
              color="onGradient"
              background="scrim"
              label={t('screens.documentPages.rotate')}
              onPress={() => setRotation(getNextRotation)}
            />
          </>
        }
      />
      {pageCount > 1 && (
        <View style={[styles.pager, { backgroundColor: colors.scrim }]}>
          <IconButton
            icon="chevron-left"
            color="onGradient"
            label={t('screens.documentViewer.previous')}
            disabled={pageNumber === 1}
            onPress={() => turnPage(-1)}
          />
          <Text variant="label" color="onGradient" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {`${pageNumber}/${pageCount}`}
          </Text>
          <IconButton
            icon="chevron-right"
            color="onGradient"
            label={t('screens.documentViewer.next')}
            disabled={pageNumber === pageCount}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: 220 },
  pager: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
});
