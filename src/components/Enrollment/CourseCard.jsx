import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Avatar } from '../Feedback/Avatar.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { GradientView } from '../Theme/GradientView.jsx';
import { formatTermName } from './formatTermName.js';

export function CourseCard({ course: { code, title, term, instructorId, instructorName } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card>
      <GradientView style={styles.header}>
        <LeadCardHeader caption={`${code} · ${formatTermName(term)}`} title={title} />
      </GradientView>
      <ListRow
        leading={<Avatar name={instructorName} />}
        title={instructorName ?? t('screens.myCourses.noInstructor')}
        subtitle={t('roles.instructor')}
        action={
          instructorName && (
            <IconButton
              icon="message-text-outline"
              color="primary"
              background="primaryTint"
              label={t('screens.myCourses.message', { name: instructorName })}
              onPress={() => openLink(`messages/with/${instructorId}`)}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.lg } });
