import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Card } from '../Layout/Card.jsx';
import { FactList } from '../Layout/FactList.jsx';

/** One card per form step. With `onEditStep(stepIndex)`, each card has an edit button. */
export function ApplicationSummary({ user, application, errorMessages = {}, onEditStep }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const { highestEducation, schoolName, gradYear, program } = application;
  const createFact = (name, value) => ({
    label: t(`screens.application.${name}`),
    value,
    errorMessage: errorMessages[name],
  });

  const sections = [
    {
      icon: 'account-outline',
      title: t('screens.application.personalTitle'),
      facts: [
        { label: t('fields.legalName'), value: user.legalName },
        { label: t('fields.dob'), value: user.dob && formatDayKey(user.dob, 'long') },
        { label: t('fields.phone'), value: user.phone },
      ],
    },
    {
      icon: 'book-open-variant-outline',
      title: t('screens.application.education'),
      facts: [
        createFact(
          'highestEducation',
          highestEducation && t(`educationLevels.${highestEducation}`)
        ),
        createFact('schoolName', schoolName),
        createFact('gradYear', gradYear),
      ],
    },
    {
      icon: 'school-outline',
      title: t('screens.application.program'),
      facts: [
        createFact('programId', program && `${program.name} · ${program.degree}`),
        createFact('term', program?.term),
      ],
    },
  ];

  return sections.map(({ icon, title, facts }, stepIndex) => (
    <Card
      key={icon}
      isPadded
      icon={icon}
      title={title}
      action={
        onEditStep && (
          <IconButton
            icon="pencil-outline"
            color="primary"
            label={t('screens.application.editSection', { title })}
            onPress={() => onEditStep(stepIndex)}
          />
        )
      }
    >
      <FactList facts={facts} />
    </Card>
  ));
}
