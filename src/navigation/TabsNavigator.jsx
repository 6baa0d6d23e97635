import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components/Tabs/TabBar.jsx';
import { selectUser } from '../store/account.js';
import { listTabs } from './routes.js';
import { renderScene } from './Scene.jsx';

const Tabs = createBottomTabNavigator();

export function TabsNavigator() {
  const tabs = listTabs(useSelector(selectUser).role);
  return (
    <Tabs.Navigator
      initialRouteName="home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScene}
      tabBar={(tabBarProps) => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
