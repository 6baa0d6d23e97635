import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { TASK_ICONS } from './taskIcons.js';

/** The tasks that can have a deadline, as the options of a BottomSheet. */
export function TaskList({ tasks, onSelect }) {
  return (
    <View style={styles.list}>
      {tasks.map((task) => (
        <ListRow
          key={task.linkId ?? task.linkType}
          icon={TASK_ICONS[task.linkType]}
          title={task.title}
          onPress={() => onSelect(task)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.lg } });
