import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../Layout/ListRow.jsx';

export function CourseRow({ course: { id, code, title, term, programName, studentCount } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListRow
      hasDivider
      title={title}
      titleVariant="bodyStrong"
      subtitle={`${code} · ${t('screens.courses.studentCount', { count: studentCount })}\n${programName} · ${term}`}
      onPress={() => openLink(`courses/${id}`)}
    />
  );
}
