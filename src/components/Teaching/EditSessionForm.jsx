import { createSessionMoveSchema } from '@larkway/domain/teaching';
import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useCancelSessionMutation, useMoveSessionMutation } from '../../store/teaching.js';
import { PeriodFields } from '../Calendar/Event/PeriodFields.jsx';
import { Button } from '../Controls/Button.jsx';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { UnsavedChangesGuard } from '../Dialogs/UnsavedChangesGuard.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

export function EditSessionForm({ session: { id, title, courseCode, startAt, endAt } }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const [isSaved, setIsSaved] = useState(false);
  const showToast = useToast();
  const now = useNow();
  const [moveSession] = useMoveSessionMutation();
  const [cancelSession] = useCancelSessionMutation();

  async function finishRequest(request, message) {
    await request.unwrap();
    showToast({ message });
    setIsSaved(true);
  }

  const form = useSchemaForm({
    schema: createSessionMoveSchema(now),
    defaultValues: { startAt, endAt },
    onSubmit: (period) =>
      finishRequest(moveSession({ eventId: id, ...period }), t('screens.sessionForm.moved')),
  });

  return (
    <Screen
      title={t('screens.sessionForm.editTitle')}
      footer={
        <>
          <InlineError error={form.error} />
          <Button
            label={t('screens.sessionForm.moveAction')}
            disabled={!form.formState.isDirty}
            isPending={form.isPending}
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent>
        <Card
          isPadded
          icon="video-outline"
          title={[courseCode, title].filter(Boolean).join(' · ')}
          subtitle={t('screens.sessionForm.scheduledFor', {
            time: formatRelativeDayTime(startAt, now),
          })}
        >
          <PeriodFields form={form} eventId={id} />
        </Card>
        <ConfirmButton
          variant="textDanger"
          icon="calendar-remove-outline"
          label={t('screens.sessionForm.cancelAction')}
          dialog={{
            title: t('screens.sessionForm.cancelTitle'),
            message: t('screens.sessionForm.cancelMessage'),
            confirmLabel: t('screens.sessionForm.cancelConfirm'),
            cancelLabel: t('screens.sessionForm.keep'),
            isDestructive: true,
          }}
          onConfirm={() => finishRequest(cancelSession(id), t('screens.sessionForm.cancelled'))}
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
