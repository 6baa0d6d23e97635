import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';
import { FractionBar } from './FractionBar.jsx';
import { TASK_ICONS } from './taskIcons.js';

/** `deadlines` are the most urgent ones, all of that `urgency`. */
export function DeadlineSummaryCard({ urgency, deadlines, doneCount, totalCount }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [{ title, link, linkType }] = deadlines;
  return (
    <GradientCard>
      <View>
        <Text variant="caption" color="onGradientMuted">
          {t('deadlines.progress', { doneCount, totalCount })}
        </Text>
        <Text role="heading" variant="heading" color="onGradient">
          {t(`screens.deadlines.summaries.${urgency}`, { count: deadlines.length })}
        </Text>
      </View>
      <FractionBar fraction={doneCount / totalCount} />
      <Button
        variant="gold"
        icon={TASK_ICONS[linkType]}
        label={t('screens.deadlines.startWith', { title })}
        onPress={() => openLink(link)}
      />
    </GradientCard>
  );
}
