import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';
import { LeadCardHeader } from './LeadCardHeader.jsx';

export function StudentCoursesCard({ enrollment: { program, courses }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <GradientCard style={styles.card}>
      <LeadCardHeader
        caption={program.name}
        title={t('screens.enrollment.courses')}
        onPress={onPress}
      />
      {courses.map(({ id, code, title, instructorName }) => (
        <View
          key={id}
          accessible
          style={[styles.course, { backgroundColor: colors.gradientOverlay }]}
        >
          <Text variant="bodyStrong" color="onGradient">
            {title}
          </Text>
          <Text variant="caption" color="onGradient">
            {[code, instructorName].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  course: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
