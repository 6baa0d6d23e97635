import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { TermRow } from '../Enrollment/TermRow.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { QueryView } from '../Feedback/QueryView.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

export function ProgramStep({ draft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { values, errorMessages, editField, programsQuery } = draft;
  const { program } = values;

  return (
    <QueryView query={programsQuery}>
      {({ items }) => (
        <>
          <Card style={styles.options}>
            <RadioGroup
              label={t('screens.application.program')}
              options={items.map(({ id, name, degree, description }) => ({
                value: id,
                label: name,
                description: description ?? degree,
              }))}
              value={values.programId}
              onChange={(programId) => editField('programId', programId)}
              errorMessage={errorMessages.programId}
            />
          </Card>
          {program?.termStart && (
            <Card>
              <ListRow
                icon="school-outline"
                title={program.degree}
                subtitle={t('screens.application.fullyOnline')}
              />
              <TermRow program={program} />
              <ListRow
                hasDivider
                icon="hand-coin-outline"
                title={t('screens.application.tuition', {
                  amount: formatMoney(program.tuitionCost),
                })}
                subtitle={t('screens.application.tuitionHint')}
              />
            </Card>
          )}
          {program && !program.termStart && (
            <Banner icon="calendar-alert-outline" message={t('errors.no_open_term')} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ options: { padding: SPACING.sm } });
