import { isOverdue } from '@larkway/domain/deadlines';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { cancelUpload } from '../../store/documents/uploadActions.js';
import { selectUploadFraction } from '../../store/documents/uploads.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { getRequirementIcon, STATUS_APPEARANCES } from './appearance.js';
import { useDocumentTexts } from './useDocumentTexts.js';
import { usePendingDeadline } from './usePendingDeadline.js';

// Fits "100%", so that the row keeps its layout as the number grows.
const PERCENT_WIDTH = 36;

/** A checklist item, tinted by its status. While it is sent, its background is the progress bar. */
export function DocumentRow({ item, onPress, children }) {
  const { requirement, displayStatus } = item;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const { describeItem } = useDocumentTexts();
  const sentFraction = useSelector((state) => selectUploadFraction(state, requirement.type));
  const deadline = usePendingDeadline(item);

  const { tone, icon } = STATUS_APPEARANCES[displayStatus];
  const tint = colors[`${tone}Tint`];
  const isSending = displayStatus === 'sending';
  const isMissing = displayStatus === 'missing';
  const percent = Math.round(sentFraction * 100);
  const details = describeItem(item, { deadline, sentFraction });
  const isLate = Boolean(deadline) && !isSending && isOverdue(deadline, now);

  return (
    <View
      testID={`document-${requirement.type}`}
      style={[
        styles.row,
        { backgroundColor: isSending || isMissing ? colors.surface : tint },
        isMissing && [styles.missing, { borderColor: colors.muted }],
      ]}
    >
      {isSending && (
        <View
          accessible
          role="progressbar"
          aria-label={t('documentStatuses.sending')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%`, backgroundColor: tint }]}
        />
      )}
      <ListRow
        icon={getRequirementIcon(requirement)}
        iconColor={isMissing ? 'muted' : tone}
        iconSize={30}
        title={requirement.label}
        titleVariant="subheading"
        subtitle={
          isLate ? (
            <Text variant="captionStrong" color="danger">
              {details}
            </Text>
          ) : (
            details
          )
        }
        trailing={
          !isSending && (
            <View style={styles.status}>
              <Text variant="captionStrong" color={tone} style={styles.statusLabel}>
                {t(`documentStatuses.${displayStatus}`)}
              </Text>
              <Icon name={icon} size={20} color={tone} />
            </View>
          )
        }
        action={
          isSending && (
            <View style={styles.transfer}>
              <Text
                variant="captionStrong"
                color={tone}
                align="right"
                style={{ minWidth: PERCENT_WIDTH * fontScale }}
              >{`${percent}%`}</Text>
              <IconButton
                icon="close"
                color={tone}
                label={t('screens.documents.cancel')}
                onPress={() => dispatch(cancelUpload(requirement.type))}
              />
            </View>
          )
        }
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66, justifyContent: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  missing: { borderWidth: 1, borderStyle: 'dashed' },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  statusLabel: { flexShrink: 1 },
  transfer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.md,
  },
});
