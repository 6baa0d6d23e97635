import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { DeleteMessageForm } from './DeleteMessageForm.jsx';
import { MessageMenu } from './MessageMenu.jsx';
import { MessageQuote } from './MessageQuote.jsx';
import { ReportMessageForm } from './ReportMessageForm.jsx';

/** A message's options. Its steps share one sheet, because iOS cannot swap one Modal for another. */
export function MessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const now = useNow();
  const [step, setStep] = useState('menu');
  const titles = {
    menu: capitalizeText(formatRelativeDayTime(message.createdAt, now)),
    delete: t('screens.chat.deleteTitle'),
    report: t('screens.chat.reportTitle'),
  };

  return (
    <BottomSheet title={titles[step]} onClose={onClose}>
      <MessageQuote message={message} numberOfLines={3} />
      {step === 'menu' && <MessageMenu message={message} onStepChange={setStep} onDone={onClose} />}
      {step === 'delete' && <DeleteMessageForm messageId={message.id} onDone={onClose} />}
      {step === 'report' && <ReportMessageForm messageId={message.id} onDone={onClose} />}
    </BottomSheet>
  );
}
