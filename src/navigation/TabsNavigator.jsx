import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components/Tabs/TabBar.jsx';
import { selectUser } from '../store/account.js';
import { listTabs } from './routes.js';

const Tabs = createBottomTabNavigator();

export function TabsNavigator() {
  const tabs = listTabs(useSelector(selectUser).role);
  return (
    <Tabs.Navigator
      initialRouteName="home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
