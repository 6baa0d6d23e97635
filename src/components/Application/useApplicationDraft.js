import { createSubmissionSchema, MIN_GRAD_YEAR } from '@larkway/domain/application';
import { validateInput } from '@larkway/domain/validation';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToday } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetProgramsQuery } from '../../store/application.js';
import { editApplication, selectApplicationEdits } from '../../store/applicationDraft.js';

/** Merges the server's draft with local edits, and tracks which fields show their errors. */
export function useApplicationDraft(application) {
  const dispatch = useDispatch();
  const today = useToday();
  const { translateFieldError } = useTranslation();
  const programsQuery = useGetProgramsQuery();
  const fields = { ...application, ...useSelector(selectApplicationEdits) };
  const program = programsQuery.data?.items.find(({ id }) => id === fields.programId);
  // A program that the college no longer offers counts as not chosen.
  if (programsQuery.data && !program) fields.programId = null;
  const [validatedNames, setValidatedNames] = useState([]);

  const errorCodes = validateInput(createSubmissionSchema(today), fields).fields ?? {};
  const yearRange = { minYear: MIN_GRAD_YEAR, maxYear: today.slice(0, 4) };
  const errorEntries = validatedNames
    .filter((name) => errorCodes[name])
    .map((name) => [name, translateFieldError(errorCodes[name], yearRange)]);

  return {
    values: { ...fields, program },
    errorMessages: Object.fromEntries(errorEntries),
    programsQuery,
    editField(name, value) {
      dispatch(editApplication({ [name]: value }));
      setValidatedNames((names) => names.filter((validatedName) => validatedName !== name));
    },
    /** Shows the errors of `names` and returns those of them that are invalid. */
    validateFields(names) {
      setValidatedNames((current) => [...new Set([...current, ...names])]);
      return names.filter((name) => errorCodes[name]);
    },
  };
}
