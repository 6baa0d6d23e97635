import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Avatar } from '../Feedback/Avatar.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { ApplicantChips } from './ApplicantChips.jsx';

export const ApplicantRow = memo(function ApplicantRowContent({ applicant }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { userId, legalName, preferredName, avatarUrl, programName, step } = applicant;
  const details = [
    programName ?? t('screens.applicants.noProgram'),
    step && t(`applicantSteps.${step}`),
  ];

  return (
    <TouchableRipple
      role="button"
      onPress={() => openLink(`applicants/${userId}`)}
      style={{ backgroundColor: colors.surface }}
    >
      <View style={[styles.row, { borderColor: colors.divider }]}>
        <Avatar name={legalName} url={avatarUrl} />
        <View style={contentStyles.fill}>
          <Text variant="bodyStrong">
            {preferredName ? `${legalName} (${preferredName})` : legalName}
          </Text>
          <Text variant="caption" color="muted" style={styles.details}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <ApplicantChips progress={applicant} />
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
  },
  details: { marginBottom: SPACING.xs },
});
