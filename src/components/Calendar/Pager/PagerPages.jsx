import { useSettledValue } from '../useSettledValue.js';
import { PagerPage } from './PagerPage.jsx';

/**
 * The page at `currentIndex` and its neighbors, which are drawn ahead so that a swipe reveals a
 * finished page. `renderPage(offset, isSettled)` draws each; `isSettled` is true for exactly one,
 * the current page or, until a turn has ended, the one that it replaces.
 */
export function PagerPages({ pager, currentIndex, spacing = 1, renderPage }) {
  const settledIndex = useSettledValue(currentIndex);
  const isDrawnAhead = settledIndex !== null && Math.abs(currentIndex - settledIndex) <= 1;
  const indexes = isDrawnAhead
    ? [settledIndex - 1, settledIndex, settledIndex + 1]
    : [currentIndex];

  return indexes.map((index) => (
    <PagerPage key={index} pager={pager} offset={(index - currentIndex) * spacing}>
      {renderPage(index - currentIndex, !isDrawnAhead || index === settledIndex)}
    </PagerPage>
  ));
}
