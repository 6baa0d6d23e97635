import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

export function PhoneDatePicker({ mode, language, isDark, utcDate, onChange }) {
  return (
    <DatePicker
      mode={mode}
      date={utcDate}
      onDateChange={onChange}
      timeZoneOffsetInMinutes={0}
      locale={language}
      is24hourSource="device"
      theme={isDark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
