import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { Card } from '../Layout/Card.jsx';
import { SectionTitle } from '../Layout/SectionTitle.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { PersonRow } from './PersonRow.jsx';

function getCheckboxProps(isChecked) {
  const icon = isChecked ? 'check-circle' : 'checkbox-blank-circle-outline';
  return {
    'role': 'checkbox',
    'aria-checked': isChecked,
    'trailing': <Icon name={icon} color={isChecked ? 'primary' : 'muted'} />,
  };
}

/** With `selectedPeople`, the rows are checkboxes. */
export function PeopleResults({ people, isSuggested, selectedPeople, onSelect }) {
  const { t } = useTranslation();
  const { role } = useSelector(selectUser);

  if (people.length === 0) {
    return (
      <EmptyState
        mood="thinking"
        title={t('screens.newChat.emptyTitle')}
        message={t(`screens.newChat.emptyMessages.${role}`)}
      />
    );
  }
  return (
    <>
      <SectionTitle>
        {t(isSuggested ? 'screens.newChat.suggested' : 'screens.newChat.results')}
      </SectionTitle>
      <Card>
        {people.map((person, index) => (
          <PersonRow
            key={person.id}
            person={person}
            hasDivider={index > 0}
            onPress={() => onSelect(person)}
            {...(selectedPeople &&
              getCheckboxProps(selectedPeople.some(({ id }) => id === person.id)))}
          />
        ))}
      </Card>
    </>
  );
}
