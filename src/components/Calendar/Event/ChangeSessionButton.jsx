import { canChangeSession } from '@larkway/domain/teaching';
import { useSelector } from 'react-redux';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectUser } from '../../../store/account.js';
import { Button } from '../../Controls/Button.jsx';
import { useClockSelector } from '../useClockSelector.js';

/** Renders only for the instructor who hosts `event`, while it can still be changed. */
export function ChangeSessionButton({ event }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const user = useSelector(selectUser);
  const isChangeable = useClockSelector((now) => canChangeSession(event, now));
  if (user.role !== 'instructor' || user.id !== event.hostId || !isChangeable) return null;
  return (
    <Button
      variant="outlined"
      icon="calendar-edit"
      label={t('screens.event.moveOrCancel')}
      onPress={() => openLink(`sessions/${event.id}`)}
    />
  );
}
