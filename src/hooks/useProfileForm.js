import { createProfileSchema } from '@larkway/domain/profile';
import { useSelector } from 'react-redux';
import { selectUser, useUpdateMeMutation } from '../store/account.js';
import { useToday } from './useNow.js';
import { useSchemaForm } from './useSchemaForm.js';

const FIELD_NAMES = ['legalName', 'preferredName', 'dob', 'phone'];

/** Returns the form for the user's own profile. An unchanged profile submits without a request. */
export function useProfileForm(onSaved) {
  const user = useSelector(selectUser);
  const today = useToday();
  const [updateMe] = useUpdateMeMutation();
  const defaultValues = Object.fromEntries(FIELD_NAMES.map((name) => [name, user[name] ?? '']));

  return useSchemaForm({
    schema: createProfileSchema(today),
    defaultValues,
    async onSubmit(values) {
      const hasChanges = FIELD_NAMES.some((name) => values[name] !== defaultValues[name]);
      if (hasChanges) await updateMe(values).unwrap();
      onSaved?.();
    },
  });
}
