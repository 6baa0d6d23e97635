import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';

export function CourseSummaryCard({ course: { id, title, programName, term } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <GradientCard>
      <View>
        <Text variant="caption" color="onGradientMuted">
          {`${programName} · ${term}`}
        </Text>
        <Text role="heading" variant="heading" color="onGradient">
          {title}
        </Text>
      </View>
      <Button
        variant="gold"
        icon="video-plus"
        label={t('screens.sessions.add')}
        onPress={() => openLink(`sessions/new?courseId=${id}`)}
      />
    </GradientCard>
  );
}
