import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { Text } from '../Theme/Text.jsx';

/** Lists `{ label, value, errorMessage }` entries inside a padded Card. */
export function FactList({ facts }) {
  const { t } = useTranslation();
  return facts.map(({ label, value, errorMessage }) => (
    <View key={label}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text color={value ? 'text' : 'muted'}>{value || t('states.notProvided')}</Text>
      <InlineError message={errorMessage} />
    </View>
  ));
}
