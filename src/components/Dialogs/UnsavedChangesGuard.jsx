import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** Asks before a form's screen closes while `isDirty`, and closes it without asking once `isSaved`. */
export function UnsavedChangesGuard({ isDirty, isSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
