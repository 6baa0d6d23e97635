import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { EditSessionForm } from '../../components/Teaching/EditSessionForm.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetEventQuery } from '../../store/calendar/events.js';

export function EditSessionScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetEventQuery(route.params.eventId);
  if (query.data) return <EditSessionForm session={query.data} />;
  return (
    <Screen title={t('screens.sessionForm.editTitle')}>
      <QueryView query={query} />
    </Screen>
  );
}
