import { CommonActions, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme.js';
import { useBackHandler } from '../../../hooks/useBackHandler.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { selectIsHost } from '../../../store/live/selectors.js';
import { useToast } from '../../Feedback/ToastProvider.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { VideoGrid } from '../Grid/VideoGrid.jsx';
import { VideoStrip } from '../Grid/VideoStrip.jsx';
import { PollBanner } from '../Polls/PollBanner.jsx';
import { ConnectionBanner } from './ConnectionBanner.jsx';
import { ControlBar } from './ControlBar.jsx';
import { HandsBanner } from './HandsBanner.jsx';
import { LeaveDialog } from './LeaveDialog.jsx';
import { NoticeBanner } from './NoticeBanner.jsx';
import { RoomFrame } from './RoomFrame.jsx';
import { RoomHeader } from './RoomHeader.jsx';
import { RoomPanel } from './RoomPanel.jsx';
import { WaitingBanner } from './WaitingBanner.jsx';

// The window height, at a font scale of 1, that leaves room for video above an open panel.
const MIN_STRIP_WINDOW_HEIGHT = 700;

/** `onExit(action)` leaves the room and then dispatches the navigation action. */
export function Room({ event, onExit }) {
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasLargeText = useHasLargeText();
  const showToast = useToast();
  const isHost = useSelector(selectIsHost);
  const [panelName, setPanelName] = useState(null);
  const [pendingExitAction, setPendingExitAction] = useState(null);
  const togglePanel = (name) => setPanelName(name === panelName ? null : name);
  const closePanel = () => setPanelName(null);
  const showsGrid = !panelName || width > MAX_CONTENT_WIDTH;
  const isSideBySide = showsGrid && width > height;
  const showsHeader = !isKeyboardVisible && !(panelName && hasLargeText);
  const showsStrip =
    !showsGrid && !isKeyboardVisible && height / fontScale >= MIN_STRIP_WINDOW_HEIGHT;

  useBackHandler(useIsFocused() && panelName !== null, closePanel);
  usePreventRemove(true, ({ data }) => setPendingExitAction(data.action));
  // A toast lies exactly over a panel's footer button.
  useEffect(() => {
    showToast(null);
  }, [showToast, panelName]);

  function handleLeave() {
    if (isHost) setPendingExitAction(CommonActions.goBack());
    else onExit(CommonActions.goBack());
  }

  return (
    <RoomFrame>
      {showsHeader && <RoomHeader event={event} onTogglePanel={togglePanel} />}
      <View
        style={[styles.body, !showsHeader && styles.headerless, isSideBySide && styles.sideBySide]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={showsGrid ? contentStyles.fill : styles.collapsedStage}
          contentContainerStyle={styles.stageContent}
        >
          <ConnectionBanner showsGrid={showsGrid} />
          <NoticeBanner isChatOpen={panelName === 'chat'} />
          {showsStrip && <VideoStrip />}
          {showsGrid && (
            <>
              <WaitingBanner />
              <VideoGrid />
              <HandsBanner onOpenPeople={() => setPanelName('people')} />
              <PollBanner onOpenPolls={() => setPanelName('polls')} />
            </>
          )}
        </ScrollView>
        {panelName && (
          <RoomPanel
            name={panelName}
            onClose={closePanel}
            style={isSideBySide ? styles.sidePanel : contentStyles.column}
          />
        )}
      </View>
      {!isKeyboardVisible && (
        <ControlBar panelName={panelName} onTogglePanel={togglePanel} onLeave={handleLeave} />
      )}
      {pendingExitAction && (
        <LeaveDialog
          onLeave={() => onExit(pendingExitAction)}
          onClose={() => setPendingExitAction(null)}
        />
      )}
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  headerless: { paddingTop: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  collapsedStage: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  stageContent: { flexGrow: 1, gap: SPACING.sm, overflow: 'hidden' },
  sidePanel: { maxWidth: 400 },
});
