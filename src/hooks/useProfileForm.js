import { createProfileSchema } from '@larkway/domain/profile';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUser } from '../store/account.js';
import { editProfile, selectProfileEdits } from '../store/profileDraft.js';
import { useToday } from './useNow.js';
import { useSchemaForm } from './useSchemaForm.js';

const FIELD_NAMES = ['legalName', 'preferredName', 'dob', 'phone'];

/** Returns a form that starts with the values of `profile`. */
export const useProfileForm = (profile, onSubmit) =>
  useSchemaForm({
    schema: createProfileSchema(useToday()),
    defaultValues: Object.fromEntries(FIELD_NAMES.map((name) => [name, profile[name] ?? ''])),
    onSubmit,
  });

/** Returns the form of the user's profile, with every edit kept on the phone until it is saved. */
export function useProfileDraftForm(onSubmit) {
  const dispatch = useDispatch();
  const profile = { ...useSelector(selectUser), ...useSelector(selectProfileEdits) };
  const form = useProfileForm(profile, onSubmit);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, name, values }) {
          if (type === 'change') dispatch(editProfile({ [name]: values[name] }));
        },
      }),
    [dispatch, subscribe]
  );
  return form;
}
