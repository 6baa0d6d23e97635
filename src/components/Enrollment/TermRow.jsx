import { useFormatter } from '../../hooks/useFormatter.js';
import { useToday } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../Layout/ListRow.jsx';

export function TermRow({ program: { term, termStart } }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const hasStarted = termStart < useToday();
  return (
    <ListRow
      hasDivider
      icon="calendar-start-outline"
      title={term}
      subtitle={t(
        hasStarted ? 'screens.enrollment.classesStarted' : 'screens.enrollment.classesStart',
        { date: formatDayKey(termStart, 'long') }
      )}
    />
  );
}
