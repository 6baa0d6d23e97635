import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { markMessagesRead } from '../../../store/live/roomSlice.js';
import { selectOwnBreakoutRoomId, selectRoomMessages } from '../../../store/live/selectors.js';
import { EmptyState } from '../../Feedback/EmptyState.jsx';
import { PanelContent } from '../PanelContent.jsx';
import { RoomComposer } from './RoomComposer.jsx';
import { RoomMessageRow } from './RoomMessageRow.jsx';

const FOLLOW_LATEST_MESSAGE = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const renderMessage = ({ item }) => <RoomMessageRow message={item} />;
const getMessageKey = ({ sequence }) => String(sequence);

export function ChatPanel() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const messages = useSelector(selectRoomMessages);
  const breakoutRoomId = useSelector(selectOwnBreakoutRoomId);
  const latestSequence = messages.at(-1)?.sequence;

  useEffect(() => {
    if (latestSequence) dispatch(markMessagesRead(latestSequence));
  }, [dispatch, latestSequence]);

  return (
    <>
      {messages.length > 0 ? (
        <FlashList
          key={breakoutRoomId}
          tabIndex={0}
          data={messages}
          renderItem={renderMessage}
          keyExtractor={getMessageKey}
          maintainVisibleContentPosition={FOLLOW_LATEST_MESSAGE}
        />
      ) : (
        <PanelContent>
          <EmptyState
            title={t('screens.liveRoom.chat.emptyTitle')}
            message={t('screens.liveRoom.chat.emptyMessage')}
          />
        </PanelContent>
      )}
      <View style={styles.composer}>
        <RoomComposer label={t('screens.liveRoom.chat.message')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ composer: { gap: SPACING.xs, padding: SPACING.md } });
