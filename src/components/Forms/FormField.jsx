import { useController } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { TextField } from './TextField.jsx';

/** A TextField bound to `name` in a `useSchemaForm` form. Errors show on blur and clear on typing. */
export function FormField({ form, name, nextName, ...fieldProps }) {
  const { translateFieldError } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });

  function handleChange(text) {
    field.onChange(text);
    form.clearErrors(name);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={handleChange}
      onBlur={() => field.value !== '' && form.trigger(name)}
      errorMessage={fieldState.error && translateFieldError(fieldState.error.type)}
      enterKeyHint={nextName ? 'next' : undefined}
      // The default closes the keyboard before the next field reopens it.
      submitBehavior={nextName ? 'submit' : undefined}
      onSubmitEditing={nextName ? () => form.setFocus(nextName) : form.submit}
      {...fieldProps}
    />
  );
}
