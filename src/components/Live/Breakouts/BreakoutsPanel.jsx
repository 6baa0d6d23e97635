import { useSelector } from 'react-redux';
import { selectRoom } from '../../../store/live/selectors.js';
import { BreakoutsForm } from './BreakoutsForm.jsx';
import { BreakoutsOverview } from './BreakoutsOverview.jsx';

export function BreakoutsPanel() {
  return useSelector(selectRoom).breakoutActive ? <BreakoutsOverview /> : <BreakoutsForm />;
}
