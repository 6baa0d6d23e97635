import { findPartner } from '@larkway/domain/conversations';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmButton } from '../../components/Dialogs/ConfirmButton.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { ListRow } from '../../components/Layout/ListRow.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { BlockButton } from '../../components/Messages/BlockButton.jsx';
import { ConversationAvatar } from '../../components/Messages/ConversationAvatar.jsx';
import { getConversationSubtitle, getConversationTitle } from '../../components/Messages/labels.js';
import { MembersCard } from '../../components/Messages/MembersCard.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { leaveGroup } from '../../store/messaging/actions.js';
import { selectConversation } from '../../store/messaging/selectors.js';
import { useServices } from '../../store/services.js';

export function ChatDetailsScreen({ route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openLink = useOpenLink();
  const { userId } = useServices();
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const hasLeft = !conversation;

  useEffect(() => {
    if (hasLeft) openLink('messages');
  }, [hasLeft, openLink]);

  if (hasLeft) return null;
  const partner = findPartner(conversation, userId);

  return (
    <Screen title={t(`screens.chatDetails.titles.${conversation.type}`)}>
      <ScrollContent>
        <View style={styles.summary}>
          <ConversationAvatar conversation={conversation} size={72} />
          <Text role="heading" variant="title" align="center">
            {getConversationTitle(t, conversation, userId)}
          </Text>
          <Text color="muted" align="center">
            {getConversationSubtitle(t, conversation, userId)}
          </Text>
        </View>
        {conversation.type === 'group' && <MembersCard members={conversation.members} />}
        <Card>
          <ListRow
            icon="lock-outline"
            title={t('screens.chatDetails.privacyTitle')}
            subtitle={t('screens.chatDetails.privacyMessage')}
          />
          <ListRow
            hasDivider
            icon="flag-outline"
            title={t('screens.chatDetails.reportTitle')}
            subtitle={t('screens.chatDetails.reportMessage')}
          />
        </Card>
        {partner && <BlockButton person={partner} />}
        {conversation.type === 'group' && (
          <ConfirmButton
            variant="textDanger"
            icon="logout"
            label={t('screens.chatDetails.leave')}
            dialog={{
              title: t('screens.chatDetails.leaveTitle'),
              message: t('screens.chatDetails.leaveMessage'),
              confirmLabel: t('screens.chatDetails.leaveConfirm'),
              isDestructive: true,
            }}
            onConfirm={() => dispatch(leaveGroup(conversationId))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
});
