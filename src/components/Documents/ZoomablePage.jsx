import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { MIN_VIEWER_HEIGHT } from '../../constants/documents.js';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { FileView } from './FileView.jsx';
import { PageStepper } from './PageStepper.jsx';
import { RotatedImage } from './RotatedImage.jsx';
import { useLayoutSize } from './useLayoutSize.js';
import { useZoom } from './useZoom.js';

/** The file `source` on the dark ground, below a bar for paging, `tools` and zoom. */
export function ZoomablePage({ source, pageNumber, pageCount, rotation, tools, onPageChange }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const turnPage = (step) => onPageChange(Math.min(Math.max(pageNumber + step, 1), pageCount));
  const { gesture, zoomStyle, stepZoom } = useZoom({
    ...size,
    contentKey: JSON.stringify(source),
    onSwipe: turnPage,
  });

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewer }]}>
      <View style={styles.bar}>
        {pageCount > 1 && (
          <PageStepper pageNumber={pageNumber} pageCount={pageCount} onStep={turnPage} />
        )}
        {tools}
        <IconButton
          icon="magnify-plus-outline"
          color="onGradient"
          label={t('screens.documentViewer.zoom')}
          onPress={stepZoom}
        />
      </View>
      <View style={styles.viewport}>
        <FileView source={source}>
          {(uri) => (
            <GestureDetector gesture={gesture}>
              <View collapsable={false} onLayout={handleLayout} style={styles.gestureArea}>
                <Animated.View
                  accessible
                  role="img"
                  aria-label={t('screens.documentViewer.page', { pageNumber, pageCount })}
                  style={[styles.page, zoomStyle]}
                >
                  <RotatedImage
                    {...size}
                    uri={uri}
                    rotation={rotation}
                    resizeMode="contain"
                    // Android would otherwise decode at the unzoomed size.
                    resizeMethod="none"
                  />
                </Animated.View>
              </View>
            </GestureDetector>
          )}
        </FileView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, minHeight: MIN_VIEWER_HEIGHT },
  bar: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: SPACING.xs },
  viewport: { flex: 1, padding: SPACING.md, paddingTop: 0, overflow: 'hidden' },
  gestureArea: { flex: 1 },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
