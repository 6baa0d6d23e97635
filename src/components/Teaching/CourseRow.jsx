import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { Text } from '../Theme/Text.jsx';

/** `detail` tells the course from others of the same title in its list. */
export function CourseRow({ course: { id, code, title, studentCount }, detail }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListRow
      hasDivider
      hasChevron={false}
      leading={
        <View style={[styles.code, { backgroundColor: colors.primaryTint }]}>
          <Text variant="captionStrong" color="primary" align="center" maxFontSizeMultiplier={1.3}>
            {code.replace(' ', '\n')}
          </Text>
        </View>
      }
      title={title}
      titleVariant="bodyStrong"
      subtitle={`${t('screens.courses.studentCount', { count: studentCount })} · ${detail}`}
      onPress={() => openLink(`courses/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 48,
    maxWidth: '30%',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
