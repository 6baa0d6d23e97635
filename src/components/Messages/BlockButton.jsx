import { useTranslation } from '../../hooks/useTranslation.js';
import { useIsBlocked, useSetBlockedMutation } from '../../store/messaging/endpoints.js';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { getPersonName } from './labels.js';

/** Blocks `person`, or unblocks them if they are blocked. */
export function BlockButton({ person }) {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked(person.id);
  const [setBlocked] = useSetBlockedMutation();
  const name = getPersonName(t, person);
  const action = isBlocked ? 'unblock' : 'block';
  const label = t(`screens.blockedPeople.${action}.label`);

  return (
    <ConfirmButton
      variant={isBlocked ? 'tonal' : 'textDanger'}
      icon={isBlocked ? undefined : 'cancel'}
      label={label}
      aria-label={t(`screens.blockedPeople.${action}.labelWithName`, { name })}
      dialog={{
        title: t(`screens.blockedPeople.${action}.title`, { name }),
        message: t(`screens.blockedPeople.${action}.message`),
        confirmLabel: label,
        isDestructive: !isBlocked,
      }}
      onConfirm={() => setBlocked({ userId: person.id, isBlocked: !isBlocked }).unwrap()}
    />
  );
}
