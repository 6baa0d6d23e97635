import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useProfileDraftForm } from '../../hooks/useProfileForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { useSubmitApplicationMutation } from '../../store/application.js';
import { saveDraft, selectStepName, setStepName } from '../../store/applicationDraft.js';
import { selectProfileEdits } from '../../store/profileDraft.js';
import { ProfileFields } from '../Account/ProfileFields.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { Text } from '../Theme/Text.jsx';
import { ApplicationFooter } from './ApplicationFooter.jsx';
import { ApplicationSummary } from './ApplicationSummary.jsx';
import { EducationStep } from './EducationStep.jsx';
import { ProgramStep } from './ProgramStep.jsx';
import { SaveIndicator } from './SaveIndicator.jsx';
import { StepProgress } from './StepProgress.jsx';
import { useApplicationDraft } from './useApplicationDraft.js';
import { WithdrawApplicationButton } from './WithdrawApplicationButton.jsx';

const STEP_NAMES = ['personal', 'education', 'program', 'review'];
const STEP_NAMES_BY_FIELD = {
  highestEducation: 'education',
  schoolName: 'education',
  gradYear: 'education',
  programId: 'program',
};

/** After the personal details, steps can be left unfinished: only submitting validates a draft. */
export function ApplicationForm({ application }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = { ...useSelector(selectUser), ...useSelector(selectProfileEdits) };
  const stepName = useSelector(selectStepName);
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const goToStep = (index) => dispatch(setStepName(STEP_NAMES[index]));
  const goToNextStep = () => goToStep(stepIndex + 1);
  const goToPreviousStep = () => goToStep(stepIndex - 1);

  const draft = useApplicationDraft(application);
  const profileForm = useProfileDraftForm(goToNextStep);
  const [submitApplication] = useSubmitApplicationMutation();
  const submission = useAsyncAction(async () => {
    const [invalidName] = draft.validateFields(Object.keys(STEP_NAMES_BY_FIELD));
    if (invalidName) {
      dispatch(setStepName(STEP_NAMES_BY_FIELD[invalidName]));
      return;
    }
    await dispatch(saveDraft());
    await submitApplication().unwrap();
  });
  useBackHandler(useIsFocused() && stepIndex > 0, goToPreviousStep);

  const invalidNames = Object.keys(draft.errorMessages).filter((name) =>
    [STEP_NAMES_BY_FIELD[name], 'review'].includes(stepName)
  );

  return (
    <Screen
      title={t('screens.application.title')}
      actions={<SaveIndicator />}
      subheader={<StepProgress stepIndex={stepIndex} stepCount={STEP_NAMES.length} />}
      footer={
        <ApplicationFooter
          stepName={stepName}
          invalidCount={invalidNames.length}
          submission={submission}
          onBack={stepIndex > 0 && goToPreviousStep}
          onNext={stepName === 'personal' ? profileForm.submit : goToNextStep}
        />
      }
    >
      <ScrollContent key={stepName}>
        <View>
          <Text variant="caption" color="muted">
            {t('screens.application.stepNumber', {
              number: stepIndex + 1,
              total: STEP_NAMES.length,
            })}
          </Text>
          <Text role="heading" variant="title">
            {t(`screens.application.${stepName}Title`)}
          </Text>
        </View>
        {stepName === 'personal' && (
          <Card isPadded>
            <ProfileFields form={profileForm} />
          </Card>
        )}
        {stepName === 'education' && <EducationStep draft={draft} />}
        {stepName === 'program' && <ProgramStep draft={draft} />}
        {stepName === 'review' && (
          <>
            <Text color="muted">{t('screens.application.reviewHint')}</Text>
            <ApplicationSummary
              user={user}
              application={draft.values}
              errorMessages={draft.errorMessages}
              onEditStep={goToStep}
            />
            {application && <WithdrawApplicationButton />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
