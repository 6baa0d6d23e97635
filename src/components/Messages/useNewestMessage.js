import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/connection.js';
import { markSeen } from '../../store/messaging/chats.js';

const END_TOLERANCE = 40;

/**
 * Keeps a message list at its newest message until the user scrolls up, and marks that message as
 * seen while it is on screen with the app in front. `listProps` go to the list.
 */
export function useNewestMessage({ conversation, messages }, lastMessage) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const [isAtNewest, setIsAtNewest] = useState(true);

  const scrollToNewest = useCallback(() => {
    setIsAtNewest(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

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

  const sequence = messages?.[0]?.sequence;
  const isSeen = isAtNewest && isFocused && isForeground;
  useEffect(() => {
    if (isSeen && sequence) dispatch(markSeen({ conversationId: conversation.id, sequence }));
  }, [dispatch, isSeen, conversation.id, sequence]);

  return {
    isAtNewest,
    scrollToNewest,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
  };
}
