import { isOverdue } from '@larkway/domain/deadlines';
import { isLearner } from '@larkway/domain/roles';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser, useGetCollegeQuery } from '../../store/account.js';
import { selectLocale } from '../../store/preferences.js';
import { capitalizeText, createFormatter } from '../../utils/format.js';
import { Card } from '../Layout/Card.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { Text } from '../Theme/Text.jsx';
import { DueChip } from './DueChip.jsx';
import { TASK_ICONS } from './taskIcons.js';

function getTaskLink({ linkType, linkId, link }, user) {
  if (linkType !== 'course') return link;
  return isLearner(user) ? 'my-courses' : `courses/${linkId}`;
}

export function DeadlineDetail({ deadline }) {
  const { t, language } = useTranslation();
  const openLink = useOpenLink();
  const now = useNow();
  const user = useSelector(selectUser);
  const locale = useSelector(selectLocale);
  const { timeZone } = useGetCollegeQuery().data ?? locale;
  const formatDueAt = ({ formatDateTime }) => formatDateTime(deadline.dueAt, 'weekdayMonthDay');
  const localTime = formatDueAt(useFormatter());
  const collegeTime = formatDueAt(createFormatter(language, { ...locale, timeZone }));
  const taskName = deadline.courseCode ?? t(`deadlines.tasks.${deadline.linkType}`);

  return (
    <>
      <GradientCard>
        <View style={styles.header}>
          <Text color="onGradientMuted">{taskName}</Text>
          <DueChip deadline={deadline} now={now} />
        </View>
        <Text role="heading" variant="title" color="onGradient">
          {deadline.title}
        </Text>
      </GradientCard>
      <Card>
        <ListRow
          icon="clock-outline"
          title={capitalizeText(localTime)}
          subtitle={collegeTime !== localTime && t('screens.deadline.collegeTime', { collegeTime })}
        />
        <ListRow
          hasDivider
          icon={TASK_ICONS[deadline.linkType]}
          title={t('screens.deadline.openTask', { taskName })}
          onPress={() => openLink(getTaskLink(deadline, user))}
        />
        {isLearner(user) && !deadline.done && (
          <ListRow
            hasDivider
            icon="message-text-clock-outline"
            title={t('screens.deadlines.askForTime')}
            subtitle={isOverdue(deadline, now) && t('screens.deadlines.overdueHelp')}
            onPress={() => openLink('messages/advisor')}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
