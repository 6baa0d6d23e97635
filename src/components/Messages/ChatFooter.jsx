import { findPartner, isPartnerDeleted } from '@larkway/domain/conversations';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useIsBlocked } from '../../store/messaging/endpoints.js';
import { useServices } from '../../store/services.js';
import { Text } from '../Theme/Text.jsx';
import { BlockButton } from './BlockButton.jsx';
import { Composer } from './Composer.jsx';

/** The composer, or the reason why the chat has none. */
export function ChatFooter({ conversation }) {
  const { t } = useTranslation();
  const partner = findPartner(conversation, useServices().userId);
  const isBlocked = useIsBlocked(partner?.id);

  if (isPartnerDeleted(conversation)) {
    return (
      <Text color="muted" align="center">
        {t('screens.chat.partnerDeleted')}
      </Text>
    );
  }
  if (isBlocked) {
    return (
      <>
        <Text color="muted" align="center">
          {t('screens.chat.partnerBlocked')}
        </Text>
        <BlockButton person={partner} />
      </>
    );
  }
  return <Composer conversationId={conversation.id} />;
}
