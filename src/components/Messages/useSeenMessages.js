import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/connection.js';
import { markSeen } from '../../store/messaging/chats.js';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75 };

/**
 * Marks the messages that are on screen, with the app in front, as seen.
 * Returns props for the list.
 */
export function useSeenMessages({ conversation, messages }, isAtNewest) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [viewedSequence, setViewedSequence] = useState(0);

  const sequence = isAtNewest ? messages?.[0]?.sequence : viewedSequence;
  const isVisible = isFocused && isForeground && Boolean(messages);
  useEffect(() => {
    if (isVisible && sequence) dispatch(markSeen({ conversationId: conversation.id, sequence }));
  }, [dispatch, isVisible, conversation.id, sequence]);

  function onViewableItemsChanged({ viewableItems }) {
    const sequences = viewableItems.map(({ item }) => item?.sequence ?? 0);
    setViewedSequence(Math.max(viewedSequence, ...sequences));
  }

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}
