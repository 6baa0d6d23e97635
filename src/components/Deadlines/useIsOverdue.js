import { isOverdue } from '@larkway/domain/deadlines';
import { useSelector } from 'react-redux';
import { selectUser } from '../../store/account.js';

/** An instructor sees the deadlines that they set for others, and is never overdue for them. */
export const useIsOverdue = (deadline, now) =>
  useSelector(selectUser).role !== 'instructor' && isOverdue(deadline, now);
