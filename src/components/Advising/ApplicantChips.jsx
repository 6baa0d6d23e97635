import { ATTENTION_FLAGS } from '@larkway/domain/advising';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AdmissionStatusChip } from '../Application/AdmissionStatusChip.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { ATTENTION_APPEARANCES } from './attentionAppearances.js';

/** An applicant's status, and whether they are overdue or idle. */
export function ApplicantChips({ progress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {progress.status === 'not_started' ? (
        <StatusChip tone="muted" icon="circle-outline" label={t('admissionStatuses.not_started')} />
      ) : (
        <AdmissionStatusChip status={progress.status} />
      )}
      {Object.entries(ATTENTION_APPEARANCES).map(
        ([attention, appearance]) =>
          progress[ATTENTION_FLAGS[attention]] && (
            <StatusChip key={attention} label={t(`attentions.${attention}`)} {...appearance} />
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, width: '100%' },
});
