import { AID_STATUSES, aidFormSchema } from '@larkway/domain/aid';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUpdateApplicantAidMutation } from '../../store/aid.js';
import { Button } from '../Controls/Button.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { FormField } from '../Forms/FormField.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';

const SELECTABLE_STATUSES = AID_STATUSES.filter((status) => status !== 'not_started');

export function AidSheet({ aid, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateAid] = useUpdateApplicantAidMutation();
  const form = useSchemaForm({
    schema: aidFormSchema,
    defaultValues: {
      status: aid.status === 'not_started' ? 'in_progress' : aid.status,
      tuitionCost: String(aid.tuitionCost),
      aidAmount: aid.status === 'denied' ? '' : String(aid.aidAmount ?? ''),
    },
    async onSubmit(values) {
      await updateAid({ userId: aid.userId, ...values }).unwrap();
      showToast({ message: t('screens.aid.form.saved') });
      onClose();
    },
  });
  const status = form.watch('status');

  function selectStatus(value) {
    form.setValue('status', value, { shouldDirty: true });
    form.clearErrors('aidAmount');
    if (value === 'denied') form.setValue('aidAmount', '');
  }

  return (
    <BottomSheet
      title={t('screens.aid.form.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <RadioGroup
        label={t('screens.aid.form.status')}
        options={SELECTABLE_STATUSES.map((value) => ({
          value,
          label: t(`screens.aid.statuses.${value}`),
          description: t(`screens.aid.form.statusHints.${value}`),
        }))}
        value={status}
        onChange={selectStatus}
      />
      <FormField
        form={form}
        name="tuitionCost"
        inputMode="decimal"
        label={t('screens.aid.form.tuition')}
      />
      {status !== 'denied' && (
        <FormField
          form={form}
          name="aidAmount"
          inputMode="decimal"
          label={t('screens.aid.form.amount')}
          hint={t('screens.aid.form.amountHint')}
        />
      )}
      <InlineError error={form.error} />
      <Button label={t('screens.aid.form.save')} isPending={form.isPending} onPress={form.submit} />
    </BottomSheet>
  );
}
