import { validateInput } from '@larkway/domain/validation';
import { set, useForm } from 'react-hook-form';
import { useAsyncAction } from './useAsyncAction.js';

function resolveValues(schema, values) {
  const { data, fields = {} } = validateInput(schema, values);
  const errors = {};
  for (const [path, code] of Object.entries(fields)) set(errors, path, { type: code });
  return { values: data ?? {}, errors };
}

/**
 * Returns a react-hook-form form validated by a domain schema, plus `submit`, `isPending` and
 * `error`. Field errors from the server appear beside their fields; `error` holds any other failure.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({
    defaultValues,
    reValidateMode: 'onSubmit',
    resolver: (values) => resolveValues(schema, values),
  });

  const { run, isPending, error } = useAsyncAction(async (values) => {
    try {
      await onSubmit(values);
    } catch (failure) {
      const fieldErrors = Object.entries(failure.fields ?? {}).filter(
        ([name]) => name in defaultValues
      );
      if (fieldErrors.length === 0) throw failure;
      for (const [name, code] of fieldErrors) form.setError(name, { type: code });
    }
  });

  return { ...form, submit: form.handleSubmit(run), isPending, error };
}
