import { useGetApplicantDeadlinesQuery } from '../../store/deadlines.js';
import { StaffDeadlinesCard } from './StaffDeadlinesCard.jsx';

export function ApplicantDeadlinesCard({ userId }) {
  const query = useGetApplicantDeadlinesQuery({ userId });
  return <StaffDeadlinesCard owner={{ userId }} query={{ ...query, data: query.currentData }} />;
}
