import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { countsAsUnread, getReadSequence, getUnreadCount } from '../../store/messaging/chat.js';
import { useServices } from '../../store/services.js';

const END_TOLERANCE = 40;

/** True if the rows from `index` to the end of `list` fit on the screen together. */
const fitsOnScreen = (list, index) =>
  list.getChildContainerDimensions().height - list.getLayout(index).y <=
  list.getWindowSize().height;

/**
 * Opens the list of `messages` at the first unread one, or else at its end. There it follows new
 * messages, until the user scrolls up or an unread one would leave the screen.
 * `scrollProps` go to the list.
 */
export function useChatScroll(chat, messages) {
  const { userId } = useServices();
  const listRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const { sequence } = chat.conversation;
  const readSequence = getReadSequence(chat, userId);
  const hasUnread = getUnreadCount(chat, userId) > 0;
  const [isLoaded, setIsLoaded] = useState(false);
  // Kept in state, so that the separator stays where it is while the messages become read.
  const [separatorSequence, setSeparatorSequence] = useState(hasUnread ? readSequence : Infinity);
  // The conversation's sequence when the list reached its end, or null while it is not there.
  const [endSequence, setEndSequence] = useState(hasUnread ? null : sequence);
  const isAtEnd = endSequence !== null;

  const findReceivedIndex = (afterSequence) =>
    messages.findIndex((item) => item.sequence > afterSequence && countsAsUnread(item, userId));
  const separatorIndex = findReceivedIndex(separatorSequence);

  const scrollToEnd = () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });

  function scrollToNewest() {
    setEndSequence(sequence);
    scrollToEnd();
  }

  function handleLoad() {
    setIsLoaded(true);
    if (separatorIndex === -1) followNewMessages();
    else if (fitsOnScreen(listRef.current, separatorIndex)) scrollToNewest();
  }

  // A new message or the keyboard also moves the end away, so only scrolling up counts as leaving it.
  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const previousViewport = viewportRef.current;
    const { y: offset } = contentOffset;
    const { height } = layoutMeasurement;
    viewportRef.current = { offset, height };
    const hasScrolledUp = offset < previousViewport.offset && height === previousViewport.height;
    if (contentSize.height - height - offset <= END_TOLERANCE)
      setEndSequence(endSequence ?? sequence);
    else if (hasScrolledUp) setEndSequence(null);
  }

  function followNewMessages() {
    if (!isAtEnd) return;
    const passedSequence = Math.max(endSequence, readSequence);
    const unreadIndex = findReceivedIndex(passedSequence);
    if (unreadIndex === -1 || fitsOnScreen(listRef.current, unreadIndex)) {
      scrollToEnd();
    } else {
      setEndSequence(null);
      setSeparatorSequence(passedSequence);
      listRef.current.scrollToIndex({ index: unreadIndex, animated: false });
    }
  }

  function handleResize() {
    if (isLoaded && listRef.current) followNewMessages();
  }

  const lastMessage = messages.at(-1);
  const unsentClientId = lastMessage.id || lastMessage.error ? null : lastMessage.clientId;
  // A message that was queued earlier must not scroll the list past the unread ones.
  const [initialUnsentClientId] = useState(unsentClientId);
  const handleSend = useEffectEvent(scrollToNewest);
  useEffect(() => {
    if (unsentClientId && unsentClientId !== initialUnsentClientId) handleSend();
  }, [unsentClientId, initialUnsentClientId]);

  return {
    separatorIndex,
    canJump: isLoaded && !isAtEnd,
    scrollToNewest,
    scrollProps: {
      ref: listRef,
      initialScrollIndex: separatorIndex === -1 ? undefined : separatorIndex,
      onLoad: handleLoad,
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
  };
}
