import { APPLICANT_STATUSES, ATTENTION_FLAGS } from '@larkway/domain/advising';
import { JOURNEY_STEPS } from '@larkway/domain/journey';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetProgramsQuery } from '../../store/application.js';

/** Returns every value of every applicant filter as `{ name, value, label }`. */
export function useFilterOptions() {
  const { t } = useTranslation();
  const programs = useGetProgramsQuery().data?.items ?? [];
  const listOptions = (name, values, keyPrefix) =>
    values.map((value) => ({ name, value, label: t(`${keyPrefix}.${value}`) }));
  return [
    ...listOptions('step', JOURNEY_STEPS, 'applicantSteps'),
    ...programs.map((program) => ({ name: 'programId', value: program.id, label: program.name })),
    ...listOptions('status', APPLICANT_STATUSES, 'admissionStatuses'),
    ...listOptions('attention', Object.keys(ATTENTION_FLAGS), 'attentions'),
  ];
}
