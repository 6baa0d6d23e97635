import { createSessionSchema } from '@larkway/domain/teaching';
import { HOUR_MS } from '@larkway/domain/time';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useAddSessionMutation } from '../../store/teaching.js';
import { PeriodFields } from '../Calendar/Event/PeriodFields.jsx';
import { Button } from '../Controls/Button.jsx';
import { UnsavedChangesGuard } from '../Dialogs/UnsavedChangesGuard.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

function getNextHourPeriod(now) {
  const startMs = Math.ceil(now / HOUR_MS) * HOUR_MS;
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + HOUR_MS).toISOString(),
  };
}

const toCourseOption = ({ id, code, title, programName, term }) => ({
  value: id,
  label: `${code} · ${title}`,
  description: `${programName} · ${term}`,
});

export function AddSessionForm({ courses, initialCourseId }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const showToast = useToast();
  const now = useNow();
  const [addSession] = useAddSessionMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const form = useSchemaForm({
    schema: createSessionSchema(now),
    defaultValues: { courseId: initialCourseId, title: '', ...getNextHourPeriod(now) },
    async onSubmit(values) {
      await addSession({ ...values, idempotencyKey }).unwrap();
      showToast({ message: t('screens.sessionForm.added') });
      setIsSaved(true);
    },
  });
  const { field: courseField } = useController({ control: form.control, name: 'courseId' });

  return (
    <Screen
      title={t('screens.sessions.add')}
      footer={
        <>
          <InlineError error={form.error} />
          <Button
            label={t('screens.sessionForm.addAction')}
            isPending={form.isPending}
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent>
        <Card isPadded>
          <FormField
            form={form}
            name="title"
            label={t('screens.sessionForm.title')}
            hint={t('screens.sessionForm.titleHint')}
            onSubmitEditing={Keyboard.dismiss}
          />
          <PeriodFields form={form} />
        </Card>
        <Card isPadded icon="book-open-variant-outline" title={t('screens.sessionForm.course')}>
          <RadioGroup
            label={t('screens.sessionForm.course')}
            options={courses.map(toCourseOption)}
            value={courseField.value}
            onChange={courseField.onChange}
          />
        </Card>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
