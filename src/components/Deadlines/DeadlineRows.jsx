import { DeadlineRow } from './DeadlineRow.jsx';

/** The detailed rows of a Card. `onSelect(deadline)` replaces opening the task. */
export function DeadlineRows({ deadlines, hasLeadingDivider = true, onSelect }) {
  return deadlines.map((deadline, index) => (
    <DeadlineRow
      key={deadline.id}
      isDetailed
      deadline={deadline}
      hasDivider={hasLeadingDivider || index > 0}
      {...(onSelect && { onPress: () => onSelect(deadline) })}
    />
  ));
}
