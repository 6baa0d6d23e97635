import { useGetDeadlinesQuery } from '../../store/deadlines.js';
import { StaffDeadlinesCard } from './StaffDeadlinesCard.jsx';

export function CourseDeadlinesCard({ courseId }) {
  const query = useGetDeadlinesQuery();
  const items = query.data?.items.filter(({ linkId }) => linkId === courseId);
  return <StaffDeadlinesCard owner={{ courseId }} query={{ ...query, data: items && { items } }} />;
}
