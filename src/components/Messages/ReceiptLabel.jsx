import { getReceiptStatus } from '@larkway/domain/messages';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const ICONS = {
  sending: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
  read: 'check-all',
};

export function ReceiptLabel({ message, conversation }) {
  const { t } = useTranslation();
  const { status, readCount } = message.id
    ? getReceiptStatus(message, conversation.members)
    : { status: 'sending' };
  const isRead = status === 'read';
  const labelKey = isRead && conversation.type === 'group' ? 'readBy' : status;

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={ICONS[status]} size={16} color={isRead ? 'primary' : 'muted'} />
      <Text variant="caption" color="muted">
        {t(`screens.chat.receipts.${labelKey}`, { readCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
