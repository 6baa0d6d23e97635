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
import { ChipGroup } from '../Controls/ChipGroup.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { DueAtField } from './DueAtField.jsx';
import { ScopeField } from './ScopeField.jsx';

const DEFAULT_LEAD_DAYS = 7;

const getTaskKey = ({ linkType, linkId }) => linkId ?? linkType;

/** `owner` is `{ courseId }`, or `{ userId }` with the applicant's `tasks` to choose from. */
export function NewDeadlineSheet({ owner, tasks, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const showToast = useToast();
  const [createDeadline] = useCreateDeadlineMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const dueDay = addDaysToKey(useToday(), DEFAULT_LEAD_DAYS);
  const dueAt = resolveWallClock(dueDay, END_OF_DAY_MINUTE, timeZone).toISOString();

  const form = useSchemaForm({
    schema: tasks ? applicantDeadlineSchema : courseDeadlineSchema,
    defaultValues: tasks ? { ...tasks[0], dueAt, scope: 'person' } : { title: '', dueAt },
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

  const selectTask = (key) =>
    form.reset(
      { ...form.getValues(), ...tasks.find((task) => getTaskKey(task) === key) },
      { keepDefaultValues: true }
    );

  return (
    <BottomSheet
      title={t('deadlines.form.newTitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {tasks && (
        <ChipGroup
          label={t('deadlines.form.task')}
          options={tasks.map((task) => ({ value: getTaskKey(task), label: task.title }))}
          value={getTaskKey(form.watch())}
          onChange={selectTask}
        />
      )}
      <FormField
        form={form}
        name="title"
        label={t('deadlines.form.title')}
        onSubmitEditing={undefined}
      />
      <DueAtField form={form} />
      {tasks && <ScopeField form={form} />}
      <InlineError error={form.error} />
      <Button label={t('deadlines.form.create')} isPending={form.isPending} onPress={form.submit} />
    </BottomSheet>
  );
}
