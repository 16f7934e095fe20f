import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { useAllowed } from '../hooks/account.js';
import { stackRoutes } from './routes/index.js';
import sideBar from './routes/sideBar.js';
import tabRoutes from './routes/tabs.js';

const named = wanted => route => route.name === wanted;

const sections = Object.entries(sideBar).flatMap(([group, entries]) =>
  entries.map(entry => {
    const tab = tabRoutes.find(named(entry.name));
    const route = tab ?? stackRoutes.find(named(entry.name));
    return {
      ...route,
      label: route.title,
      ...entry,
      group,
      isTab: Boolean(tab),
    };
  }),
);

/** The side bar's entries that the reader may use. */
export const useSections = () => useAllowed(sections);

const sectionsIn = (stack, listed) =>
  stack.routes.filter(({ name }) => listed.some(named(name)));

/** The name of the section from which the screen in front was reached. */
export const currentSection = (stack, listed) =>
  sectionsIn(stack, listed).at(-1)?.name ??
  getFocusedRouteNameFromRoute(stack.routes[0]) ??
  'Home';

/**
 * One action, which an unsaved form can hold up and let go. The sections already open
 * stay beneath, for the browser's Back, and all other screens close.
 */
export function actionToOpen({ name, isTab }, stack, listed) {
  if (isTab) {
    return stack.index === 0
      ? CommonActions.navigate('Tabs', { screen: name })
      : StackActions.popTo('Tabs', { nextTab: name });
  }
  if (stack.routes.some(named(name))) return StackActions.popTo(name);
  const routes = [stack.routes[0], ...sectionsIn(stack, listed), { name }];
  return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
}
