import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';

/** Loads the next page of an infinite `query`. Renders nothing after the last page. */
export function NextPageButton({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('actions.showMore')}
      isPending={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
