import { listBlockingItems } from '@larkway/domain/documents';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { Text } from '../Theme/Text.jsx';
import { countNeededItems } from './useChecklist.js';

const RING_SIZE = 58;
const RING_CENTER = RING_SIZE / 2;
const RING = { cx: RING_CENTER, cy: RING_CENTER, r: 25, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressCard({ items }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const requiredCount = items.filter((item) => item.requirement.required).length;
  const acceptedCount = requiredCount - listBlockingItems(items).length;
  const neededCount = countNeededItems(items);
  const fraction = requiredCount === 0 ? 1 : acceptedCount / requiredCount;

  function getTitle() {
    if (neededCount > 0) return t('screens.documents.needed', { count: neededCount });
    if (items.some((item) => item.displayStatus === 'sending'))
      return t('screens.documents.keepOpen');
    return t(fraction === 1 ? 'screens.documents.allDone' : 'screens.documents.allSent');
  }

  return (
    <Card
      title={getTitle()}
      titleVariant="heading"
      subtitle={t('screens.documents.acceptedCount', { acceptedCount, count: requiredCount })}
      leading={
        !hasLargeText && (
          <View aria-hidden style={styles.ring}>
            <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
              <Circle {...RING} stroke={colors.divider} />
              <Circle
                {...RING}
                stroke={colors.primary}
                strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
                transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
              />
            </Svg>
            <Text variant="bodyStrong" allowFontScaling={false}>
              {`${acceptedCount}/${requiredCount}`}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
