import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { sumCounts, useGetQueueCountsQuery } from '../../store/documents/reviews.js';
import { ChoiceChip } from '../Controls/ChoiceChip.jsx';
import { SearchField } from '../Controls/SearchField.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { contentStyles } from '../Layout/contentStyles.js';

// Each filter, with the field of a count row that names its values.
const LABEL_FIELDS = { type: 'label', programId: 'programName' };
const FILTER_NAMES = Object.keys(LABEL_FIELDS);

function countMatches(rows, filters) {
  const matchingRows = rows.filter((row) =>
    FILTER_NAMES.every((name) => !filters[name] || filters[name] === row[name])
  );
  return sumCounts(matchingRows, filters.resent ? 'resentCount' : 'waitingCount');
}

export function QueueFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const rows = useGetQueueCountsQuery().data?.items ?? [];
  const [openFilterName, setOpenFilterName] = useState(null);
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });
  const mapLabels = (name) => new Map(rows.map((row) => [row[name], row[LABEL_FIELDS[name]]]));

  const listOptions = (name) =>
    [['', t('screens.review.filters.all')], ...mapLabels(name)].map(([value, label]) => ({
      value,
      label: `${label} · ${countMatches(rows, { ...filters, [name]: value })}`,
    }));

  return (
    <View style={contentStyles.column}>
      <SearchField
        label={t('screens.review.search')}
        value={filters.q}
        onChangeText={(text) => setFilter('q', text)}
        style={styles.search}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FILTER_NAMES.map((name) => (
          <ChoiceChip
            key={name}
            label={mapLabels(name).get(filters[name]) ?? t(`screens.review.filters.${name}`)}
            trailingIcon="menu-down"
            isSelected={Boolean(filters[name])}
            onPress={() => setOpenFilterName(name)}
          />
        ))}
        <ChoiceChip
          label={`${t('screens.review.resent')} · ${countMatches(rows, { ...filters, resent: true })}`}
          isSelected={Boolean(filters.resent)}
          onPress={() => setFilter('resent', filters.resent ? undefined : 'true')}
        />
      </ScrollView>
      {openFilterName && (
        <BottomSheet
          title={t(`screens.review.filters.${openFilterName}`)}
          onClose={() => setOpenFilterName(null)}
        >
          <RadioGroup
            label={t(`screens.review.filters.${openFilterName}`)}
            options={listOptions(openFilterName)}
            value={filters[openFilterName] ?? ''}
            onChange={(value) => {
              setFilter(openFilterName, value || undefined);
              setOpenFilterName(null);
            }}
          />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
