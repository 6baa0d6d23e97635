import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { ChoiceChip } from '../Controls/ChoiceChip.jsx';
import { IconButton } from '../Controls/IconButton.jsx';
import { SearchField } from '../Controls/SearchField.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';
import { useFilterOptions } from './useFilterOptions.js';

const FILTER_NAMES = ['step', 'programId', 'status', 'attention'];

/** The search field, chips for the active and the most used filters, and a sheet with all of them. */
export function ApplicantFilterBar({ searchText, filters, onChangeSearchText, onChangeFilters }) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isSelected = ({ name, value }) => filters[name] === value;

  const renderChip = (option) => (
    <ChoiceChip
      key={option.value}
      label={option.label}
      isSelected={isSelected(option)}
      onPress={() =>
        onChangeFilters({
          ...filters,
          [option.name]: isSelected(option) ? undefined : option.value,
        })
      }
    />
  );

  return (
    <View style={contentStyles.column}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('screens.applicants.search')}
          value={searchText}
          onChangeText={onChangeSearchText}
          style={contentStyles.fill}
        />
        <IconButton
          icon="tune-variant"
          color="primary"
          label={t('screens.applicants.filters')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chipRow}
      >
        {options
          .filter((option) => option.name === 'attention' || isSelected(option))
          .map(renderChip)}
      </ScrollView>
      {isSheetOpen && (
        <BottomSheet title={t('screens.applicants.filters')} onClose={closeSheet}>
          {FILTER_NAMES.map((name) => (
            <View key={name} role="group" aria-label={t(`screens.applicants.filterNames.${name}`)}>
              <Text variant="captionStrong" color="muted">
                {t(`screens.applicants.filterNames.${name}`)}
              </Text>
              <View style={styles.chipGroup}>
                {options.filter((option) => option.name === name).map(renderChip)}
              </View>
            </View>
          ))}
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('screens.applicants.clear')}
              onPress={() => onChangeFilters({})}
            />
            <Button label={t('actions.done')} onPress={closeSheet} />
          </ButtonRow>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  chipRow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  chipGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
