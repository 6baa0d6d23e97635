import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useServices } from '../../store/services.js';
import { capitalizeText } from '../../utils/format.js';
import { Thumbnail } from '../Documents/Thumbnail.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { Card } from '../Layout/Card.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { useWaitText } from './useWaitText.js';

const THUMBNAIL_SIZE = { width: 56, height: 64 };

export function QueueRow({ item, onPress }) {
  const { id, legalName, label, pageCount, uploadedAt, isResent, holder } = item;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { userId } = useServices();
  const waitText = capitalizeText(useWaitText(uploadedAt));
  const holderKey = holder?.id === userId ? 'screens.review.heldByYou' : 'screens.review.heldBy';

  return (
    <Card
      leading={
        !hasLargeText && (
          <Thumbnail source={{ documentId: id, resource: 'thumbnail' }} size={THUMBNAIL_SIZE} />
        )
      }
      title={legalName ?? t('roles.applicant')}
      subtitle={`${label}\n${waitText} · ${t('pageCount', { count: pageCount })}`}
      hasChevron={false}
      trailing={
        (isResent || holder) && (
          <View style={styles.chips}>
            {isResent && (
              <StatusChip tone="info" icon="refresh" label={t('screens.review.resent')} />
            )}
            {holder && (
              <StatusChip tone="warning" icon="eye" label={t(holderKey, { name: holder.name })} />
            )}
          </View>
        )
      }
      onPress={onPress}
      style={[contentStyles.column, styles.row]}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, width: '100%' },
});
