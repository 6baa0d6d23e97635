import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { contentStyles } from '../Layout/contentStyles.js';
import { HomeTabButton } from './HomeTabButton.jsx';
import { SideTabButton } from './SideTabButton.jsx';

/** `tabs` holds the definition of each route in `state`, in the same order. */
export function TabBar({ tabs, state, navigation, insets }) {
  const { colors } = useTheme();

  const selectTab = useCallback(
    (name) => {
      const { key } = navigation.getState().routes.find((route) => route.name === name);
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation]
  );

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
              onSelect={selectTab}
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
