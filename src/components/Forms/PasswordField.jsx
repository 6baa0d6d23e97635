import { MIN_PASSWORD_LENGTH } from '@larkway/domain/accounts';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { FormField } from './FormField.jsx';

export function PasswordField({ isNew = false, name = 'password', ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name={name}
      testID={name}
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isRevealed ? 'fields.hideText' : 'fields.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
