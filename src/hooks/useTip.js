import { useDispatch, useSelector } from 'react-redux';
import { selectIsTipDismissed, setTipDismissed } from '../store/shell.js';

/** Returns `{ isTipVisible, toggleTip }` for Pip's tip. Without a `tipName`, no tip is visible. */
export function useTip(tipName) {
  const dispatch = useDispatch();
  const isDismissed = useSelector((state) => selectIsTipDismissed(state, tipName));
  return {
    isTipVisible: Boolean(tipName) && !isDismissed,
    toggleTip: () => dispatch(setTipDismissed({ tipName, isDismissed: !isDismissed })),
  };
}
