import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useDecideReportMutation } from '../../store/messaging/endpoints.js';
import { capitalizeText } from '../../utils/format.js';
import { Button } from '../Controls/Button.jsx';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { Avatar } from '../Feedback/Avatar.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { Card } from '../Layout/Card.jsx';
import { Text } from '../Theme/Text.jsx';
import { getPersonName } from './labels.js';
import { MessageQuote } from './MessageQuote.jsx';

export function ReportCard({ report: { id, reason, message, sender, reporter } }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const now = useNow();
  const [dismissReport, dismissal] = useDecideReportMutation();
  const [removeMessage] = useDecideReportMutation();

  return (
    <Card
      isPadded
      leading={<Avatar name={sender?.displayName} url={sender?.avatarUrl} />}
      title={getPersonName(t, sender)}
      subtitle={capitalizeText(formatRelativeDayTime(message.createdAt, now))}
    >
      <MessageQuote message={message} />
      <View style={styles.reason}>
        <StatusChip
          tone={reason === 'safety' ? 'danger' : 'warning'}
          icon="flag"
          label={t(`screens.reports.reasons.${reason}`)}
        />
        <Text variant="caption" color="muted">
          {t('screens.reports.reportedBy', { name: getPersonName(t, reporter) })}
        </Text>
      </View>
      <InlineError error={dismissal.error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('screens.reports.dismiss')}
          isPending={dismissal.isLoading}
          onPress={() => dismissReport({ id, status: 'dismissed' })}
        />
        {!message.deletedAt && (
          <ConfirmButton
            variant="danger"
            label={t('screens.reports.remove')}
            dialog={{
              title: t('screens.reports.removeTitle'),
              message: t('screens.chat.deleteMessage'),
              confirmLabel: t('screens.reports.removeConfirm'),
              isDestructive: true,
            }}
            onConfirm={() => removeMessage({ id, status: 'removed' }).unwrap()}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
