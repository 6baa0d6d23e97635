import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChoiceChip } from '../Controls/ChoiceChip.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

export function SelectedPeople({ people, onRemove }) {
  const { t } = useTranslation();
  if (people.length === 0) {
    return (
      <View style={[contentStyles.column, styles.hint]}>
        <Text aria-live="polite" color="muted">
          {t('screens.newChat.groupHint')}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={contentStyles.column}
      contentContainerStyle={styles.chips}
    >
      {people.map((person) => (
        <View key={person.id}>
          <ChoiceChip isSelected label={person.displayName} onPress={() => onRemove(person)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
