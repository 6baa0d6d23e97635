import { isOverdue } from '@larkway/domain/deadlines';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useSetAidItemDoneMutation } from '../../store/aid.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

function describeItem(item, isLate, t, { formatDate, formatDateTime }) {
  const { done, doneAt, dueAt, documentStatus } = item;
  const dueKey = isLate ? 'screens.aid.overdueSince' : 'screens.aid.dueOn';
  const parts = [
    documentStatus && t(`screens.aid.documentStatuses.${documentStatus}`),
    doneAt && t('screens.aid.doneOn', { date: formatDate(doneAt, 'short') }),
    !done && dueAt && t(dueKey, { date: formatDateTime(dueAt, 'short') }),
  ];
  return parts.filter(Boolean).join(' · ') || t('screens.aid.notDone');
}

/** The row opens the item's document or deadline. An item that is not a document also has a checkbox. */
export function AidItemRow({ item, isReadOnly }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const now = useNow();
  const [setItemDone, { isLoading, error }] = useSetAidItemDoneMutation();
  const isLate = Boolean(item.dueAt) && isOverdue(item, now);
  const hasCheckbox = !isReadOnly && !item.documentStatus;
  const icon = item.done ? 'check-circle' : 'circle-outline';
  const iconColor = item.done ? 'success' : 'muted';
  const toggleDone = () => setItemDone({ id: item.id, done: !item.done });
  const handlePress = item.link ? () => openLink(item.link) : toggleDone;

  return (
    <View>
      <View style={styles.row}>
        <ListRow
          hasDivider
          leading={hasCheckbox && <View style={styles.checkboxSpacer} />}
          icon={!hasCheckbox && icon}
          iconColor={iconColor}
          title={item.title}
          titleColor={isLate ? 'danger' : 'text'}
          subtitle={describeItem(item, isLate, t, formatter)}
          hasChevron={Boolean(item.link)}
          onPress={isReadOnly ? undefined : handlePress}
        />
        {hasCheckbox && (
          <IconButton
            role="checkbox"
            aria-checked={item.done}
            icon={icon}
            color={iconColor}
            label={item.title}
            disabled={isLoading}
            onPress={toggleDone}
            style={styles.checkbox}
          />
        )}
      </View>
      {error && (
        <View style={styles.error}>
          <InlineError error={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  // A control cannot be nested in the row's button, so the checkbox lies over the icon's position.
  checkboxSpacer: { width: 24 },
  checkbox: { position: 'absolute', left: SPACING.xs },
  error: { paddingLeft: MIN_TARGET_SIZE, paddingRight: SPACING.md, paddingBottom: SPACING.md },
});
