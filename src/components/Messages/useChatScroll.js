import { useCallback, useEffect, useRef, useState } from 'react';

const END_TOLERANCE = 40;

/**
 * Opens a message list at `firstUnreadIndex`, or at its end if that is -1. At its end, the list
 * follows new messages until the user scrolls up. `scrollProps` go to the list.
 */
export function useChatScroll(firstUnreadIndex, lastMessage) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const hasUnread = firstUnreadIndex !== -1;
  const [isAtNewest, setIsAtNewest] = useState(!hasUnread);

  const scrollToNewest = useCallback(() => {
    setIsAtNewest(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const [isLoaded, setIsLoaded] = useState(false);
  function handleLoad() {
    setIsLoaded(true);
    if (!hasUnread) return;
    const list = listRef.current;
    const unreadHeight =
      list.getChildContainerDimensions().height - list.getLayout(firstUnreadIndex).y;
    if (unreadHeight <= list.getWindowSize().height) scrollToNewest();
  }

  // A new message or the keyboard also moves the end away, so only scrolling up counts as leaving it.
  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance <= END_TOLERANCE) setIsAtNewest(true);
    else if (contentOffset.y < offsetRef.current) setIsAtNewest(false);
    offsetRef.current = contentOffset.y;
  }

  function handleResize() {
    if (isAtNewest) scrollToNewest();
  }

  const unsentClientId = lastMessage.id || lastMessage.error ? null : lastMessage.clientId;
  useEffect(() => {
    if (unsentClientId) scrollToNewest();
  }, [unsentClientId, scrollToNewest]);

  return {
    isAtNewest,
    canJump: isLoaded && !isAtNewest,
    scrollToNewest,
    scrollProps: {
      ref: listRef,
      initialScrollIndex: hasUnread ? firstUnreadIndex : undefined,
      onLoad: handleLoad,
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
  };
}
