import { getDayKey } from '@larkway/domain/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PeriodFields } from '../../components/Calendar/Event/PeriodFields.jsx';
import { useEventForm } from '../../components/Calendar/Event/useEventForm.js';
import { useDaySelection } from '../../components/Calendar/useDaySelection.js';
import { Button } from '../../components/Controls/Button.jsx';
import { UnsavedChangesGuard } from '../../components/Dialogs/UnsavedChangesGuard.jsx';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { FormField } from '../../components/Forms/FormField.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';

export function EventFormScreen({ route }) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { selectDay } = useDaySelection();
  const isOnline = useSelector(selectIsOnline);
  const [isSaved, setIsSaved] = useState(false);

  const form = useEventForm(route.params, (event) => {
    selectDay(getDayKey(event.startAt, timeZone));
    setIsSaved(true);
  });

  return (
    <Screen
      title={t(route.params.event ? 'screens.eventForm.editTitle' : 'screens.eventForm.newTitle')}
      footer={
        <>
          <InlineError error={form.error} />
          <Button label={t('actions.save')} isPending={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <ScrollContent>
        {!isOnline && <Banner icon="cloud-off-outline" message={t('screens.eventForm.offline')} />}
        <Card isPadded>
          <FormField form={form} name="title" label={t('screens.eventForm.name')} />
          <PeriodFields form={form} />
          <FormField
            form={form}
            name="note"
            multiline
            contentStyle={styles.note}
            label={t('screens.event.note')}
            hint={t('screens.eventForm.noteHint')}
            onSubmitEditing={undefined}
          />
        </Card>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 112 } });
