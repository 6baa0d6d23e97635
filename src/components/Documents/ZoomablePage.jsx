import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { FileView } from './FileView.jsx';
import { RotatedImage } from './RotatedImage.jsx';
import { useLayoutSize } from './useLayoutSize.js';
import { useZoom } from './useZoom.js';

/** One page on the dark ground, with zoom. `tools` are buttons beside the zoom button. */
export function ZoomablePage({ source, label, rotation, tools, onSwipe }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const { gesture, zoomStyle, stepZoom } = useZoom(size, onSwipe);

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewer }]}>
      <FileView source={source}>
        {(uri) => (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} onLayout={handleLayout} style={contentStyles.fill}>
              <Animated.View
                accessible
                role="img"
                aria-label={label}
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
      <View style={styles.tools}>
        {tools}
        <IconButton
          icon="magnify-plus-outline"
          color="onGradient"
          background="scrim"
          label={t('screens.documentViewer.zoom')}
          onPress={stepZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    padding: SPACING.md,
    paddingTop: MIN_TARGET_SIZE + SPACING.md,
    overflow: 'hidden',
  },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tools: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
