import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Text } from '../Theme/Text.jsx';

/** `titleContent` replaces the title, `subheader` goes below the bar, and children are the actions. */
export function ScreenHeader({
  title,
  subtitle,
  titleContent,
  leading,
  subheader,
  hasBackButton,
  onBack,
  children,
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.surface, paddingTop: insets.top }}>
      <View style={[styles.bar, !hasBackButton && styles.barWithoutBackButton]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('actions.goBack')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          {titleContent ?? (
            <Text
              role="heading"
              variant={subtitle ? 'subheading' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {subheader}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: SPACING.xs },
  barWithoutBackButton: { paddingLeft: SPACING.lg },
  leading: { marginRight: SPACING.sm },
  titles: { flex: 1, paddingHorizontal: 2 },
});
