import { EDUCATION_LEVELS, MAX_SCHOOL_NAME_LENGTH } from '@larkway/domain/application';
import { useRef, useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { TextField } from '../Forms/TextField.jsx';
import { Card } from '../Layout/Card.jsx';

function parseYear(text) {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function EducationStep({ draft }) {
  const { t } = useTranslation();
  const { values, errorMessages, editField, validateFields } = draft;
  const yearInputRef = useRef(null);
  // The server trims the saved name, which must not remove a space that was just typed.
  const [typedSchoolName, setTypedSchoolName] = useState(null);

  function handleSchoolNameChange(text) {
    setTypedSchoolName(text);
    editField('schoolName', text);
  }

  return (
    <>
      <Card isPadded title={t('screens.application.highestEducation')}>
        <RadioGroup
          label={t('screens.application.highestEducation')}
          options={EDUCATION_LEVELS.map((level) => ({
            value: level,
            label: t(`educationLevels.${level}`),
          }))}
          value={values.highestEducation}
          onChange={(level) => editField('highestEducation', level)}
          errorMessage={errorMessages.highestEducation}
        />
      </Card>
      <Card isPadded>
        <TextField
          label={t('screens.application.schoolName')}
          autoCapitalize="words"
          maxLength={MAX_SCHOOL_NAME_LENGTH}
          value={typedSchoolName ?? values.schoolName ?? ''}
          onChangeText={handleSchoolNameChange}
          onBlur={() => setTypedSchoolName(null)}
          enterKeyHint="next"
          onSubmitEditing={() => yearInputRef.current.focus()}
          errorMessage={errorMessages.schoolName}
        />
        <TextField
          ref={yearInputRef}
          label={t('screens.application.gradYear')}
          inputMode="numeric"
          maxLength={4}
          value={String(values.gradYear ?? '')}
          onChangeText={(text) => editField('gradYear', parseYear(text))}
          onBlur={() => values.gradYear && validateFields(['gradYear'])}
          errorMessage={errorMessages.gradYear}
        />
      </Card>
    </>
  );
}
