import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useServices } from '../../store/services.js';
import { Button } from '../Controls/Button.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Card } from '../Layout/Card.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { BlockButton } from './BlockButton.jsx';
import { getPersonName } from './labels.js';
import { PersonRow } from './PersonRow.jsx';

/** A group's current members. Pressing another member reveals Block and Send a message. */
export function MembersCard({ members }) {
  const { t, language } = useTranslation();
  const { userId } = useServices();
  const openLink = useOpenLink();
  const [expandedId, setExpandedId] = useState(null);
  const otherMembers = members
    .filter(({ id, hasLeft }) => id !== userId && !hasLeft)
    .sort((a, b) => getPersonName(t, a).localeCompare(getPersonName(t, b), language));

  return (
    <Card>
      <PersonRow
        person={members.find(({ id }) => id === userId)}
        trailing={<StatusChip tone="muted" label={t('screens.chat.you')} />}
      />
      {otherMembers.map((member) => {
        const isExpanded = member.id === expandedId;
        return (
          <View key={member.id}>
            <PersonRow
              hasDivider
              person={member}
              aria-expanded={isExpanded}
              trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
              onPress={() => setExpandedId(isExpanded ? null : member.id)}
            />
            {isExpanded && (
              <View style={styles.actions}>
                <ButtonRow>
                  <BlockButton person={member} />
                  <Button
                    variant="tonal"
                    label={t('screens.chatDetails.sendMessage')}
                    onPress={() => openLink(`messages/with/${member.id}`)}
                  />
                </ButtonRow>
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
