import { needsUpload } from '@larkway/domain/documents';
import { useGetDeadlinesQuery } from '../../store/deadlines.js';

/** Returns the deadline of a checklist item that the college is still waiting for, if it has one. */
export function usePendingDeadline(item) {
  const deadlines = useGetDeadlinesQuery().data?.items;
  if (!needsUpload(item)) return undefined;
  return deadlines?.find(({ link }) => link === `documents/${item.requirement.id}`);
}
