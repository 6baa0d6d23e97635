import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { JourneyCard } from '../../components/Journey/JourneyCard.jsx';
import { JourneyPathCard } from '../../components/Journey/JourneyPathCard.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { ListRow } from '../../components/Layout/ListRow.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { SectionTitle } from '../../components/Layout/SectionTitle.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetDashboardQuery } from '../../store/dashboard.js';

const SERVICES = [
  { name: 'enrollment', icon: 'school-outline', link: 'enrollment' },
  { name: 'courses', icon: 'book-open-variant-outline', link: 'my-courses' },
  { name: 'deadlines', icon: 'timer-sand', link: 'deadlines' },
];

export function JourneyScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useGetDashboardQuery();
  return (
    <Screen title={t('screens.journey.title')} tipName="journey">
      <QueryView query={query}>
        {(dashboard) => (
          <ScrollContent onRefresh={query.refetch}>
            <JourneyCard dashboard={dashboard} />
            {!dashboard.journey.outcome && <JourneyPathCard journey={dashboard.journey} />}
            <SectionTitle>{t('screens.journey.yourStudies')}</SectionTitle>
            <Card>
              {SERVICES.map(({ name, icon, link }, index) => (
                <ListRow
                  key={name}
                  hasDivider={index > 0}
                  icon={icon}
                  title={t(`screens.journey.${name}`)}
                  subtitle={t(`screens.journey.${name}Hint`)}
                  onPress={() => openLink(link)}
                />
              ))}
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
