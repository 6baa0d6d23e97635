import { getAdmissionOutcome, isEnrolled } from '@larkway/domain/enrollment';
import { AdmissionStatusCard } from '../../components/Application/AdmissionStatusCard.jsx';
import { ApplyFirstState } from '../../components/Application/ApplyFirstState.jsx';
import { WithdrawApplicationButton } from '../../components/Application/WithdrawApplicationButton.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { ConfirmButton } from '../../components/Dialogs/ConfirmButton.jsx';
import { BlockingDocumentsCard } from '../../components/Enrollment/BlockingDocumentsCard.jsx';
import { CoursesCard } from '../../components/Enrollment/CoursesCard.jsx';
import { TermRow } from '../../components/Enrollment/TermRow.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { ListRow } from '../../components/Layout/ListRow.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useConfirmEnrollmentMutation,
  useGetEnrollmentQuery,
  useWithdrawEnrollmentMutation,
} from '../../store/application.js';

export function EnrollmentScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGetEnrollmentQuery();
  const [confirmEnrollment, confirmation] = useConfirmEnrollmentMutation();
  const [withdrawEnrollment] = useWithdrawEnrollmentMutation();
  const hasOffer = query.data?.status === 'offered';
  const isBlocked = hasOffer && query.data.blockingDocuments.length > 0;

  const renderEnrollment = ({ status, applicationStatus, program, courses, blockingDocuments }) => (
    <>
      <AdmissionStatusCard
        status={getAdmissionOutcome({ applicationStatus, enrollmentStatus: status }) ?? status}
      />
      {isBlocked && <BlockingDocumentsCard items={blockingDocuments} />}
      <Card>
        <ListRow icon="school-outline" title={program.name} subtitle={program.degree} />
        <TermRow program={program} />
        {hasOffer && (
          <ListRow
            hasDivider
            icon="hand-coin-outline"
            title={t('journeySteps.aid')}
            subtitle={t('screens.journey.hints.aid')}
            onPress={() => navigation.navigate('aid')}
          />
        )}
      </Card>
      {courses.length > 0 && <CoursesCard courses={courses} />}
      {hasOffer && <WithdrawApplicationButton />}
      {isEnrolled(status) && (
        <ConfirmButton
          variant="textDanger"
          label={t('screens.enrollment.withdraw')}
          dialog={{
            isDestructive: true,
            title: t('screens.enrollment.withdrawTitle'),
            message: t('screens.enrollment.withdrawMessage'),
            confirmLabel: t('screens.enrollment.confirmWithdraw'),
          }}
          onConfirm={() => withdrawEnrollment().unwrap()}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('screens.enrollment.title')}
      footer={
        hasOffer && (
          <>
            <InlineError error={confirmation.error} />
            <Button
              icon="check"
              label={t('screens.enrollment.confirm')}
              disabled={isBlocked}
              isPending={confirmation.isLoading}
              onPress={confirmEnrollment}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(enrollment) => (
          // The key scrolls a new status into view.
          <ScrollContent key={enrollment?.status} onRefresh={query.refetch}>
            {enrollment ? (
              renderEnrollment(enrollment)
            ) : (
              <ApplyFirstState
                title={t('screens.enrollment.emptyTitle')}
                message={t('screens.enrollment.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
