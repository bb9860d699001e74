// The URL of each screen. The path travels in the query, as in /?/history, so that a reload
// works on a static server that knows only index.html.

import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { STAGES } from './routes';

export const linkingFor = (stage) => ({
  prefixes: ['andon://'],
  config: {
    initialRouteName: STAGES[stage][0].name,
    screens: Object.fromEntries(STAGES[stage].map(({ name, path }) => [name, path])),
  },
  // A plain launch need not compile every screen's pattern.
  getStateFromPath: (path, config) =>
    path === '/' ? undefined : getStateFromPath(path.replace(/^\/\?\//, '/'), config),
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/^\/(?=.)/, '/?/'),
});
