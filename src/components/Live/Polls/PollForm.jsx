import { MAX_POLL_OPTIONS, MIN_POLL_OPTIONS, pollFieldsSchema } from '@larkway/domain/polls';
import { useEffect } from 'react';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Button } from '../../Controls/Button.jsx';
import { IconButton } from '../../Controls/IconButton.jsx';
import { InlineError } from '../../Feedback/InlineError.jsx';
import { FormField } from '../../Forms/FormField.jsx';
import { ButtonRow } from '../../Layout/ButtonRow.jsx';
import { PanelContent } from '../PanelContent.jsx';

const EMPTY_POLL = { question: '', options: Array(MIN_POLL_OPTIONS).fill('') };

export function PollForm({ draft, onDraftChange, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: pollFieldsSchema,
    defaultValues: draft ?? EMPTY_POLL,
    onSubmit,
  });
  const { subscribe } = form;
  const options = form.watch('options');

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Copied, because the form mutates its values and the store freezes them.
        callback: ({ values }) => onDraftChange({ ...values, options: [...values.options] }),
      }),
    [subscribe, onDraftChange]
  );

  const setOptions = (nextOptions) => form.reset({ ...form.getValues(), options: nextOptions });

  const footer = (
    <>
      <InlineError error={form.error} />
      <ButtonRow>
        <Button variant="text" label={t('actions.back')} onPress={onCancel} />
        <Button
          label={t('screens.liveRoom.polls.start')}
          isPending={form.isPending}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );

  return (
    <PanelContent footer={footer}>
      <FormField
        multiline
        submitBehavior="submit"
        form={form}
        name="question"
        nextName="options.0"
        label={t('screens.liveRoom.polls.question')}
      />
      {options.map((_, index) => (
        <FormField
          key={index}
          form={form}
          name={`options.${index}`}
          nextName={index + 1 < options.length ? `options.${index + 1}` : undefined}
          label={t('screens.liveRoom.polls.option', { number: index + 1 })}
          trailing={
            options.length > MIN_POLL_OPTIONS && (
              <IconButton
                icon="minus-circle-outline"
                color="muted"
                label={t('screens.liveRoom.polls.removeOption', { number: index + 1 })}
                onPress={() => setOptions(options.filter((_option, other) => other !== index))}
              />
            )
          }
        />
      ))}
      {options.length < MAX_POLL_OPTIONS && (
        <Button
          variant="text"
          icon="plus"
          label={t('screens.liveRoom.polls.addOption')}
          onPress={() => setOptions([...options, ''])}
        />
      )}
    </PanelContent>
  );
}
