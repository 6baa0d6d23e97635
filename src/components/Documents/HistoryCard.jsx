import { listHistoryEntries } from '@larkway/domain/documents';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING, TEXT_VARIANTS } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { Card } from '../Layout/Card.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
import { STATUS_APPEARANCES } from './appearance.js';
import { joinDetails, useDocumentTexts } from './useDocumentTexts.js';

export function HistoryCard({ versions }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatBytes, formatRelativeDayTime } = useFormatter();
  const { describeRejection } = useDocumentTexts();
  const now = useNow();
  const titleHeight = TEXT_VARIANTS.bodyStrong.lineHeight * useWindowDimensions().fontScale;
  const entries = listHistoryEntries(versions);

  function describeEntry({ kind, at, document }) {
    const time = capitalizeText(formatRelativeDayTime(at, now));
    if (kind === 'rejected' && !document.isCurrent)
      return `${time}\n${describeRejection(document)}`;
    if (kind !== 'uploaded') return time;
    const pages = t('pageCount', { count: document.pageCount });
    return `${time}\n${joinDetails([document.fileName, pages, formatBytes(document.sizeBytes)])}`;
  }

  return (
    <Card isPadded icon="history" title={t('screens.document.history')}>
      {entries.map((entry, index) => {
        const { kind, document } = entry;
        const { tone, icon } = STATUS_APPEARANCES[kind];
        return (
          <View key={`${document.id}/${kind}`} accessible style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.marker, { minHeight: titleHeight }]}>
                <Icon name={icon} size={22} color={tone} />
              </View>
              {index < entries.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.divider }]} />
              )}
            </View>
            <View style={contentStyles.fill}>
              <Text variant="bodyStrong">
                {kind === 'uploaded'
                  ? t('screens.document.versionUploaded', { version: document.version })
                  : t(`documentStatuses.${kind}`)}
              </Text>
              <Text variant="caption" color="muted">
                {describeEntry(entry)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.md },
  rail: { width: 28, alignItems: 'center' },
  marker: { justifyContent: 'center' },
  line: { flex: 1, width: 2, marginBottom: -SPACING.md },
});
