import { searchGifs } from '@larkway/domain/gifs';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { SEARCH_DEBOUNCE_MS, useSearchGifsQuery } from '../../store/messaging/endpoints.js';
import { SearchField } from '../Controls/SearchField.jsx';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { EmptyState } from '../Feedback/EmptyState.jsx';
import { Spinner } from '../Feedback/Spinner.jsx';
import { BUNDLED_GIFS } from './bundledGifs.js';
import { GifImage } from './GifImage.jsx';

// The sheet fits its content, so without this the search field would move with every result count.
const RESULTS_HEIGHT_FRACTION = 0.74;

/** The bundled GIFs stand in while the server's results are loading or unavailable. */
function useGifSearch(searchText) {
  const { language } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { currentData, isError, isFetching } = useSearchGifsQuery(searchText, { skip: !isOnline });
  const bundledGifs = searchGifs(searchText, language).filter(({ id }) => id in BUNDLED_GIFS);
  return { gifs: currentData ?? bundledGifs, isFetching, isUnavailable: !isOnline || isError };
}

export function GifPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const { gifs, isFetching, isUnavailable } = useGifSearch(
    useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS)
  );

  return (
    <BottomSheet title={t('screens.gifs.title')} onClose={onClose}>
      <SearchField
        label={t('screens.gifs.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isUnavailable && (
        <Banner tone="info" icon="cloud-off-outline" message={t('screens.gifs.bundledOnly')} />
      )}
      <View style={{ minHeight: height * RESULTS_HEIGHT_FRACTION }}>
        <View style={styles.grid}>
          {gifs.map(({ id, title }) => (
            <Pressable
              key={id}
              role="button"
              aria-label={title}
              onPress={() => onSelect(id)}
              style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
            >
              <GifImage gifId={id} />
            </Pressable>
          ))}
        </View>
        {isFetching && <Spinner />}
        {!isFetching && gifs.length === 0 && (
          <EmptyState
            mood="thinking"
            title={t('screens.gifs.emptyTitle')}
            message={t('screens.gifs.emptyMessage')}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  pressed: { opacity: 0.7 },
});
