import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { Text } from '../Theme/Text.jsx';

const MIN_CIRCLE_SIZE = 64;
const MAX_CIRCLE_SIZE = 380;
const COMPACT_HEIGHT = 420;
const LARGE_TEXT_HEIGHT = 400;

export function WelcomeSlide({ slide, height }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isCompact = height < COMPACT_HEIGHT;
  // Large text takes its space from the artwork.
  const circleSize = Math.min(
    height * 0.42,
    hasLargeText ? height - LARGE_TEXT_HEIGHT : MAX_CIRCLE_SIZE
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[contentStyles.column, styles.slide]}>
      <View style={styles.artwork}>
        {circleSize >= MIN_CIRCLE_SIZE && (
          <View
            style={[
              styles.circle,
              { padding: circleSize / 12, backgroundColor: colors.gradientOverlay },
            ]}
          >
            <View
              style={[
                styles.circle,
                { padding: circleSize / 7, backgroundColor: colors.onGradientMuted },
              ]}
            >
              <EntranceView animation="bounceIn" duration={700}>
                <Pip mood={slide.mood} size={(circleSize * 5) / 7} />
              </EntranceView>
            </View>
          </View>
        )}
      </View>
      <Text
        role="heading"
        variant={isCompact || hasLargeText ? 'title' : 'display'}
        color="onGradient"
      >
        {t(`screens.welcome.${slide.key}Title`)}
      </Text>
      <Text variant={hasLargeText ? 'body' : 'lead'} color="onGradientMuted">
        {t(`screens.welcome.${slide.key}Message`)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADIUS.round },
});
