import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/**
 * A row of a card or list. `trailing` is passive and replaces the chevron of a pressable row;
 * `action` is a separate control. Both wrap below the text when the row is too narrow.
 */
export function ListRow({
  icon,
  iconColor = 'primary',
  iconSize = 24,
  leading,
  title,
  titleVariant = 'body',
  titleColor,
  subtitle,
  trailing,
  action,
  hasDivider = false,
  hasChevron = !trailing && !action,
  onPress,
  ...rowProps
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const mainStyle = [styles.main, hasLargeText && styles.wide];
  const content = (
    <View style={styles.content}>
      {leading}
      {icon && <Icon name={icon} size={iconSize} color={iconColor} />}
      <View style={styles.wrapper}>
        <View style={[styles.texts, hasLargeText && styles.wide]}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {onPress && hasChevron && (
        <Icon name="chevron-right" color="muted" style={hasLargeText && styles.narrowChevron} />
      )}
    </View>
  );

  return (
    <View>
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <View style={styles.row}>
        {onPress ? (
          <TouchableRipple role="button" onPress={onPress} style={mainStyle} {...rowProps}>
            {content}
          </TouchableRipple>
        ) : (
          <View style={mainStyle} {...rowProps}>
            {content}
          </View>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexBasis: '58%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrapper: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexBasis: '50%' },
  // Leaves room beside the text for an icon or a switch, but not for a label.
  wide: { flexBasis: '75%' },
  narrowChevron: { marginHorizontal: -SPACING.sm },
  action: { paddingRight: SPACING.lg, paddingVertical: SPACING.sm },
});
