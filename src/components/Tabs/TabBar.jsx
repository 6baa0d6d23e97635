import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { contentStyles } from '../Layout/contentStyles.js';
import { HomeTabButton } from './HomeTabButton.jsx';
import { SideTabButton } from './SideTabButton.jsx';

/** `tabs` holds the definition of each route in `state`, in the same order. */
export function TabBar({ tabs, state, navigation, insets }) {
  const { colors } = useTheme();

  function selectRoute(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={[contentStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const TabButton = route.name === 'home' ? HomeTabButton : SideTabButton;
          return (
            <TabButton
              key={route.key}
              tab={tabs[index]}
              isSelected={state.index === index}
              onPress={() => selectRoute(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', minHeight: 60 },
});
