import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useRevokeCalendarFeedMutation } from '../../store/calendar/feed.js';
import { useDevice } from '../../store/services.js';
import { Button } from '../Controls/Button.jsx';
import { ConfirmButton } from '../Dialogs/ConfirmButton.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { Card } from '../Layout/Card.jsx';
import { Text } from '../Theme/Text.jsx';

export function FeedDetails({ url }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { links, clipboard } = useDevice();
  const showToast = useToast();
  const [revokeFeed] = useRevokeCalendarFeedMutation();
  const subscription = useAsyncAction(() => links.openUrl(url.replace(/^https?/, 'webcal')));

  async function copyAddress() {
    await clipboard.writeText(url);
    showToast({ message: t('screens.calendarFeed.copied') });
  }

  return (
    <>
      <Card
        isPadded
        icon="lock-outline"
        title={t('screens.calendarFeed.address')}
        subtitle={t('screens.calendarFeed.privacy')}
      >
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={[styles.url, { backgroundColor: colors.background }]}
        >
          {url}
        </Text>
        <Button
          icon="calendar-plus"
          label={t('screens.calendarFeed.subscribe')}
          onPress={subscription.run}
        />
        <InlineError message={subscription.error && t('screens.calendarFeed.noCalendarApp')} />
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('screens.calendarFeed.copy')}
          onPress={copyAddress}
        />
        <Text variant="caption" color="muted">
          {t('screens.calendarFeed.manualSteps')}
        </Text>
      </Card>
      <Banner tone="info" icon="update" message={t('screens.calendarFeed.delay')} />
      <ConfirmButton
        variant="textDanger"
        label={t('screens.calendarFeed.revoke')}
        dialog={{
          isDestructive: true,
          title: t('screens.calendarFeed.revokeTitle'),
          message: t('screens.calendarFeed.revokeMessage'),
          confirmLabel: t('screens.calendarFeed.confirmRevoke'),
        }}
        onConfirm={() => revokeFeed().unwrap()}
      />
    </>
  );
}

const styles = StyleSheet.create({ url: { padding: SPACING.md, borderRadius: RADIUS.field } });
