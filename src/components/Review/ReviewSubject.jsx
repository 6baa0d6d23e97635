import { isDecided } from '@larkway/domain/documents';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { joinDetails } from '../Documents/useDocumentTexts.js';
import { Avatar } from '../Feedback/Avatar.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { useWaitText } from './useWaitText.js';

/** The requirement, and the legal name and birth date to check the document against. */
export function ReviewSubject({ review: { document, requirement, applicant } }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDayKey } = useFormatter();
  const openLink = useOpenLink();
  const waitText = useWaitText(document.uploadedAt);

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <ListRow
        leading={!hasLargeText && <Avatar name={applicant.legalName} />}
        title={joinDetails([requirement.label, applicant.legalName])}
        titleVariant="subheading"
        subtitle={joinDetails([
          applicant.dob && t('screens.review.born', { date: formatDayKey(applicant.dob) }),
          document.isCurrent && !isDecided(document) && waitText,
        ])}
        hasChevron={false}
        onPress={() => openLink(`applicants/${applicant.id}`)}
      />
    </View>
  );
}
