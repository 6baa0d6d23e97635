import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Text } from '../Theme/Text.jsx';
import { describeMessage } from './labels.js';

/** A message outside its chat, as plain text without links. */
export function MessageQuote({ message, numberOfLines }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.quote, { backgroundColor: colors.background }]}>
      <Text color={message.deletedAt ? 'muted' : 'text'} numberOfLines={numberOfLines}>
        {describeMessage(t, message)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { padding: SPACING.md, borderRadius: RADIUS.card } });
