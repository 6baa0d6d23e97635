import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { DeleteAccountDialog } from './DeleteAccountDialog.jsx';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="textDanger"
        label={t('screens.settings.deleteAccount')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
