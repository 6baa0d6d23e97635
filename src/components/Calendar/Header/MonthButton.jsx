import { getYear } from '@larkway/domain/calendarGrid';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { capitalizeText } from '../../../utils/format.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { MAX_FIXED_FONT_SCALE, useTextChooser } from '../textFit.js';
import { useDaySelection } from '../useDaySelection.js';
import { MonthPickerSheet } from './MonthPickerSheet.jsx';

const OTHER_CONTROLS_WIDTH = 272;

/** The month's name, with its year if that is not the current one. It opens the month picker. */
export function MonthButton() {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const { today, selectedDayKey } = useDaySelection();
  const chooseText = useTextChooser('title');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const names = ['month', 'monthShort'].map((style) => formatDayKey(selectedDayKey, style));
  const name = capitalizeText(chooseText(names, OTHER_CONTROLS_WIDTH));
  const year = getYear(selectedDayKey);

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${name} ${year}, ${t('screens.calendar.chooseMonth')}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <View style={styles.content}>
          <View>
            <Text variant="title" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {name}
            </Text>
            {year !== getYear(today) && (
              <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {year}
              </Text>
            )}
          </View>
          <Icon name="menu-down" size={22} />
        </View>
      </TouchableRipple>
      {isPickerOpen && <MonthPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 'auto', borderRadius: RADIUS.field },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
});
