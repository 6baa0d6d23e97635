import { createIdentitySchema } from '@larkway/domain/advising';
import { useState } from 'react';
import { useToday } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useCorrectIdentityMutation } from '../../store/advising.js';
import { BirthDateField } from '../Account/BirthDateField.jsx';
import { Button } from '../Controls/Button.jsx';
import { UnsavedChangesGuard } from '../Dialogs/UnsavedChangesGuard.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { Text } from '../Theme/Text.jsx';

export function IdentityForm({ applicant: { userId, profile } }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const showToast = useToast();
  const [correctIdentity] = useCorrectIdentityMutation();
  const form = useSchemaForm({
    schema: createIdentitySchema(useToday()),
    defaultValues: { legalName: profile.legalName, dob: profile.dob ?? '' },
    async onSubmit(identity) {
      await correctIdentity({ userId, ...identity }).unwrap();
      showToast({ message: t('screens.applicantIdentity.saved') });
      setIsSaved(true);
    },
  });

  return (
    <Screen
      title={t('screens.applicantIdentity.title')}
      footer={
        <>
          <InlineError error={form.error} />
          <Button label={t('actions.save')} isPending={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <ScrollContent>
        <Card isPadded>
          <Text color="muted">{t('screens.applicantIdentity.message')}</Text>
          <FormField
            form={form}
            name="legalName"
            nextName="dob"
            label={t('fields.legalName')}
            autoCapitalize="words"
          />
          <BirthDateField form={form} />
        </Card>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
