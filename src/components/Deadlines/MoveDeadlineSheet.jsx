import { applicantDeadlineMoveSchema, courseDeadlineMoveSchema } from '@larkway/domain/deadlines';
import { addDaysToKey, getWallClock, resolveWallClock } from '@larkway/domain/time';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useToday } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useMoveDeadlineMutation, useRemoveDeadlineMutation } from '../../store/deadlines.js';
import { Button } from '../Controls/Button.jsx';
import { ChipGroup } from '../Controls/ChipGroup.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { SheetConfirmation } from '../Dialogs/SheetConfirmation.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { DueAtField } from './DueAtField.jsx';
import { ScopeField } from './ScopeField.jsx';

const EXTENSION_DAY_COUNTS = [3, 7, 14];

/** Keeps the wall time. An overdue deadline is extended from `today`. */
function extendDueAt(dueAt, dayCount, today, timeZone) {
  const { dayKey, minuteOfDay } = getWallClock(dueAt, timeZone);
  const extendedDay = addDaysToKey(dayKey > today ? dayKey : today, dayCount);
  return resolveWallClock(extendedDay, minuteOfDay, timeZone).toISOString();
}

/** `owner` is `{ userId }` for an advisor, or `{ courseId }` for the instructor. */
export function MoveDeadlineSheet({ owner, deadline, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const [moveDeadline] = useMoveDeadlineMutation();
  const [removeDeadline] = useRemoveDeadlineMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id, dueAt } = deadline;
  const canRemove = deadline.isRemovable && (deadline.linkType !== 'course' || !owner.userId);

  const form = useSchemaForm({
    schema: owner.userId ? applicantDeadlineMoveSchema : courseDeadlineMoveSchema,
    defaultValues: owner.userId ? { dueAt, scope: 'person' } : { dueAt },
    async onSubmit(values) {
      const data = { ...values, dueAt: values.dueAt.toISOString() };
      await moveDeadline({ owner, id, data }).unwrap();
      showToast({ message: t('deadlines.form.moved') });
      onClose();
    },
  });

  if (isRemoving) {
    return (
      <BottomSheet title={t('deadlines.form.removeTitle')} onClose={onClose}>
        <SheetConfirmation
          message={t(
            deadline.userId ? 'deadlines.form.removeForOne' : 'deadlines.form.removeForAll'
          )}
          confirmLabel={t('deadlines.form.confirmRemove')}
          onConfirm={() => removeDeadline({ owner, id }).unwrap().then(onClose)}
          onCancel={() => setIsRemoving(false)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={deadline.title} isDirty={form.formState.isDirty} onClose={onClose}>
      <ChipGroup
        label={t('deadlines.form.extendBy')}
        options={EXTENSION_DAY_COUNTS.map((count) => ({
          value: extendDueAt(dueAt, count, today, timeZone),
          label: t('deadlines.form.dayCount', { count }),
        }))}
        value={form.watch('dueAt')}
        onChange={(value) =>
          form.setValue('dueAt', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <DueAtField form={form} />
      {deadline.programId && <ScopeField form={form} />}
      <InlineError error={form.error} />
      <Button label={t('deadlines.form.move')} isPending={form.isPending} onPress={form.submit} />
      {canRemove && (
        <Button
          variant="textDanger"
          label={t('deadlines.form.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </BottomSheet>
  );
}
