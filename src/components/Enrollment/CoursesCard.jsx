import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

export function CoursesCard({ courses }) {
  const { t } = useTranslation();
  return (
    <Card
      icon="book-open-variant-outline"
      title={t('screens.enrollment.courses')}
      subtitle={t('screens.enrollment.courseCount', { count: courses.length })}
    >
      {courses.map(({ id, code, title, instructorName }) => (
        <ListRow
          key={id}
          hasDivider
          title={title}
          subtitle={[code, instructorName].filter(Boolean).join(' · ')}
        />
      ))}
    </Card>
  );
}
