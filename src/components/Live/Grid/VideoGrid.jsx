import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { selectTilePages } from '../../../store/live/selectors.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { GridPager } from './GridPager.jsx';
import { TilePage } from './TilePage.jsx';

const SWIPE_ACTIVATION_OFFSETS = [-SPACING.xl, SPACING.xl];

/** The pages of tiles, turned by a swipe or by the pager's buttons. */
export function VideoGrid() {
  const hasLargeText = useHasLargeText();
  const pages = useSelector(selectTilePages);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const isTall = hasLargeText && pages[pageIndex].length > 2;
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: SWIPE_ACTIVATION_OFFSETS,
    onDeactivate({ translationX }) {
      const nextIndex = pageIndex - Math.sign(translationX);
      if (pages[nextIndex]) setRequestedIndex(nextIndex);
    },
  });

  return (
    <>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={[styles.grid, isTall && styles.tallGrid]}>
          <TilePage participants={pages[pageIndex]} style={contentStyles.fill} />
        </View>
      </GestureDetector>
      {pages.length > 1 && (
        <GridPager pageIndex={pageIndex} pageCount={pages.length} onChange={setRequestedIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, minHeight: 200 },
  // Keeps two columns of tiles, which leave room for large names.
  tallGrid: { minHeight: 280 },
});
