import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';
import { BreakoutsPanel } from '../Breakouts/BreakoutsPanel.jsx';
import { ChatPanel } from '../Chat/ChatPanel.jsx';
import { DevicesPanel } from '../Devices/DevicesPanel.jsx';
import { PeoplePanel } from '../People/PeoplePanel.jsx';
import { PollsPanel } from '../Polls/PollsPanel.jsx';

const PANELS = {
  breakouts: BreakoutsPanel,
  chat: ChatPanel,
  devices: DevicesPanel,
  people: PeoplePanel,
  polls: PollsPanel,
};

/** Part of the screen rather than a modal, so the video and the controls stay within reach. */
export function RoomPanel({ name, onClose, style }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const Content = PANELS[name];
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={contentStyles.fill}
        >
          {t(`screens.liveRoom.panels.${name}`)}
        </Text>
        <IconButton icon="close" color="muted" label={t('actions.close')} onPress={onClose} />
      </View>
      <Content />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
});
