import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { selectIsSoundOnly } from '../../../store/live/controlsSlice.js';
import { selectIsScreenVisible } from '../../../store/live/selectors.js';
import { useServices } from '../../../store/services.js';
import { useRoomSession } from '../RoomSessionContext.js';
import { layOutTiles } from './tileLayout.js';
import { VideoTile } from './VideoTile.jsx';

/** Receives video only for the tiles that the user can see, which saves their data. */
function useVideoSubscription(participants) {
  const { media } = useRoomSession();
  const ownUserId = useServices().userId;
  const isScreenVisible = useSelector(selectIsScreenVisible);
  const isSoundOnly = useSelector(selectIsSoundOnly);
  const showsVideo = isScreenVisible && !isSoundOnly;

  useEffect(() => {
    const userIds = participants.map(({ userId }) => userId).filter((id) => id !== ownUserId);
    media.setVisibleUserIds(showsVideo ? userIds : []);
  }, [media, participants, ownUserId, showsVideo]);
  useEffect(() => () => media.setVisibleUserIds([]), [media]);
}

/** Fills its box with a tile for each of `participants`. Only one page is mounted at a time. */
export function TilePage({ participants, style }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const frames = layOutTiles(participants.length, area);
  useVideoSubscription(participants);
  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={[styles.page, style]}>
      {participants.map((participant, index) => (
        <VideoTile key={participant.userId} participant={participant} frame={frames[index]} />
      ))}
    </View>
  );
}

// Cancels the padding of the outer tiles.
const styles = StyleSheet.create({ page: { margin: -SPACING.xs } });
