import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFeaturedOccupants } from '../../../store/live/selectors.js';
import { TilePage } from './TilePage.jsx';

/** Keeps the host and the latest speaker in view above an open panel. */
export function VideoStrip() {
  return <TilePage participants={useSelector(selectFeaturedOccupants)} style={styles.strip} />;
}

const styles = StyleSheet.create({ strip: { height: 136 } });
