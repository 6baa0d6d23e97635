import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectRoomIds, selectRoomMessages } from '../../../store/live/selectors.js';
import { RoomComposer } from '../Chat/RoomComposer.jsx';
import { CommandButton } from '../CommandButton.jsx';
import { PanelContent } from '../PanelContent.jsx';
import { BreakoutRoomSection } from './BreakoutRoomSection.jsx';
import { MovePersonSheet } from './MovePersonSheet.jsx';

export function BreakoutsOverview() {
  const { t } = useTranslation();
  const roomIds = useSelector(selectRoomIds);
  const announcements = useSelector(selectRoomMessages).filter((one) => one.isAnnouncement);
  const lastBody = announcements.at(-1)?.body;
  const [personToMove, setPersonToMove] = useState(null);

  const closeButton = (
    <CommandButton label={t('screens.liveRoom.breakouts.close')} eventName="breakout:close" />
  );

  return (
    <PanelContent isPadded={false} footer={closeButton}>
      <View style={styles.composer}>
        <RoomComposer
          isAnnouncement
          label={t('screens.liveRoom.breakouts.writeToAll')}
          hint={lastBody && t('screens.liveRoom.breakouts.lastSent', { body: lastBody })}
        />
      </View>
      {roomIds.map((id) => (
        <BreakoutRoomSection
          key={id ?? 'main'}
          breakoutRoomId={id}
          onMovePerson={setPersonToMove}
        />
      ))}
      {personToMove && (
        <MovePersonSheet person={personToMove} onClose={() => setPersonToMove(null)} />
      )}
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
