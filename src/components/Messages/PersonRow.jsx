import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Avatar } from '../Feedback/Avatar.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { getPersonName } from './labels.js';

/** Remaining props go to ListRow. */
export function PersonRow({ person, ...rowProps }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      leading={!hasLargeText && <Avatar name={person.displayName} url={person.avatarUrl} />}
      title={getPersonName(t, person)}
      titleVariant="bodyStrong"
      subtitle={[t(`roles.${person.role}`), person.sharedCourse].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
