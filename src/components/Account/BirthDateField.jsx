import { dayKeySchema } from '@larkway/domain/validation';
import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { DatePickerSheet } from '../Forms/DatePickerSheet.jsx';
import { TextField } from '../Forms/TextField.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

const PART_ORDERS = { en: ['month', 'day', 'year'], es: ['day', 'month', 'year'] };
const DEFAULT_PICKER_DAY_KEY = '2000-01-01';

function splitDayKey(dayKey) {
  const [year, month = '', day = ''] = dayKey.split('-');
  return { year, month, day };
}

const padPart = (digits) => digits && digits.padStart(2, '0');
const joinParts = ({ year, month, day }) => `${year}-${padPart(month)}-${padPart(day)}`;

/** Edits the form's `dob` day key. Three labelled inputs leave no doubt about the order of day and month. */
export function BirthDateField({ form, nextName, disabled = false }) {
  const { t, language, translateFieldError } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'dob' });
  const [parts, setParts] = useState(() => splitDayKey(field.value));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isFilled = Object.values(parts).every(Boolean);
  const inputsRef = useRef([]);
  useImperativeHandle(field.ref, () => inputsRef.current[0]);

  function focusNextInput(index) {
    const nextInput = inputsRef.current[index + 1];
    if (nextInput) nextInput.focus();
    else if (nextName) form.setFocus(nextName);
    else form.submit();
  }

  function updateParts(nextParts) {
    setParts(nextParts);
    field.onChange(joinParts(nextParts));
    form.clearErrors('dob');
  }

  return (
    <View role="group" aria-label={t('fields.dob')} style={styles.container}>
      <View style={styles.header}>
        <Text variant="captionStrong" color="muted" style={contentStyles.fill}>
          {t('fields.dob')}
        </Text>
        <IconButton
          icon="calendar-outline"
          color="primary"
          label={t('fields.openCalendar')}
          disabled={disabled}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <View style={styles.parts}>
        {PART_ORDERS[language].map((name, index) => (
          <View key={name} style={[styles.part, hasLargeText && styles.widePart]}>
            <TextField
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              label={t(`fields.${name}`)}
              inputMode="numeric"
              autoComplete={`bday-${name}`}
              enterKeyHint={nextName || name !== 'year' ? 'next' : undefined}
              onSubmitEditing={() => focusNextInput(index)}
              maxLength={name === 'year' ? 4 : 2}
              disabled={disabled}
              error={fieldState.invalid}
              value={parts[name]}
              onChangeText={(text) => updateParts({ ...parts, [name]: text.replace(/\D/g, '') })}
              onBlur={() => isFilled && form.trigger('dob')}
            />
          </View>
        ))}
      </View>
      <InlineError message={fieldState.error && translateFieldError(fieldState.error.type)} />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('fields.dob')}
          mode="date"
          initialValue={{
            dayKey: dayKeySchema.catch(DEFAULT_PICKER_DAY_KEY).parse(field.value),
            minuteOfDay: 0,
          }}
          onConfirm={({ dayKey }) => updateParts(splitDayKey(dayKey))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  part: { flexGrow: 1, flexBasis: 0 },
  widePart: { flexBasis: 100 },
});
