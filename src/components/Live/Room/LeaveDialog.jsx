import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsHost } from '../../../store/live/selectors.js';
import { Button } from '../../Controls/Button.jsx';
import { ConfirmDialog } from '../../Dialogs/ConfirmDialog.jsx';
import { useRoomSession } from '../RoomSessionContext.js';

export function LeaveDialog({ onLeave, onClose }) {
  const { t } = useTranslation();
  const { request } = useRoomSession();
  const sharedProps = { isDestructive: true, cancelLabel: t('screens.liveRoom.stay'), onClose };

  if (!useSelector(selectIsHost)) {
    return (
      <ConfirmDialog
        {...sharedProps}
        title={t('screens.liveRoom.leaveTitle')}
        message={t('screens.liveRoom.leaveMessage')}
        confirmLabel={t('screens.liveRoom.controls.leave')}
        onConfirm={onLeave}
      />
    );
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      title={t('screens.liveRoom.endTitle')}
      message={t('screens.liveRoom.endMessage')}
      confirmLabel={t('screens.liveRoom.endClass')}
      onConfirm={() => request('room:end')}
    >
      <Button variant="outlined" label={t('screens.liveRoom.leaveOpen')} onPress={onLeave} />
    </ConfirmDialog>
  );
}
