import { getStateFromPath, StackActions, CommonActions } from '@react-navigation/native';
import { listStackRoutes, listTabs } from './routes.js';

const mapPaths = (routes) =>
  Object.fromEntries(routes.filter((route) => route.path).map(({ name, path }) => [name, path]));

/** Returns the navigation action that opens a link path, or null if `role` has no such screen. */
export function createLinkAction(path, role) {
  const screens = {
    ...mapPaths(listStackRoutes(role)),
    tabs: { screens: mapPaths(listTabs(role)) },
  };
  const route = getStateFromPath(path, { screens })?.routes[0];
  if (!route) return null;
  if (route.name !== 'tabs') return CommonActions.navigate(route.name, route.params);
  const [tab] = route.state.routes;
  return StackActions.popTo('tabs', { screen: tab.name, params: tab.params });
}
