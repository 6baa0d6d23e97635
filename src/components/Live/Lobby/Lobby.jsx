import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { ScrollContent } from '../../Layout/ScrollContent.jsx';
import { DeviceProblemBanners } from '../Devices/DeviceProblemBanners.jsx';
import { DevicesCard } from '../Devices/DevicesCard.jsx';
import { CameraPreview } from './CameraPreview.jsx';
import { LobbyHeading } from './LobbyHeading.jsx';

export function Lobby({ liveRoom }) {
  return (
    <ScrollContent contentStyle={styles.content}>
      <LobbyHeading liveRoom={liveRoom} />
      <DeviceProblemBanners />
      <CameraPreview />
      <DevicesCard />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SPACING.md },
});
