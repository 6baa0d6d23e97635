import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { Text } from '../Theme/Text.jsx';

const MAX_CIRCLE_SIZE = 262;
const COMPACT_HEIGHT = 420;

export function WelcomeSlide({ slide, height }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = height < COMPACT_HEIGHT;
  const circleSize = Math.min(MAX_CIRCLE_SIZE, height * (isCompact ? 0.36 : 0.47));

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[contentStyles.column, styles.slide]}>
      <View style={styles.artwork}>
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
      </View>
      <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onGradient">
        {t(`screens.welcome.${slide.key}Title`)}
      </Text>
      <Text variant="lead" color="onGradientMuted">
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
