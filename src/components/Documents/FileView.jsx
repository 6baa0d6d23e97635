import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsOnline } from '../../store/connection.js';
import { useGetFileUriQuery } from '../../store/documents/localFiles.js';
import { Pip } from '../Brand/Pip.jsx';
import { Button } from '../Controls/Button.jsx';
import { Text } from '../Theme/Text.jsx';

/** Renders `children(uri)` once the file `source` is on the phone. It sits on the viewer's dark ground. */
export function FileView({ source, children }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isOnline = useSelector(selectIsOnline);
  const { currentData: uri, isError, isFetching, refetch } = useGetFileUriQuery(source);
  const isSlow = useIsSlow(isFetching);
  if (uri) return children(uri);

  return (
    <View style={styles.placeholder}>
      {isSlow && <ActivityIndicator color={colors.onGradient} aria-label={t('states.loading')} />}
      {isError && (
        <>
          {!hasLargeText && <Pip mood={isOnline ? 'worried' : 'asleep'} size={64} />}
          <Text variant="bodyStrong" color="onGradient" align="center">
            {t(isOnline ? 'states.failedTitle' : 'states.youAreOffline')}
          </Text>
          <Button
            variant="outlinedOnGradient"
            icon="refresh"
            label={t('actions.retry')}
            onPress={refetch}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
