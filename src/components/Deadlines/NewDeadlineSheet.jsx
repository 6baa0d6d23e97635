import {
  applicantDeadlineSchema,
  courseDeadlineSchema,
  END_OF_DAY_MINUTE,
} from '@larkway/domain/deadlines';
import { addDaysToKey, resolveWallClock } from '@larkway/domain/time';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useToday } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useCreateDeadlineMutation } from '../../store/deadlines.js';
import { Button } from '../Controls/Button.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { DueAtField } from './DueAtField.jsx';
import { ScopeField } from './ScopeField.jsx';
import { TaskList } from './TaskList.jsx';

const DEFAULT_LEAD_DAYS = 7;

/** `owner` is `{ courseId }`, or `{ userId }` with the applicant's `tasks` to choose from. */
export function NewDeadlineSheet({ owner, tasks, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const showToast = useToast();
  const [createDeadline] = useCreateDeadlineMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const [isChoosingTask, setIsChoosingTask] = useState(Boolean(tasks));
  const dueDay = addDaysToKey(useToday(), DEFAULT_LEAD_DAYS);
  const dueAt = resolveWallClock(dueDay, END_OF_DAY_MINUTE, timeZone).toISOString();

  const form = useSchemaForm({
    schema: tasks ? applicantDeadlineSchema : courseDeadlineSchema,
    defaultValues: tasks ? { dueAt, scope: 'person' } : { title: '', dueAt },
    async onSubmit(values) {
      const data = { ...values, dueAt: values.dueAt.toISOString() };
      const deadline = await createDeadline({ owner, idempotencyKey, data }).unwrap();
      const awaitsOffer = data.linkType === 'enrollment' && !deadline.dueAt;
      showToast({
        message: t(awaitsOffer ? 'deadlines.form.awaitsOffer' : 'deadlines.form.created'),
      });
      onClose();
    },
  });

  function selectTask(task) {
    form.reset({ ...form.getValues(), ...task });
    setIsChoosingTask(false);
  }

  if (isChoosingTask) {
    return (
      <BottomSheet
        title={t('deadlines.form.task')}
        isDirty={form.formState.isDirty}
        onClose={onClose}
      >
        <TaskList tasks={tasks} onSelect={selectTask} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={t('deadlines.form.newTitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="title"
        label={t('deadlines.form.title')}
        onSubmitEditing={undefined}
      />
      <DueAtField form={form} />
      {tasks && <ScopeField form={form} />}
      <InlineError error={form.error} />
      <ButtonRow>
        {tasks && (
          <Button
            variant="outlined"
            label={t('actions.back')}
            onPress={() => setIsChoosingTask(true)}
          />
        )}
        <Button
          label={t('deadlines.form.create')}
          isPending={form.isPending}
          onPress={form.submit}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
