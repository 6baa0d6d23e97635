import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { FractionBar } from './FractionBar.jsx';
import { TASK_ICONS } from './taskIcons.js';

/** `deadlines` are the most urgent ones, all of that `urgency`. */
export function DeadlineSummaryCard({ urgency, deadlines, doneCount, totalCount }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [{ title, link, linkType }] = deadlines;
  return (
    <GradientCard>
      <LeadCardHeader
        caption={t('deadlines.progress', { doneCount, totalCount })}
        title={t(`screens.deadlines.summaries.${urgency}`, { count: deadlines.length })}
      />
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
