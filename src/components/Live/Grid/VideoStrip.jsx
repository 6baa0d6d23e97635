import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFeaturedOccupants } from '../../../store/live/selectors.js';
import { TilePage } from './TilePage.jsx';

/** Keeps the host and the latest speaker in view above an open panel. */
export function VideoStrip() {
  const participants = useSelector(selectFeaturedOccupants);
  return (
    <TilePage
      participants={participants}
      style={[styles.strip, participants.length === 1 && styles.singleTile]}
    />
  );
}

const styles = StyleSheet.create({
  strip: { height: 136 },
  // At full width the tile would crop a face to a band.
  singleTile: { alignSelf: 'center', width: '56%' },
});
