import { movePeriodStart } from '@larkway/domain/calendarDays';
import { getPeriodError } from '@larkway/domain/events';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { DateTimeField } from '../../Forms/DateTimeField.jsx';
import { ConflictBanner } from './ConflictBanner.jsx';

/** Edits the form's `startAt` and `endAt`. Moving the start of a valid period keeps its duration. */
export function PeriodFields({ form, eventId }) {
  const { t, translateFieldError } = useTranslation();
  const start = useController({ control: form.control, name: 'startAt' });
  const end = useController({ control: form.control, name: 'endAt' });
  const period = { startAt: start.field.value, endAt: end.field.value };
  const getErrorMessage = ({ fieldState: { error } }) => error && translateFieldError(error.type);

  function updatePeriod({ startAt, endAt }) {
    start.field.onChange(startAt);
    end.field.onChange(endAt);
    form.trigger(['startAt', 'endAt']);
  }

  return (
    <>
      <DateTimeField
        label={t('screens.eventForm.start')}
        value={period.startAt}
        errorMessage={getErrorMessage(start)}
        onChange={(startAt) =>
          updatePeriod(
            getPeriodError(period) ? { ...period, startAt } : movePeriodStart(period, startAt)
          )
        }
      />
      <DateTimeField
        label={t('screens.eventForm.end')}
        value={period.endAt}
        errorMessage={getErrorMessage(end)}
        onChange={(endAt) => updatePeriod({ ...period, endAt })}
      />
      <ConflictBanner period={{ ...period, id: eventId }} />
    </>
  );
}
