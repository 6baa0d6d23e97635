import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

/**
 * While `isLinked`, it follows the panel's scroll offset. Its own scrolling is off, because a native
 * scroll cannot take over from a pan, or hand back to it, within one touch.
 */
export function PanelScrollView({
  motion,
  isLinked,
  testID,
  scrollEnabled = false,
  ...scrollProps
}) {
  const { scrollOffset, maxScrollOffset, isMoving } = motion;
  const scrollRef = useAnimatedRef();
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const appliedOffset = useSharedValue(0);

  useAnimatedReaction(
    () => (viewportHeight.get() > 0 ? Math.max(0, contentHeight.get() - viewportHeight.get()) : 0),
    (overflowHeight) => {
      if (isLinked) maxScrollOffset.set(overflowHeight);
    }
  );

  useAnimatedReaction(
    () => (isLinked ? Math.min(scrollOffset.get(), maxScrollOffset.get()) : 0),
    (offset) => {
      if (offset === appliedOffset.get()) return;
      appliedOffset.set(offset);
      scrollTo(scrollRef, 0, offset, false);
    }
  );

  // A screen reader, or a move of the keyboard focus, scrolls the view directly.
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (!isLinked || isMoving.get() || Math.abs(contentOffset.y - appliedOffset.get()) <= 1) return;
    appliedOffset.set(contentOffset.y);
    scrollOffset.set(contentOffset.y);
  });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      // Adjacent days have the same views, and an id must name one.
      testID={isLinked ? testID : undefined}
      scrollEnabled={scrollEnabled}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => contentHeight.set(height)}
      {...scrollProps}
    />
  );
}
