import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { PanelContent } from '../PanelContent.jsx';
import { DeviceProblemBanners } from './DeviceProblemBanners.jsx';
import { DevicesCard } from './DevicesCard.jsx';

export function DevicesPanel() {
  return (
    <PanelContent isPadded={false}>
      <View style={styles.banners}>
        <DeviceProblemBanners />
      </View>
      <DevicesCard />
    </PanelContent>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm, paddingHorizontal: SPACING.md } });
