import { REPORT_REASONS } from '@larkway/domain/messages';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useReportMessageMutation } from '../../store/messaging/endpoints.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { Text } from '../Theme/Text.jsx';

export function ReportMessageForm({ messageId, onDone }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reportMessage] = useReportMessageMutation();
  const [reason, setReason] = useState(null);
  const { run, isPending, error } = useAsyncAction(async () => {
    await reportMessage({ messageId, reason }).unwrap();
    showToast({ message: t('screens.chat.reported') });
    onDone();
  });

  return (
    <>
      <Text color="muted">{t('screens.chat.reportMessage')}</Text>
      <RadioGroup
        label={t('screens.chat.reportReason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`screens.reports.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      <InlineError error={error} />
      <Button
        label={t('screens.chat.reportConfirm')}
        disabled={!reason}
        isPending={isPending}
        onPress={run}
      />
    </>
  );
}
