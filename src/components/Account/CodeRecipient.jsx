import { useTranslation } from '../../hooks/useTranslation.js';
import { formatEmail } from '../../utils/format.js';
import { FactList } from '../Layout/FactList.jsx';

/** The address that a code was mailed to, set apart so that a typo is easy to see. */
export function CodeRecipient({ email }) {
  const { t } = useTranslation();
  return <FactList facts={[{ label: t('fields.email'), value: formatEmail(email) }]} />;
}
