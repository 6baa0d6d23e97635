import { StyleSheet, View } from 'react-native';
import { CalendarArea } from '../../components/Calendar/CalendarArea.jsx';
import { MonthButton } from '../../components/Calendar/Header/MonthButton.jsx';
import { TodayButton } from '../../components/Calendar/Header/TodayButton.jsx';
import { ViewModeSwitch } from '../../components/Calendar/Header/ViewModeSwitch.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';

export function CalendarScreen() {
  return (
    <Screen
      tipName="calendar"
      titleContent={
        <View style={styles.title}>
          <MonthButton />
          <ViewModeSwitch />
        </View>
      }
      actions={<TodayButton />}
    >
      <CalendarArea />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
