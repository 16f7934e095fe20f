import { APP_PATH, APP_SCHEME } from '../common/addresses.js';
import { stackRoutes } from './routes/index.js';
import tabRoutes from './routes/tabs.js';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  config: {
    path: APP_PATH,
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
  },
};
