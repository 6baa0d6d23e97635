import { hasCompleteProfile } from '@larkway/domain/profile';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector, useStore } from 'react-redux';
import { ToastProvider } from '../components/Feedback/ToastProvider.jsx';
import { contentStyles } from '../components/Layout/contentStyles.js';
import { profileSetupRoute, signedOutRoutes } from '../screens/Account/routes.js';
import { selectEndReason, selectUser } from '../store/account.js';
import { clearPendingLink, selectPendingLinkPath } from '../store/shell.js';
import { watchState } from '../store/watchState.js';
import { createLinkAction } from './links.js';
import { listStackRoutes } from './routes.js';
import { renderScene } from './Scene.jsx';
import { TabsNavigator } from './TabsNavigator.jsx';

const Stack = createStackNavigator();
const EXPIRED_SESSION_STATE = { routes: [{ name: 'welcome' }, { name: 'sign-in' }] };

function listRootRoutes(user) {
  if (!user) return signedOutRoutes;
  if (!hasCompleteProfile(user)) return [profileSetupRoute];
  return [{ name: 'tabs', component: TabsNavigator }, ...listStackRoutes(user.role)];
}

/** Opens each pending link. A null `role` keeps the link waiting. */
function usePendingLinks(navigationRef, role) {
  const store = useStore();
  useEffect(() => {
    if (!role) return undefined;
    function openPath(path) {
      if (!path) return;
      store.dispatch(clearPendingLink());
      const action = createLinkAction(path, role);
      if (action) navigationRef.dispatch(action);
    }
    openPath(selectPendingLinkPath(store.getState()));
    return watchState(store, selectPendingLinkPath, openPath);
  }, [navigationRef, role, store]);
}

export function RootNavigator() {
  const { colors, dark } = useTheme();
  const user = useSelector(selectUser);
  const endReason = useSelector(selectEndReason);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [hasTabs, setHasTabs] = useState(false);
  const updateHasTabs = () => setHasTabs(navigationRef.getRootState().routeNames.includes('tabs'));
  usePendingLinks(navigationRef, hasTabs ? user.role : null);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark]
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={endReason === 'expired' ? EXPIRED_SESSION_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={updateHasTabs}
      onStateChange={updateHasTabs}
    >
      <ToastProvider>
        <Stack.Navigator
          screenLayout={renderScene}
          screenOptions={{
            headerShown: false,
            cardStyle: contentStyles.fill,
            animation: isMotionReduced ? 'none' : undefined,
          }}
        >
          {listRootRoutes(user).map(({ name, component, options, getId }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              getId={getId}
            />
          ))}
        </Stack.Navigator>
      </ToastProvider>
    </NavigationContainer>
  );
}
