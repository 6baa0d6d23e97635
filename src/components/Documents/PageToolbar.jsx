import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** A tool without a handler is left out. */
export function PageToolbar({ onRotate, onRetake, onMove, onRemove }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const tools = [
    { name: 'rotate', icon: 'rotate-right', onPress: onRotate },
    { name: 'retake', icon: 'camera-retake-outline', onPress: onRetake },
    { name: 'move', icon: 'swap-horizontal', onPress: onMove },
    { name: 'remove', icon: 'trash-can-outline', onPress: onRemove },
  ].filter((tool) => tool.onPress);

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <View style={[contentStyles.column, styles.row]}>
        {tools.map(({ name, icon, onPress }) => (
          <TouchableRipple key={name} role="button" onPress={onPress} style={contentStyles.fill}>
            <View style={styles.tool}>
              <Icon name={icon} />
              <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
                {t(`screens.documentPages.${name}`)}
              </Text>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
