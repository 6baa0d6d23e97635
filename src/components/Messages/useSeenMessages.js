import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/connection.js';
import { markSeen } from '../../store/messaging/chats.js';

const VIEWABILITY_CONFIGS = [
  { itemVisiblePercentThreshold: 75 },
  // For a message that is taller than the screen.
  { viewAreaCoveragePercentThreshold: 75 },
];

/**
 * Marks the messages that are on screen, with the app in front, as seen.
 * Returns props for the list.
 */
export function useSeenMessages(conversationId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [sequence, setSequence] = useState(0);

  const isVisible = isFocused && isForeground;
  useEffect(() => {
    if (isVisible && sequence) dispatch(markSeen({ conversationId, sequence }));
  }, [dispatch, isVisible, conversationId, sequence]);

  function onViewableItemsChanged({ viewableItems }) {
    const sequences = viewableItems.map(({ item }) => item?.sequence ?? 0);
    setSequence((previousSequence) => Math.max(previousSequence, ...sequences));
  }

  return {
    viewabilityConfigCallbackPairs: VIEWABILITY_CONFIGS.map((viewabilityConfig) => ({
      viewabilityConfig,
      onViewableItemsChanged,
    })),
  };
}
