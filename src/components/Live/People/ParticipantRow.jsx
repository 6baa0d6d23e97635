import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsHost } from '../../../store/live/selectors.js';
import { useServices } from '../../../store/services.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { ConfirmDialog } from '../../Dialogs/ConfirmDialog.jsx';
import { Icon } from '../../Theme/Icon.jsx';
import { useRoomSession } from '../RoomSessionContext.js';
import { PersonRow } from './PersonRow.jsx';

/** Shows a participant's microphone state. The host can also mute or remove them. */
export function ParticipantRow({ participant }) {
  const { userId, name, isMicOn } = participant;
  const { t } = useTranslation();
  const { request, sendCommand } = useRoomSession();
  const isOwn = useServices().userId === userId;
  const canModerate = useSelector(selectIsHost) && !isOwn;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <PersonRow person={participant}>
      {canModerate && isMicOn ? (
        <IconButton
          icon="microphone"
          color="primary"
          background="primaryTint"
          label={t('screens.liveRoom.people.mute', { name })}
          onPress={() => sendCommand('participant:mute', { userId })}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t(`screens.lobby.toggles.microphone.${isMicOn ? 'on' : 'off'}.state`)}
          style={styles.micState}
        >
          <Icon
            name={isMicOn ? 'microphone' : 'microphone-off'}
            color={isMicOn ? 'primary' : 'muted'}
          />
        </View>
      )}
      {canModerate && (
        <IconButton
          icon="account-remove-outline"
          color="danger"
          label={t('screens.liveRoom.people.removePerson', { name })}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title={t('screens.liveRoom.people.removeTitle', { name })}
          message={t('screens.liveRoom.people.removeMessage')}
          confirmLabel={t('screens.liveRoom.people.remove')}
          onConfirm={() => request('participant:remove', { userId })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </PersonRow>
  );
}

const styles = StyleSheet.create({ micState: { alignItems: 'center', width: MIN_TARGET_SIZE } });
