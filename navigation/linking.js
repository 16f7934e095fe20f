import { APP_PATH } from '../common/addresses.js';
import { stackRoutes } from './routes/index.js';
import tabRoutes from './routes/tabs.js';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  // A browser ignores these three. A phone's link waits for its club, in `useOpenedLink`.
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => {},
  config: {
    path: APP_PATH,
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
  },
};
