import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { deleteAccount } from '../../store/account.js';
import { ConfirmDialog } from '../Dialogs/ConfirmDialog.jsx';
import { TextField } from '../Forms/TextField.jsx';

export function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [password, setPassword] = useState('');
  return (
    <ConfirmDialog
      isDestructive
      title={t('screens.settings.deleteTitle')}
      message={t('screens.settings.deleteMessage')}
      confirmLabel={t('screens.settings.deleteConfirm')}
      isConfirmDisabled={password === ''}
      onConfirm={() => dispatch(deleteAccount(password))}
      onClose={onClose}
    >
      <TextField
        secureTextEntry
        testID="password"
        label={t('fields.password')}
        autoCapitalize="none"
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
      />
    </ConfirmDialog>
  );
}
