import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { FractionBar } from './FractionBar.jsx';
import { TASK_ICONS } from './taskIcons.js';

// With large text, a longer title makes the button as tall as the screen.
const MAX_BUTTON_TITLE_LENGTH = 40;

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
        label={
          title.length > MAX_BUTTON_TITLE_LENGTH
            ? t('screens.deadlines.openNext')
            : t('screens.deadlines.startWith', { title })
        }
        onPress={() => openLink(link)}
      />
    </GradientCard>
  );
}
