import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';

export function CourseSummaryCard({ course: { id, title, programName, term } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <GradientCard>
      <LeadCardHeader caption={`${programName} · ${term}`} title={title} />
      <Button
        variant="gold"
        icon="video-plus"
        label={t('screens.sessions.add')}
        onPress={() => openLink(`sessions/new?courseId=${id}`)}
      />
    </GradientCard>
  );
}
