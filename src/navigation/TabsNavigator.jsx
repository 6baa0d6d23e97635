import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { contentStyles } from '../components/Layout/contentStyles.js';
import { TabBar } from '../components/Tabs/TabBar.jsx';
import { selectUser } from '../store/account.js';
import { listTabs } from './routes.js';

const Tabs = createBottomTabNavigator();

// `inert` keeps keyboard focus out of the tabs that stay mounted behind the selected one.
function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={contentStyles.fill}>
      {children}
    </View>
  );
}

export function TabsNavigator() {
  const tabs = listTabs(useSelector(selectUser).role);
  return (
    <Tabs.Navigator
      initialRouteName="home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(tabBarProps) => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
