import { useDeferredValue } from 'react';
import { PagerPage } from './PagerPage.jsx';

/** A PagerPage that, when mounted off screen, renders only after the current page has been painted. */
export function DeferredPage({ pager, offset, children }) {
  const isReady = useDeferredValue(true, false);
  if (!isReady && offset !== 0) return null;
  return (
    <PagerPage pager={pager} offset={offset}>
      {children}
    </PagerPage>
  );
}
