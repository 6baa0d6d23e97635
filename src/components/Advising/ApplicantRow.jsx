import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Avatar } from '../Feedback/Avatar.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { ApplicantChips } from './ApplicantChips.jsx';

export const ApplicantRow = memo(function ApplicantRowContent({ applicant }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const openLink = useOpenLink();
  const { userId, legalName, preferredName, avatarUrl, programName, step } = applicant;
  const details = [
    programName ?? t('screens.applicants.noProgram'),
    step && t(`applicantSteps.${step}`),
  ];

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <ListRow
        leading={!hasLargeText && <Avatar name={legalName} url={avatarUrl} />}
        title={preferredName ? `${legalName} (${preferredName})` : legalName}
        titleVariant="bodyStrong"
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<ApplicantChips progress={applicant} />}
        hasChevron
        onPress={() => openLink(`applicants/${userId}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ row: { borderBottomWidth: 1 } });
